import pLimit from 'p-limit';

import { queued } from '@/ledger/queue';
import { storedSettings } from '@/ledger/settings';
import { now, timeZone } from '@/lib/clock';
import { cancel, schedule } from '@/lib/notifications';
import { countOf } from '@/rules/format';
import { formatQuarter } from '@/rules/quarters';
import { quarterEndReminders, QUARTERS_AHEAD } from '@/rules/reminders';

import { quietly } from './patience';

const REMINDER = { channel: 'reminders', opens: 'Dashboard' } as const;

// Each reminder has a fixed id, so scheduling again replaces it and none is ever doubled.
async function matchSettings(): Promise<void> {
  const settings = await queued(storedSettings);
  const [hour, minute] = settings.reminderTime.split(':').map(Number);

  if (!settings.weeklyReminder) await cancel('weekly');
  else {
    await schedule({
      ...REMINDER,
      id: 'weekly',
      title: "Check this week's records",
      body: 'Add any trips, fuel and receipts while you still remember them.',
      when: { weekday: settings.reminderDay, hour, minute },
    });
  }

  const coming = quarterEndReminders(settings, now(), timeZone());
  for (let index = 0; index < QUARTERS_AHEAD; index++) {
    const id = `quarter-end-${index}`;
    if (!coming[index]) await cancel(id);
    else {
      await schedule({
        ...REMINDER,
        id,
        title: `${formatQuarter(coming[index].quarter)} ends in ${countOf(settings.quarterEndLeadDays, 'day')}`,
        body: 'Clear your review items and attach any missing receipts.',
        when: { at: coming[index].at },
      });
    }
  }
}

const inTurn = pLimit(1);

/** Runs one at a time, so that quick changes end on the last one. A failure is made good at the next launch. */
export async function scheduleReminders(): Promise<void> {
  await quietly(inTurn(matchSettings));
}
