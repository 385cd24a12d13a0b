import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import { Text } from '@/components';
import { DISTANCE_NAMES, formatDistance } from '@/rules/format';
import { odometerUnitIn } from '@/rules/forms/formContext';
import type { TripForm } from '@/rules/forms/tripForm';
import { crossesQuarterEnd } from '@/rules/forms/tripTimes';
import { typedTotal } from '@/rules/forms/typedTotal';
import { formatQuarter, quarterOf, shiftQuarter } from '@/rules/quarters';

import { SegmentTable } from './SegmentTable';
import type { TripSheet } from './tripSheet';

/** The trip's distances, one table a quarter, and their total against the odometer. */
export function DistanceTables({
  form: { control },
  sheet,
}: {
  form: UseFormReturn<TripForm>;
  sheet: TripSheet;
}): ReactNode {
  const values = useWatch({ control }) as TripForm;
  const unit = odometerUnitIn(sheet, values.truckId);
  const { total, verdict } = typedTotal(values, unit, sheet.trip, sheet.haul);
  const splits = sheet.haul.length < 2 && crossesQuarterEnd(values);
  const titleOf = (side: number): string =>
    `${DISTANCE_NAMES[unit]} in ${formatQuarter(shiftQuarter(quarterOf(values.startDay), side))}`;

  return (
    <View className="gap-1 px-4 pb-4 pt-1">
      {splits && (
        <Text variant="note" className="pt-3">
          This trip runs over quarter-end, so it is saved as two. Enter what you drove on each side
          of midnight.
        </Text>
      )}
      <SegmentTable
        control={control}
        name="segments"
        unit={unit}
        stored={sheet.trip.segments}
        title={splits ? titleOf(0) : `${DISTANCE_NAMES[unit]} by jurisdiction`}
      />
      {(splits || values.nextQuarterSegments.length > 0) && (
        <SegmentTable
          control={control}
          name="nextQuarterSegments"
          unit={unit}
          title={splits ? titleOf(1) : 'Also on this trip'}
        />
      )}
      <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Text variant="heading">Total</Text>
          {verdict && (
            <Text
              variant="caption"
              className={verdict.agrees ? 'text-good' : 'font-semibold text-warning'}
            >
              {verdict.words}
            </Text>
          )}
        </View>
        <Text variant="title" tabular>
          {formatDistance(total, unit)}
        </Text>
      </View>
    </View>
  );
}
