import { toHundredths, type Hundredths } from '../amounts';
import { locate } from '../boundaries';
import { MINUTE, type Instant } from '../days';
import { UNKNOWN, type Jurisdiction } from '../jurisdictions';
import type { Gap, Place, Segment, TrackPoint, Trip } from '../records';
import { addMiles, moveMiles, segmentIn } from '../segments';
import { milesBetween } from './distance';
import type { Sighting } from './fixes';

export const LONGEST_SILENCE = 10 * MINUTE;
const MOVING_MILES = 0.5;
const LONG_HOP_MILES = 2;
const MOST_SAMPLES = 20_000;

type End = TrackPoint | { at: Instant };

const placeOf = (end: End): Place | null =>
  'lat' in end ? { lat: end.lat, lon: end.lon, jurisdiction: end.jurisdiction } : null;

const gapOf = (kind: Gap['kind'], from: End, to: End, miles = 0): Gap => ({
  kind,
  fromAt: from.at,
  toAt: to.at,
  from: placeOf(from),
  to: placeOf(to),
  miles: toHundredths(miles),
  settled: false,
});

/** A wait between Start and the first fix, or the last fix and Stop. */
export const gapAtEnd = (kind: 'start' | 'stop', from: End, to: End): Gap | null =>
  to.at - from.at > LONGEST_SILENCE ? gapOf(kind, from, to) : null;

/** The part of a gap that falls before a quarter's last midnight, so that that quarter is flagged too. */
export const gapUntil = ({ from, fromAt }: Gap, midnight: Instant): Gap | null =>
  gapAtEnd('stop', { ...from, at: fromAt }, { at: midnight });

export function gapInJump(from: TrackPoint, to: TrackPoint): Gap | null {
  const miles = milesBetween(from, to);
  return miles > MOVING_MILES ? gapOf('jump', from, to, miles) : null;
}

/** Over ten minutes with no fix, during which the truck seems to have moved. */
export const isMovingSilence = (from: Sighting, to: Sighting): boolean =>
  to.at - from.at > LONGEST_SILENCE && milesBetween(from, to) > MOVING_MILES;

export const silenceGap = (from: TrackPoint, to: TrackPoint, miles: number): Gap =>
  gapOf('silence', from, to, miles);

/** `miles` is what the hop counted, which may run from a little before `from`. */
export function gapInHop(from: TrackPoint, to: TrackPoint, miles: number): Gap | null {
  if (isMovingSilence(from, to)) return silenceGap(from, to, miles);
  if (miles <= LONG_HOP_MILES) return null;
  const hop = gapOf('crossing', from, to, miles);
  return from.jurisdiction !== to.jurisdiction || sharesOf(hop).length > 0 ? hop : null;
}

export interface Share {
  jurisdiction: Jurisdiction;
  miles: Hundredths;
}

/** The miles of a gap's straight line that lie outside the jurisdiction at its end. */
export function sharesOf({ from, to, miles }: Gap): Share[] {
  if (!from || !to) return [];
  const samples = Math.min(miles, MOST_SAMPLES);
  const counts = new Map<Jurisdiction, number>();
  for (let sample = 0; sample < samples; sample++) {
    const along = (sample + 0.5) / samples;
    const here = locate(
      from.lat + (to.lat - from.lat) * along,
      from.lon + (to.lon - from.lon) * along,
    );
    // A straight line may cut across the sea; the truck didn't.
    if (here !== to.jurisdiction && here !== UNKNOWN) counts.set(here, (counts.get(here) ?? 0) + 1);
  }
  return [...counts].map(([jurisdiction, count]) => ({
    jurisdiction,
    miles: Math.round((miles * count) / samples),
  }));
}

/** Spreads a gap's miles along its straight line. A jump's were never counted, so they are added. */
export function shareGap(trip: Trip, gap: Gap): Trip {
  if (!gap.to) return trip;
  const end = gap.to.jurisdiction;
  const segments = sharesOf(gap).reduce(
    (shared, { jurisdiction, miles }) => moveMiles(shared, end, jurisdiction, miles),
    gap.kind === 'jump' ? addMiles(trip.segments, end, gap.miles) : trip.segments,
  );
  const gaps = trip.gaps.map((each) =>
    each.toAt === gap.toAt ? { ...each, settled: true } : each,
  );
  return { ...trip, segments, gaps };
}

/** Gives a trip's unknown miles to a jurisdiction. That settles only the gaps whose miles they were. */
export const assignUnknown = (trip: Trip, to: Jurisdiction): Trip => ({
  ...trip,
  segments: moveMiles(trip.segments, UNKNOWN, to, Infinity),
  gaps: trip.gaps.map((gap) =>
    gap.kind !== 'jump' && gap.from && gap.to?.jurisdiction === UNKNOWN
      ? { ...gap, settled: true }
      : gap,
  ),
});

/** Editing the miles of a jurisdiction that a gap touches settles the gap. */
export function withEditedSegments(trip: Trip, segments: Segment[]): Trip {
  const wasEdited = ({ jurisdiction }: { jurisdiction: Jurisdiction }): boolean =>
    segmentIn(trip.segments, jurisdiction).miles !== segmentIn(segments, jurisdiction).miles;
  // With an end unknown, the truck may have been anywhere.
  const touchedBy = (gap: Gap): { jurisdiction: Jurisdiction }[] =>
    gap.from && gap.to ? [gap.from, gap.to, ...sharesOf(gap)] : [...trip.segments, ...segments];
  const gaps = trip.gaps.map((gap) => ({
    ...gap,
    settled: gap.settled || touchedBy(gap).some(wasEdited),
  }));
  return { ...trip, segments, gaps };
}
