import { disk, resetPhone, shareSheet } from '../../dev/phone';
import { shareFile } from './share';

const shareText = (name, text) =>
  shareFile(name, 'text/csv', async (append) => append(Buffer.from(text)));
const lastText = () => Buffer.from(shareSheet.shared.at(-1).bytes).toString();

beforeEach(resetPhone);

test('each piece goes to disk as it comes, and the file outlasts the sheet', async () => {
  await shareFile('q4.csv', 'text/csv', async (append) => {
    append(Buffer.from('OK,70\n'));
    expect(disk.read(disk.list()[0])).toHaveLength(6);
    append(Buffer.from('TX,50\n'));
  });
  expect(shareSheet.shared).toMatchObject([{ name: 'q4.csv', mimeType: 'text/csv' }]);
  expect(lastText()).toBe('OK,70\nTX,50\n');
  expect(disk.list()).toEqual([shareSheet.shared[0].uri]);
});

test('a second export keeps nothing of the first', async () => {
  await shareText('q4.csv', 'a long first export');
  await shareText('q4.csv', 'short');
  expect(lastText()).toBe('short');
});

test('a name cannot lead out of the exports folder', async () => {
  await shareText('../../documents/q4.csv', 'text');
  expect(disk.list()).toEqual(['file:///cache/exports/q4.csv']);
});

test('a failed export is neither shared nor left behind', async () => {
  disk.room = 2;
  await expect(shareText('q4.csv', 'too long')).rejects.toThrow('ENOSPC');
  expect([disk.list(), shareSheet.shared]).toEqual([[], []]);
});
