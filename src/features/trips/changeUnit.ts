import type { UseFormReturn } from 'react-hook-form';

import { pickOption } from '@/components';
import type { DistanceUnit } from '@/rules/amounts';
import { DISTANCE_NAMES, formatDistance } from '@/rules/format';
import { convertRows, typedDistance, type TripForm } from '@/rules/forms/tripForm';
import type { Trip } from '@/rules/records';

const TABLES = ['segments', 'nextQuarterSegments'] as const;

/** For a move to a truck with the other unit. Distances are converted, unless the driver says that they were typed in it. */
export async function changeUnit(
  form: UseFormReturn<TripForm>,
  trip: Trip,
  from: DistanceUnit,
  to: DistanceUnit,
): Promise<void> {
  const typed = TABLES.map((name) => form.getValues(name));
  const total = typedDistance(typed.flat(), from);
  if (from === to || total === 0) return;

  const converted = typed.map((rows) => convertRows(rows, trip.segments, from, to));
  const keep =
    trip.mode === 'manual' &&
    (await pickOption({
      title: `This truck reads ${DISTANCE_NAMES[to].toLowerCase()}`,
      selected: false,
      options: [
        {
          value: false,
          label: `Convert to ${formatDistance(typedDistance(converted.flat(), to), to)}`,
          detail: `The trip was ${formatDistance(total, from)}.`,
        },
        {
          value: true,
          label: 'Keep the figures',
          detail: `The trip was ${formatDistance(total, to)}.`,
        },
      ],
    }));
  if (!keep) TABLES.forEach((name, index) => form.setValue(name, converted[index]));
}
