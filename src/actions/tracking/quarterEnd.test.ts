import { tripsDistance } from '@/rules/trips';

import { OKLAHOMA_TO_TEXAS } from '../../../dev/drives/roads';
import { simulateDrive } from '../../../dev/drives/simulate';
import { app, setTime, setZone } from '../../../test/support/app';
import { addTruck, deliver, milesOf, openReasons, saveTrip } from '../../../test/support/records';

const haulOf = (id) => app.queued(app.haulOf, id);

async function startAt(time, zone = 'America/Chicago') {
  setZone(zone);
  setTime(time);
  await addTruck();
  await app.startTrip('112', '1000');
  return simulateDrive(OKLAHOMA_TO_TEXAS, Date.now(), { mph: 60 });
}

test.each([
  ['America/Chicago', '2026-12-31T23:30:00-06:00', '2026-Q4', '2027-Q1'],
  ['America/St_Johns', '2026-03-31T23:30:00-02:30', '2026-Q1', '2026-Q2'],
  ['America/Phoenix', '2026-06-30T23:30:00-07:00', '2026-Q2', '2026-Q3'],
])('a live trip splits at midnight in %s, where it started', async (zone, start, ...quarters) => {
  const fixes = await startAt(start, zone);
  const midnight = Date.parse(start) + 30 * 60_000;
  setZone('America/New_York');
  await deliver(fixes.slice(0, 300));
  await deliver(fixes.slice(300, 400));
  expect((await app.queued(app.liveTrip)).trip.quarter).toBe(quarters[1]);
  await deliver(fixes.slice(400));

  const [first, second] = await haulOf(await app.stopTrip('1120'));
  expect(first).toMatchObject({
    quarter: quarters[0],
    endedAt: midnight,
    startOdometer: 10_000,
    endOdometer: null,
    status: 'complete',
  });
  expect(second).toMatchObject({
    quarter: quarters[1],
    startedAt: midnight,
    startOdometer: null,
    endOdometer: 11_200,
    status: 'complete',
  });
  expect(second.notes).toMatch(/^Continues the Q\d 2026 trip of .* at 11:30 PM/);
  expect(milesOf(first)).toEqual({ OK: 29.92 });
  expect(tripsDistance([first, second]) / 100).toBeCloseTo(120, 1);
  expect(await app.queued(app.countPoints, first.id)).toBe(360);
});

test('the odometer check runs on the parts as one', async () => {
  await deliver(await startAt('2026-12-31T23:30:00-06:00'));
  const [first, second] = await haulOf(await app.stopTrip('1200'));
  expect([await openReasons(first.id), await openReasons(second.id)]).toEqual([
    ['odometer_mismatch'],
    ['odometer_mismatch'],
  ]);

  await saveTrip(first.id, { miles: { OK: 110 } });
  expect((await haulOf(first.id)).map((part) => part.status)).toEqual(['complete', 'complete']);
  await expect(saveTrip(first.id, { startOdometer: '1201' })).rejects.toThrow(
    "can't be less than its start",
  );
});

test('a trip left running for months splits at each quarter-end when it is stopped', async () => {
  await deliver(await startAt('2026-09-20T08:00:00-05:00'));
  setTime('2027-01-05T08:00:00-06:00');
  const haul = await haulOf(await app.stopTrip(''));
  expect(haul.map((part) => [part.quarter, Math.round(tripsDistance([part]) / 100)])).toEqual([
    ['2026-Q3', 120],
    ['2026-Q4', 0],
    ['2027-Q1', 0],
  ]);
  expect(await openReasons(haul[0].id)).toEqual(['gps_gap']);
  expect(await openReasons(haul[2].id)).toEqual(['gps_gap', 'zero_miles']);
});

test('a hop over midnight belongs where its end falls', async () => {
  const fixes = await startAt('2026-12-31T23:30:00-06:00');
  await deliver([...fixes.slice(0, 241), ...fixes.slice(480, 601)]);
  const haul = await haulOf(await app.stopTrip(''));
  expect(haul.map(milesOf)).toEqual([{ OK: 20 }, { OK: 30 }]);
  expect(haul.map((part) => part.gaps.length)).toEqual([0, 1]);
});

test('a long silence over midnight is flagged in both quarters', async () => {
  const fixes = await startAt('2026-12-31T23:30:00-06:00');
  await deliver([...fixes.slice(0, 100), ...fixes.slice(480)]);
  const haul = await haulOf(await app.stopTrip(''));
  expect(haul.map((part) => part.gaps.map((gap) => gap.kind))).toEqual([['stop'], ['silence']]);
});
