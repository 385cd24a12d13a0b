import { SystemZone } from 'luxon';

import { timeZone } from './clock';

const phoneZone = jest.spyOn(SystemZone.prototype, 'name', 'get');
jest.useFakeTimers();
beforeEach(() => jest.advanceTimersByTime(60_000));

test('follows the phone into another zone without asking it every time', () => {
  phoneZone.mockClear().mockReturnValue('America/Chicago');
  expect([timeZone(), timeZone()]).toEqual(['America/Chicago', 'America/Chicago']);
  expect(phoneZone).toHaveBeenCalledTimes(1);

  phoneZone.mockReturnValue('America/Denver');
  jest.advanceTimersByTime(11_000);
  expect(timeZone()).toBe('America/Denver');
});

test('a zone that Intl refuses becomes its offset', () => {
  phoneZone.mockReturnValue('GMT-06:00');
  jest.spyOn(SystemZone.prototype, 'offset').mockReturnValue(-360);
  expect(timeZone()).toBe('UTC-6');
});
