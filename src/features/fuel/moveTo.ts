import type { UseFormReturn } from 'react-hook-form';

import { pickOption } from '@/components';
import type { VolumeUnit } from '@/rules/amounts';
import { VOLUME_NAMES } from '@/rules/format';
import { pumpUnit, type FuelForm } from '@/rules/forms/fuelForm';
import { jurisdictionName, type Jurisdiction } from '@/rules/jurisdictions';
import { useSettings } from '@/state/settings';

const UNITS = (['gal', 'L'] as const).map((value) => ({ value, label: VOLUME_NAMES[value] }));

/** Sets the jurisdiction, and the unit that goes with it. Once a quantity is typed, only the driver knows which it is in. */
export async function moveTo(
  { getValues, setValue }: UseFormReturn<FuelForm>,
  from: Jurisdiction | null,
  to: Jurisdiction,
): Promise<void> {
  setValue('jurisdiction', to);
  const { volumeUnit } = useSettings.getState();
  const usual = pumpUnit(to, volumeUnit);
  if (usual === pumpUnit(from, volumeUnit) || usual === getValues('unit')) return;

  const quantity = getValues('quantity').trim();
  const unit = quantity
    ? await pickOption<VolumeUnit>({
        title: `${quantity} in ${jurisdictionName(to)}: gallons or liters?`,
        options: UNITS,
        selected: null,
      })
    : usual;
  if (unit) setValue('unit', unit);
}
