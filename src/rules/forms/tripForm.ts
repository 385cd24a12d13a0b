import { array, lazy, mixed, object, string, type Lazy, type StringSchema } from 'yup';

import type { DistanceUnit, Tenths } from '../amounts';
import { clockTimeAt, dayAt, isDay, type ClockTime, type Day } from '../days';
import { formatAmount, formatOdometer, shortAmount } from '../format';
import { JURISDICTIONS, UNKNOWN, type Jurisdiction } from '../jurisdictions';
import { firstDayOf, quarterOf, shiftQuarter } from '../quarters';
import type { Trip } from '../records';
import { distanceOf, drivenSegments, type TypedSegment } from '../segments';
import { readNumber } from '../typedNumber';
import * as field from './fields';
import { odometerUnitIn, type FormContext } from './formContext';

export interface SegmentRow {
  jurisdiction: Jurisdiction;
  distance: string;
}

interface TripTimes {
  startDay: Day;
  startTime: ClockTime;
  endDay: Day;
  endTime: ClockTime;
}

export interface TripForm
  extends TripTimes, Pick<Trip, 'truckId' | 'origin' | 'destination' | 'route' | 'notes'> {
  startOdometer: string;
  endOdometer: string;
  segments: SegmentRow[];
  /** The distances after midnight, when the trip runs over quarter-end. */
  nextQuarterSegments: SegmentRow[];
}

export function tripFormOf(trip: Trip, unit: DistanceUnit): TripForm {
  const { truckId, startedAt, timeZone, origin, destination, route, notes } = trip;
  const endedAt = trip.endedAt ?? startedAt;
  return {
    truckId,
    startDay: trip.day,
    startTime: clockTimeAt(startedAt, timeZone),
    endDay: dayAt(endedAt, timeZone),
    endTime: clockTimeAt(endedAt, timeZone),
    startOdometer: formatOdometer(trip.startOdometer),
    endOdometer: formatOdometer(trip.endOdometer),
    segments: drivenSegments(trip.segments).map((segment) => ({
      jurisdiction: segment.jurisdiction,
      distance: (segment.source === 'gps' ? formatAmount : shortAmount)(
        distanceOf(segment, unit),
        2,
      ),
    })),
    nextQuarterSegments: [],
    origin,
    destination,
    route,
    notes,
  };
}

/** For a move to a truck with the other unit: stored distances are converted, and newly typed ones left. */
export function convertStoredRows(
  rows: SegmentRow[],
  trip: Trip,
  from: DistanceUnit,
  to: DistanceUnit,
): SegmentRow[] {
  const [before, after] = [from, to].map((unit) => tripFormOf(trip, unit).segments);
  return rows.map(
    (row) =>
      after[
        before.findIndex(
          (stored) => stored.jurisdiction === row.jurisdiction && stored.distance === row.distance,
        )
      ] ?? row,
  );
}

/** GPS recorded these times, or they meet another part of the trip at midnight. */
export const hasFixedTimes = (haul: Trip[]): boolean => haul.length > 1 || haul[0]?.mode === 'gps';

const endsAfterQuarters = ({ startDay, endDay, endTime }: TripTimes, count: number): boolean =>
  isDay(startDay) &&
  `${endDay} ${endTime}` > `${firstDayOf(shiftQuarter(quarterOf(startDay), count))} 00:00`;

export const crossesQuarterEnd = (times: TripTimes): boolean => endsAfterQuarters(times, 1);

export const typedOdometer = (typed: string, unit: DistanceUnit): Tenths | null =>
  readNumber(typed, field.odometerLimits(unit)).amount;

/** A row that can't be read counts as 0, for the running total while the driver types. */
export const typedSegments = (rows: SegmentRow[], unit: DistanceUnit): TypedSegment[] =>
  rows.map(({ jurisdiction, distance }) => ({
    jurisdiction,
    distance: readNumber(distance, field.distanceLimits(unit)).amount ?? 0,
  }));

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

function timeFields(form: TripTimes, today: Day): Record<keyof TripTimes, StringSchema<string>> {
  const time = field.clockTime();
  const backwards = "Can't be before the start.";
  return {
    startDay: field.pastDay(today),
    startTime: time,
    endDay: field
      .pastDay(today)
      .test('order', backwards, (endDay) => endDay >= form.startDay)
      .test(
        'length',
        'A trip can run over only one quarter-end.',
        () => !endsAfterQuarters(form, 2),
      ),
    endTime: time.test(
      'order',
      backwards,
      (endTime) => form.endDay !== form.startDay || endTime >= form.startTime,
    ),
  };
}

export const tripSchema = (context: FormContext & { fixedTimes: boolean }): Lazy<TripForm> =>
  lazy((form: TripForm) => {
    const unit = odometerUnitIn(context, form.truckId);
    const unchecked = string().defined();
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
      ...(context.fixedTimes
        ? { startDay: unchecked, startTime: unchecked, endDay: unchecked, endTime: unchecked }
        : timeFields(form, context.today)),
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
