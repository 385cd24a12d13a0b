// A fix stays here until a commit has taken it, so a failed write loses nothing.
import type { Change } from '@/ledger/change';
import { commit } from '@/ledger/commit';
import { readText, removeFile, writeText } from '@/lib/files';
import type { Fix } from '@/rules/mileage/fixes';

import { explain } from '../explain';
import { quietly } from '../patience';
import { clearSaveAlarm, raiseSaveAlarm } from './alarms';
import { trackingStatus } from './status';

// Outlives a kill, for when the database is what's failing.
const SPARE_COPY = 'unsaved-fixes.json';

const unsaved = new Set<Fix>();
let hasSpareCopy = false;
let recovery: Promise<unknown> | null = null;

async function recover(): Promise<void> {
  const text = await readText(SPARE_COPY);
  if (text === null) return;
  hasSpareCopy = true;
  (JSON.parse(text) as Fix[]).forEach((fix) => unsaved.add(fix));
}

/** A commit whose work gets `batch` along with every earlier fix that is still unsaved. */
export async function commitFixes<T>(
  batch: Fix[],
  work: (change: Change, fixes: Fix[]) => Promise<T>,
): Promise<T> {
  batch.forEach((fix) => unsaved.add(fix));
  await (recovery ??= quietly(recover()));

  let taken: Fix[] = [];
  try {
    // A lapse of Pro never stops a trip that has started.
    const result = await commit('free', (change) => work(change, (taken = [...unsaved])));
    taken.forEach((fix) => unsaved.delete(fix));
    if (hasSpareCopy) {
      hasSpareCopy = false;
      trackingStatus.setState({ saveProblem: null });
      await Promise.allSettled([removeFile(SPARE_COPY), clearSaveAlarm()]);
    }
    return result;
  } catch (error) {
    const alreadyTold = trackingStatus.getState().saveProblem !== null;
    hasSpareCopy = true;
    trackingStatus.setState({ saveProblem: explain(error) });
    await quietly(writeText(SPARE_COPY, JSON.stringify([...unsaved])));
    if (!alreadyTold) await quietly(raiseSaveAlarm(explain(error)));
    throw error;
  }
}

export const forgetUnsavedFixes = (): void => unsaved.clear();
