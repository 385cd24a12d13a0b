import { useEffect, useRef, useState, type RefObject } from 'react';

/** Gives Escape to the top overlay, moves focus into it, and hands focus back when it closes. */
export function useModalBehavior(
  onTop: boolean,
  dismiss: () => void,
): RefObject<HTMLElement | null> {
  const dialog = useRef<HTMLElement>(null);
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    if (!dialog.current?.contains(document.activeElement)) dialog.current?.focus();
    return () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    };
  }, [opener]);

  useEffect(() => {
    if (!onTop) return;
    const onKeyDown = (event: KeyboardEvent): void => {
      if (event.key === 'Escape' && !event.repeat) dismiss();
    };
    // Captured, because react-native-web's inputs stop key events from bubbling.
    document.addEventListener('keydown', onKeyDown, true);
    return () => document.removeEventListener('keydown', onKeyDown, true);
  }, [onTop, dismiss]);

  return dialog;
}
