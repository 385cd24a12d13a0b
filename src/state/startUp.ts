import { create } from 'zustand';

import { checkReceiptFiles } from '@/actions/fuel';
import { launch } from '@/actions/launch';
import { quietly } from '@/actions/patience';
import { onCommit } from '@/ledger/commit';
import { onReturn } from '@/lib/foreground';
import { MINUTE } from '@/rules/days';

import { followCalendar, useFilters } from './filters';
import { reloadLiveTrip } from './liveTrip';
import { reloadSettings } from './settings';

export const useStartUp = create<{ done: boolean; failure: unknown }>(() => ({
  done: false,
  failure: null,
}));

const checkShownReceipts = (): void =>
  void quietly(checkReceiptFiles(useFilters.getState().quarter));

function keepStoresCurrent(): void {
  onCommit((topics) => {
    if (topics.has('settings')) void quietly(reloadSettings());
    if (topics.has('live') || topics.has('records')) void quietly(reloadLiveTrip());
  });

  // The process may have run for days with no screen.
  followCalendar();
  setInterval(followCalendar, MINUTE);
  onReturn(followCalendar);

  checkShownReceipts();
  onReturn(checkShownReceipts);
  useFilters.subscribe((now, before) => now.quarter !== before.quarter && checkShownReceipts());
}

/** Opens the ledger and fills the stores. After a failure it can be called again. */
export async function startUp(): Promise<void> {
  try {
    await reloadSettings();
    await reloadLiveTrip();
  } catch (failure) {
    useStartUp.setState({ done: true, failure });
    return;
  }
  useStartUp.setState({ done: true, failure: null });
  keepStoresCurrent();
  void launch();
}
