import { useEffect } from 'react';
import { create } from 'zustand';

import { quietly } from '@/actions/patience';
import { scheduleReminders } from '@/actions/reminders';
import { onReturn } from '@/lib/foreground';
import { askForNotifications, notificationAccess } from '@/lib/notifications';

const useBlocked = create<boolean>(() => false);

async function update(find: typeof notificationAccess): Promise<void> {
  const blocked = (await quietly(find())) !== 'granted';
  // iOS drops what was scheduled without permission.
  if (!blocked) void scheduleReminders();
  useBlocked.setState(blocked, true);
}

export const allowNotifications = (): Promise<void> => update(askForNotifications);

/** Looks again on each return, since the driver may have been to the system's settings. */
export function useNotificationsBlocked(): boolean {
  useEffect(() => {
    const look = (): void => void update(notificationAccess);
    look();
    return onReturn(look);
  }, []);
  return useBlocked();
}
