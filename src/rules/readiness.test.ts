import { readinessOf } from './readiness';

const trips = (count, status) => Array.from({ length: count }, () => ({ status, segments: [] }));
const readiness = (records) => readinessOf({ trips: [], purchases: [], items: [], ...records });

test('an empty quarter shows 100 but is not called ready', () => {
  expect(readiness({})).toMatchObject({ percent: 100, ready: false });
});

test('99.6 shows as 99', () => {
  expect(
    readiness({ trips: [...trips(249, 'complete'), ...trips(1, 'needs_review')] }).percent,
  ).toBe(99);
});

test('a trip in progress is in the divisor', () => {
  expect(readiness({ trips: [...trips(1, 'complete'), ...trips(1, 'active')] })).toMatchObject({
    percent: 50,
    tripInProgress: true,
    ready: false,
  });
});

test('a dismissed or lost receipt still counts as missing', () => {
  const purchases = [{ receipt: null }, { receipt: { lost: true } }, { receipt: { lost: false } }];
  expect(readiness({ purchases, items: [{ state: 'dismissed' }] })).toMatchObject({
    percent: 33,
    missingReceipts: 2,
    ready: true,
  });
  expect(readiness({ purchases, items: [{ state: 'open' }] }).ready).toBe(false);
});
