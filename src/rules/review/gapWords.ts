import { milesIn, type DistanceUnit, type Hundredths } from '../amounts';
import { formatSpan, formatTimes } from '../days';
import { formatDistance } from '../format';
import { jurisdictionName } from '../jurisdictions';
import { sharesOf } from '../mileage/gaps';
import type { Gap } from '../records';
import type { GapFigures } from './findings';

const inUnit = (miles: Hundredths, unit: DistanceUnit): string =>
  formatDistance(milesIn(unit, miles), unit);

/** `No GPS for 38 minutes`. */
export function gapTitle(gap: GapFigures, unit: DistanceUnit = 'mi'): string {
  const silence = `No GPS for ${formatSpan(gap.toAt - gap.fromAt)}`;
  return {
    silence,
    start: `${silence} at the start`,
    stop: `${silence} at the end`,
    jump: `GPS jumped ${inUnit(gap.miles, unit)}`,
    crossing: `No GPS for ${inUnit(gap.miles, unit)} across a line`,
  }[gap.kind];
}

/** `, Kansas to Oklahoma` or `, in Kansas`, to follow a title or a time. Empty with no fix at all. */
export function gapPlace({ from, to }: GapFigures): string {
  const names = [
    ...new Set([from, to].flatMap((end) => (end ? [jurisdictionName(end.jurisdiction)] : []))),
  ];
  if (names.length === 0) return '';
  return names.length === 1 ? `, in ${names[0]}` : `, ${names[0]} to ${names[1]}`;
}

export interface GapWords {
  title: string;
  body: string;
  /** What one tap would do, or null when there is no line to share the miles along. */
  offer: string | null;
}

/** What Trip Detail says about a gap. */
export function describeGap(gap: Gap, zone: string, unit: DistanceUnit): GapWords {
  const words = (outcome: string, offer: string | null): GapWords => ({
    title: gapTitle(gap, unit),
    body: `${formatTimes(gap.fromAt, gap.toAt, zone)}${gapPlace(gap)}. ${outcome}`,
    offer,
  });
  if (!gap.from || !gap.to)
    return words('Nothing was counted. If the truck moved, add the distance below.', null);

  const distance = inUnit(gap.miles, unit);
  if (gap.kind === 'jump') {
    return words(
      'That is too fast for a truck, so it was not counted.',
      `I drove it: add ${distance}`,
    );
  }
  const end = jurisdictionName(gap.to.jurisdiction);
  const moves = sharesOf(gap).map(
    (share) => `${inUnit(share.miles, unit)} to ${jurisdictionName(share.jurisdiction)}`,
  );
  return moves.length > 0
    ? words(`All ${distance} are counted in ${end}.`, `Move ${moves.join(' and ')}`)
    : words(
        `${distance} are counted as a straight line; the road may be longer.`,
        `Keep ${distance} in ${end}`,
      );
}
