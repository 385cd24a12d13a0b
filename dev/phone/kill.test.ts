import { gps, resetPhone, watches } from '.';

function launch() {
  jest.resetModules();
  return {
    ...jest.requireActual('@/lib/database'),
    ...jest.requireActual('@/lib/files'),
    ...jest.requireActual('@/lib/location'),
  };
}

beforeEach(resetPhone);

test('after a kill the task reaches the new launch without being started again', async () => {
  const [before, after] = [jest.fn(), jest.fn()];
  const first = launch();
  first.onReadings(before, () => {});
  await first.startReadings('always');

  launch().onReadings(after, () => {});
  const batch = [{ at: 1, lat: 35, lon: -97, accuracyM: 5, speedMps: 27 }];
  await gps.deliver(batch);

  expect(after).toHaveBeenCalledWith(batch);
  expect(before).not.toHaveBeenCalled();
  expect(watches.running.size).toBe(0);
});

test('a kill keeps files and commits, and undoes an open transaction', async () => {
  const first = launch();
  await first.writeText('note', 'kept');
  const database = await first.openDatabase();
  await database.execAsync('CREATE TABLE t (n); INSERT INTO t VALUES (1)');
  await database.execAsync('BEGIN; INSERT INTO t VALUES (2)');

  const second = launch();
  expect(await second.readText('note')).toBe('kept');
  expect(await (await second.openDatabase()).getAllAsync('SELECT n FROM t')).toEqual([{ n: 1 }]);
});
