import { DATE_TIME_MODES } from './dateTimeModes';

describe.each(['America/Los_Angeles', 'America/St_Johns', 'Pacific/Kiritimati'])(
  'in %s',
  (zone) => {
    test.each([
      ['date', '2026-03-08'],
      ['date', '2026-12-31'],
      ['time', '00:00'],
      ['time', '02:30'],
      ['time', '23:59'],
    ])('the %s %s comes back from a picker unchanged', (mode, value) => {
      const { toInstant, fromInstant } = DATE_TIME_MODES[mode];
      expect(fromInstant(toInstant(value, zone), zone)).toBe(value);
    });
  },
);
