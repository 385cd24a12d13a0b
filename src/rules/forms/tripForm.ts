import { array, lazy, mixed, object, type Lazy, type StringSchema } from 'yup';

import type { DistanceUnit, Hundredths, Tenths } from '../amounts';
import { formatAmount, formatOdometer, shortAmount } from '../format';
import { JURISDICTIONS, UNKNOWN, type Jurisdiction } from '../jurisdictions';
import { sum } from '../lists';
import type { Segment, Trip } from '../records';
import {
  distanceOf,
  drivenSegments,
  editSegments,
  segmentIn,
  type TypedSegment,
} from '../segments';
import { readNumber } from '../typedNumber';
import * as field from './fields';
import { odometerUnitIn, type FormContext } from './formContext';
import { timeFields, timesOf, type TripInHaul, type TripTimes } from './tripTimes';

export interface SegmentRow {
  jurisdiction: Jurisdiction;
  distance: string;
}

export interface TripForm
  extends TripTimes, Pick<Trip, 'truckId' | 'origin' | 'destination' | 'route' | 'notes'> {
  startOdometer: string;
  endOdometer: string;
  segments: SegmentRow[];
  /** The distances after midnight, when the trip runs over quarter-end. */
  nextQuarterSegments: SegmentRow[];
}

const rowOf = (segment: Segment, unit: DistanceUnit): SegmentRow => ({
  jurisdiction: segment.jurisdiction,
  distance: (segment.source === 'gps' ? formatAmount : shortAmount)(distanceOf(segment, unit), 2),
});

export function tripFormOf(trip: Trip, unit: DistanceUnit): TripForm {
  const { truckId, origin, destination, route, notes } = trip;
  return {
    truckId,
    ...timesOf(trip),
    startOdometer: formatOdometer(trip.startOdometer),
    endOdometer: formatOdometer(trip.endOdometer),
    segments: drivenSegments(trip.segments).map((segment) => rowOf(segment, unit)),
    nextQuarterSegments: [],
    origin,
    destination,
    route,
    notes,
  };
}

export const typedOdometer = (typed: string, unit: DistanceUnit): Tenths | null =>
  readNumber(typed, field.odometerLimits(unit)).amount;

/** A row that can't be read counts as 0, for the running total while the driver types. */
export const typedSegments = (rows: SegmentRow[], unit: DistanceUnit): TypedSegment[] =>
  rows.map(({ jurisdiction, distance }) => ({
    jurisdiction,
    distance: readNumber(distance, field.distanceLimits(unit)).amount ?? 0,
  }));

export const typedDistance = (rows: SegmentRow[], unit: DistanceUnit): Hundredths =>
  sum(typedSegments(rows, unit), (row) => row.distance);

/** The same distances in another unit. One that is still as stored converts back to the digit. */
export const convertRows = (
  rows: SegmentRow[],
  stored: Segment[],
  from: DistanceUnit,
  to: DistanceUnit,
): SegmentRow[] =>
  rows.map((row) => {
    const segment = segmentIn(
      editSegments(stored, typedSegments([row], from), from),
      row.jurisdiction,
    );
    return segment.miles > 0 ? rowOf(segment, to) : row;
  });

/** An optional odometer reading, no lower than `start`. */
export const odometerSchema = (
  unit: DistanceUnit,
  start: Tenths | null = null,
): StringSchema<string> =>
  field
    .typedNumber(field.odometerLimits(unit))
    .test(
      'after start',
      `Can't be less than the start, ${formatOdometer(start)}.`,
      (typed) => (typedOdometer(typed, unit) ?? Infinity) >= (start ?? 0),
    );

/** The reading typed at Start or Stop, or null if it was skipped. Throws if it is no valid reading. */
export const checkedOdometer = (
  typed: string,
  unit: DistanceUnit,
  start: Tenths | null = null,
): Tenths | null => typedOdometer(odometerSchema(unit, start).validateSync(typed), unit);

export const tripSchema = (context: FormContext & TripInHaul): Lazy<TripForm> =>
  lazy((form: TripForm) => {
    const unit = odometerUnitIn(context, form.truckId);
    const rows = array(
      object({
        jurisdiction: mixed<Jurisdiction>()
          .oneOf([...JURISDICTIONS, UNKNOWN])
          .required(),
        distance: field.typedNumber(
          field.distanceLimits(unit),
          'Enter the distance, or remove this row.',
        ),
      }),
    ).required();
    return object({
      truckId: field.truckId(),
      ...timeFields(form, context),
      startOdometer: odometerSchema(unit),
      endOdometer: odometerSchema(unit, typedOdometer(form.startOdometer, unit)),
      segments: rows,
      nextQuarterSegments: rows,
      origin: field.text(field.LONGEST.name),
      destination: field.text(field.LONGEST.name),
      route: field.text(field.LONGEST.line),
      notes: field.text(field.LONGEST.note),
    });
  });
