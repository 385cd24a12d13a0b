import type { ReactNode } from 'react';
import { useFieldArray, useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';

import {
  ChipButton,
  confirm,
  IconButton,
  JurisdictionBadge,
  NumberField,
  pickJurisdiction,
  SectionTitle,
  Text,
  useWithPro,
} from '@/components';
import { milesIn, toHundredths, type DistanceUnit } from '@/rules/amounts';
import { DISTANCE_NAMES, formatAmount, formatDistance } from '@/rules/format';
import { typedSegments, type TripForm } from '@/rules/forms/tripForm';
import { isNonIfta, jurisdictionName, type Jurisdiction } from '@/rules/jurisdictions';
import type { Segment } from '@/rules/records';
import { segmentIn } from '@/rules/segments';
import { usePro } from '@/state/settings';

interface Props {
  control: Control<TripForm>;
  name: 'segments' | 'nextQuarterSegments';
  title: string;
  unit: DistanceUnit;
  stored?: Segment[];
}

/** A row for each jurisdiction, with its distance to edit. */
export function SegmentTable({ control, name, title, unit, stored = [] }: Props): ReactNode {
  const withPro = useWithPro();
  const pro = usePro();
  const { fields, append, remove } = useFieldArray({ control, name });
  const typed = typedSegments(useWatch({ control, name }), unit);

  async function add(): Promise<void> {
    const jurisdiction = await pickJurisdiction({ exclude: fields.map((row) => row.jurisdiction) });
    if (jurisdiction)
      append({ jurisdiction, distance: '' }, { focusName: `${name}.${fields.length}.distance` });
  }

  async function askToRemove(index: number): Promise<void> {
    const { jurisdiction, distance } = typed[index];
    const sure =
      distance === 0 ||
      (await confirm({
        title: `Remove ${jurisdictionName(jurisdiction)}?`,
        body: `Its ${formatDistance(distance, unit)} will leave this trip.`,
        confirmLabel: 'Remove',
        danger: true,
      }));
    if (sure) remove(index);
  }

  /** Once a GPS figure is edited, what was measured stays in sight. */
  function sourceOf(jurisdiction: Jurisdiction): string | null {
    const { measuredMiles } = segmentIn(stored, jurisdiction);
    if (measuredMiles === null) return null;
    const measured = milesIn(unit, toHundredths(measuredMiles));
    const asMeasured = typed.some(
      (row) => row.jurisdiction === jurisdiction && row.distance === measured,
    );
    return asMeasured ? 'GPS' : `Edited · GPS ${formatAmount(measured, 2)}`;
  }

  return (
    <View role="group" aria-label={title} className="gap-1.5">
      <SectionTitle
        title={title}
        right={
          <ChipButton
            icon="add"
            label="Add"
            spokenLabel="Add jurisdiction"
            onPress={withPro(add)}
          />
        }
      />
      {fields.length === 0 && (
        <Text variant="note" className="pb-2">
          Add each state or province that you drove in.
        </Text>
      )}
      {fields.map(({ id, jurisdiction }, index) => (
        <NumberField
          key={id}
          control={control}
          name={`${name}.${index}.distance`}
          disabled={!pro}
          selectTextOnFocus
          label={`${jurisdictionName(jurisdiction)} ${DISTANCE_NAMES[unit].toLowerCase()}`}
          beside={
            <>
              <JurisdictionBadge code={jurisdiction} />
              <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
                <Text className="shrink font-medium">{jurisdictionName(jurisdiction)}</Text>
                <Text variant="tag" className="shrink font-semibold text-muted">
                  {[isNonIfta(jurisdiction) && 'non-IFTA', sourceOf(jurisdiction)]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              </View>
            </>
          }
          after={
            pro && (
              <IconButton
                icon="close"
                size={20}
                label={`Remove ${jurisdictionName(jurisdiction)}`}
                onPress={() => askToRemove(index)}
                className="-mr-3.5"
              />
            )
          }
        />
      ))}
    </View>
  );
}
