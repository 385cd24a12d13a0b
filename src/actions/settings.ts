import type { Change } from '@/ledger/change';
import { commit } from '@/ledger/commit';
import { putSettings } from '@/ledger/settings';
import { settingsSchema } from '@/rules/forms/settingsForm';
import type { TruckForm } from '@/rules/forms/truckForm';
import { PRO_SETTINGS, type Settings } from '@/rules/settings';

import { scheduleReminders } from './reminders';
import { writeTruck } from './trucks';

async function writeSettings(change: Change, changes: Partial<Settings>): Promise<void> {
  await putSettings(change, { ...changes, ...settingsSchema.validateSync(changes) });
}

export async function changeSettings(changes: Partial<Settings>): Promise<void> {
  const access = PRO_SETTINGS.some((name) => name in changes) ? 'pro' : 'free';
  await commit(access, (change) => writeSettings(change, changes));
  await scheduleReminders();
}

/** Saves Guided Setup's answers and its truck together. */
export async function finishSetup(
  answers: Partial<Settings>,
  truck: { id: string; form: TruckForm } | null,
): Promise<void> {
  await commit('pro', async (change) => {
    if (truck) await writeTruck(change, truck.id, truck.form);
    await writeSettings(change, { ...answers, setupOffered: true, setupDone: true });
  });
  await scheduleReminders();
}
