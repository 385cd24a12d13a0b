import type { Change } from '@/ledger/change';
import { liveTrip, putLiveTrip, type LiveTrip } from '@/ledger/liveTrip';
import { now } from '@/lib/clock';
import { stopReadings } from '@/lib/location';
import { SECOND } from '@/rules/days';
import { inTimeOrder, isPlausible, type Fix } from '@/rules/mileage/fixes';
import { stepBatch } from '@/rules/mileage/step';

import { quietly } from '../patience';
import { setSilenceAlarm } from './alarms';
import { recordStep } from './recordStep';
import { trackingStatus } from './status';
import { commitFixes } from './unsavedFixes';

const RETRY_AFTER = 15 * SECOND;

let retry: ReturnType<typeof setTimeout> | undefined;

/** Counts fixes into the live trip, starting from the database alone. Null when no trip is running. */
export async function countFixes(change: Change, fixes: Fix[]): Promise<LiveTrip | null> {
  const before = await liveTrip(change.db);
  if (!before) return null;

  const clock = now();
  const { lastFix } = trackingStatus.getState();
  const heard = [...(lastFix && lastFix.at <= clock ? [lastFix] : []), ...fixes];
  const newest = inTimeOrder(
    heard.filter((fix) => isPlausible(fix, before.tracking.startedAt, clock)),
  ).pop();
  if (newest) trackingStatus.setState({ lastFix: newest });

  const step = stepBatch(before.tracking, fixes, clock);
  const live = await recordStep(change, before, {
    ...step,
    until: step.tracking.tally?.last.at ?? 0,
  });
  await putLiveTrip(change, live);
  return live;
}

/**
 * Where every fix enters: foreground, background, browser and replay. A batch's points, miles and
 * tracking state are one transaction. It never throws; what can't be saved is kept and retried.
 */
export async function takeFixes(batch: Fix[]): Promise<void> {
  try {
    const live = await commitFixes(batch, countFixes);
    clearTimeout(retry);
    await quietly(live ? setSilenceAlarm(live.tracking) : stopReadings());
  } catch {
    clearTimeout(retry);
    retry = setTimeout(() => void takeFixes([]), RETRY_AFTER);
  }
}
