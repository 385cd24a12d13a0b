import { commit } from '@/ledger/commit';
import { putEntitlement } from '@/ledger/settings';
import { now } from '@/lib/clock';
import { MINUTE, SECOND } from '@/rules/days';
import { Refusal } from '@/rules/refusal';
import { services } from '@/services';
import type { Billing, Offer, StoreEntitlement } from '@/services/billing';

import { quietly, within } from './patience';

const STORE_PATIENCE = 10 * SECOND;
// The store may ask for a password first.
const RESTORE_PATIENCE = 2 * MINUTE;

const STORE_UNAVAILABLE = 'The store is unavailable. Check your connection and try again.';

async function askStore<T>(
  ask: (billing: Billing) => Promise<T>,
  whenRefused = STORE_UNAVAILABLE,
): Promise<T> {
  const { billing } = services();
  if (!billing) throw new Refusal(STORE_UNAVAILABLE);
  try {
    return await ask(billing);
  } catch {
    throw new Refusal(whenRefused);
  }
}

let answers = 0;

function remember(entitlement: StoreEntitlement): Promise<void> {
  answers++;
  return commit('free', (change) =>
    putEntitlement(change, { ...entitlement, lastCheckedAt: now() }),
  );
}

export const loadOffer = (): Promise<Offer> =>
  askStore((billing) => within(STORE_PATIENCE, () => billing.getOffer()));

/** With no answer the stored entitlement stands, so a dead zone never locks a driver out. */
export async function checkEntitlement(): Promise<void> {
  const before = answers;
  const entitlement = await quietly(
    askStore((billing) => within(STORE_PATIENCE, () => billing.getEntitlement())),
  );
  // A slow answer must not undo a purchase made meanwhile.
  if (entitlement && answers === before) await remember(entitlement);
}

/** False when the buyer cancels. */
export async function subscribe(): Promise<boolean> {
  const entitlement = await askStore(
    (billing) => billing.purchase(),
    "The purchase didn't go through. Please try again.",
  );
  if (entitlement.pro) await remember(entitlement);
  return entitlement.pro;
}

export async function restorePurchases(): Promise<void> {
  const entitlement = await askStore((billing) =>
    within(RESTORE_PATIENCE, () => billing.restore()),
  );
  await remember(entitlement);
  if (!entitlement.pro) throw new Refusal('No purchases found.');
}
