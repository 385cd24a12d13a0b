import { CACHE, disk, DOCUMENTS, resetPhone } from '../../dev/phone';
import {
  discardTemporary,
  fileUri,
  hasFile,
  keepFile,
  readBytes,
  readText,
  removeAllFiles,
  removeFile,
  writeText,
} from './files';

const NAME = 'receipts/abc.jpg';
const picked = (contents = 'photo') => disk.put(`${CACHE}ImagePicker/1.jpg`, contents);

beforeEach(resetPhone);

test('a kept file is a copy, outside the cache', async () => {
  const source = picked();
  await keepFile(NAME, source);
  expect(await readBytes(NAME)).toEqual(disk.read(source));
  expect(disk.list(DOCUMENTS)).toEqual([await fileUri(NAME)]);
  expect(await hasFile(NAME)).toBe(true);
});

test('a removed file reads as absent, and can be removed again', async () => {
  await keepFile(NAME, picked());
  await removeFile(NAME);
  await removeFile(NAME);
  const answers = await Promise.all(
    [hasFile, fileUri, readText, readBytes].map((ask) => ask(NAME)),
  );
  expect(answers).toEqual([false, null, null, null]);
});

test('a copy that runs out of space leaves nothing', async () => {
  const source = picked();
  disk.room = 2;
  await expect(keepFile(NAME, source)).rejects.toThrow('ENOSPC');
  expect(disk.list(DOCUMENTS)).toEqual([]);
});

test('a write that runs out of space leaves the earlier text', async () => {
  await writeText('note.txt', 'Montréal');
  disk.room = 2;
  await expect(writeText('note.txt', 'Winnipeg')).rejects.toThrow('ENOSPC');
  expect(await readText('note.txt')).toBe('Montréal');
  expect(disk.list()).toHaveLength(1);
});

test('overlapping calls take effect in order', async () => {
  const calls = [writeText('a', 'one'), writeText('a', 'two'), readText('a'), removeFile('a')];
  expect((await Promise.all(calls))[2]).toBe('two');
  expect(disk.list()).toEqual([]);
});

test('removing all files spares the database and the fonts', async () => {
  const spared = [`${CACHE}ExponentAsset-1.ttf`, `${DOCUMENTS}SQLite/quartermile.db`];
  spared.forEach((uri) => disk.put(uri, 'needed'));
  for (const folder of ['Camera', 'DocumentPicker', 'ImageManipulator', 'Print', 'exports']) {
    disk.put(`${CACHE}${folder}/leftover`, 'private');
  }
  await keepFile(NAME, picked());
  await removeAllFiles();
  expect(disk.list()).toEqual(spared);
  await keepFile(NAME, picked());
  expect(await hasFile(NAME)).toBe(true);
});

test('only copies in the cache are ever discarded', async () => {
  const source = picked();
  await keepFile(NAME, source);
  const kept = await fileUri(NAME);
  const roundabout = kept.replace('file:///', `${CACHE}../`);
  for (const uri of [source, source, kept, roundabout, 'content://media/1', '']) {
    await discardTemporary(uri);
  }
  expect(disk.list()).toEqual([kept]);
});
