// format-1.db was made by release 1.0.0. Never make it again: every later release must open it as it is.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { reportCsv } from '@/rules/report/csv';

import { OKLAHOMA_TO_TEXAS } from '../../dev/drives/roads';
import { simulateDrive } from '../../dev/drives/simulate';
import { replaceDatabaseFile } from '../../dev/phone';
import { app } from '../support/app';
import {
  deliver,
  milesOf,
  readCsv,
  recordsOf,
  reportOf,
  saveTrip,
  tripForm,
  tripOf,
  unzipRecords,
} from '../support/records';

beforeEach(() => replaceDatabaseFile(readFileSync(join(__dirname, 'format-1.db'))));

test('its settings, entitlement and trucks are whole', async () => {
  expect(await app.queued(app.storedSettings)).toMatchObject({
    homeBase: 'TX',
    regularJurisdictions: ['OK', 'KS'],
    carrierName: 'Sample Freight LLC',
    weeklyReminder: true,
    theme: 'dark',
    setupDone: true,
  });
  expect((await app.queued(app.storedEntitlement)).pro).toBe(true);
  expect(await app.queued(app.allTrucks)).toMatchObject([
    {
      unitNumber: '112',
      vin: '1FUJGLDR5CLBP0000',
      plate: 'R112480',
      plateJurisdiction: 'TX',
      model: 'Cascadia',
      year: 2021,
      odometerUnit: 'mi',
      active: true,
    },
    { unitNumber: '9', odometerUnit: 'km', active: false },
  ]);
});

test('its trips, fuel, gaps and readings are whole', async () => {
  const report = await reportOf('2026-Q4');
  expect(reportCsv(report)).toBe(
    'jurisdiction,miles,gallons\nKS,29.97,0.000\nOK,193.21,100.000\nON,155.34,11.368\nTX,8.27,0.000\n',
  );
  expect(await tripForm('overnight')).toMatchObject({
    startDay: '2026-09-30',
    startTime: '20:00',
    startOdometer: '1,000',
    origin: 'Montréal',
    route: 'A-20, 401',
    segments: [{ jurisdiction: 'QC', distance: '300' }],
  });
  expect(report.purchases).toMatchObject([
    {
      vendor: 'Ardmore Fuel Plaza',
      sellerAddress: 'I-35 exit 33',
      totalCost: 38_990,
      odometer: 4_128_800,
      receipt: { mimeType: 'image/jpeg', fileUri: expect.stringMatching(/^receipts\//) },
    },
    { date: '2026-10-01', quantity: 43_034, unit: 'L', receipt: null },
  ]);

  const files = await unzipRecords(report);
  expect(readCsv(files['gps-gaps.csv'])).toMatchObject([
    {
      kind: 'silence',
      from_jurisdiction: 'KS',
      to_jurisdiction: 'OK',
      straight_line_miles: '39.27',
    },
  ]);
  const readings = readCsv(files['gps-readings-1-unit-112.csv']);
  expect(readings).toHaveLength(189);
  expect(readings[0]).toMatchObject({
    time_utc: '2026-12-15T12:45:00.000Z',
    latitude: '37.69000',
    longitude: '-97.33000',
  });
  expect(await app.queued(app.nextBorderCheck)).not.toBeNull();
});

test('its review items keep their states and notes when they are worked out again', async () => {
  await saveTrip('overnight');
  expect(
    (await recordsOf('2026-Q4')).items
      .map(({ reason, state, note }) => [reason, state, note])
      .sort(),
  ).toEqual([
    ['gps_gap', 'open', ''],
    ['missing_receipt', 'dismissed', 'Printer was out'],
    ['odometer_mismatch', 'open', ''],
  ]);
});

test('the trip that was running goes on', async () => {
  await app.launch();
  await deliver(
    simulateDrive(OKLAHOMA_TO_TEXAS, Date.parse('2026-12-17T16:45Z'), { everySeconds: 60 }).slice(
      76,
    ),
  );
  const trip = await tripOf(await app.stopTrip('413,120'));
  const { OK, TX } = milesOf(trip);
  expect([Math.round(OK + TX), trip.status]).toEqual([120, 'complete']);
});
