import { queued } from '@/ledger/queue';
import { storedEntitlement } from '@/ledger/settings';
import type { Billing, StoreEntitlement } from '@/services/billing';

export type StoreMood = 'works' | 'cancels' | 'refuses' | 'unreachable';

export const pretendStore = {
  mood: 'works' as StoreMood,
  /** Null until it is set. The store then agrees with the app, so that Pro outlasts a reload. */
  subscribed: null as boolean | null,
};

function reach(): void {
  if (pretendStore.mood === 'unreachable') throw new Error('The store is offline.');
}

async function entitlement(): Promise<StoreEntitlement> {
  reach();
  const pro = pretendStore.subscribed ?? (await queued(storedEntitlement)).pro;
  return { pro, productId: pro ? 'quartermile.pro.monthly' : '', expiresAt: null };
}

export const billing: Billing = {
  async getOffer() {
    reach();
    return { plan: 'Monthly subscription', price: '$9.99' };
  },
  async purchase() {
    if (pretendStore.mood === 'refuses') throw new Error('The card was declined.');
    if (pretendStore.mood === 'works') pretendStore.subscribed = true;
    return entitlement();
  },
  restore: entitlement,
  getEntitlement: entitlement,
};
