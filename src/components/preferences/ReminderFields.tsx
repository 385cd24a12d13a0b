import type { ReactNode } from 'react';

import { HAS_SYSTEM_SETTINGS, openSystemSettings } from '@/lib/systemSettings';
import { isClockTime, WEEKDAYS } from '@/rules/days';
import { countOf } from '@/rules/format';
import type { Settings } from '@/rules/settings';
import { allowNotifications, useNotificationsBlocked } from '@/state/notificationAccess';

import { SwitchRow } from '../choices/SwitchRow';
import { Banner } from '../feedback/Banner';
import { TimeField } from '../fields/DateTimeFields';
import { SelectField } from '../fields/SelectField';

const DAYS = WEEKDAYS.map((label, value) => ({ value, label }));
const LEADS = [1, 3, 5, 7, 10, 14, 21, 30].map((value) => ({
  value,
  label: `${countOf(value, 'day')} before`,
}));

export interface SettingsEditor {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

/** The reminder choices, in Settings and in Guided Setup. */
export function ReminderFields({ settings, onChange }: SettingsEditor): ReactNode {
  const { weeklyReminder, quarterEndReminder } = settings;
  const wanted = weeklyReminder || quarterEndReminder;
  const blocked = useNotificationsBlocked();

  const toggle =
    (name: 'weeklyReminder' | 'quarterEndReminder') =>
    (on: boolean): void => {
      onChange({ [name]: on });
      if (on) void allowNotifications();
    };

  return (
    <>
      <SwitchRow
        label="Weekly reminder"
        detail="A nudge to add the week's trips and receipts."
        value={weeklyReminder}
        onChange={toggle('weeklyReminder')}
      />
      {weeklyReminder && (
        <SelectField
          label="Day"
          options={DAYS}
          value={settings.reminderDay}
          onChange={(reminderDay) => onChange({ reminderDay })}
        />
      )}
      <SwitchRow
        label="Quarter-end reminder"
        detail="Time to clear what still needs review."
        value={quarterEndReminder}
        onChange={toggle('quarterEndReminder')}
      />
      {quarterEndReminder && (
        <SelectField
          label="How early"
          options={LEADS}
          value={settings.quarterEndLeadDays}
          onChange={(quarterEndLeadDays) => onChange({ quarterEndLeadDays })}
        />
      )}
      {wanted && (
        <TimeField
          label="Time of day"
          value={settings.reminderTime}
          onChange={(reminderTime) => isClockTime(reminderTime) && onChange({ reminderTime })}
        />
      )}
      {wanted && blocked && (
        <Banner
          tone="warning"
          title="Notifications aren't allowed"
          body="Reminders can't appear until you allow notifications for Quartermile."
          actions={
            HAS_SYSTEM_SETTINGS ? [{ label: 'Open settings', onPress: openSystemSettings }] : []
          }
        />
      )}
    </>
  );
}
