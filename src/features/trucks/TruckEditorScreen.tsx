import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Controller } from 'react-hook-form';

import { deleteTruck, saveTruck } from '@/actions/trucks';
import {
  BackHeader,
  Button,
  PendingScreen,
  ReadOnlyBanner,
  Screen,
  SwitchRow,
  TruckFields,
  useRecordForm,
  useTruckForm,
} from '@/components';
import type { ScreenProps } from '@/constants/routes';
import { truckProfile, type TruckProfile } from '@/ledger/trucks';
import { unitName } from '@/rules/trucks';
import { showTruck } from '@/state/filters';
import { usePro } from '@/state/settings';
import { useQuery } from '@/state/useQuery';

function TruckEditor({ opened }: { opened: TruckProfile }): ReactNode {
  const navigation = useNavigation();
  const pro = usePro();
  const [{ truck, hasRecords }] = useState(opened);
  const { id, form } = useTruckForm(opened);
  const { saveButton, deleteButton } = useRecordForm(form, {
    noun: 'truck',
    save: (values) => saveTruck(id, values),
    remove: () => deleteTruck(id).then(() => showTruck(null)),
    loss: 'It has no trips or fuel.',
  });

  return (
    <Screen
      className="gap-3 p-4"
      header={
        <BackHeader
          title={truck ? unitName(truck) : 'Add truck'}
          onBack={navigation.goBack}
          action={truck && !hasRecords ? deleteButton : undefined}
        />
      }
      footer={<Button {...saveButton} />}
    >
      <ReadOnlyBanner />
      <TruckFields form={form} hasRecords={hasRecords} disabled={!pro} />
      {truck && pro && (
        <Controller
          control={form.control}
          name="active"
          render={({ field: { value, onChange } }) => (
            <SwitchRow
              label="Active"
              detail="Turn this off for a truck that you no longer run. Its records stay in your reports."
              value={value}
              onChange={onChange}
            />
          )}
        />
      )}
    </Screen>
  );
}

export function TruckEditorScreen({ route }: ScreenProps<'TruckEditor'>): ReactNode {
  const query = useQuery(truckProfile, route.params?.truckId ?? null);
  return query.data ? (
    <TruckEditor opened={query.data} />
  ) : (
    <PendingScreen title="Truck" query={query} />
  );
}
