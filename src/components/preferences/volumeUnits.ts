import type { VolumeUnit } from '@/rules/amounts';
import { VOLUME_NAMES } from '@/rules/format';

import type { Option } from '../choices/option';

export const VOLUME_UNITS: Option<VolumeUnit>[] = [
  { value: 'gal', label: VOLUME_NAMES.gal, detail: 'Reports show miles and US gallons.' },
  { value: 'L', label: VOLUME_NAMES.L, detail: 'Reports add kilometers and liters.' },
];
