import * as fc from 'fast-check';

import { sum } from '../lists';
import { milesBetween } from './distance';
import { signalOf } from './signal';
import { lastStep, startTracking, step, stepBatch } from './step';

const START = Date.UTC(2026, 11, 17);
const MILES_PER_DEGREE = milesBetween({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });
const METER = 1 / 1609.344;

/** So many miles north of a spot in Oklahoma, about 69 miles south of Kansas. */
const fix = (seconds, miles, more = {}) => ({
  at: START + seconds * 1000,
  lat: 36 + miles / MILES_PER_DEGREE,
  lon: -97.3,
  accuracyM: 5,
  speedMps: null,
  ...more,
});

/** A fix every 6 seconds at 60 mph. */
const cruise = (fromSecond, fromMile, count) =>
  Array.from({ length: count }, (_, index) => fix(fromSecond + index * 6, fromMile + index / 10));

function drive(fixes, clockAt = () => START + 86_400_000) {
  let tracking = startTracking(START);
  const hops = fixes.flatMap((each, index) => {
    const next = step(tracking, each, clockAt(index));
    tracking = JSON.parse(JSON.stringify(next.tracking));
    return next.hops;
  });
  hops.push(...lastStep(tracking).hops);
  return {
    hops,
    miles: sum(hops, (hop) => hop.miles),
    gaps: hops.flatMap((hop) => hop.gap?.kind ?? []),
  };
}

test('a degree of latitude is 69.09 miles', () => {
  expect(MILES_PER_DEGREE).toBeCloseTo(69.093, 3);
});

describe('which fixes count', () => {
  test.each([
    ['rougher than 50 m', { accuracyM: 50.1 }],
    ['with no accuracy', { accuracyM: null }],
    ['with a negative accuracy', { accuracyM: -1 }],
    ['at 0,0', { lat: 0, lon: 0 }],
    ['off the globe', { lat: 91 }],
    ['with no longitude', { lon: NaN }],
    ['with no time', { at: NaN }],
    ['from before Start', { at: START - 1 }],
    ['no newer than the last', { at: START + 60_000 }],
  ])('drops a fix %s', (_, fault) => {
    expect(drive([fix(0, 0), fix(60, 1), fix(120, 2, fault)]).miles).toBeCloseTo(1, 6);
  });

  test('exactly 50 m and exactly 90 mph pass, and a little more does not', () => {
    expect(drive([fix(0, 0), fix(60, 1.5, { accuracyM: 50 }), fix(120, 3)]).miles).toBeCloseTo(
      3,
      6,
    );
    expect(drive([fix(0, 0), fix(60, 1), fix(120, 2.501)]).miles).toBeCloseTo(1, 6);
  });

  test('a batch is taken in time order', () => {
    const { hops } = stepBatch(startTracking(START), cruise(0, 0, 11).reverse(), START + 60_000);
    expect(sum(hops, (hop) => hop.miles)).toBeCloseTo(1, 6);
  });

  test.each([240, 301, 86_400 * 365])(
    'one fix dated %d s in the future blocks nothing after it',
    (ahead) => {
      const fixes = cruise(0, 0, 101);
      fixes[20] = { ...fixes[20], at: fixes[20].at + ahead * 1000 };
      const { miles, gaps, hops } = drive(fixes, (index) => START + index * 6000);
      expect(miles).toBeCloseTo(10, 6);
      expect([gaps, hops.length]).toEqual([[], 100]);
    },
  );

  test("loses nothing when the phone's clock runs four minutes slow", () => {
    expect(drive(cruise(240, 0, 101), (index) => START + index * 6000).miles).toBeCloseTo(10, 6);
  });
});

describe('moving or parked', () => {
  test.each([
    [101, 0, 5, true],
    [99, 0, 5, false],
    [99, 2.9, 5, false],
    [11, 3, 5, true],
    [9, 3, 5, false],
    [29, 3, 30, false],
    [31, null, 5, true],
    [29, null, 5, false],
  ])(
    '%d m in 10 s at a reported %s m/s, accurate to %d m, counts: %s',
    (meters, speedMps, accuracyM, counts) => {
      expect(drive([fix(0, 0), fix(10, meters * METER, { speedMps, accuracyM })]).miles > 0).toBe(
        counts,
      );
    },
  );

  test('a parked phone gains nothing, and leaves a reading every five minutes', () => {
    fc.assert(
      fc.property(
        fc.array(fc.integer({ min: -45, max: 45 }), { minLength: 121, maxLength: 121 }),
        (drift) => {
          const { miles, hops } = drive(
            drift.map((meters, index) => fix(index * 30, meters * METER, { speedMps: 0 })),
          );
          expect([miles, hops.length]).toEqual([0, 13]);
        },
      ),
      { seed: 1, numRuns: 25 },
    );
  });

  test('a crawl in traffic still counts', () => {
    const crawl = Array.from({ length: 400 }, (_, index) =>
      fix(index * 5, index * 5 * METER, { speedMps: 1 }),
    );
    expect(drive(crawl).miles).toBeGreaterThan(1890 * METER);
  });
});

describe('bad points', () => {
  test.each([1, 100])('a first fix %d miles off is replaced', (off) => {
    const { miles, gaps } = drive([fix(0, -off), ...cruise(6, 0, 11)]);
    expect(miles).toBeCloseTo(1, 6);
    expect(gaps).toEqual([]);
  });

  test('a bad second fix does not cost the first hops', () => {
    expect(drive([fix(0, 0), fix(300, 100), fix(600, 10), fix(900, 15)]).miles).toBeCloseTo(15, 6);
  });

  test('a spike does not replace a good fix that ended a silence', () => {
    const { miles, gaps } = drive([
      ...cruise(0, 0, 11),
      fix(3600, 1.1),
      fix(3603, 40),
      fix(3604, 40),
      ...cruise(3606, 1.2, 9),
    ]);
    expect(miles).toBeCloseTo(2, 6);
    expect(gaps).toEqual([]);
  });

  test('fixes still refused for speed at Stop are flagged, unless they are one spike', () => {
    const tooFast = Array.from({ length: 90 }, (_, index) =>
      fix(66 + index * 6, 1.16 + index * 0.16),
    );
    expect(drive([...cruise(0, 0, 11), ...tooFast]).gaps).toEqual(['jump']);
    expect(drive([...cruise(0, 0, 11), ...cruise(66, 30, 5)]).gaps).toEqual(['jump']);
    expect(drive([...cruise(0, 0, 11), fix(66, 30)]).gaps).toEqual([]);
  });

  test('spikes cost nothing wherever they fall', () => {
    const spike = fc.record({
      after: fc.integer({ min: 1, max: 99 }),
      miles: fc.integer({ min: 1, max: 500 }),
    });
    fc.assert(
      fc.property(
        fc.uniqueArray(spike, { selector: ({ after }) => after, maxLength: 20 }),
        (spikes) => {
          const bad = spikes.map(({ after, miles }) => fix(after * 6 + 3, after / 10 + miles));
          const { miles, gaps } = drive([...cruise(0, 0, 101), ...bad].sort((a, b) => a.at - b.at));
          expect(miles).toBeCloseTo(10, 6);
          expect(gaps).toEqual([]);
        },
      ),
      { seed: 2 },
    );
  });

  test("a wild fix after a night's silence adds no miles, and the silence is flagged", () => {
    const { miles, gaps } = drive([...cruise(0, 0, 11), fix(36_000, 40), ...cruise(36_006, 1, 21)]);
    expect(miles).toBeCloseTo(3, 6);
    expect(gaps).toEqual(['silence']);
  });

  test('carries on from fixes that agree for 60 s, counting their miles and not the jump', () => {
    const { miles, gaps } = drive([...cruise(0, 0, 11), ...cruise(66, 20, 11)]);
    expect(miles).toBeCloseTo(2, 6);
    expect(gaps).toEqual(['jump']);
    expect(drive([...cruise(0, 0, 11), ...cruise(66, 20, 10), fix(126, 2.1)])).toMatchObject({
      miles: expect.closeTo(2.1, 6),
      gaps: [],
    });
  });

  test('a jump of half a mile or less raises nothing', () => {
    const fast = Array.from({ length: 12 }, (_, index) =>
      fix(61 + index * 6, 1.45 + index * 0.148),
    );
    const { miles, gaps } = drive([...cruise(0, 0, 11), ...fast]);
    expect(miles).toBeCloseTo(1 + 11 * 0.148, 6);
    expect(gaps).toEqual([]);
  });
});

describe('gaps', () => {
  test.each([
    [601, 0.51, ['silence']],
    [600, 9, []],
    [7200, 0.49, []],
  ])('%d s of silence over %d mi raises %j, and its miles count', (seconds, miles, gaps) => {
    const result = drive([...cruise(0, 0, 11), fix(60 + seconds, 1 + miles)]);
    expect(result.gaps).toEqual(gaps);
    expect(result.miles).toBeCloseTo(1 + miles, 6);
  });

  test('a first fix over ten minutes after Start is a gap', () => {
    expect(drive(cruise(601, 0, 3)).gaps).toEqual(['start']);
    expect(drive(cruise(600, 0, 3)).gaps).toEqual([]);
  });

  test.each([
    [120, 1.9, []],
    [180, 2.1, ['crossing']],
    [900, 10, ['silence']],
  ])(
    'a hop of %d s and %d mi over a line goes to its end, and raises %j',
    (seconds, miles, gaps) => {
      const result = drive([...cruise(0, 67, 11), fix(60 + seconds, 68 + miles)]);
      expect(result.gaps).toEqual(gaps);
      expect(result.hops.at(-1)).toMatchObject({
        point: { jurisdiction: 'KS' },
        miles: expect.closeTo(miles, 6),
      });
    },
  );
});

test.each([
  [null, 30, 'searching'],
  [null, 121, 'lost'],
  [fix(0, 0, { accuracyM: 50 }), 60, 'good'],
  [fix(0, 0, { accuracyM: 65 }), 5, 'weak'],
  [fix(0, 0), 61, 'lost'],
])('signal %#', (lastFix, seconds, signal) => {
  expect(signalOf(lastFix, START, START + seconds * 1000)).toBe(signal);
});
