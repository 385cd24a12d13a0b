import { FileMode, type File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { exportFile, removeIfPresent } from './cache';
import type { WriteContents } from './share.shared';

async function stream(file: File, write: WriteContents): Promise<void> {
  file.create({ overwrite: true });
  // A handle throws on a full disk, where iOS's `write` with `append` raises a native exception.
  const handle = file.open(FileMode.WriteOnly);
  try {
    await write((bytes) => {
      if (bytes.length > 0) handle.writeBytes(bytes);
    });
  } finally {
    handle.close();
  }
}

export async function shareFile(
  name: string,
  mimeType: string,
  write: WriteContents,
): Promise<void> {
  const file = exportFile(name);
  try {
    await stream(file, write);
  } catch (error) {
    removeIfPresent(file);
    throw error;
  }
  await shareAsync(file.uri, { mimeType });
}

export const openPdf = (uri: string): Promise<void> =>
  shareAsync(uri, { mimeType: 'application/pdf' });
