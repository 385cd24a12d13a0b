import { strFromU8 } from 'fflate';

import { OKLAHOMA_TO_TEXAS } from '../../dev/drives/roads';
import { simulateDrive } from '../../dev/drives/simulate';
import { disk, DOCUMENTS, printer, shareSheet } from '../../dev/phone';
import { app } from '../../test/support/app';
import {
  addTruck,
  photoDraft,
  readCsv,
  reportOf,
  saveFuel,
  saveTrip,
  unzipRecords,
} from '../../test/support/records';

const lastShared = () => shareSheet.shared.at(-1);

beforeEach(() => addTruck());

test('the CSV is exactly three sorted columns, in miles and gallons whatever the units', async () => {
  await app.changeSettings({ volumeUnit: 'L' });
  await saveTrip('a', { miles: { TX: '1,050.5', DC: 3, OK: 70 } });
  await saveFuel('b', { jurisdiction: 'LA', quantity: '96.4' });
  await app.exportCsv(await reportOf('2026-Q4', '112'));
  expect(lastShared()).toMatchObject({
    name: 'quartermile-2026-Q4-unit-112.csv',
    mimeType: 'text/csv',
  });
  expect(Buffer.from(lastShared().bytes).toString()).toBe(
    'jurisdiction,miles,gallons\nDC,3.00,0.000\nLA,0.00,96.400\nOK,70.00,0.000\nTX,1050.50,0.000\n',
  );
});

test("the phone's PDF is Letter size, carries the footer and goes to the share sheet", async () => {
  await saveTrip('a', { miles: { TX: 1050.5 } });
  await app.exportPdf(await reportOf());
  expect(printer.printed).toMatchObject([{ width: 612, height: 792 }]);
  expect(printer.printed[0].html).toMatch(
    /1,050\.50.*not a filed return and is not tax advice.*Page 1 of 1/s,
  );
  expect(lastShared()).toMatchObject({
    name: 'quartermile-2026-Q4-all-trucks.pdf',
    mimeType: 'application/pdf',
  });
});

test('each fuel type has its own report only when a quarter mixes them', async () => {
  await addTruck('7', { fuelType: 'gasoline' });
  await saveTrip('a', { miles: { TX: 600 } });
  await saveFuel('b');
  expect((await reportOf('2026-Q4', null, 'gasoline')).fuelTypes).toEqual(['diesel']);

  await saveTrip('c', { truckId: '7', miles: { OK: 90 } });
  await saveFuel('d', { truckId: '7', fuelType: 'gasoline', quantity: '10' });
  expect(await reportOf()).toMatchObject({
    fuelType: 'diesel',
    fuelTypes: ['diesel', 'gasoline'],
    mpg: 600,
  });
  const gasoline = await reportOf('2026-Q4', null, 'gasoline');
  await app.exportCsv(gasoline);
  expect([gasoline.mpg, lastShared().name]).toEqual([
    900,
    'quartermile-2026-Q4-all-trucks-gasoline.csv',
  ]);
});

test('the supporting records hold every reading, both mileage figures and the receipts', async () => {
  const fixes = simulateDrive(OKLAHOMA_TO_TEXAS, Date.parse('2026-11-02T14:00:00Z'), {
    everySeconds: 2,
  });
  const id = await app.recordDrive('112', fixes, { batchSize: 1000 });
  await saveTrip(id, { miles: { OK: 72, TX: 51 }, origin: 'Clinton' });
  await saveFuel('a', {}, await photoDraft());
  await saveFuel('b', { fuelType: 'def', quantity: '10' });
  await app.dismissItem('b-missing_receipt', 'Printer was out');

  const progress = [];
  await app.exportSupportingRecords(await reportOf(), (done) => progress.push(done));
  expect(progress).toEqual([expect.closeTo(0.36), expect.closeTo(0.73), 1, 1]);

  const files = await unzipRecords(await reportOf());
  const readings = readCsv(files['gps-readings.csv']);
  expect(readings).toHaveLength(await app.queued(app.countPoints, id));
  expect(readings[0]).toEqual({
    time_utc: '2026-11-02T14:00:00.000Z',
    latitude: '35.22700',
    longitude: '-98.76010',
    accuracy_m: '5',
    jurisdiction: 'OK',
    unit_number: '112',
    trip_id: id,
  });
  expect(readCsv(files['trips.csv'])).toMatchObject([
    { started: '2026-11-02T08:00:00-06:00', origin: 'Clinton', miles: '123.00' },
  ]);
  expect(readCsv(files['trip-miles.csv'])[0]).toMatchObject({
    miles: '72.00',
    measured_miles: expect.stringMatching(/^(69\.9|70\.0)\d$/),
    source: 'manual',
  });
  expect(readCsv(files['monthly-totals.csv']).map(Object.values)).toEqual([
    ['2026-11', '112', 'OK', '72.00', '0.000'],
    ['2026-11', '112', 'TX', '51.00', '0.000'],
    ['2026-12', '112', 'TX', '0.00', '100.000'],
  ]);
  expect(readCsv(files['review-items.csv'])).toMatchObject([
    { record_id: 'b', state: 'dismissed', note: 'Printer was out' },
  ]);
  const [diesel, def] = readCsv(files['fuel.csv']);
  expect(files[diesel.receipt_file]).toEqual(disk.read(disk.list(DOCUMENTS)[0]));
  expect(def).toMatchObject({ gallons: '10.000', reported_gallons: '0.000', receipt_file: '' });
});

test("a driver's text stays text in every export and file name", async () => {
  const notes = 'Said "late",\nthen left';
  await addTruck('112', { unitNumber: '../12', make: '<img src=x>' });
  await app.changeSettings({ carrierName: '<b>A&B</b>' });
  await saveTrip('a', {
    miles: { QC: 10 },
    notes,
    origin: 'Montréal',
    destination: '-2+3',
    route: "@x');DROP TABLE trips;--\nA-20",
  });
  await saveFuel('b', { vendor: '=1+1' }, await photoDraft());
  await saveFuel('c', { vendor: '<script>' });
  const report = await reportOf('2026-Q4', '112');

  const files = await unzipRecords(report);
  expect(lastShared().name).toBe('quartermile-2026-Q4-unit-12-records.zip');
  expect(Object.keys(files)).toContain('receipts/2026-12-17-unit-12-TX-b.jpg');
  expect(readCsv(files['fuel.csv'])[0]).toMatchObject({ vendor: "'=1+1", unit_number: '../12' });
  expect(readCsv(files['trips.csv'])[0]).toMatchObject({
    notes,
    destination: "'-2+3",
    route: "'@x');DROP TABLE trips;--\nA-20",
  });
  expect([...files['trips.csv'].slice(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(strFromU8(files['trips.csv'])).toContain('Montréal');

  await app.exportPdf(report);
  const [{ html }] = printer.printed;
  expect(html).toContain('&lt;b&gt;A&amp;B&lt;/b&gt;');
  expect(html).not.toMatch(/<script|<img|<b>A/);
});
