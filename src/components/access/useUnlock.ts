import { useNavigation } from '@react-navigation/native';

import { restorePurchases } from '@/actions/entitlement';
import { quietly } from '@/actions/patience';
import { changeSettings } from '@/actions/settings';
import { useSettings } from '@/state/settings';

import { useTask } from '../feedback/useTask';
import { hasUnsavedForm } from '../navigation/useLeaveGuard';
import { toast } from '../overlay/toast';

interface Unlock {
  /** The first unlock leads to Guided Setup, and later ones to the Dashboard. */
  unlocked: () => void;
  restore: () => void;
  restoring: boolean;
}

export function useUnlock(): Unlock {
  const navigation = useNavigation();
  const { busy, run } = useTask();

  function unlocked(): void {
    toast('Pro is active.');
    // Pro lapsed in the middle of a form, which is still waiting underneath.
    if (hasUnsavedForm()) return navigation.goBack();
    navigation.navigate('Tabs', { screen: 'Dashboard' }, { pop: true });
    if (useSettings.getState().setupOffered) return;
    navigation.navigate('Setup');
    void quietly(changeSettings({ setupOffered: true }));
  }

  return {
    unlocked,
    restore: () => run('Nothing restored', () => restorePurchases().then(unlocked)),
    restoring: busy,
  };
}
