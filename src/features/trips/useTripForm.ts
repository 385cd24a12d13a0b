import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';

import { today } from '@/actions/today';
import { odometerUnitIn } from '@/rules/forms/formContext';
import { tripFormOf, tripSchema, type TripForm } from '@/rules/forms/tripForm';

import type { TripSheet } from './tripSheet';

export function useTripForm({ trip, haul, trucks }: TripSheet): UseFormReturn<TripForm> {
  const stored = tripFormOf(trip, odometerUnitIn({ trucks }, trip.truckId));
  const schema = tripSchema({
    today: today(trip.timeZone),
    trucks,
    trip,
    haul,
  });
  const form = useForm({
    defaultValues: stored,
    resolver: yupResolver(schema) as Resolver<TripForm>,
  });

  // Sharing a gap changes the stored miles under the form, which follows unless it has been typed in.
  const {
    reset,
    formState: { isDirty },
  } = form;
  const storedJson = haul.length > 0 && JSON.stringify(stored);
  useEffect(() => {
    if (storedJson && !isDirty && storedJson !== JSON.stringify(form.getValues()))
      reset(JSON.parse(storedJson));
  }, [storedJson, isDirty, reset, form]);

  return form;
}
