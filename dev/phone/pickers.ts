import { disk, newCacheUri } from './disk';
import { lasting } from './state';

/** A file's contents, or null for Cancel. */
type Choice = Uint8Array | string | null;

export interface Picked {
  canceled: boolean;
  assets: { uri: string }[] | null;
}

/** What the driver will choose next. With nothing queued, the picker is cancelled. */
export const pickers = lasting('pickers', () => ({
  photos: [] as Choice[],
  documents: [] as Choice[],
}));

export function pickNext(queue: Choice[], folder: string, extension: string): Picked {
  const choice = queue.shift() ?? null;
  if (choice === null) return { canceled: true, assets: null };
  return { canceled: false, assets: [{ uri: disk.put(newCacheUri(folder, extension), choice) }] };
}
