import { commit } from '@/ledger/commit';
import { itemsOfRecords, setItemState } from '@/ledger/reviewItems';
import { LONGEST, text } from '@/rules/forms/fields';
import { isOpen } from '@/rules/review/items';

export const noteSchema = text(LONGEST.line).required('Add a short note for your records.');

export const dismissItem = (itemId: string, note: string): Promise<void> =>
  commit('pro', (change) =>
    setItemState(change, itemId, 'dismissed', noteSchema.validateSync(note)),
  );

export const reopenItem = (itemId: string): Promise<void> =>
  commit('pro', (change) => setItemState(change, itemId, 'open', null));

/** Dismisses all of a trip's open items. */
export const markReviewed = (tripId: string, note: string): Promise<void> =>
  commit('pro', async (change) => {
    for (const item of (await itemsOfRecords(change.db, [tripId])).filter(isOpen)) {
      await setItemState(change, item.id, 'dismissed', noteSchema.validateSync(note));
    }
  });
