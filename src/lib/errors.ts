/** A browser lets only one tab hold the database. */
export class OpenElsewhereError extends Error {
  constructor() {
    super('Quartermile is open in another tab.');
    this.name = 'OpenElsewhereError';
  }
}

/** For a module that runs out of space without saying so. */
export class StorageFullError extends Error {
  constructor() {
    super('There is not enough space to save the file.');
    this.name = 'StorageFullError';
  }
}

// Native errors reach JavaScript as text, under a code that names the call and not the cause.
const SIGNS_OF_FULL_STORAGE = [
  /SQLITE_FULL|database or disk is full/,
  /ENOSPC|No space left on device/,
  /isn.t enough space|is out of space|NSCocoaErrorDomain Code=640/,
  /QuotaExceededError|StorageFullError/,
];

export function isStorageFull(error: unknown): boolean {
  if (SIGNS_OF_FULL_STORAGE.some((sign) => sign.test(String(error)))) return true;
  return typeof error === 'object' && !!error && 'cause' in error && isStorageFull(error.cause);
}
