import { assert, jsonValue, property } from 'fast-check';

import { keepUnchanged } from './keepUnchanged';

const trip = (id, miles) => ({ id, segments: [{ miles }] });

test('the result always equals the fresh answer', () => {
  assert(
    property(jsonValue(), jsonValue(), (old, fresh) => {
      expect(keepUnchanged(old, fresh)).toEqual(fresh);
    }),
    { seed: 1 },
  );
});

test('an equal answer is the old one', () => {
  const old = { trips: [trip('a', 1)] };
  expect(keepUnchanged(old, { trips: [trip('a', 1)] })).toBe(old);
});

test('records that only moved are kept, and edited ones are not', () => {
  const old = { trips: [trip('a', 1), trip('b', 2)], trucks: [{ id: '112' }] };
  const fresh = { trips: [trip('c', 3), trip('a', 1), trip('b', 5)], trucks: [{ id: '112' }] };
  const kept = keepUnchanged(old, fresh);
  expect(kept).toEqual(fresh);
  expect(kept.trips[1]).toBe(old.trips[0]);
  expect(kept.trucks).toBe(old.trucks);
});
