import type { Truck } from '@/rules/records';
import { describeTruck, unitName } from '@/rules/trucks';

import type { Option } from '../choices/option';

export const truckOption = (truck: Truck): Option<string> => ({
  value: truck.id,
  label: unitName(truck),
  detail: [describeTruck(truck), !truck.active && 'Inactive'].filter(Boolean).join(' · '),
});

/** The trucks that a record can be given: the active ones, and the one it has. */
export const truckOptions = (trucks: Truck[], currentId: string): Option<string>[] =>
  trucks.filter((truck) => truck.active || truck.id === currentId).map(truckOption);
