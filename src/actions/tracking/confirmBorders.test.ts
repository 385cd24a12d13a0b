import { MINUTE } from '@/rules/days';

import { OKLAHOMA_TO_TEXAS } from '../../../dev/drives/roads';
import { simulateDrive } from '../../../dev/drives/simulate';
import { app, restartApp } from '../../../test/support/app';
import {
  addTruck,
  deliver,
  dumpDatabase,
  milesOf,
  saveTrip,
  tripOf,
} from '../../../test/support/records';

const marks = () => dumpDatabase().borderChecks.length;

async function driveWith(confirmNearBorder) {
  await addTruck();
  app.chooseServices({ confirmNearBorder });
  await app.startTrip('112', '');
  await deliver(simulateDrive(OKLAHOMA_TO_TEXAS, Date.now(), { mph: 60, everySeconds: 6 }));
  return tripOf(await app.stopTrip(''));
}

async function relaunchWith(confirmNearBorder) {
  restartApp();
  app.chooseServices({ confirmNearBorder });
  await app.launch();
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
}

test('asks only within 2 km of a line, and at most once a minute', async () => {
  const confirm = jest.fn(async () => 'unconfirmed');
  const trip = await driveWith(confirm);
  await jest.advanceTimersByTimeAsync(MINUTE - 1);
  expect(confirm).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(10 * MINUTE);
  expect(confirm.mock.calls.map(([, lon]) => Math.abs(lon + 100) < 0.023)).toEqual([
    true,
    true,
    true,
  ]);
  expect([marks(), await tripOf(trip.id)]).toEqual([0, trip]);
});

test.each([
  ['refused', () => Promise.reject(new Error('offline'))],
  ['slow', () => new Promise(() => {})],
])(
  'when %s it is silent, and at the next launch a different answer moves the hop',
  async (_, failing) => {
    const trip = await driveWith(failing);
    await jest.advanceTimersByTimeAsync(10 * MINUTE);
    expect([trip.status, marks()]).toEqual(['complete', 3]);

    await relaunchWith(async () => 'TX');
    const { OK, TX } = milesOf(trip);
    expect(milesOf(await tripOf(trip.id))).toEqual({
      OK: expect.closeTo(OK - 0.2),
      TX: expect.closeTo(TX + 0.2),
    });
    expect(marks()).toBe(0);
  },
);

test("a late answer leaves the driver's own figures alone", async () => {
  const { id } = await driveWith(() => Promise.reject(new Error('offline')));
  await saveTrip(id, { miles: { OK: 71, TX: 49 } });
  await relaunchWith(async () => 'TX');
  expect(milesOf(await tripOf(id))).toEqual({ OK: 71, TX: 49 });
});

test('with no service, nothing is marked', async () => {
  await driveWith(undefined);
  expect(marks()).toBe(0);
});
