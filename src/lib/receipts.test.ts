import { disk, photos, pickers, resetPhone, shareSheet, system } from '../../dev/phone';
import { isStorageFull } from './errors';
import { openPdf, pickPdf, pickPhoto, readStart, shrinkPhoto } from './receipts';

function pick(contents) {
  pickers.photos.push(contents);
  return pickPhoto();
}

beforeEach(resetPhone);

test('a cancelled picker gives null', async () => {
  expect([await pickPhoto(), await pickPdf()]).toEqual([null, null]);
});

test.each([
  [{ width: 4000, height: 3000 }, 1600, 1200],
  [{ width: 4000, height: 3000, sideways: true }, 1200, 1600],
  [{ width: 1001, height: 4031 }, 397, 1600],
  [{ width: 9000, height: 1 }, 1600, 1],
  [{ width: 640, height: 480 }, 640, 480],
])('a photo of %j is saved at %i by %i', async (photo, width, height) => {
  const draft = await shrinkPhoto(await pick(photos.make(photo)), 1600, 0.7);
  const saved = disk.read(draft.uri);
  expect(photos.describe(saved)).toEqual({ width, height, quality: 0.7 });
  expect(draft).toMatchObject({ mimeType: 'image/jpeg', bytes: saved.length });
  expect(photos.inMemory).toBe(0);
});

test('a corrupt image is refused', async () => {
  await expect(shrinkPhoto(await pick('junk'), 1600, 0.7)).rejects.toThrow('could not be read');
});

test.each(['android', 'ios'])('a photo cut short by a full disk is refused on %s', async (os) => {
  system.os = os;
  const uri = await pick(photos.make({ width: 4000, height: 3000 }));
  disk.room = 10;
  expect(await shrinkPhoto(uri, 1600, 0.7).catch(isStorageFull)).toBe(true);
  expect(disk.list()).toEqual([uri]);
  expect(photos.inMemory).toBe(0);
});

test('a PDF is measured, can be read from its start, and opens in the share sheet', async () => {
  pickers.documents.push('%PDF-1.7 receipt');
  const { uri, bytes } = await pickPdf();
  expect(bytes).toBe(16);
  expect(Buffer.from(await readStart(uri, 5)).toString()).toBe('%PDF-');
  expect(await readStart(uri, 1024)).toHaveLength(16);
  await openPdf(uri);
  expect(shareSheet.shared).toMatchObject([{ uri, mimeType: 'application/pdf' }]);
});
