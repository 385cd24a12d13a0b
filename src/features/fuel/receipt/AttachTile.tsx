import type { ReactNode } from 'react';

import { attachReceipt } from '@/actions/fuel';
import { IconTile, Pressable, toast, useTask, useWithPro } from '@/components';
import { discardTemporary } from '@/lib/receipts';
import { purchaseName } from '@/rules/fuel';
import type { FuelPurchase } from '@/rules/records';

import { askForReceipt } from './sources';

/** Attaches a missing receipt straight from the list. */
export function AttachTile({ purchase }: { purchase: FuelPurchase }): ReactNode {
  const withPro = useWithPro();
  const { run } = useTask();

  async function attach(): Promise<void> {
    const draft = await askForReceipt('Attach the receipt');
    if (!draft) return;
    await attachReceipt(purchase.id, draft).finally(() => discardTemporary(draft.uri));
    toast('Receipt attached.');
  }

  return (
    <Pressable
      aria-label={`Attach receipt for ${purchaseName(purchase)}`}
      onPress={withPro(() => run('Receipt not attached', attach))}
    >
      <IconTile tone="warning" icon="camera-outline" />
    </Pressable>
  );
}
