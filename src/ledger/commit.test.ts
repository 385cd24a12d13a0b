import { blankTruckForm } from '@/rules/forms/truckForm';

import { WICHITA_TO_OKLAHOMA_CITY } from '../../dev/drives/roads';
import { simulateDrive, withDeadZone } from '../../dev/drives/simulate';
import { disk, DOCUMENTS, shareSheet, sqlite } from '../../dev/phone';
import { app, setTime } from '../../test/support/app';
import {
  addTruck,
  dumpDatabase,
  photoDraft,
  reportOf,
  saveFuel,
  saveTrip,
  tripOf,
} from '../../test/support/records';

const southbound = (at) =>
  simulateDrive(WICHITA_TO_OKLAHOMA_CITY, Date.parse(at), { everySeconds: 60 });
const everything = () => [
  dumpDatabase(),
  disk.list(DOCUMENTS).filter((uri) => uri.includes('receipts')),
];

let gpsTrip, draft;

const LOCKED = {
  'add a truck': () => app.saveTruck('9', { ...blankTruckForm(), unitNumber: '9' }),
  'edit a truck': () => app.saveTruck('112', { ...blankTruckForm(), unitNumber: '113' }),
  'delete a truck': () => app.deleteTruck('207'),
  'start a trip': () => app.openTrip('112', ''),
  'add a trip': () => saveTrip('new', { startDay: '2026-09-30', miles: { TX: 5 } }),
  'edit a trip': () => saveTrip(gpsTrip.id, { miles: { TX: 5 } }),
  'delete a trip': () => app.deleteTrip(gpsTrip.id),
  'share a gap': () => app.shareGapMiles(gpsTrip.id, gpsTrip.gaps[0].toAt),
  'assign unknown miles': () => app.assignUnknownMiles('manual', 'TX'),
  'add fuel': () => saveFuel('new', {}, draft),
  'edit fuel': () => saveFuel('fuel', { quantity: '5' }, null),
  'attach a receipt': () => app.attachReceipt('fuel', draft),
  'delete fuel': () => app.deleteFuel('fuel'),
  'dismiss an item': () => app.dismissItem('manual-unknown_jurisdiction', 'Ferry'),
  'reopen an item': () => app.reopenItem('fuel-fuel_no_trip'),
  'mark a trip reviewed': () => app.markReviewed(gpsTrip.id, 'Checked'),
  'finish setup': () => app.finishSetup({ homeBase: 'TX' }, null),
  'make receipts optional': () => app.changeSettings({ receiptRequired: false }),
};

beforeEach(async () => {
  await addTruck();
  await addTruck('207');
  gpsTrip = await tripOf(
    await app.recordDrive('112', withDeadZone(southbound('2026-12-01T12:00Z'), 29, 67)),
  );
  draft = await photoDraft();
  await saveTrip('manual', { miles: { ZZ: 4 } });
  await saveFuel('fuel', {}, draft);
  await app.dismissItem('fuel-fuel_no_trip', 'Yard tank');
});

describe('with Pro lapsed', () => {
  beforeEach(() => app.setPro(false));

  test('every locked action is refused, and changes nothing', async () => {
    const before = everything();
    for (const [name, action] of Object.entries(LOCKED)) {
      expect([name, await action().catch(app.explain)]).toEqual([
        name,
        'Adding or changing records needs Quartermile Pro.',
      ]);
    }
    expect(everything()).toEqual(before);
  });

  test('exports, theme, units, reminders and Delete all data still work', async () => {
    const report = await reportOf();
    await app.exportCsv(report);
    await app.exportPdf(report);
    await app.exportSupportingRecords(report, () => {});
    expect(shareSheet.shared).toHaveLength(3);

    const changes = { theme: 'dark', volumeUnit: 'L', weeklyReminder: true, carrierName: 'A & B' };
    await app.changeSettings(changes);
    expect(await app.queued(app.storedSettings)).toMatchObject(changes);
    await app.deleteAllData();
    expect(dumpDatabase().trips).toEqual([]);
  });
});

/** Fails the commit's first statement, then its second, and so on, until it goes through. */
async function failEachStatement(action) {
  const before = everything();
  const told = jest.fn();
  app.onCommit(told);
  for (let failing = 1; told.mock.calls.length === 0; failing++) {
    expect(everything()).toEqual(before);
    let count = 0;
    sqlite.beforeStatement = () => {
      if (++count === failing && told.mock.calls.length === 0) throw new Error('disk I/O error');
    };
    await action().catch((error) => expect(error.message).toBe('disk I/O error'));
  }
  expect(everything()).not.toEqual(before);
}

describe('a failure at any statement leaves the data as it was', () => {
  test.each(Object.keys(LOCKED))('%s', (name) => failEachStatement(LOCKED[name]));

  test('delete all data', () => failEachStatement(app.deleteAllData));

  test('a batch over quarter-end, then Stop', async () => {
    const fixes = withDeadZone(southbound('2026-12-31T23:00-06:00'), 29, 67);
    setTime(fixes[0].at);
    await app.openTrip('112', '');
    setTime(fixes.at(-1).at);
    await failEachStatement(() => app.takeFixes(fixes));
    await failEachStatement(() => app.stopTrip(''));
  });
});

test("a quarter's screens read no track points and scan no table of records", async () => {
  const statements = [];
  sqlite.beforeStatement = (sql) => statements.push(sql);
  await reportOf();
  await app.queued(app.openItemCounts, null);
  await saveFuel('fuel');
  await saveTrip('manual');
  const plans = statements.flatMap(
    (sql) => sqlite.file.exec(`EXPLAIN QUERY PLAN ${sql}`)[0]?.values.map((row) => row[3]) ?? [],
  );
  expect(statements.join()).not.toContain('trackPoints');
  expect(plans.length).toBeGreaterThan(20);
  expect(
    plans.filter((step) =>
      /SCAN (trips|near|segments|gaps|purchases|receipts|reviewItems)/.test(step),
    ),
  ).toEqual([]);
});
