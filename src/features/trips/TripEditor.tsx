import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { markReviewed } from '@/actions/review';
import { deleteTrip, saveTrip } from '@/actions/trips';
import {
  askForNote,
  BackHeader,
  Band,
  Button,
  ButtonRow,
  Columns,
  ReadOnlyBanner,
  Screen,
  TextField,
  useRecordForm,
  useTask,
  useWithPro,
} from '@/components';
import { formatDay } from '@/rules/days';
import { formatDistance } from '@/rules/format';
import type { TripForm } from '@/rules/forms/tripForm';
import { totalDistance } from '@/rules/segments';
import { showRecord } from '@/state/filters';
import { usePro } from '@/state/settings';

import { DistanceTables } from './DistanceTables';
import { TripBanners } from './TripBanners';
import { TripFields } from './TripFields';
import type { TripSheet } from './tripSheet';
import { TripStatus } from './TripStatus';
import { useTripForm } from './useTripForm';

export function TripEditor({ sheet, isNew }: { sheet: TripSheet; isNew: boolean }): ReactNode {
  const { trip } = sheet;
  const navigation = useNavigation();
  const withPro = useWithPro();
  const { run } = useTask();
  const form = useTripForm(sheet);
  const field = { control: form.control, disabled: !usePro() };

  async function save(values: TripForm): Promise<void> {
    await saveTrip(trip.id, values);
    showRecord(values.startDay, values.truckId);
  }

  const others = sheet.haul.length > 1 ? ' The rest of the trip, across quarter-end, stays.' : '';
  const { saveButton, deleteButton } = useRecordForm(form, {
    noun: 'trip',
    save,
    remove: () => deleteTrip(trip.id),
    loss: `Its ${formatDistance(totalDistance(trip.segments))} will leave your reports.${others}`,
  });

  /** A one-tap fix saves what has been typed along with it, and stays on the screen. */
  const fixWith = (fix: (values: TripForm) => Promise<unknown>): (() => void) =>
    withPro(
      form.handleSubmit((values) =>
        run('Not saved', async () => {
          await fix(values);
          form.reset(values);
        }),
      ),
    );

  const review = fixWith(async (values) => {
    await save(values);
    await askForNote('Mark reviewed', "This dismisses the trip's open items.", (note) =>
      markReviewed(trip.id, note),
    );
  });

  return (
    <Screen
      header={
        isNew ? (
          <BackHeader title="Manual trip" onBack={navigation.goBack} />
        ) : (
          <BackHeader
            title={`Trip · ${formatDay(trip.day, 'weekday')}`}
            onBack={navigation.goBack}
            right={<TripStatus trip={trip} />}
            action={deleteButton}
          />
        )
      }
      footer={
        <ButtonRow>
          {!isNew && trip.status === 'needs_review' && (
            <Button variant="outline" label="Mark reviewed" onPress={review} />
          )}
          <Button {...saveButton} />
        </ButtonRow>
      }
    >
      <View className="gap-3 p-4">
        <ReadOnlyBanner />
        {!isNew && <TripBanners sheet={sheet} fixWith={fixWith} />}
        <TripFields form={form} sheet={sheet} />
      </View>
      <Band />
      <DistanceTables form={form} sheet={sheet} />
      <Band />
      <View className="gap-3 p-4">
        <Columns>
          <TextField {...field} name="origin" label="Origin" autoCapitalize="words" />
          <TextField {...field} name="destination" label="Destination" autoCapitalize="words" />
        </Columns>
        <TextField
          {...field}
          name="route"
          label="Route"
          hint="The main highways. Auditors ask for them."
        />
        <TextField {...field} name="notes" label="Notes" multiline />
      </View>
    </Screen>
  );
}
