import type { Database } from '@/lib/database';
import type { Instant } from '@/rules/days';
import { DEFAULT_SETTINGS, type Settings } from '@/rules/settings';
import type { StoreEntitlement } from '@/services/billing';

import type { Change, TruckQuarter } from './change';
import { all, one, put, putAll } from './sql';

export async function storedSettings(db: Database): Promise<Settings> {
  const rows = await all<{ name: string; value: string }>(db, 'SELECT name, value FROM settings');
  return {
    ...DEFAULT_SETTINGS,
    ...Object.fromEntries(rows.map(({ name, value }) => [name, JSON.parse(value)])),
  };
}

export async function putSettings(change: Change, settings: Partial<Settings>): Promise<void> {
  const { db } = change;
  const before = await storedSettings(db);
  const rows = Object.entries(settings).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  await putAll(db, 'settings', rows, 'name');
  if (settings.receiptRequired === !before.receiptRequired) {
    const fueled = await all<TruckQuarter>(db, 'SELECT DISTINCT quarter, truckId FROM purchases');
    fueled.forEach(change.recheckFuel);
  }
  change.announce('settings');
}

export interface Entitlement extends StoreEntitlement {
  lastCheckedAt: Instant;
}

export const NO_ENTITLEMENT: Entitlement = {
  pro: false,
  productId: '',
  expiresAt: null,
  lastCheckedAt: 0,
};

export async function storedEntitlement(db: Database): Promise<Entitlement> {
  const row = await one<Entitlement>(
    db,
    'SELECT pro, productId, expiresAt, lastCheckedAt FROM entitlement',
  );
  return row ? { ...row, pro: Boolean(row.pro) } : NO_ENTITLEMENT;
}

export async function putEntitlement(
  change: Change,
  { pro, productId, expiresAt, lastCheckedAt }: Entitlement,
): Promise<void> {
  await put(change.db, 'entitlement', { id: 1, pro, productId, expiresAt, lastCheckedAt });
  change.announce('settings');
}
