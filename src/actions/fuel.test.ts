import { fuelFormOf } from '@/rules/forms/fuelForm';
import { formatCost } from '@/rules/fuel';

import { OKLAHOMA_TO_TEXAS } from '../../dev/drives/roads';
import { simulateDrive } from '../../dev/drives/simulate';
import { disk, DOCUMENTS, photos, pickers, sqlite } from '../../dev/phone';
import { app, setTime, setZone } from '../../test/support/app';
import {
  addTruck,
  deliver,
  dumpDatabase,
  fuelForm,
  openReasons,
  photoDraft,
  reportOf,
  saveFuel,
  saveTrip,
} from '../../test/support/records';

const purchaseOf = (id) => app.queued(app.purchaseById, id);
const keptFiles = () => disk.list(DOCUMENTS);
const pdfOf = (bytes) => Buffer.concat([Buffer.from('%PDF-1.7\n')], bytes);

beforeEach(() => addTruck());

test('liters reopen as typed, and switching units ten times changes no figure', async () => {
  await saveFuel('a', { jurisdiction: 'ON', quantity: '43.034', unit: 'L', totalCost: '$59.69' });
  const saved = await purchaseOf('a');
  expect(saved).toMatchObject({ quantity: 43_034, gallons: 11_368, pricePerGallon: 5251 });
  expect([fuelFormOf(saved).quantity, formatCost(saved)]).toEqual(['43.034', 'CA$59.69']);
  for (let turn = 0; turn < 10; turn++) {
    await app.changeSettings({ volumeUnit: turn % 2 ? 'gal' : 'L' });
    await app.saveFuel('a', fuelFormOf(await purchaseOf('a')));
  }
  expect(await purchaseOf('a')).toEqual(saved);
});

test.each([
  [{ quantity: '0' }, 'Enter more than 0.'],
  [{ quantity: '300.001' }, 'Enter 300 gal or less.'],
  [{ quantity: '1135.7', unit: 'L' }, 'Enter 1,135.623 L or less.'],
  [{ totalCost: '-1' }, 'Enter 0 or more.'],
  [{ date: '2026-12-18' }, "The date can't be in the future."],
  [{ date: '2026-02-30' }, 'Choose a date.'],
  [{ jurisdiction: null }, 'Choose where you fueled.'],
])('%j is refused', async (changes, message) => {
  await expect(saveFuel('a', changes)).rejects.toThrow(message);
});

test('reefer fuel and DEF need a receipt but stay off the return', async () => {
  await saveFuel('diesel');
  await saveFuel('def', { fuelType: 'def', quantity: '10', jurisdiction: 'OK' });
  await saveFuel('reefer', { fuelType: 'reefer', quantity: '30' });
  expect((await reportOf()).rows).toMatchObject([{ jurisdiction: 'TX', gallons: 100_000 }]);
  expect([await openReasons('def'), await openReasons('reefer')]).toEqual([
    ['missing_receipt'],
    ['missing_receipt'],
  ]);
});

test.each([
  ['Pacific/Honolulu', '-10:00'],
  ['America/St_Johns', '-02:30'],
  ['Asia/Tokyo', '+09:00'],
])('a purchase at 11 PM on March 31 in %s is in Q1', async (zone, offset) => {
  setZone(zone);
  setTime(`2026-03-31T23:00:00${offset}`);
  await saveFuel('a', { date: (await app.queued(app.newFuelForm, null)).date });
  expect(await purchaseOf('a')).toMatchObject({ date: '2026-03-31', quarter: '2026-Q1' });
});

test('moving a purchase or its trip to another truck or quarter updates both sides', async () => {
  await addTruck('207');
  await saveTrip('trip', { miles: { TX: 600 } });
  await saveFuel('a', {}, await photoDraft());
  expect(await openReasons('a')).toEqual([]);

  await saveFuel('a', { date: '2026-09-30' });
  expect([
    (await reportOf('2026-Q4')).totals.gallons,
    (await reportOf('2026-Q3')).totals.gallons,
  ]).toEqual([0, 100_000]);
  expect(await openReasons('a')).toEqual(['fuel_no_trip']);

  await saveTrip('trip', { day: '2026-09-29' });
  expect(await openReasons('a')).toEqual([]);
  await saveTrip('trip', { truckId: '207' });
  expect(await openReasons('a')).toEqual(['fuel_no_trip']);
});

test('a double tap saves once, and a second stop just like it is noticed', async () => {
  const draft = await photoDraft();
  await Promise.all([saveFuel('a', {}, draft), saveFuel('a', {}, draft)]);
  expect([dumpDatabase().purchases.length, keptFiles().length]).toEqual([1, 1]);
  expect(await app.isDuplicateFuel('a', fuelForm())).toBe(false);
  expect(await app.isDuplicateFuel('b', fuelForm({ totalCost: '1' }))).toBe(true);
  expect(await app.isDuplicateFuel('b', fuelForm({ fuelType: 'reefer' }))).toBe(false);
});

test('during a trip the form opens with its truck and jurisdiction', async () => {
  await addTruck('207', { fuelType: 'gasoline' });
  await app.startTrip('207', '');
  await deliver(simulateDrive(OKLAHOMA_TO_TEXAS, Date.now()));
  expect(await app.queued(app.newFuelForm, null)).toMatchObject({
    truckId: '207',
    fuelType: 'gasoline',
    jurisdiction: 'TX',
    date: '2026-12-17',
  });
});

test.each([
  ['an answer', async () => 3.89, 3.89],
  ['null', async () => null, null],
  ['a failure', () => Promise.reject(new Error('offline')), null],
  ['silence', () => new Promise(() => {}), null],
  ['no service', undefined, null],
])('the reference price, on %s', async (_, getReferenceDiesel, shown) => {
  app.chooseServices({ getReferenceDiesel });
  const price = app.referenceDiesel();
  await jest.advanceTimersByTimeAsync(3000);
  expect(await price).toBe(shown);
});

describe('receipts', () => {
  test.each([
    [
      { width: 4000, height: 3000, sideways: true },
      { width: 1200, height: 1600, quality: 0.7 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600, quality: 0.7 },
    ],
  ])('a photo of %j is stored as %j', async (taken, stored) => {
    await saveFuel('a', {}, await photoDraft(taken));
    expect(photos.describe(disk.read(keptFiles()[0]))).toEqual(stored);
    expect((await purchaseOf('a')).receipt.fileUri).toMatch(/^receipts\/\w+\.jpg$/);
  });

  test('replacing, removing and deleting each take the old file', async () => {
    await saveFuel('a', {}, await photoDraft());
    pickers.documents.push(pdfOf(10 * 1024 * 1024));
    await app.attachReceipt('a', await app.draftFromPdf());
    expect(keptFiles().map((uri) => disk.read(uri).length)).toEqual([10 * 1024 * 1024]);
    await saveFuel('a', {}, null);
    expect(keptFiles()).toEqual([]);
    await app.attachReceipt('a', await photoDraft());
    await app.deleteFuel('a');
    expect([keptFiles(), dumpDatabase().receipts]).toEqual([[], []]);
  });

  test('a bad file is refused with its cause, and a cancelled picker is no error', async () => {
    pickers.photos.push('not a photo');
    pickers.documents.push(pdfOf(11 * 1024 * 1024), 'not a PDF');
    await expect(app.draftFromLibrary()).rejects.toThrow("That photo can't be read");
    await expect(app.draftFromPdf()).rejects.toThrow('That PDF is 11 MB. The limit is 10 MB.');
    await expect(app.draftFromPdf()).rejects.toThrow("can't be read as a PDF");
    expect([await app.draftFromLibrary(), await app.draftFromPdf(), disk.list()]).toEqual([
      null,
      null,
      [],
    ]);
  });

  test('on a full disk or a failed save, the old receipt stays and no new file does', async () => {
    await saveFuel('a', {}, await photoDraft());
    const [draft, before] = [await photoDraft(), [keptFiles(), dumpDatabase()]];
    disk.room = 5;
    expect(await saveFuel('a', { quantity: '5' }, draft).catch(app.explain)).toMatch(
      'storage is full',
    );
    disk.room = Infinity;
    sqlite.beforeStatement = (sql) => {
      if (sql === 'COMMIT') throw new Error('disk I/O error');
    };
    await expect(saveFuel('a', { quantity: '5' }, draft)).rejects.toThrow('disk I/O error');
    expect([keptFiles(), dumpDatabase()]).toEqual(before);
  });

  test('a row whose file is gone counts as missing, until the file is back', async () => {
    await saveTrip('trip', { miles: { TX: 600 } });
    await saveFuel('a', {}, await photoDraft());
    const [uri] = keptFiles();
    disk.files.delete(uri);
    await app.checkReceiptFiles('2026-Q4');
    expect(await openReasons('a')).toEqual(['missing_receipt']);
    disk.put(uri, 'restored');
    await app.checkReceiptFiles('2026-Q4');
    expect(await openReasons('a')).toEqual([]);
  });
});
