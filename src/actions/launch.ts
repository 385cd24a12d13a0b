import { onReturn } from '@/lib/foreground';

import { checkEntitlement } from './entitlement';
import { quietly } from './patience';
import { scheduleReminders } from './reminders';
import { confirmBorders } from './tracking/confirmBorders';
import { followGps } from './tracking/followGps';

/** What each launch sets going. Nothing waits for it. */
export async function launch(): Promise<void> {
  // Phones stop sending fixes without a word, so the trip registers again at each return too.
  onReturn(() => void quietly(followGps()));
  await Promise.allSettled([
    followGps(),
    checkEntitlement(),
    scheduleReminders(),
    confirmBorders(),
  ]);
}
