import { saveTruck } from '@/actions/trucks';
import { queued } from '@/ledger/queue';
import { itemsOfRecords } from '@/ledger/reviewItems';
import { newId } from '@/ledger/sql';
import { haulOf } from '@/ledger/trips';
import { blankTruckForm } from '@/rules/forms/truckForm';
import type { Fix } from '@/rules/mileage/fixes';
import { LONGEST_SILENCE } from '@/rules/mileage/gaps';
import { jurisdictionRows } from '@/rules/report/rows';
import { isOpen } from '@/rules/review/items';
import { tripsDistance } from '@/rules/trips';

import { setPro } from '../services/setPro';
import { recordDrive } from './recordDrive';

export interface Replayed {
  totalMiles: number;
  miles: Record<string, number>;
  movingGaps: number;
  reasons: string[];
}

/** Records a drive on a truck of its own, and reads back what was stored, over all of the trip's parts. */
export async function replayDrive(fixes: Fix[]): Promise<Replayed> {
  const truckId = newId();
  await setPro(true);
  await saveTruck(truckId, { ...blankTruckForm(), unitNumber: truckId });
  const haul = await queued(haulOf, (await recordDrive(truckId, fixes)) ?? '');
  const items = await queued(
    itemsOfRecords,
    haul.map((part) => part.id),
  );
  return {
    totalMiles: tripsDistance(haul) / 100,
    miles: Object.fromEntries(
      jurisdictionRows(haul, []).map((row) => [row.jurisdiction, row.miles / 100]),
    ),
    movingGaps: haul
      .flatMap((part) => part.gaps)
      .filter((gap) => gap.from && gap.to && gap.toAt - gap.fromAt > LONGEST_SILENCE).length,
    reasons: [...new Set(items.filter(isOpen).map((item) => item.reason))].sort(),
  };
}
