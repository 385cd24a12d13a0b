import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { confirmDiscard } from '../overlay/confirm';

/**
 * Asks before a screen with unsaved changes is left. After a save or delete, call the function
 * that it returns: that goes back, or runs `go`, without asking.
 */
export function useLeaveGuard(unsaved: boolean): (go?: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (saved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (go = navigation.goBack) => {
    // A second tap, while the screen slides away, must not leave the one under it too.
    if (saved.current) return;
    saved.current = true;
    go();
  };
}
