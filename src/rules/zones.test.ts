import * as fc from 'fast-check';
import { IANAZone } from 'luxon';

import { zoneNamed } from './zones';

afterEach(() => jest.restoreAllMocks());

test('offsets agree with Luxon’s own, on a full Intl', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const times = fc.integer({ min: Date.UTC(2015, 0), max: Date.UTC(2037, 0) });
  fc.assert(
    fc.property(zones, times, (zone, at) => {
      expect(zoneNamed(zone).offset(at)).toBe(IANAZone.create(zone).offset(at));
    }),
    { numRuns: 1000 },
  );
});

test.each([
  ['12/31/2026 at 18:30', '2026-12-31T18:30:59-06:00'],
  ['12/31/2026, 24:30', '2026-12-31T00:30:00-06:00'],
  ['12/31/2026, 12:30\u202fAM', '2026-12-31T00:30:00-06:00'],
  ['12/31/2026, 6:30\u202fPM', '2026-12-31T18:30:00-06:00'],
])('reads a phone that words the time as %s', (shown, time) => {
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => ({ format: () => shown }));
  jest.resetModules();
  const zone = jest.requireActual('./zones').zoneNamed('America/Chicago');
  expect(zone.offset(Date.parse(time))).toBe(-360);
});

test('dates need none of the Intl calls that Hermes has only in part', () => {
  const inParts = jest.spyOn(Intl.DateTimeFormat.prototype, 'formatToParts');
  const numbers = jest.spyOn(Intl, 'NumberFormat');
  jest.resetModules();
  const days = jest.requireActual('./days');
  const zone = 'America/St_Johns';

  const at = days.instantOf('2027-01-01', '00:00', zone);
  expect(days.formatTimestamp(at, zone)).toBe('2027-01-01T00:00:00-03:30');
  expect(days.formatTimes(at - 1, at, zone)).toBe('Dec 31, 11:59 PM to Jan 1, 12:00 AM');
  expect(days.formatDay('2026-12-17', 'weekday')).toBe('Thu, Dec 17');
  expect(days.formatElapsed(27 * days.HOUR + 65_900)).toBe('27:01:05');
  expect(days.formatSpan(125 * days.MINUTE)).toBe('2 hours 5 minutes');
  expect(inParts).not.toHaveBeenCalled();
  expect(numbers).not.toHaveBeenCalled();
});
