import { notifications, resetPhone, system } from '../../dev/phone';
import {
  askForNotifications,
  cancel,
  notificationAccess,
  onNotificationOpened,
  schedule,
} from './notifications';

const TEN_MINUTES = 600_000;
const notice = (when) => ({
  id: 'no-gps',
  channel: 'tracking',
  title: 'No GPS',
  body: 'Miles are not being counted.',
  opens: 'LiveTrip',
  when,
});
const after = (ms) => notice({ at: Date.now() + ms });

beforeEach(resetPhone);

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => void (system.os = os));

  test.each(['granted', 'denied'])('access goes from unasked to %s', async (answer) => {
    Object.assign(notifications, { access: 'unasked', answer });
    expect(await notificationAccess()).toBe('unasked');
    expect(await askForNotifications()).toBe(answer);
    expect(await notificationAccess()).toBe(answer);
  });

  test.each([-TEN_MINUTES, 500])('one due in %i ms shows at once, over the app', async (ms) => {
    await schedule(after(TEN_MINUTES));
    await schedule(after(ms));
    expect(notifications.shown).toMatchObject([{ trigger: { channelId: 'tracking' } }]);
    expect(notifications.scheduled.size).toBe(0);
  });
});

test.each([
  [0, 1],
  [6, 7],
])('weekday %i is %i to the module', async (weekday, converted) => {
  await schedule(notice({ weekday, hour: 18, minute: 30 }));
  expect(notifications.scheduled.get('no-gps').trigger).toEqual({
    type: 'weekly',
    channelId: 'tracking',
    weekday: converted,
    hour: 18,
    minute: 30,
  });
  expect([...notifications.channels.keys()]).toEqual(['tracking']);
});

test('the same id replaces', async () => {
  await schedule(after(TEN_MINUTES));
  await schedule(after(3 * TEN_MINUTES));
  await notifications.showDue(Date.now() + 2 * TEN_MINUTES);
  expect(notifications.shown).toHaveLength(0);
  await notifications.showDue(Date.now() + 4 * TEN_MINUTES);
  expect(notifications.shown).toHaveLength(1);
});

test('a cancel does not overtake the schedule before it', async () => {
  await Promise.all([schedule(after(TEN_MINUTES)), cancel('no-gps')]);
  expect(notifications.scheduled.size).toBe(0);
});

test('the tap that launched the app is reported once', async () => {
  await schedule(after(0));
  notifications.tap('no-gps');
  const listener = jest.fn();
  onNotificationOpened(listener)();
  onNotificationOpened(listener)();
  expect(listener.mock.calls).toEqual([['LiveTrip']]);
});

test('a tap while the app runs is not reported again to a later listener', async () => {
  await schedule(after(0));
  const listener = jest.fn();
  const stop = onNotificationOpened(listener);
  notifications.tap('no-gps');
  stop();
  onNotificationOpened(listener)();
  expect(listener.mock.calls).toEqual([['LiveTrip']]);
});
