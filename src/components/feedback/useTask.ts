import { useRef, useState } from 'react';

import { explain } from '@/actions/explain';

import { confirm } from '../overlay/confirm';

/** A dialog, since a toast could pass unseen and leave the driver believing that it worked. */
export const showFailure = (title: string, error: unknown): void =>
  void confirm({ title, body: explain(error), confirmLabel: 'OK', cancelLabel: null });

interface Task {
  busy: boolean;
  /** Runs the work unless it is running already. A failure is shown under `title`, with its cause. */
  run: (title: string, work: () => Promise<unknown>) => Promise<void>;
}

export function useTask(): Task {
  const [busy, setBusy] = useState(false);
  // State is a render too late to stop a double tap.
  const running = useRef(false);

  async function run(title: string, work: () => Promise<unknown>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work();
    } catch (error) {
      showFailure(title, error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { busy, run };
}
