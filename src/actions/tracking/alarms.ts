// Tells a driver whose phone is locked that miles are not being kept.
import { now } from '@/lib/clock';
import { cancel, schedule } from '@/lib/notifications';
import { SECOND, type Instant } from '@/rules/days';
import { LONGEST_SILENCE } from '@/rules/mileage/gaps';
import { isParked } from '@/rules/mileage/signal';
import type { Tracking } from '@/rules/mileage/step';
import { newestFix } from '@/rules/mileage/whereabouts';

const ALARM = { channel: 'tracking', opens: 'LiveTrip' } as const;
const REARM_EVERY = 30 * SECOND;

// Undefined after a launch, when an alarm from before it may still be set.
let silenceDueAt: Instant | null | undefined;

/**
 * Keeps a notification set for ten minutes after the last fix of a moving truck. The system
 * holds it, so it still goes off when the app has been killed. Null tracking clears it.
 */
export async function setSilenceAlarm(tracking: Tracking | null): Promise<void> {
  const moving = tracking && !(tracking.tally && isParked(tracking.tally));
  const heardAt = moving ? (newestFix(tracking)?.at ?? tracking.startedAt) : null;
  const dueAt = heardAt && Math.ceil((heardAt + LONGEST_SILENCE) / REARM_EVERY) * REARM_EVERY;
  // One that is past due has gone off already.
  if (dueAt === silenceDueAt || (dueAt !== null && dueAt <= now())) return;

  if (dueAt === null) await cancel('gps-silence');
  else {
    await schedule({
      ...ALARM,
      id: 'gps-silence',
      title: 'No GPS for 10 minutes',
      body: "Miles aren't being counted. Open Quartermile when it is safe to.",
      when: { at: dueAt },
    });
  }
  silenceDueAt = dueAt;
}

export const raiseSaveAlarm = (cause: string): Promise<void> =>
  schedule({
    ...ALARM,
    id: 'save-failed',
    title: "Your miles can't be saved",
    body: cause,
    when: { at: now() },
  });

export const clearSaveAlarm = (): Promise<void> => cancel('save-failed');
