import { download } from './blobs';
import { connect, DATABASE_FILES, DATABASE_MIME_TYPE, type Database } from './database.shared';
import { OpenElsewhereError } from './errors';

export type { Database };

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 2000;

// expo-sqlite keeps each file under a random name, after a header that starts with its real path.
const POOL_FOLDER = 'expo-sqlite';
const POOL_HEADER_BYTES = 4096;

let lock: Promise<void> | null = null;

function lockForThisPage(): Promise<void> {
  return new Promise((locked, refused) => {
    navigator.locks
      .request('quartermile-database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        locked();
        return new Promise<never>(() => {});
      })
      .catch((error: DOMException) => {
        lock = null;
        const waitedInVain = error.name === 'TimeoutError' || error.name === 'AbortError';
        refused(waitedInVain ? new OpenElsewhereError() : error);
      });
  });
}

export async function openDatabase(): Promise<Database> {
  await (lock ??= lockForThisPage());
  return connect();
}

export async function shareDatabaseFile(): Promise<void> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL_FOLDER);
  let found = false;
  for await (const entry of pool.values()) {
    if (entry.kind !== 'file') continue;
    const file = await entry.getFile();
    const header = await file.slice(0, POOL_HEADER_BYTES).text();
    const name = DATABASE_FILES.find((candidate) => header.startsWith(`/${candidate}\0`));
    if (!name || file.size <= POOL_HEADER_BYTES) continue;
    download(name, file.slice(POOL_HEADER_BYTES, file.size, DATABASE_MIME_TYPE));
    found = true;
  }
  if (!found) throw new Error('There is no database file in this browser.');
}
