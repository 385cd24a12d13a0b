import { download } from './blobs';
import { connect, DATABASE_FILES, DATABASE_MIME_TYPE, type Database } from './database.shared';
import { OpenElsewhereError } from './errors';

export type { Database };

/** Long enough for the page before a reload to let go. */
const LOCK_WAIT_MS = 2000;
const WORKER_WAIT = { tries: 50, pauseMs: 100 };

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

async function poolFiles(): Promise<FileSystemFileHandle[]> {
  const storage = await navigator.storage.getDirectory();
  const pool = await storage.getDirectoryHandle(POOL_FOLDER, { create: true });
  const files = [];
  for await (const entry of pool.values()) if (entry.kind === 'file') files.push(entry);
  return files;
}

/** Tries only the pool's empty files, and writes nothing. */
async function isPoolHeld(): Promise<boolean> {
  try {
    for (const entry of await poolFiles()) {
      if ((await entry.getFile()).size > POOL_HEADER_BYTES) continue;
      await (await entry.createWritable({ keepExistingData: true })).abort();
    }
    return false;
  } catch (error) {
    return (error as Error).name === 'NoModificationAllowedError';
  }
}

// After a reload in mid-query the old worker outlives its page, and expo-sqlite tries only once.
async function waitForOldWorker(): Promise<void> {
  for (let tries = 0; tries < WORKER_WAIT.tries && (await isPoolHeld()); tries++) {
    await new Promise((resume) => setTimeout(resume, WORKER_WAIT.pauseMs));
  }
}

export async function openDatabase(): Promise<Database> {
  await (lock ??= lockForThisPage().then(waitForOldWorker));
  return connect();
}

export async function shareDatabaseFile(): Promise<void> {
  let found = false;
  for (const entry of await poolFiles()) {
    const file = await entry.getFile();
    const header = await file.slice(0, POOL_HEADER_BYTES).text();
    const name = DATABASE_FILES.find((candidate) => header.startsWith(`/${candidate}\0`));
    if (!name || file.size <= POOL_HEADER_BYTES) continue;
    download(name, file.slice(POOL_HEADER_BYTES, file.size, DATABASE_MIME_TYPE));
    found = true;
  }
  if (!found) throw new Error('There is no database file in this browser.');
}
