import type { DistanceUnit } from '../amounts';
import type { Day } from '../days';
import type { Truck } from '../records';

/** What the trip and fuel forms are checked against. */
export interface FormContext {
  today: Day;
  trucks: Truck[];
}

/** Forms take distances in the chosen truck's unit. */
export const odometerUnitIn = (
  { trucks }: Pick<FormContext, 'trucks'>,
  truckId: string,
): DistanceUnit => trucks.find((truck) => truck.id === truckId)?.odometerUnit ?? 'mi';
