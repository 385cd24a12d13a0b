import { useEffect, useRef, type RefObject } from 'react';
import { BackHandler, type View } from 'react-native';

/** Gives Android's back button to the top overlay. The ref is for the web twin, which moves focus. */
export function useModalBehavior(onTop: boolean, dismiss: () => void): RefObject<View | null> {
  useEffect(() => {
    if (!onTop) return;
    // The newest listener is asked first, so this one comes ahead of the navigator's.
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      dismiss();
      return true;
    });
    return () => listener.remove();
  }, [onTop, dismiss]);

  return useRef<View>(null);
}
