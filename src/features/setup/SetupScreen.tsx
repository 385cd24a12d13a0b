import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { finishSetup } from '@/actions/settings';
import {
  BackHeader,
  Button,
  ButtonRow,
  PendingScreen,
  Screen,
  StatusChip,
  Text,
  TruckFields,
  useBackButton,
  useLeaveGuard,
  useTask,
  useTruckForm,
} from '@/components';
import { allTrucks, truckProfile, type TruckProfile } from '@/ledger/trucks';
import type { Database } from '@/lib/database';
import { blankTruckForm } from '@/rules/forms/truckForm';
import type { Settings } from '@/rules/settings';
import { unitName } from '@/rules/trucks';
import { useSettings } from '@/state/settings';
import { useQuery } from '@/state/useQuery';

import { STEPS, TRUCK_STEP } from './steps';

const TITLE = 'Guided setup';

// A re-run edits the first truck, so that it adds no second.
const firstTruck = async (db: Database): Promise<TruckProfile> =>
  truckProfile(db, (await allTrucks(db))[0]?.id ?? null);

function Questions({ profile }: { profile: TruckProfile }): ReactNode {
  const navigation = useNavigation();
  const task = useTask();
  const [step, setStep] = useState(0);
  const [answers, setAnswers] = useState<Partial<Settings>>({});
  const settings = { ...useSettings(), ...answers };
  const { id, form } = useTruckForm(profile);
  const truckTyped = form.formState.isDirty;
  const changed = truckTyped || Object.keys(answers).length > 0;
  const leave = useLeaveGuard(changed);
  useBackButton(step > 0, () => setStep(step - 1));

  function answer(changes: Partial<Settings>): void {
    setAnswers({ ...answers, ...changes });
    if (changes.homeBase && !profile.truck && !truckTyped)
      form.reset(blankTruckForm(changes.homeBase));
  }

  /** The truck may be left blank, but not half right. */
  const withTruckChecked = (next: () => unknown): (() => void) =>
    truckTyped ? form.handleSubmit(next, () => setStep(TRUCK_STEP)) : next;

  const finish = withTruckChecked(() =>
    task.run('Not saved', async () => {
      // Going on from a question that has a default counts as answering it.
      if (changed || step > TRUCK_STEP + 1)
        await finishSetup(answers, truckTyped ? { id, form: form.getValues() } : null);
      leave(() => navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true }));
    }),
  );

  const { question, why, Answers } = STEPS[step];
  const advance = (): void => setStep(step + 1);
  return (
    <Screen
      key={step}
      className="gap-3 p-4 pt-6"
      header={
        <BackHeader
          close
          title={TITLE}
          onBack={navigation.goBack}
          right={<Button variant="text" label="Skip" className="-mr-3" onPress={finish} />}
        />
      }
      footer={
        <ButtonRow>
          {step > 0 && <Button variant="outline" label="Back" onPress={() => setStep(step - 1)} />}
          {step < STEPS.length - 1 ? (
            <Button
              label="Next"
              onPress={step === TRUCK_STEP ? withTruckChecked(advance) : advance}
            />
          ) : (
            <Button label="Finish" busy={task.busy} onPress={finish} />
          )}
        </ButtonRow>
      }
    >
      <View className="flex-row items-start gap-4">
        <Text
          variant="headline"
          role="heading"
          aria-level={2}
          maxFontSizeMultiplier={1.4}
          className="flex-1"
        >
          {question}
        </Text>
        <StatusChip label={`${step + 1} / ${STEPS.length}`} />
      </View>
      <Text variant="note" className="-mt-1 mb-1">
        {!Answers && profile.truck ? `This edits ${unitName(profile.truck)}. ${why}` : why}
      </Text>
      {Answers ? (
        <Answers settings={settings} onChange={answer} />
      ) : (
        <TruckFields form={form} hasRecords={profile.hasRecords} />
      )}
    </Screen>
  );
}

export function SetupScreen(): ReactNode {
  const query = useQuery(firstTruck);
  return query.data ? (
    <Questions profile={query.data} />
  ) : (
    <PendingScreen title={TITLE} query={query} />
  );
}
