import { create } from 'zustand';

import { queued } from '@/ledger/queue';
import { NO_ENTITLEMENT, storedEntitlement, storedSettings } from '@/ledger/settings';
import { DEFAULT_SETTINGS } from '@/rules/settings';

export const useSettings = create(() => DEFAULT_SETTINGS);

const useEntitlement = create(() => NO_ENTITLEMENT);

export const usePro = (): boolean => useEntitlement((entitlement) => entitlement.pro);

export const reloadSettings = (): Promise<void> =>
  queued(async (db) => {
    useSettings.setState(await storedSettings(db));
    useEntitlement.setState(await storedEntitlement(db));
  });
