import { formatDay } from '../days';
import { countOf, formatDistance, formatVolume, shortAmount } from '../format';
import { formatCost, purchaseName } from '../fuel';
import { jurisdictionName } from '../jurisdictions';
import { unitName } from '../trucks';
import type { GapFigures, Reason } from './findings';
import { gapPlace, gapTitle } from './gapWords';
import type { ListedItem } from './items';

/** In the order that the queue lists them. */
export const REASONS: Record<Reason, { title: string; fix: string }> = {
  odometer_mismatch: {
    title: 'Odometer mismatch',
    fix: 'Correct the readings or the distances, so that they agree within 5%.',
  },
  gps_gap: { title: 'GPS gap', fix: 'Check the distance for the time without GPS.' },
  zero_miles: { title: 'Trip with no miles', fix: 'Add the distance driven, or delete the trip.' },
  unknown_jurisdiction: {
    title: 'Unknown jurisdiction',
    fix: 'Say which state or province the miles were in.',
  },
  missing_receipt: {
    title: 'Missing receipt',
    fix: 'Attach the receipt. Fuel without one earns no tax credit.',
  },
  fuel_no_trip: {
    title: 'Fuel without miles',
    fix: 'Check the jurisdiction, truck and date, or add the missing trip.',
  },
};

function describeGaps([first, ...rest]: GapFigures[]): string {
  if (!first) return '';
  const more = rest.length > 0 ? `, and ${countOf(rest.length, 'more gap')}` : '';
  return `${gapTitle(first)}${gapPlace(first)}${more}.`;
}

/** The item's figures in a sentence. */
export function describeItem({ finding, unitNumber }: ListedItem): string {
  switch (finding.reason) {
    case 'odometer_mismatch': {
      const [odometer, recorded] = [finding.odometer, finding.recorded].map((each) =>
        shortAmount(each, 2),
      );
      const parts = finding.parts > 1 ? ` over the trip's ${finding.parts} parts` : '';
      return `Odometer shows ${odometer} ${finding.unit}; jurisdictions add up to ${recorded}${parts}.`;
    }
    case 'gps_gap':
      return describeGaps(finding.gaps);
    case 'zero_miles':
      return 'No miles are recorded on this trip.';
    case 'unknown_jurisdiction': {
      const { unknownMiles, crossings } = finding;
      const unknown =
        unknownMiles > 0 ? `${formatDistance(unknownMiles)} are in no known jurisdiction.` : '';
      return `${unknown} ${describeGaps(crossings)}`.trim();
    }
    case 'missing_receipt':
      return `${formatVolume(finding.quantity, finding.unit)}, ${formatCost(finding)}, ${jurisdictionName(finding.jurisdiction)}.`;
    case 'fuel_no_trip':
      return `${unitName({ unitNumber })} has no ${jurisdictionName(finding.jurisdiction)} miles this quarter.`;
  }
}

/** `Trip · Dec 14 · Unit 112` or `Ardmore Fuel Plaza · Dec 17`. */
export const recordTitle = (item: ListedItem): string =>
  item.recordType === 'trip'
    ? `Trip · ${formatDay(item.day)} · ${unitName(item)}`
    : `${purchaseName(item)} · ${formatDay(item.day)}`;
