import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { deleteFuel, isDuplicateFuel, saveFuel, type ReceiptEdit } from '@/actions/fuel';
import { today } from '@/actions/today';
import {
  BackHeader,
  Button,
  confirm,
  ItemBanner,
  PendingScreen,
  ReadOnlyBanner,
  Screen,
  useRecordForm,
} from '@/components';
import type { ScreenProps } from '@/constants/routes';
import { newId } from '@/ledger/sql';
import { discardTemporary } from '@/lib/receipts';
import { fuelSchema, type FuelForm } from '@/rules/forms/fuelForm';
import { showRecord } from '@/state/filters';
import { useQuery } from '@/state/useQuery';

import { fuelTicket, type FuelTicket } from './fuelTicket';
import { PumpFields } from './PumpFields';
import { ReceiptBox } from './receipt/ReceiptBox';
import { StopFields } from './StopFields';

const confirmTwin = (): Promise<boolean> =>
  confirm({
    title: 'Save anyway?',
    body: 'You already have a stop with the same truck, date, jurisdiction, fuel type and quantity.',
    confirmLabel: 'Save anyway',
  });

function FuelEditor({ latest }: { latest: FuelTicket }): ReactNode {
  const navigation = useNavigation();
  const [{ id, isNew, values, trucks, sellers }] = useState(latest);
  const form = useForm<FuelForm>({
    defaultValues: values,
    resolver: yupResolver(fuelSchema({ today: today(), trucks })),
  });

  const [receiptEdit, setReceiptEdit] = useState<ReceiptEdit>('unchanged');
  useEffect(() => {
    if (!receiptEdit || receiptEdit === 'unchanged') return;
    if (form.getValues('quantity') === '') form.setFocus('quantity');
    // Saving keeps a copy, so the draft can go however the form is left.
    return () => void discardTemporary(receiptEdit.uri);
  }, [receiptEdit, form]);

  const { saveButton, deleteButton } = useRecordForm(form, {
    noun: 'fuel stop',
    unsaved: receiptEdit !== 'unchanged',
    approve: async (typed) => !(await isDuplicateFuel(id, typed)) || confirmTwin(),
    save: (typed) =>
      saveFuel(id, typed, receiptEdit).then(() => showRecord(typed.date, typed.truckId)),
    remove: () => deleteFuel(id),
    loss: latest.receipt ? 'Its receipt is deleted too.' : 'Its fuel will leave your reports.',
  });

  const attaching = receiptEdit !== null && receiptEdit !== 'unchanged';
  const items = isNew
    ? []
    : latest.items.filter((item) => !(attaching && item.reason === 'missing_receipt'));

  return (
    <Screen
      className="gap-3 p-4"
      header={
        <BackHeader
          title={isNew ? 'Add fuel' : 'Fuel stop'}
          onBack={navigation.goBack}
          action={isNew ? undefined : deleteButton}
        />
      }
      footer={<Button {...saveButton} />}
    >
      <ReadOnlyBanner />
      {items.map((item) => (
        <ItemBanner key={item.id} item={item} />
      ))}
      <ReceiptBox stored={latest.receipt} edit={receiptEdit} onEdit={setReceiptEdit} />
      <PumpFields form={form} autoFocus={isNew} />
      <StopFields form={form} trucks={trucks} sellers={sellers} />
    </Screen>
  );
}

export function FuelEntryScreen({ route: { params } }: ScreenProps<'FuelEntry'>): ReactNode {
  const [spareId] = useState(() => newId());
  const query = useQuery(fuelTicket, params?.purchaseId ?? spareId, params?.truckId ?? null);
  return query.data ? (
    <FuelEditor key={query.data.id} latest={query.data} />
  ) : (
    <PendingScreen title="Fuel stop" query={query} />
  );
}
