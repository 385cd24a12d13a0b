import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { newId } from '@/ledger/sql';
import type { TruckProfile } from '@/ledger/trucks';
import { blankTruckForm, truckFormOf, truckSchema, type TruckForm } from '@/rules/forms/truckForm';
import { useSettings } from '@/state/settings';

/** A truck's form, and the id to save it under. A new truck starts out plated in the home base. */
export function useTruckForm({ truck, fleet }: TruckProfile): {
  id: string;
  form: UseFormReturn<TruckForm>;
} {
  const homeBase = useSettings((settings) => settings.homeBase);
  const [id] = useState(() => truck?.id ?? newId());
  const form = useForm<TruckForm>({
    defaultValues: truck ? truckFormOf(truck) : blankTruckForm(homeBase),
    resolver: yupResolver(truckSchema(fleet.filter((other) => other.id !== id))),
  });
  return { id, form };
}
