import { parseTrace } from '../../dev/drives/traceCsv';
import { app } from '../support/app';
import { readReference, testWithReferenceData } from '../support/referenceData';

const drives = () => Object.entries(JSON.parse(readReference('traces/expected.json')));
const fixesOf = (name) => parseTrace(readReference(`traces/${name}`));

function misses(expected, actual) {
  const { totalPct, jurisdictionPct, smallJurisdictionMiles, maxMiles } = expected.tolerance;
  const allowed = (miles) =>
    miles > 20 ? (miles * jurisdictionPct) / 100 : smallJurisdictionMiles;
  return [
    [
      'total',
      actual.totalMiles,
      expected.totalMiles,
      maxMiles ?? (expected.totalMiles * totalPct) / 100,
    ],
    ['gaps', actual.movingGaps, expected.movingGaps, 0],
    ...Object.keys({ ...expected.miles, ...actual.miles }).map((code) =>
      code in expected.miles
        ? [code, actual.miles[code] ?? 0, expected.miles[code], allowed(expected.miles[code])]
        : [code, actual.miles[code], 0, 0],
    ),
  ].filter(([, got, wanted, slack]) => Math.abs(got - wanted) > slack);
}

testWithReferenceData(
  'every recorded drive is within its tolerances, with exactly its moving gaps',
  async () => {
    expect(drives().length).toBeGreaterThan(0);
    for (const [name, expected] of drives()) {
      expect([name, misses(expected, await app.replayDrive(fixesOf(name)))]).toEqual([name, []]);
    }
  },
);

const north = (fix, miles) => ({ ...fix, lat: fix.lat + miles / 69.09 });
const every = (count, extra) => (fixes) =>
  fixes.flatMap((fix, index) => (index % count === count - 1 ? extra(fix) : [fix]));

const FAULTS = {
  'a first fix 1 mile off': ([first, ...rest]) => [north(first, 1), ...rest],
  'a first fix 100 miles off': ([first, ...rest]) => [north(first, 100), ...rest],
  spikes: every(97, (fix) => [north(fix, 3)]),
  'fixes at 0,0': every(53, (fix) => [fix, { ...fix, at: fix.at + 1, lat: 0, lon: 0 }]),
  'repeated rows': every(3, (fix) => [fix, fix]),
};

testWithReferenceData(
  'bad fixes change a drive of over 50 miles by under 0.2%',
  async () => {
    for (const [name] of drives().filter(([, { totalMiles }]) => totalMiles > 50)) {
      const fixes = fixesOf(name);
      const clean = (await app.replayDrive(fixes)).totalMiles;
      for (const [fault, spoil] of Object.entries(FAULTS)) {
        const change = Math.abs((await app.replayDrive(spoil(fixes))).totalMiles / clean - 1);
        expect({ name, fault, over: Math.max(0, change - 0.002) }).toEqual({
          name,
          fault,
          over: 0,
        });
      }
    }
  },
  600_000,
);
