// Local only. The module contacts a push server only once a push token is asked for, and none is.
import * as Notifications from 'expo-notifications';
import pLimit from 'p-limit';
import { Platform } from 'react-native';

import { now } from './clock';
import type { Notice, NotificationAccess, OpenedListener } from './notifications.shared';

export type { Notice, NotificationAccess };

const { AndroidImportance, SchedulableTriggerInputTypes: Trigger } = Notifications;

const CHANNELS: Record<Notice['channel'], Notifications.NotificationChannelInput> = {
  tracking: { name: 'Tracking problems', importance: AndroidImportance.HIGH },
  reminders: { name: 'Reminders', importance: AndroidImportance.DEFAULT },
};

/** iOS rounds a date down to the second and refuses a past one; Android drops it in silence. */
const TOO_SOON_MS = 2000;

// So that a cancel never overtakes the schedule before it.
const inTurn = pLimit(1);

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function createChannel(id: Notice['channel']): Promise<void> {
  if (Platform.OS === 'android') await Notifications.setNotificationChannelAsync(id, CHANNELS[id]);
}

/** "unasked" means that the system will still show its question. */
export async function notificationAccess(): Promise<NotificationAccess> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // From Android 13 the status is "denied" before anyone has been asked.
  return canAskAgain && !granted ? 'unasked' : 'denied';
}

export async function askForNotifications(): Promise<NotificationAccess> {
  // Android shows its question only to an app that has a channel.
  await createChannel('reminders');
  const { status } = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return status === 'granted' ? 'granted' : 'denied';
}

function futureTrigger({
  when,
  channel: channelId,
}: Notice): Notifications.SchedulableNotificationTriggerInput | null {
  if ('weekday' in when) {
    return { type: Trigger.WEEKLY, channelId, ...when, weekday: when.weekday + 1 };
  }
  return when.at - now() < TOO_SOON_MS ? null : { type: Trigger.DATE, channelId, date: when.at };
}

export function schedule(notice: Notice): Promise<void> {
  const { id, channel, title, body, opens } = notice;
  return inTurn(async () => {
    await createChannel(channel);
    const trigger = futureTrigger(notice);
    // On Android, showing at once leaves an earlier alarm of the same id standing.
    if (!trigger) await Notifications.cancelScheduledNotificationAsync(id);
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { opens } },
      trigger: trigger ?? { channelId: channel },
    });
  });
}

export function cancel(id: string): Promise<void> {
  return inTurn(() => Notifications.cancelScheduledNotificationAsync(id));
}

export function onNotificationOpened(listener: OpenedListener): () => void {
  let lastTap: string | null = null;

  function open({ notification: { request, date } }: Notifications.NotificationResponse): void {
    Notifications.clearLastNotificationResponse();
    // The tap that launched the app can arrive both as the last response and as an event.
    const tap = `${request.identifier} ${date}`;
    if (tap === lastTap) return;
    lastTap = tap;
    const opens = request.content.data?.opens;
    if (opens === 'Dashboard' || opens === 'LiveTrip') listener(opens);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  const launchedBy = Notifications.getLastNotificationResponse();
  if (launchedBy) open(launchedBy);
  return () => subscription.remove();
}
