import { posix } from 'node:path';

import { disk } from './disk';
import { lasting } from './state';

interface Shared {
  uri: string;
  name: string;
  mimeType?: string;
  bytes: Uint8Array;
}

export const shareSheet = lasting('shareSheet', () => ({ shared: [] as Shared[] }));

export async function shareAsync(uri: string, options: { mimeType?: string } = {}): Promise<void> {
  if (!uri.startsWith('file://')) throw new Error('Only local file URLs are supported');
  const name = decodeURIComponent(posix.basename(uri));
  shareSheet.shared.push({ uri, name, mimeType: options.mimeType, bytes: disk.read(uri) });
}
