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

/** One record's items, given what is wrong with it now. An item that needs no change is returned as is. */
export function reconcile(
  record: ReviewedRecord,
  items: ReviewItem[],
  findings: Finding[],
): ReviewItem[] {
  const standing = findings.map((finding): ReviewItem => {
    const { reason } = finding;
    const item = items.find((each) => each.reason === reason);
    if (
      item &&
      item.state !== 'resolved' &&
      JSON.stringify(item.finding) === JSON.stringify(finding)
    )
      return item;
    return {
      id: `${record.recordId}-${reason}`,
      ...record,
      reason,
      state: 'open',
      note: item?.note ?? '',
      finding,
    };
  });
  const fixed = items
    .filter((item) => !findings.some((finding) => finding.reason === item.reason))
    .map((item): ReviewItem => (item.state === 'resolved' ? item : { ...item, state: 'resolved' }));
  return [...standing, ...fixed];
}

export const isOpen = (item: ReviewItem): boolean => item.state === 'open';
