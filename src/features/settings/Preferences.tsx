import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { changeSettings } from '@/actions/settings';
import {
  askForText,
  openSheet,
  pickOption,
  ReminderFields,
  Row,
  SegmentedControl,
  showFailure,
  StatusChip,
  useWithPro,
  VOLUME_UNITS,
  type Option,
} from '@/components';
import { formatClockTime, WEEKDAYS } from '@/rules/days';
import { VOLUME_NAMES } from '@/rules/format';
import { carrierNameSchema } from '@/rules/forms/settingsForm';
import type { Settings } from '@/rules/settings';
import { useNotificationsBlocked } from '@/state/notificationAccess';
import { useSettings } from '@/state/settings';

const THEMES: Option<Settings['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const change = (changes: Partial<Settings>): void =>
  void changeSettings(changes).catch((error) => showFailure('Not saved', error));

// Each change is saved as it is made. The sheet keeps its own copy, so that typing never waits for that.
function Reminders(): ReactNode {
  const [settings, setSettings] = useState(useSettings());
  function save(changes: Partial<Settings>): void {
    setSettings({ ...settings, ...changes });
    change(changes);
  }
  return <ReminderFields settings={settings} onChange={save} />;
}

function describeReminders({
  weeklyReminder,
  quarterEndReminder,
  reminderDay,
  reminderTime,
}: Settings): string {
  if (weeklyReminder)
    return `${WEEKDAYS[reminderDay].slice(0, 3)} ${formatClockTime(reminderTime)}`;
  return quarterEndReminder ? 'Quarter-end' : 'Off';
}

export function Preferences(): ReactNode {
  const navigation = useNavigation();
  const withPro = useWithPro();
  const settings = useSettings();
  const blocked =
    useNotificationsBlocked() && (settings.weeklyReminder || settings.quarterEndReminder);

  async function chooseUnit(): Promise<void> {
    const volumeUnit = await pickOption({
      title: 'Units',
      options: VOLUME_UNITS,
      selected: settings.volumeUnit,
    });
    if (volumeUnit) change({ volumeUnit });
  }

  const nameCarrier = (): Promise<boolean> =>
    askForText({
      title: 'Carrier name',
      body: 'It is printed at the top of your PDF reports.',
      label: 'Name on your IFTA license',
      value: settings.carrierName,
      schema: carrierNameSchema,
      confirmLabel: 'Save',
      save: (carrierName) => changeSettings({ carrierName }),
    });

  const setupDone = settings.homeBase ? `Home base ${settings.homeBase}` : 'Done';
  return (
    <View className="px-4">
      <Row
        icon="contrast"
        title="Theme"
        after={
          <SegmentedControl
            label="Theme"
            options={THEMES}
            value={settings.theme}
            onChange={(theme) => change({ theme })}
          />
        }
      />
      <Row
        icon="water-outline"
        title="Units"
        value={VOLUME_NAMES[settings.volumeUnit]}
        onPress={chooseUnit}
      />
      <Row
        icon="notifications-outline"
        title="Reminders"
        value={
          blocked ? <StatusChip tone="warning" label="Not allowed" /> : describeReminders(settings)
        }
        onPress={() => openSheet({ title: 'Reminders', content: () => <Reminders /> })}
      />
      <Row
        icon="business-outline"
        title="Carrier name"
        value={settings.carrierName || 'Not set'}
        onPress={nameCarrier}
      />
      <Row
        divider={false}
        icon="list"
        title="Re-run setup"
        value={settings.setupDone ? setupDone : 'Not done'}
        onPress={withPro(() => navigation.navigate('Setup'))}
      />
    </View>
  );
}
