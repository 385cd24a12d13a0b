import { commit } from '@/ledger/commit';
import { eraseRecords, scrubFile } from '@/ledger/erase';
import { queued } from '@/ledger/queue';
import { removeAllFiles } from '@/lib/files';

import { scheduleReminders } from './reminders';
import { followGps } from './tracking/followGps';
import { forgetUnsavedFixes } from './tracking/unsavedFixes';

/** Removes every record, file and setting, and stops tracking and reminders. Pro is kept. */
export async function deleteAllData(): Promise<void> {
  await commit('free', eraseRecords);
  forgetUnsavedFixes();
  // Started together, so that one that fails doesn't leave the others undone.
  await Promise.all([removeAllFiles(), followGps(), scheduleReminders(), queued(scrubFile)]);
}
