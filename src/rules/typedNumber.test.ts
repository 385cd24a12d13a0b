import * as fc from 'fast-check';

import { formatAmount, shortAmount } from './format';
import { COST_LIMITS, distanceLimits, odometerLimits, QUANTITY_LIMITS } from './forms/fields';
import { readNumber } from './typedNumber';

const FIELDS = {
  cost: COST_LIMITS,
  gallons: QUANTITY_LIMITS.gal,
  liters: QUANTITY_LIMITS.L,
  odometer: odometerLimits('mi'),
  miles: distanceLimits('mi'),
};

test.each([
  ['cost', '$1,234.50', 123_450],
  ['cost', '1.234,50 $', 123_450],
  ['cost', '1\u202f234,5', 123_450],
  ['cost', "1'234.50", 123_450],
  ['cost', 'CA$ 59.69', 5969],
  ['cost', '389.90 USD', 38_990],
  ['cost', '1,234', 123_400],
  ['cost', '0', 0],
  ['cost', '+12.', 1200],
  ['gallons', '99,5', 99_500],
  ['gallons', ' 99.5 gal. ', 99_500],
  ['gallons', '９９．５', 99_500],
  ['gallons', '.5', 500],
  ['gallons', '43,034', 43_034],
  ['gallons', '300', 300_000],
  ['liters', '1100', 1_100_000],
  ['liters', '1 100', 1_100_000],
  ['liters', '1,100.0', 1_100_000],
  ['liters', '0,500 L', 500],
  ['odometer', '412 880', 4_128_800],
  ['odometer', '412,880', 4_128_800],
  ['odometer', '0412880.5', 4_128_805],
  ['odometer', '1.412.880', 14_128_800],
  ['miles', '1,200 miles', 120_000],
])('%s: %j is read', (field, typed, amount) => {
  expect(readNumber(typed, FIELDS[field])).toEqual({ amount });
});

test.each([
  ['liters', '1,100', 'That could be 1100 or 1.1. Type it one of those ways.'],
  ['liters', '1200', 'Enter 1,135.623 L or less.'],
  ['liters', '1,200', 'Enter 1,135.623 L or less. For 1.2, type it with a dot.'],
  ['gallons', '1,000', 'Enter 300 gal or less. For 1, type it with a dot.'],
  ['gallons', '300.001', 'Enter 300 gal or less.'],
  ['gallons', '0', 'Enter more than 0.'],
  ['gallons', '400 L', 'Enter a number, like 142.6.'],
  ['gallons', '1e2', 'Enter a number, like 142.6.'],
  ['gallons', '1 2', 'Enter a number, like 142.6.'],
  ['cost', '-$5', 'Enter 0 or more.'],
  ['cost', '3.899', 'Use at most 2 decimal places.'],
  ['cost', '9'.repeat(400), 'Enter $99,999.99 or less.'],
  ['odometer', '412.800', 'Use at most 1 decimal place.'],
  ['odometer', '412,88', 'Use at most 1 decimal place.'],
  ['miles', '.', 'Enter a number, like 253.8.'],
])('%s: %j is refused', (field, typed, error) => {
  expect(readNumber(typed, FIELDS[field])).toEqual({ amount: null, error });
});

test.each(Object.keys(FIELDS))('%s: whatever the app shows reads back the same', (field) => {
  const { min, max, places } = FIELDS[field];
  fc.assert(
    fc.property(
      fc.integer({ min, max }),
      fc.constantFrom(formatAmount, shortAmount),
      (amount, show) => {
        expect(readNumber(show(amount, places), FIELDS[field])).toEqual({ amount });
      },
    ),
    { seed: 3, numRuns: 500 },
  );
});
