import equal from 'fast-deep-equal';

import type { Day } from '../days';
import type { Quarter } from '../quarters';
import type { Finding, Reason } from './findings';

export interface ReviewedRecord {
  recordType: 'trip' | 'fuel';
  recordId: string;
}

export interface ReviewItem extends ReviewedRecord {
  id: string;
  reason: Reason;
  state: 'open' | 'resolved' | 'dismissed';
  note: string;
  finding: Finding;
}

/** An item with enough of its record to name it in a list. */
export interface ListedItem extends ReviewItem {
  truckId: string;
  unitNumber: string;
  day: Day;
  quarter: Quarter;
  /** Null for a trip. */
  vendor: string | null;
}

/**
 * One record's items, given what is wrong with it now. An item that needs no change is returned as
 * is. A `waived` reason opens nothing, but its dismissals stand, for when it counts again.
 */
export function reconcile(
  record: ReviewedRecord,
  items: ReviewItem[],
  findings: Finding[],
  waived?: Reason,
): ReviewItem[] {
  const standing = findings
    .map((finding): ReviewItem => {
      const { reason } = finding;
      const item = items.find((each) => each.reason === reason);
      const unchanged = item?.state !== 'resolved' && equal(item?.finding, finding);
      if (item && unchanged) return item;
      return {
        id: `${record.recordId}-${reason}`,
        ...record,
        reason,
        state: 'open',
        note: item?.note ?? '',
        finding,
      };
    })
    .filter((item) => !(item.reason === waived && isOpen(item)));
  const fixed = items
    .filter((item) => !standing.some(({ reason }) => reason === item.reason))
    .map((item): ReviewItem => (item.state === 'resolved' ? item : { ...item, state: 'resolved' }));
  return [...standing, ...fixed];
}

export const isOpen = (item: ReviewItem): boolean => item.state === 'open';
