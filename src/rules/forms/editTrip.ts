import type { DistanceUnit } from '../amounts';
import { instantOf } from '../days';
import { withEditedSegments } from '../mileage/gaps';
import type { Trip } from '../records';
import { editSegments } from '../segments';
import { endTrip, replacePart, splitAtQuarterEnd, startingAt } from '../trips';
import { truckOf } from '../trucks';
import type { FormContext } from './formContext';
import {
  tripSchema,
  typedOdometer,
  typedSegments,
  type SegmentRow,
  type TripForm,
} from './tripForm';
import { crossesQuarterEnd, fixedTimes, type TripInHaul } from './tripTimes';

const withRows = (trip: Trip, rows: SegmentRow[], unit: DistanceUnit): Trip =>
  withEditedSegments(trip, editSegments(trip.segments, typedSegments(rows, unit), unit));

function withTimes(trip: Trip, form: TripForm): Trip {
  const { timeZone } = trip;
  const started = {
    ...trip,
    ...startingAt(instantOf(form.startDay, form.startTime, timeZone), timeZone),
  };
  // A time in the hour that spring skips reads an hour late, which could put it after the end.
  return endTrip(
    started,
    Math.max(started.startedAt, instantOf(form.endDay, form.endTime, timeZone)),
  );
}

/** Checks a form and gives every part of the trip after it. One that now runs over quarter-end gains a part with `spareId`. */
export function editTrip(
  typed: TripForm,
  context: FormContext & TripInHaul,
  spareId: string,
): Trip[] {
  const { trip, haul, trucks } = context;
  const form = tripSchema(context).validateSync({ ...typed, ...fixedTimes(context) });
  const { truckId, origin, destination, route, notes } = form;
  const unit = truckOf(form, trucks).odometerUnit;
  const edited: Trip = {
    ...(trip.mode === 'gps' ? trip : withTimes(trip, form)),
    truckId,
    startOdometer: typedOdometer(form.startOdometer, unit),
    endOdometer: typedOdometer(form.endOdometer, unit),
    origin,
    destination,
    route,
    notes,
  };

  if (haul.length > 1) return replacePart(haul, withRows(edited, form.segments, unit));
  if (!crossesQuarterEnd(form)) {
    // Rows typed for the next quarter are kept, should the dates then move back inside one.
    return [withRows(edited, [...form.segments, ...form.nextQuarterSegments], unit)];
  }
  const [before, after] = splitAtQuarterEnd(edited, spareId);
  return [withRows(before, form.segments, unit), withRows(after, form.nextQuarterSegments, unit)];
}
