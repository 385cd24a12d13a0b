import type { DistanceUnit, Hundredths } from '../amounts';
import { shortAmount } from '../format';
import type { Trip } from '../records';
import { checkOdometer, tripsDistance, type OdometerCheck } from '../trips';
import { typedDistance, typedOdometer, type TripForm } from './tripForm';

interface TypedTotal {
  total: Hundredths;
  /** Null until both odometers can be read. */
  verdict: { agrees: boolean; words: string } | null;
}

function describe({ odometer, recorded, agrees }: OdometerCheck, unit: DistanceUnit): string {
  const reading = `Odometer ${shortAmount(odometer, 2)} ${unit}`;
  if (odometer === recorded) return `${reading}, an exact match`;
  if (odometer === 0) return reading;
  // Rounded up, so that a hair over the limit never reads as 5%.
  const percent = shortAmount(Math.ceil((Math.abs(odometer - recorded) * 1000) / odometer), 1);
  return `${reading}, ${agrees ? 'within' : 'off by'} ${percent}%`;
}

/** The running total under a trip's form, checked against the odometer as a save would check it. */
export function typedTotal(
  form: TripForm,
  unit: DistanceUnit,
  trip: Trip,
  haul: Trip[],
): TypedTotal {
  const total = typedDistance([...form.segments, ...form.nextQuarterSegments], unit);
  const earlier = haul.filter((part) => part.startedAt < trip.startedAt);
  const later = haul.filter((part) => part.startedAt > trip.startedAt);
  const check = checkOdometer(
    earlier.length > 0 ? earlier[0].startOdometer : typedOdometer(form.startOdometer, unit),
    later.length > 0 ? later[later.length - 1].endOdometer : typedOdometer(form.endOdometer, unit),
    total + tripsDistance([...earlier, ...later], unit),
  );
  return {
    total,
    verdict:
      check && check.odometer >= 0 ? { agrees: check.agrees, words: describe(check, unit) } : null,
  };
}
