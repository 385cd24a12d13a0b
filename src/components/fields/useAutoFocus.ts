import { useEffect, type RefObject } from 'react';
import { Platform, TextInput } from 'react-native';

import { useLayers } from '../overlay/layers';

/** Longer than a screen or a sheet takes to slide in, and an open keyboard takes to close. */
const ARRIVAL_MS = 550;

/**
 * On a phone, focuses the input once it has arrived. Any sooner, iOS drags the keyboard in sideways
 * with the screen, and a sheet on Android never hears of a keyboard that was already open. Returns
 * the `autoFocus` for a browser, which needs no wait.
 */
export function useAutoFocus(input: RefObject<TextInput | null>, wanted = false): boolean {
  const waits = wanted && Platform.OS !== 'web';

  useEffect(() => {
    if (!waits) return;
    const layers = useLayers.getState().length;
    const timer = setTimeout(() => {
      const covered = useLayers.getState().length > layers;
      if (!covered && !TextInput.State.currentlyFocusedInput()) input.current?.focus();
    }, ARRIVAL_MS);
    return () => clearTimeout(timer);
  }, [input, waits]);

  return wanted && !waits;
}
