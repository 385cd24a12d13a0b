import { kmToMiles, milesToKm, toHundredths, type DistanceUnit, type Hundredths } from './amounts';
import type { Instant } from './days';
import type { Jurisdiction } from './jurisdictions';
import { groupBy, sum } from './lists';
import type { Segment } from './records';

export interface TypedSegment {
  jurisdiction: Jurisdiction;
  distance: Hundredths;
}

export const distanceOf = (segment: Segment, unit: DistanceUnit): Hundredths =>
  unit === 'mi' ? segment.miles : (segment.typedKm ?? milesToKm(segment.miles));

export const totalDistance = (segments: Segment[], unit: DistanceUnit = 'mi'): Hundredths =>
  sum(segments, (segment) => distanceOf(segment, unit));

/** Leaves out the segments that were edited to nothing and stay only for their measured figure. */
export const drivenSegments = (segments: Segment[]): Segment[] =>
  segments.filter(({ miles }) => miles > 0);

export const segmentIn = (segments: Segment[], jurisdiction: Jurisdiction): Segment =>
  segments.find((segment) => segment.jurisdiction === jurisdiction) ?? {
    jurisdiction,
    miles: 0,
    source: 'gps',
    typedKm: null,
    measuredMiles: null,
    enteredAt: null,
  };

function withSegment(segments: Segment[], changed: Segment): Segment[] {
  const isOld = (segment: Segment): boolean => segment.jurisdiction === changed.jurisdiction;
  if (!segments.some(isOld)) return [...segments, changed];
  return segments.map((segment) => (isOld(segment) ? changed : segment));
}

/** Adds miles that GPS counted. Only the shown figure is rounded, so no error builds up. */
export function addMeasuredMiles(
  segments: Segment[],
  { jurisdiction, at }: { jurisdiction: Jurisdiction; at: Instant },
  miles: number,
): Segment[] {
  const segment = segmentIn(segments, jurisdiction);
  const measuredMiles = Math.max(0, (segment.measuredMiles ?? 0) + miles);
  return withSegment(segments, {
    ...segment,
    measuredMiles,
    miles: toHundredths(measuredMiles),
    enteredAt: segment.enteredAt ?? at,
  });
}

/** Adds miles on the driver's word. */
export function addMiles(
  segments: Segment[],
  jurisdiction: Jurisdiction,
  miles: Hundredths,
): Segment[] {
  if (miles === 0) return segments;
  const segment = segmentIn(segments, jurisdiction);
  return withSegment(segments, {
    ...segment,
    miles: segment.miles + miles,
    source: 'manual',
    typedKm: null,
  });
}

/** Moves at most what `from` has, so the total never changes. */
export function moveMiles(
  segments: Segment[],
  from: Jurisdiction,
  to: Jurisdiction,
  miles: Hundredths,
): Segment[] {
  const moved = Math.min(miles, segmentIn(segments, from).miles);
  return addMiles(addMiles(segments, from, -moved), to, moved);
}

/** The segments after the driver saves the table. A figure left as shown keeps its segment as it was. */
export function editSegments(
  segments: Segment[],
  typed: TypedSegment[],
  unit: DistanceUnit,
): Segment[] {
  const rows = groupBy(typed, (row) => row.jurisdiction);
  return [...new Set([...segments, ...typed].map((each) => each.jurisdiction))]
    .map((jurisdiction): Segment => {
      const segment = segmentIn(segments, jurisdiction);
      const distance = sum(rows.get(jurisdiction) ?? [], (row) => row.distance);
      if (distance === distanceOf(segment, unit)) return segment;
      return unit === 'mi'
        ? { ...segment, source: 'manual', miles: distance, typedKm: null }
        : { ...segment, source: 'manual', miles: kmToMiles(distance), typedKm: distance };
    })
    .filter((segment) => segment.miles > 0 || segment.measuredMiles !== null);
}
