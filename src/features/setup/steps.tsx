import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Choice,
  ReminderFields,
  Text,
  VOLUME_UNITS,
  type Option,
  type SettingsEditor,
} from '@/components';
import { neighborsOf } from '@/rules/boundaries';
import { jurisdictionName } from '@/rules/jurisdictions';
import type { Settings } from '@/rules/settings';

import { JurisdictionChoices } from './JurisdictionChoices';

interface OneOfProps<Name extends keyof Settings> extends SettingsEditor {
  name: Name;
  label?: string;
  options: Option<Settings[Name]>[];
}

function OneOf<Name extends keyof Settings>({
  name,
  label,
  options,
  settings,
  onChange,
}: OneOfProps<Name>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="gap-2">
      {label && <Text variant="label">{label}</Text>}
      {options.map(({ value, ...words }) => (
        <Choice
          key={words.label}
          {...words}
          checked={String(settings[name]) === String(value)}
          onPress={() => onChange({ [name]: value })}
        />
      ))}
    </View>
  );
}

function HomeBase({ settings: { homeBase }, onChange }: SettingsEditor): ReactNode {
  const chosen = homeBase ? [homeBase] : [];
  return (
    <JurisdictionChoices
      kind="radio"
      chosen={chosen}
      leading={chosen}
      leadingTitle="Your home base"
      onPress={(code) => onChange({ homeBase: code })}
    />
  );
}

function Regulars({
  settings: { homeBase, regularJurisdictions: chosen },
  onChange,
}: SettingsEditor): ReactNode {
  return (
    <JurisdictionChoices
      kind="checkbox"
      chosen={chosen}
      leading={homeBase ? [homeBase, ...neighborsOf(homeBase)] : []}
      leadingTitle={homeBase ? `Near ${jurisdictionName(homeBase)}` : ''}
      onPress={(code) =>
        onChange({
          regularJurisdictions: chosen.includes(code)
            ? chosen.filter((each) => each !== code)
            : [...chosen, code],
        })
      }
    />
  );
}

const Tracking = (editor: SettingsEditor): ReactNode => (
  <OneOf
    {...editor}
    name="trackingPref"
    options={[
      {
        value: 'gps',
        label: 'Automatic GPS',
        detail: 'Tap Start and Stop. Miles are sorted by jurisdiction as you drive.',
      },
      {
        value: 'manual',
        label: 'Manual entry',
        detail: 'Type in each trip from your odometer or trip sheet.',
      },
    ]}
  />
);

const Receipts = (editor: SettingsEditor): ReactNode => (
  <OneOf
    {...editor}
    name="receiptRequired"
    options={[
      {
        value: true,
        label: 'Receipt required',
        detail: 'A stop with no receipt goes to your review queue.',
      },
      {
        value: false,
        label: 'Receipt optional',
        detail: "Missing receipts are still counted, but aren't flagged for review.",
      },
    ]}
  />
);

const Reporting = (editor: SettingsEditor): ReactNode => (
  <>
    <OneOf
      {...editor}
      name="reportFormats"
      label="Format"
      options={[
        { value: ['csv', 'pdf'], label: 'CSV and PDF' },
        { value: ['csv'], label: 'CSV', detail: 'For a spreadsheet or filing software.' },
        { value: ['pdf'], label: 'PDF', detail: 'To print or send.' },
      ]}
    />
    <OneOf {...editor} name="volumeUnit" label="Units" options={VOLUME_UNITS} />
  </>
);

interface Step {
  question: string;
  why: string;
  /** Absent for the truck, which is a record and not a setting. */
  Answers?: (editor: SettingsEditor) => ReactNode;
}

export const STEPS: Step[] = [
  {
    question: 'Where is your home base?',
    why: 'The state or province that issued your IFTA license.',
    Answers: HomeBase,
  },
  {
    question: 'Where do you usually drive?',
    why: 'These come first whenever you pick a jurisdiction.',
    Answers: Regulars,
  },
  { question: 'Which truck do you drive?', why: 'You can add more trucks in Settings.' },
  {
    question: 'How will you record miles?',
    why: "This sets the Dashboard's main button. You can always use both.",
    Answers: Tracking,
  },
  {
    question: 'Should every fuel stop have a receipt?',
    why: 'Fuel without a receipt earns no tax credit.',
    Answers: Receipts,
  },
  {
    question: 'Would you like reminders?',
    why: 'They come from this phone, which will ask you to allow notifications.',
    Answers: ReminderFields,
  },
  {
    question: 'What do your reports need?',
    why: 'This shapes the Reports tab.',
    Answers: Reporting,
  },
];

export const TRUCK_STEP = STEPS.findIndex((step) => !step.Answers);
