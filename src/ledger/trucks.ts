import type { Database } from '@/lib/database';
import type { Tenths } from '@/rules/amounts';
import type { Truck } from '@/rules/records';

import type { Change } from './change';
import { all, one, put, run } from './sql';

/** Active trucks first, then by unit number, with 7 before 12. */
export async function allTrucks(db: Database): Promise<Truck[]> {
  const rows = await all<Truck>(
    db,
    'SELECT * FROM trucks ORDER BY active DESC, length(unitNumber), unitNumber',
  );
  return rows.map((row) => ({ ...row, active: Boolean(row.active) }));
}

export async function truckHasRecords(db: Database, truckId: string): Promise<boolean> {
  const sql =
    'SELECT 1 FROM trips WHERE truckId = ?1 UNION ALL SELECT 1 FROM purchases WHERE truckId = ?1 LIMIT 1';
  return (await one(db, sql, truckId)) !== null;
}

export interface TruckProfile {
  /** Null for a truck that is yet to be added. */
  truck: Truck | null;
  hasRecords: boolean;
  fleet: Truck[];
}

export async function truckProfile(db: Database, truckId: string | null): Promise<TruckProfile> {
  const fleet = await allTrucks(db);
  const truck = fleet.find(({ id }) => id === truckId) ?? null;
  return { truck, hasRecords: truck !== null && (await truckHasRecords(db, truck.id)), fleet };
}

/** The active truck that was driven or fueled most recently. */
export async function lastUsedTruckId(db: Database): Promise<string | null> {
  const row = await one<{ id: string }>(
    db,
    `SELECT id,
       coalesce((SELECT day || startedAt FROM trips WHERE truckId = trucks.id
                 ORDER BY day DESC, startedAt DESC LIMIT 1), '') AS driven,
       coalesce((SELECT max(date) FROM purchases WHERE truckId = trucks.id), '') AS fueled
     FROM trucks WHERE active ORDER BY max(driven, fueled) DESC, length(unitNumber), unitNumber LIMIT 1`,
  );
  return row?.id ?? null;
}

/** The newest reading that a driver typed. Not the highest, which one slip of a thumb would fix forever. */
export async function lastOdometer(db: Database, truckId: string): Promise<Tenths | null> {
  const row = await one<{ reading: Tenths }>(
    db,
    `SELECT * FROM (SELECT day, coalesce(endOdometer, startOdometer) AS reading FROM trips
                    WHERE truckId = ?1 AND reading IS NOT NULL ORDER BY day DESC, reading DESC LIMIT 1)
     UNION ALL
     SELECT * FROM (SELECT date, odometer FROM purchases
                    WHERE truckId = ?1 AND odometer IS NOT NULL ORDER BY date DESC, odometer DESC LIMIT 1)
     ORDER BY day DESC, reading DESC LIMIT 1`,
    truckId,
  );
  return row?.reading ?? null;
}

export async function putTruck(change: Change, truck: Truck): Promise<void> {
  await put(change.db, 'trucks', { ...truck });
  change.announce('records');
}

export async function removeTruck(change: Change, truckId: string): Promise<void> {
  await run(change.db, 'DELETE FROM trucks WHERE id = ?', truckId);
  change.announce('records');
}
