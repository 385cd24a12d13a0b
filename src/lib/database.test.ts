import {
  disk,
  DOCUMENTS,
  replaceDatabaseFile,
  resetPhone,
  shareSheet,
  sqlite,
} from '../../dev/phone';
import { openDatabase, shareDatabaseFile } from './database';

const FILE = `${DOCUMENTS}SQLite/quartermile.db`;

beforeEach(resetPhone);

test('opens a connection of its own that syncs each commit into the one file', async () => {
  const database = await openDatabase();
  expect(sqlite.opened).toEqual([{ name: 'quartermile.db', useNewConnection: true }]);
  expect(await database.getFirstAsync('PRAGMA journal_mode')).toEqual({ journal_mode: 'truncate' });
  expect(await database.getFirstAsync('PRAGMA synchronous')).toEqual({ synchronous: 2 });
});

test('a damaged file is refused, and can be shared even from a full disk', async () => {
  await replaceDatabaseFile(Buffer.alloc(4096, 'damaged'));
  disk.put(FILE, 'damaged');
  disk.put(`${FILE}-journal`, '');
  disk.room = 0;
  await expect(openDatabase()).rejects.toThrow('not a database');
  await shareDatabaseFile();
  expect(shareSheet.shared.map(({ uri }) => uri)).toEqual([FILE]);
});

test('the journal of an interrupted commit is shared too', async () => {
  disk.put(FILE, 'half written');
  disk.put(`${FILE}-journal`, 'the pages as they were');
  await shareDatabaseFile();
  expect(shareSheet.shared.map(({ uri }) => uri)).toEqual([FILE, `${FILE}-journal`]);
});

test('says so when there is no file to share', () =>
  expect(shareDatabaseFile()).rejects.toThrow('no database file'));
