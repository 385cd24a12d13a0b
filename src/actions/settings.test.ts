import { blankTruckForm } from '@/rules/forms/truckForm';
import { DEFAULT_SETTINGS } from '@/rules/settings';

import { disk, gps, notifications, sqlite } from '../../dev/phone';
import { app, restartApp, setTime } from '../../test/support/app';
import { addTruck, dumpDatabase, photoDraft, reportOf, saveFuel } from '../../test/support/records';

const settings = () => app.queued(app.storedSettings);
const triggers = () => [...notifications.scheduled.values()].map((request) => request.trigger);

test('a first launch has the stated defaults and no reminders', async () => {
  await app.launch();
  expect(await settings()).toMatchObject({
    trackingPref: 'gps',
    receiptRequired: true,
    volumeUnit: 'gal',
    reportFormats: ['csv', 'pdf'],
    theme: 'system',
    setupDone: false,
  });
  expect(triggers()).toEqual([]);
});

test('setup saves its answers and its truck together, or neither', async () => {
  await app.setPro(true);
  const truck = { id: 'first', form: { ...blankTruckForm(), unitNumber: '112' } };
  await expect(app.finishSetup({ homeBase: 'TX', reportFormats: [] }, truck)).rejects.toThrow(
    'at least one format',
  );
  expect(dumpDatabase()).toMatchObject({ trucks: [], settings: [] });
  await app.finishSetup({ homeBase: 'TX' }, truck);
  await app.finishSetup({ volumeUnit: 'L' }, truck);
  expect(await settings()).toMatchObject({ homeBase: 'TX', volumeUnit: 'L', setupDone: true });
  expect(dumpDatabase().trucks).toHaveLength(1);
});

test('the weekly reminder follows its settings, is never doubled, and can be turned off', async () => {
  await Promise.all([
    app.changeSettings({ weeklyReminder: true }),
    app.changeSettings({ reminderDay: 6, reminderTime: '07:30' }),
  ]);
  restartApp();
  await app.launch();
  expect(triggers()).toMatchObject([{ type: 'weekly', weekday: 7, hour: 7, minute: 30 }]);
  await app.changeSettings({ weeklyReminder: false });
  expect(triggers()).toEqual([]);
});

test('quarter-end reminders cover the coming year, and roll on at launch', async () => {
  const dates = () => triggers().map(({ date }) => new Date(date).toISOString().slice(0, 13));
  await app.changeSettings({
    quarterEndReminder: true,
    quarterEndLeadDays: 7,
    reminderTime: '09:00',
  });
  expect(dates()).toEqual(['2026-12-24T15', '2027-03-24T14', '2027-06-23T14', '2027-09-23T14']);
  setTime('2026-12-25');
  await app.launch();
  expect(dates()).toEqual(['2027-03-24T14', '2027-06-23T14', '2027-09-23T14', '2027-12-24T15']);
});

test('Delete all data leaves only the entitlement, with nothing running and nothing on disk', async () => {
  await addTruck();
  await app.changeSettings({ weeklyReminder: true, quarterEndReminder: true });
  await saveFuel('a', { vendor: 'Ardmore Fuel Plaza' }, await photoDraft());
  await app.exportCsv(await reportOf());
  await app.startTrip('112', '');

  await app.deleteAllData();
  expect(
    Object.entries(dumpDatabase())
      .filter(([, rows]) => rows.length > 0)
      .map(([table]) => table),
  ).toEqual(['entitlement']);
  expect([await settings(), (await app.queued(app.storedEntitlement)).pro]).toEqual([
    DEFAULT_SETTINGS,
    true,
  ]);
  expect([gps.task, triggers(), disk.list()]).toEqual([null, [], []]);
  expect(Buffer.from(sqlite.file.export()).includes('Ardmore')).toBe(false);
});
