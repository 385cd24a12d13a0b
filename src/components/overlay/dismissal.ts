import { createContext, useContext, useEffect } from 'react';

interface Dismissal {
  /** Closes the overlay with no value, asking first if it holds unsaved changes. */
  dismiss: () => void;
  setUnsaved: (unsaved: boolean) => void;
}

export const DismissalContext = createContext<Dismissal | null>(null);

export function useDismissal(): Dismissal {
  const dismissal = useContext(DismissalContext);
  if (!dismissal) throw new Error('Only the content of an overlay can be dismissed.');
  return dismissal;
}

/** In a sheet's content: asks before Back, Escape or the backdrop throws typed text away. */
export function useDismissGuard(unsaved: boolean): void {
  const { setUnsaved } = useDismissal();
  useEffect(() => {
    setUnsaved(unsaved);
    return () => setUnsaved(false);
  }, [setUnsaved, unsaved]);
}
