import { yupResolver } from '@hookform/resolvers/yup';
import equal from 'fast-deep-equal';
import { useEffect, useRef } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';

import { today } from '@/actions/today';
import { odometerUnitIn } from '@/rules/forms/formContext';
import { tripFormOf, tripSchema, type SegmentRow, type TripForm } from '@/rules/forms/tripForm';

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

  // A shared gap or a border answer changes the stored miles under the form, which follows them
  // unless they have been typed over.
  const { isDirty } = form.formState;
  const storedJson = haul.length > 0 && JSON.stringify(stored);
  const lastRows = useRef(stored.segments);
  useEffect(() => {
    if (!storedJson) return;
    const [rows, latest]: [SegmentRow[], TripForm] = [lastRows.current, JSON.parse(storedJson)];
    lastRows.current = latest.segments;
    if (!isDirty && !equal(latest, form.getValues())) form.reset(latest);
    else if (!equal(rows, latest.segments) && equal(rows, form.getValues('segments'))) {
      form.setValue('segments', latest.segments);
    }
  }, [storedJson, isDirty, form]);

  return form;
}
