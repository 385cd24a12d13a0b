// A browser can't schedule without a push service, so these show only while the page is open.
import { DateTime } from 'luxon';

import { now } from './clock';
import type { Notice, NotificationAccess, OpenedListener } from './notifications.shared';

export type { Notice, NotificationAccess };

/** setTimeout fires at once past 24 days and stands still in sleep, so waits are made in steps. */
const LONGEST_WAIT_MS = 15 * 60_000;

const timers = new Map<string, ReturnType<typeof setTimeout>>();
const listeners = new Set<OpenedListener>();

function access(): NotificationAccess {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'unasked' : Notification.permission;
}

export const notificationAccess = async (): Promise<NotificationAccess> => access();

export async function askForNotifications(): Promise<NotificationAccess> {
  if (access() === 'unasked') await Notification.requestPermission();
  return access();
}

function nextTime({ when }: Notice): number {
  if ('at' in when) return when.at;
  const today = DateTime.fromMillis(now()).startOf('day');
  const inDays = (days: number): number =>
    today.plus({ days }).set({ hour: when.hour, minute: when.minute }).toMillis();
  const days = (when.weekday - today.weekday + 7) % 7;
  return inDays(days) > now() ? inDays(days) : inDays(days + 7);
}

function show({ id, title, body, opens }: Notice): void {
  if (access() !== 'granted') return;
  try {
    const shown = new Notification(title, { body, tag: id });
    shown.onclick = () => {
      window.focus();
      shown.close();
      listeners.forEach((listener) => listener(opens));
    };
  } catch {
    // Phone browsers grant the permission and then accept notices only from a service worker.
  }
}

function showAt(at: number, notice: Notice): void {
  const wait = Math.min(at - now(), LONGEST_WAIT_MS);
  if (wait > 0) {
    const timer = setTimeout(() => showAt(at, notice), wait);
    timers.set(notice.id, timer);
    return;
  }
  show(notice);
  if ('weekday' in notice.when) showAt(nextTime(notice), notice);
}

export async function schedule(notice: Notice): Promise<void> {
  clearTimeout(timers.get(notice.id));
  showAt(nextTime(notice), notice);
}

export async function cancel(id: string): Promise<void> {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

export function onNotificationOpened(listener: OpenedListener): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
