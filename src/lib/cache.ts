import { Directory, File, Paths } from 'expo-file-system';

const EXPORTS = 'exports';

// Where each module leaves its copies. The rest of the cache holds fonts that are still in use.
const FOLDERS = [EXPORTS, 'Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/**
 * A place for a file on its way to the share sheet. It stays there afterwards, because on Android
 * the sheet closes before the receiving app has read it.
 */
export function exportFile(name: string): File {
  const folder = new Directory(Paths.cache, EXPORTS);
  folder.create({ idempotent: true, intermediates: true });
  return new File(folder, Paths.basename(name));
}

export const isInCache = (file: File): boolean => file.uri.startsWith(Paths.cache.uri);

export const leftoverFolders = (): Directory[] =>
  FOLDERS.map((name) => new Directory(Paths.cache, name));

export function removeIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
