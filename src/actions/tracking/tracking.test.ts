// These drive the real background task. Only the native modules are replaced.
import { MINUTE } from '@/rules/days';

import { OKLAHOMA_TO_TEXAS } from '../../../dev/drives/roads';
import { simulateDrive } from '../../../dev/drives/simulate';
import { disk, gps, notifications, sqlite, system } from '../../../dev/phone';
import { app, restartApp, setTime } from '../../../test/support/app';
import {
  addTruck,
  deliver,
  milesOf,
  openReasons,
  saveFuel,
  tripOf,
} from '../../../test/support/records';

const WHOLE_DRIVE = { OK: expect.closeTo(70, 0), TX: expect.closeTo(50, 0) };
const status = () => app.trackingStatus.getState();
const settle = () => new Promise(setImmediate);
const stoppedMiles = async () => milesOf(await tripOf(await app.stopTrip('')));

let fixes;

beforeEach(async () => {
  fixes = simulateDrive(OKLAHOMA_TO_TEXAS, Date.now());
  await addTruck();
  await app.launch();
  await app.startTrip('112', '412,880');
});

test('a drive over a line is stored by jurisdiction, with its odometers as typed', async () => {
  await deliver(fixes);
  const trip = await tripOf(await app.stopTrip('413 000'));
  expect(milesOf(trip)).toEqual(WHOLE_DRIVE);
  expect(trip).toMatchObject({
    status: 'complete',
    mode: 'gps',
    startOdometer: 4_128_800,
    endOdometer: 4_130_000,
  });
  expect(await app.queued(app.countPoints, trip.id)).toBe(fixes.length);
  expect(gps.task).toBeNull();
});

test('a skipped odometer stays empty, and one below the start leaves the trip running', async () => {
  await deliver(fixes);
  await expect(app.stopTrip('412,879')).rejects.toThrow("Can't be less than the start, 412,880.");
  expect(status().saveProblem).toBeNull();
  expect((await tripOf(await app.stopTrip(''))).endOdometer).toBeNull();
});

test('a phone tracks one trip at a time, and a second Stop does nothing', async () => {
  await expect(app.startTrip('112', '')).rejects.toThrow('already running');
  expect(await Promise.all([app.stopTrip(''), app.stopTrip('')])).toEqual([
    expect.any(String),
    null,
  ]);
});

test('the task carries on from the database after a kill', async () => {
  await deliver(fixes.slice(0, 500));
  system.moveApp('background');
  restartApp();
  await deliver(fixes.slice(500));
  expect(await stoppedMiles()).toEqual(WHOLE_DRIVE);
});

test('after a reboot, and at each return, the trip registers again', async () => {
  gps.task = null;
  restartApp();
  await app.launch();
  expect(gps.task).not.toBeNull();

  gps.task = null;
  system.moveApp('background');
  system.moveApp('active');
  await settle();
  expect(gps.task).not.toBeNull();
});

test("Android's refusal to start from the background is shown, and mended on return", async () => {
  system.moveApp('background');
  await app.followGps();
  expect(status().refused).toBe(true);
  system.moveApp('active');
  await settle();
  expect(status().refused).toBe(false);
});

test.each(['denied', 'off', 'approximate', 'whileInUse'])(
  'location becoming %s mid-trip is noticed',
  async (access) => {
    await deliver(fixes.slice(0, 100));
    gps.access = access;
    await gps.fail();
    await settle();
    expect(status()).toMatchObject({ access, refused: false });
    expect((await stoppedMiles()).OK).toBeCloseTo(8.5, 1);
  },
);

test('a task left over with no trip stops itself', async () => {
  const { task } = gps;
  await app.stopTrip('');
  gps.task = task;
  await deliver(fixes.slice(0, 2));
  expect(gps.task).toBeNull();
});

test('asks for a fix at Start and at Stop', async () => {
  await app.stopTrip('');
  gps.current = fixes[0];
  await app.startTrip('112', '');
  await settle();
  gps.current = fixes[12];
  setTime(fixes[12].at);
  expect(await stoppedMiles()).toEqual({ OK: 1.03 });
});

test('a trip goes on and is saved when Pro lapses', async () => {
  await app.setPro(false);
  await deliver(fixes);
  expect(await stoppedMiles()).toEqual(WHOLE_DRIVE);
});

test('review items wait for Stop, but live miles already answer for fuel', async () => {
  await saveFuel('fuel', { jurisdiction: 'TX' });
  await deliver([...fixes.slice(0, 10), ...fixes.slice(200, 300)]);
  const { trip } = await app.queued(app.liveTrip);
  expect([trip.status, await openReasons(trip.id)]).toEqual(['active', []]);
  expect(await openReasons('fuel')).toContain('fuel_no_trip');

  await deliver(fixes.slice(300));
  expect(await openReasons('fuel')).not.toContain('fuel_no_trip');
  expect(await openReasons(await app.stopTrip(''))).toEqual(['gps_gap']);
});

test('a whole drive with no fix within 50 m is flagged, and the last fix tells why', async () => {
  await deliver(fixes.map((fix) => ({ ...fix, accuracyM: 65 })));
  expect(status().lastFix).toMatchObject({ at: fixes.at(-1).at, accuracyM: 65 });
  expect(await openReasons(await app.stopTrip(''))).toEqual(['gps_gap', 'zero_miles']);
});

test('over ten minutes from the last fix to Stop is a gap', async () => {
  await deliver(fixes.slice(0, 10));
  setTime(Date.now() + 10 * MINUTE + 1);
  expect((await tripOf(await app.stopTrip(''))).gaps).toMatchObject([
    { kind: 'stop', fromAt: fixes[9].at, to: null },
  ]);
});

test.each([
  ['follow it', -60],
  ['keep true time', 0],
])('miles after the clock is set back are flagged, when fixes %s', async (_, shift) => {
  await deliver(fixes.slice(0, 1000));
  for (const fix of fixes.slice(1000, 1100)) {
    setTime(fix.at - 60 * MINUTE);
    await gps.deliver([{ ...fix, at: fix.at + shift * MINUTE }]);
  }
  expect((await tripOf(await app.stopTrip(''))).gaps).toMatchObject([{ kind: 'jump', miles: 861 }]);
});

test('a fix tells only the readers of the live trip, until the whole miles change', async () => {
  await deliver(fixes.slice(0, 3));
  const heard = [];
  app.onCommit((topics) => heard.push([...topics].sort()));
  await deliver([fixes[3]]);
  await deliver(fixes.slice(4, 20));
  expect(heard).toEqual([['live'], ['live', 'records']]);
});

describe('a failed write', () => {
  test('is kept, reported once and retried by itself', async () => {
    disk.room = 0;
    await deliver(fixes.slice(0, 700));
    await deliver(fixes.slice(700));
    expect(status().saveProblem).toMatch('storage is full');
    expect(notifications.shown.map((each) => each.identifier)).toEqual(['save-failed']);
    await expect(app.stopTrip('')).rejects.toThrow('full');

    disk.room = Infinity;
    await jest.advanceTimersByTimeAsync(15_000);
    await settle();
    expect(status().saveProblem).toBeNull();
    expect(milesOf((await app.queued(app.liveTrip)).trip)).toEqual(WHOLE_DRIVE);
  });

  test('survives a kill', async () => {
    sqlite.beforeStatement = () => {
      throw new Error('database is locked');
    };
    await deliver(fixes);
    sqlite.beforeStatement = null;
    restartApp();
    await app.launch();
    expect(await stoppedMiles()).toEqual(WHOLE_DRIVE);
    expect(disk.list()).toEqual([]);
  });
});

describe('the ten-minute alarm', () => {
  const shownAfter = async (minutes) => {
    await notifications.showDue(Date.now() + minutes * MINUTE);
    return notifications.shown.map((each) => each.content.title);
  };

  test('goes off with the app dead, when a moving truck falls silent', async () => {
    await deliver(fixes.slice(0, 200));
    system.moveApp('background');
    restartApp();
    expect(await shownAfter(9.9)).toEqual([]);
    expect(await shownAfter(10.5)).toEqual(['No GPS for 10 minutes']);
  });

  test('stays quiet once the truck has parked', async () => {
    await deliver(fixes.slice(0, 200));
    await deliver(fixes.slice(200, 250).map(({ at }) => ({ ...fixes[199], at, speedMps: 0 })));
    expect(await shownAfter(60)).toEqual([]);
  });

  test('stays quiet after Stop, even across a kill', async () => {
    await deliver(fixes.slice(0, 200));
    restartApp();
    await app.stopTrip('');
    expect(await shownAfter(60)).toEqual([]);
  });
});
