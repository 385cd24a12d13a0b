import { isStorageFull, OpenElsewhereError, StorageFullError } from './errors';

test.each([
  new Error(
    'Calling the function has failed\n→ Caused by: Error code 13: database or disk is full',
  ),
  new Error('java.io.IOException: write failed: ENOSPC (No space left on device)'),
  new Error('“a.jpg” couldn’t be copied to “receipts” because there isn’t enough space.'),
  new Error('You can’t save the file “a.jpg” because the volume “User” is out of space.'),
  new Error('Error Domain=NSCocoaErrorDomain Code=640 "Espace insuffisant"'),
  new DOMException('', 'QuotaExceededError'),
  new Error('The save failed.', { cause: new StorageFullError() }),
])('storage is full: %s', (error) => expect(isStorageFull(error)).toBe(true));

test.each([
  new Error('Error code 5: database is locked'),
  new OpenElsewhereError(),
  null,
  undefined,
  {},
])('storage is not full: %s', (error) => expect(isStorageFull(error)).toBe(false));
