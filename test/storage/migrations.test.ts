import { replaceDatabaseFile, sqlite } from '../../dev/phone';
import { app, failStatement, restartApp } from '../support/app';
import { addTruck, dumpDatabase, saveTrip } from '../support/records';

const version = () => sqlite.file.exec('PRAGMA user_version')[0].values[0][0];
const open = () => app.queued(app.allTrucks);

/** Launches with the first statement failing, then the second, and so on, until the migrations have gone through. */
async function failEachStatement(...laterMigrations) {
  const before = [version(), dumpDatabase()];
  for (let failing = 1; version() === before[0]; failing++) {
    expect([version(), dumpDatabase()]).toEqual(before);
    restartApp();
    app.MIGRATIONS.push(...laterMigrations);
    failStatement(failing);
    await expect(open()).rejects.toThrow('disk I/O error');
  }
  expect(version()).toBe(app.MIGRATIONS.length);
}

test('a failure at any statement of the first migration leaves no half-made database', async () => {
  await replaceDatabaseFile();
  await failEachStatement();
  await addTruck();
  expect(await open()).toHaveLength(1);
});

test('a failure at any statement of later migrations leaves the records as they were', async () => {
  await addTruck();
  await saveTrip('a', { miles: { TX: 10 } });
  await failEachStatement(
    'ALTER TABLE trips ADD COLUMN load TEXT',
    `UPDATE segments SET miles = miles * 2; UPDATE trips SET load = ''`,
  );
  expect((await app.queued(app.tripById, 'a')).segments[0].miles).toBe(2000);
});

test('a database from a newer version is neither read nor written', async () => {
  await addTruck();
  sqlite.file.run('PRAGMA user_version = 999');
  const before = dumpDatabase();
  restartApp();
  await expect(open()).rejects.toThrow('saved by a newer version');
  await expect(app.deleteAllData()).rejects.toThrow('saved by a newer version');
  expect([version(), dumpDatabase()]).toEqual([999, before]);
});

test('foreign keys are enforced', async () => {
  await addTruck();
  await saveTrip('a');
  await expect(app.commit('free', (change) => app.removeTruck(change, '112'))).rejects.toThrow(
    'FOREIGN KEY',
  );
});
