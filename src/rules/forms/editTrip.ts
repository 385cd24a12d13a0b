import type { DistanceUnit } from '../amounts';
import { instantOf } from '../days';
import { withEditedSegments } from '../mileage/gaps';
import type { Trip } from '../records';
import { editSegments } from '../segments';
import { endTrip, splitAtQuarterEnd, startingAt } from '../trips';
import {
  crossesQuarterEnd,
  typedOdometer,
  typedSegments,
  type SegmentRow,
  type TripForm,
} from './tripForm';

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

interface Edit {
  unit: DistanceUnit;
  fixedTimes: boolean;
  /** For the second trip, if the edit takes this one over quarter-end. */
  spareId: string;
}

/** The trip after a checked form is applied: two trips if it now runs over quarter-end. */
export function editTrip(trip: Trip, form: TripForm, { unit, fixedTimes, spareId }: Edit): Trip[] {
  const { truckId, origin, destination, route, notes } = form;
  const edited: Trip = {
    ...(fixedTimes ? trip : withTimes(trip, form)),
    truckId,
    startOdometer: typedOdometer(form.startOdometer, unit),
    endOdometer: typedOdometer(form.endOdometer, unit),
    origin,
    destination,
    route,
    notes,
  };
  if (fixedTimes) return [withRows(edited, form.segments, unit)];
  if (!crossesQuarterEnd(form)) {
    // Rows typed for the next quarter are kept, should the dates then move back inside one.
    return [withRows(edited, [...form.segments, ...form.nextQuarterSegments], unit)];
  }
  const [before, after] = splitAtQuarterEnd(edited, spareId);
  return [withRows(before, form.segments, unit), withRows(after, form.nextQuarterSegments, unit)];
}
