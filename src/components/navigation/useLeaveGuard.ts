import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { guardUnload } from '@/lib/unload';

import { confirmDiscard } from '../overlay/confirm';

let unsavedForms = 0;

export const hasUnsavedForm = (): boolean => unsavedForms > 0;

/**
 * Asks before a screen with unsaved changes is left. After a save or delete, call the function
 * that it returns: that goes back, or runs `go`, without asking.
 */
export function useLeaveGuard(unsaved: boolean): (go?: () => void) => void {
  const navigation = useNavigation();
  const saved = useRef(false);

  useEffect(() => {
    if (!unsaved) return;
    unsavedForms++;
    const release = guardUnload();
    return () => {
      unsavedForms--;
      release();
    };
  }, [unsaved]);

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
