// Private files by relative name: iOS moves the documents folder at each install.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import pLimit from 'p-limit';

import { isInCache, leftoverFolders, removeIfPresent } from './cache';

// A folder of its own, so that clearing it can't reach the database beside it.
const root = (): Directory => new Directory(Paths.document, 'kept');

// In the order asked, so that no one meets a file halfway through being replaced.
const inTurn = pLimit(1);

/** A file gets its name only once it is whole, so a failure leaves what was there before. */
function replace(name: string, fill: (draft: File) => void | Promise<void>): Promise<void> {
  return inTurn(async () => {
    const draft = new File(root(), `${name}.part`);
    draft.parentDirectory.create({ idempotent: true, intermediates: true });
    try {
      await fill(draft);
      await draft.move(new File(root(), name), { overwrite: true });
    } catch (error) {
      removeIfPresent(draft);
      throw error;
    }
  });
}

function ifKept<T>(name: string, work: (file: File) => T | Promise<T>): Promise<T | null> {
  return inTurn(async () => {
    const file = new File(root(), name);
    return file.exists ? work(file) : null;
  });
}

export const keepFile = (name: string, fromUri: string): Promise<void> =>
  replace(name, (draft) => new File(fromUri).copy(draft, { overwrite: true }));

export const writeText = (name: string, text: string): Promise<void> =>
  replace(name, (draft) => draft.write(text));

export const readText = (name: string): Promise<string | null> =>
  ifKept(name, (file) => file.text());

export const readBytes = (name: string): Promise<Uint8Array | null> =>
  ifKept(name, (file) => file.bytes());

/** For display only: store the name. */
export const fileUri = (name: string): Promise<string | null> => ifKept(name, (file) => file.uri);

export const hasFile = async (name: string): Promise<boolean> => (await fileUri(name)) !== null;

export async function removeFile(name: string): Promise<void> {
  await ifKept(name, (file) => file.delete());
}

export const removeAllFiles = (): Promise<void> =>
  inTurn(() => [root(), ...leftoverFolders()].forEach(removeIfPresent));

export const sizeAt = async (uri: string): Promise<number> => new File(uri).size;

export async function bytesAt(uri: string, start: number, length: number): Promise<Uint8Array> {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(length);
  } finally {
    handle.close();
  }
}

export async function discardTemporary(uri: string): Promise<void> {
  try {
    const file = new File(uri);
    if (isInCache(file)) removeIfPresent(file);
  } catch {
    // The system clears the cache in its own time.
  }
}
