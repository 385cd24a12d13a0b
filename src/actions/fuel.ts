import type { Change } from '@/ledger/change';
import { commit } from '@/ledger/commit';
import {
  makesTwin,
  purchaseById,
  purchasesInQuarter,
  putPurchase,
  removePurchase,
} from '@/ledger/purchases';
import { queued } from '@/ledger/queue';
import { newId } from '@/ledger/sql';
import { allTrucks } from '@/ledger/trucks';
import { now } from '@/lib/clock';
import type { Database } from '@/lib/database';
import { hasFile, keepFile, removeFile } from '@/lib/files';
import type { ReceiptDraft } from '@/lib/receipts';
import { purchaseFromForm, type FuelForm } from '@/rules/forms/fuelForm';
import { receiptExtension } from '@/rules/fuel';
import type { Quarter } from '@/rules/quarters';
import type { FuelPurchase, Receipt } from '@/rules/records';
import { Refusal } from '@/rules/refusal';

import { quietly } from './patience';
import { today } from './today';

const checked = async (
  db: Database,
  id: string,
  form: FuelForm,
): Promise<Omit<FuelPurchase, 'receipt'>> =>
  purchaseFromForm(id, form, { today: today(), trucks: await allTrucks(db) });

async function keep({ uri, mimeType, bytes }: ReceiptDraft): Promise<Receipt> {
  const id = newId();
  const fileUri = `receipts/${id}.${receiptExtension(mimeType)}`;
  await keepFile(fileUri, uri);
  return { id, fileUri, mimeType, bytes, capturedAt: now(), lost: false };
}

/** A new receipt, `null` for none, or `unchanged`. */
export type ReceiptEdit = ReceiptDraft | null | 'unchanged';

// The file is written before its row and deleted after it, so no row ever names a missing file.
async function commitWithReceipt(
  id: string,
  edit: ReceiptEdit,
  write: (change: Change, receipt: Receipt | null, stored: FuelPurchase | null) => Promise<void>,
): Promise<void> {
  const added = edit && edit !== 'unchanged' ? await keep(edit) : null;
  try {
    const old = await commit('pro', async (change) => {
      const stored = await purchaseById(change.db, id);
      await write(change, edit === 'unchanged' ? (stored?.receipt ?? null) : added, stored);
      return stored?.receipt;
    });
    if (old && edit !== 'unchanged') await quietly(removeFile(old.fileUri));
  } catch (error) {
    if (added) await quietly(removeFile(added.fileUri));
    throw error;
  }
}

/** Adds the purchase with this id, or edits it. So a double tap saves once. */
export const saveFuel = (
  id: string,
  form: FuelForm,
  edit: ReceiptEdit = 'unchanged',
): Promise<void> =>
  commitWithReceipt(id, edit, async (change, receipt) =>
    putPurchase(change, { ...(await checked(change.db, id, form)), receipt }),
  );

export const attachReceipt = (id: string, draft: ReceiptDraft): Promise<void> =>
  commitWithReceipt(id, draft, async (change, receipt, stored) => {
    if (!stored) throw new Refusal('That fuel purchase was deleted.');
    await putPurchase(change, { ...stored, receipt });
  });

export const deleteFuel = (id: string): Promise<void> =>
  commitWithReceipt(id, null, (change) => removePurchase(change, id));

/** Whether another purchase has the same truck, date, jurisdiction, type and quantity. */
export const isDuplicateFuel = (id: string, form: FuelForm): Promise<boolean> =>
  queued(async (db) => makesTwin(db, await checked(db, id, form)));

/** A row whose file is gone counts as a missing receipt, until the file is back. */
export async function checkReceiptFiles(quarter: Quarter): Promise<void> {
  const changed = new Map<string, Receipt>();
  for (const { receipt } of await queued(purchasesInQuarter, quarter, null)) {
    if (receipt && receipt.lost === (await hasFile(receipt.fileUri))) {
      changed.set(receipt.id, { ...receipt, lost: !receipt.lost });
    }
  }
  if (changed.size === 0) return;
  await commit('free', async (change) => {
    for (const purchase of await purchasesInQuarter(change.db, quarter, null)) {
      const receipt = purchase.receipt && changed.get(purchase.receipt.id);
      if (receipt) await putPurchase(change, { ...purchase, receipt });
    }
  });
}
