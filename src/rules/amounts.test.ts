import * as fc from 'fast-check';

import { divide, kmToMiles, litersToGallons } from './amounts';
import { unitPrice } from './fuel';

test('prices round half up on exact decimals', () => {
  expect(unitPrice(30_015, 100_000)).toBe(3002);
  expect(unitPrice(38_990, 100_000)).toBe(3899);
  expect(unitPrice(5969, 43_034)).toBe(1387);
});

test('converts by the legal factors', () => {
  expect(litersToGallons(1_135_623)).toBe(300_000);
  expect(kmToMiles(300_000)).toBe(186_411);
});

test('divide agrees with arithmetic on big integers', () => {
  fc.assert(
    fc.property(fc.maxSafeNat(), fc.integer({ min: 1 }), (a, b) => {
      expect(divide(a, b)).toBe(Number((BigInt(a) * 2n + BigInt(b)) / (BigInt(b) * 2n)));
    }),
    { seed: 4 },
  );
});
