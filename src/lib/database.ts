import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { defaultDatabaseDirectory } from 'expo-sqlite';

import { DATABASE_FILES, DATABASE_MIME_TYPE } from './database.shared';

export { connect as openDatabase, type Database } from './database.shared';

/** Shares the file where it lies, since a full disk has no room for a copy. */
export async function shareDatabaseFile(): Promise<void> {
  const folder = `file://${defaultDatabaseDirectory}`;
  const files = DATABASE_FILES.map((name) => new File(folder, name)).filter(
    (file) => file.exists && file.size > 0,
  );
  if (files.length === 0) throw new Error('There is no database file on this phone.');
  for (const file of files) await shareAsync(file.uri, { mimeType: DATABASE_MIME_TYPE });
}
