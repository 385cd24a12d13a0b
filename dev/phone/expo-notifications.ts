// Has no push calls, so an adapter that reached for one would fail its tests.
import { now } from '@/lib/clock';
import type { NotificationAccess } from '@/lib/notifications.shared';

import { system } from './react-native';
import { lasting, untilKilled } from './state';

export const AndroidImportance = { DEFAULT: 5, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date', WEEKLY: 'weekly' };

interface Request {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { type?: string; channelId: string; date?: number; weekday?: number };
}

interface Tap {
  notification: { request: Request; date: number };
}

interface Handler {
  handleNotification(): Promise<{ shouldShowBanner: boolean }>;
}

const app = untilKilled('notificationListeners', () => ({
  handler: null as Handler | null,
  listeners: new Set<(tap: Tap) => void>(),
}));

export const notifications = lasting('notifications', () => ({
  access: 'granted' as NotificationAccess,
  /** What the driver says when the system asks. */
  answer: 'granted' as 'granted' | 'denied',
  channels: new Map<string, object>(),
  scheduled: new Map<string, Request>(),
  shown: [] as Request[],
  lastTap: null as Tap | null,

  /** Shows each one-off notice that is due by then, as the system would with the app dead. */
  async showDue(at: number): Promise<void> {
    for (const [id, request] of this.scheduled) {
      if ((request.trigger.date ?? Infinity) > at) continue;
      this.scheduled.delete(id);
      await show(request);
    }
  },

  tap(id: string): void {
    const request = this.shown.findLast((each) => each.identifier === id) ?? this.scheduled.get(id);
    if (!request) throw new Error(`There is no notification "${id}"`);
    const tap = { notification: { request, date: now() } };
    this.lastTap = tap;
    app.listeners.forEach((listener) => listener(tap));
  },
}));

async function show(request: Request): Promise<void> {
  const wanted =
    system.appState !== 'active' || (await app.handler?.handleNotification())?.shouldShowBanner;
  if (wanted && notifications.access === 'granted') notifications.shown.push(request);
}

export function setNotificationHandler(handler: Handler): void {
  app.handler = handler;
}

export async function setNotificationChannelAsync(id: string, channel: object): Promise<void> {
  notifications.channels.set(id, channel);
}

export async function getPermissionsAsync(): Promise<object> {
  const { access } = notifications;
  const beforeAsking = system.os === 'android' ? 'denied' : 'undetermined';
  return {
    status: access === 'unasked' ? beforeAsking : access,
    granted: access === 'granted',
    canAskAgain: access !== 'denied',
  };
}

export function requestPermissionsAsync(): Promise<object> {
  const canAsk = system.os === 'ios' || notifications.channels.size > 0;
  if (canAsk && notifications.access === 'unasked') notifications.access = notifications.answer;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request: Request): Promise<string> {
  const { type, date = Infinity, weekday = 1 } = request.trigger;
  if (weekday < 1 || weekday > 7) throw new RangeError('The weekday must be between 1 and 7');
  if (!type) await show(request);
  else if (date > now()) notifications.scheduled.set(request.identifier, request);
  else if (system.os === 'ios') throw new Error('time interval must be greater than 0');
  return request.identifier;
}

export async function cancelScheduledNotificationAsync(id: string): Promise<void> {
  notifications.scheduled.delete(id);
}

export function addNotificationResponseReceivedListener(listener: (tap: Tap) => void): {
  remove(): void;
} {
  app.listeners.add(listener);
  return { remove: () => void app.listeners.delete(listener) };
}

export const getLastNotificationResponse = (): Tap | null => notifications.lastTap;

export function clearLastNotificationResponse(): void {
  notifications.lastTap = null;
}
