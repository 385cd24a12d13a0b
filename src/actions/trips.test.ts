import { describeGap } from '@/rules/review/gapWords';
import { describeItem } from '@/rules/review/words';
import { tripsDistance } from '@/rules/trips';

import { WICHITA_TO_OKLAHOMA_CITY } from '../../dev/drives/roads';
import { simulateDrive, withDeadZone } from '../../dev/drives/simulate';
import { app } from '../../test/support/app';
import {
  addTruck,
  dumpDatabase,
  itemsOf,
  milesOf,
  openReasons,
  recordsOf,
  rowsOf,
  saveTrip,
  tripForm,
  tripOf,
} from '../../test/support/records';

const MORNING = Date.parse('2026-12-15T06:45:00-06:00');
const southbound = () => simulateDrive(WICHITA_TO_OKLAHOMA_CITY, MORNING, { mph: 60 });

async function editMiles(id, jurisdiction, distance) {
  const { segments } = await tripForm(id);
  await saveTrip(id, {
    segments: [
      ...segments.filter((row) => row.jurisdiction !== jurisdiction),
      { jurisdiction, distance },
    ],
  });
}

beforeEach(() => addTruck());

describe('odometers', () => {
  test.each([
    [105, []],
    [95, []],
    [105.01, ['odometer_mismatch']],
    [94.99, ['odometer_mismatch']],
  ])('%d miles against 100 on the odometer raises %j', async (TX, reasons) => {
    await saveTrip('a', { startOdometer: '1000', endOdometer: '1100', miles: { TX } });
    expect(await openReasons('a')).toEqual(reasons);
  });

  test('fixing the miles resolves the item and completes the trip', async () => {
    await saveTrip('a', { startOdometer: '1000', endOdometer: '1100', miles: { OK: 70, TX: 50 } });
    expect((await recordsOf()).items.map(describeItem)).toEqual([
      'Odometer shows 100 mi; jurisdictions add up to 120.',
    ]);
    expect((await tripOf('a')).status).toBe('needs_review');
    await saveTrip('a', { miles: { OK: 50, TX: 50 } });
    expect(await itemsOf('a')).toMatchObject([{ state: 'resolved' }]);
    expect((await tripOf('a')).status).toBe('complete');
  });

  test('Start suggests the newest reading, not the highest', async () => {
    await saveTrip('a', { day: '2026-12-01', endOdometer: '9100' });
    await saveTrip('b', { day: '2026-12-02', endOdometer: '1200' });
    await saveTrip('c', { day: '2026-12-03' });
    expect(await app.queued(app.lastOdometer, '112')).toBe(12_000);
  });
});

test.each([
  [{ startOdometer: '1000', endOdometer: '999' }, "Can't be less than the start, 1,000."],
  [{ day: '2026-12-18' }, "The date can't be in the future."],
  [{ startTime: '10:00', endTime: '09:00' }, "Can't be before the start."],
  [{ startDay: '2026-06-30' }, 'A trip can run over only one quarter-end.'],
  [{ notes: 'x'.repeat(4001) }, 'Keep this to 4,000 characters.'],
])('a bad form is refused: %#', async (changes, message) => {
  await expect(saveTrip('a', changes)).rejects.toThrow(message);
  expect(await tripOf('a')).toBeNull();
});

test('a trip with no miles needs review', async () => {
  await saveTrip('a', { miles: { TX: 0 } });
  expect(await openReasons('a')).toEqual(['zero_miles']);
});

test('3,000 km reopens as 3,000, however often it is saved', async () => {
  await addTruck('9', { odometerUnit: 'km' });
  await saveTrip('a', {
    truckId: '9',
    startOdometer: '0',
    endOdometer: '3000',
    miles: { AB: '3,000' },
  });
  await saveTrip('a');
  expect((await tripForm('a')).segments).toEqual([{ jurisdiction: 'AB', distance: '3,000' }]);
  expect([milesOf(await tripOf('a')), await openReasons('a')]).toEqual([{ AB: 1864.11 }, []]);
});

describe('a manual trip over quarter-end', () => {
  const overnight = {
    startDay: '2026-09-30',
    startTime: '20:00',
    endDay: '2026-10-01',
    endTime: '03:00',
    startOdometer: '1000',
    endOdometer: '1400',
    miles: { TX: 240 },
    nextQuarterSegments: rowsOf({ TX: 60, OK: 100 }),
  };

  test('is saved as two linked trips, once, even on a double tap', async () => {
    await Promise.all([saveTrip('a', overnight), saveTrip('a', overnight)]);
    const haul = await app.queued(app.haulOf, 'a');
    expect(haul.map(milesOf)).toEqual([{ TX: 240 }, { TX: 60, OK: 100 }]);
    expect(haul).toMatchObject([
      { quarter: '2026-Q3', endOdometer: null, status: 'complete' },
      {
        quarter: '2026-Q4',
        startOdometer: null,
        status: 'complete',
        notes: expect.stringContaining('Sep 30, 2026 at 8:00 PM'),
      },
    ]);
  });

  test('can have its outer dates corrected, within their quarters', async () => {
    await saveTrip('a', overnight);
    const [, { id }] = await app.queued(app.haulOf, 'a');
    await saveTrip('a', { startDay: '2026-09-29' });
    await saveTrip(id, { startDay: '2026-10-02', endDay: '2026-10-03' });
    expect(await tripForm('a')).toMatchObject({
      startDay: '2026-09-29',
      endDay: '2026-10-01',
      endTime: '00:00',
    });
    expect(await tripForm(id)).toMatchObject({
      startDay: '2026-10-01',
      startTime: '00:00',
      endDay: '2026-10-03',
    });
    await expect(saveTrip('a', { startDay: '2026-06-30' })).rejects.toThrow('quarter');
  });

  test('moves to another truck as a whole', async () => {
    await addTruck('207');
    await saveTrip('a', overnight);
    await saveTrip('a', { truckId: '207' });
    expect((await app.queued(app.haulOf, 'a')).map((part) => part.truckId)).toEqual(['207', '207']);
  });
});

describe('a GPS trip', () => {
  test('keeps its points and measured miles through edits, and only the edited segment turns manual', async () => {
    const id = await app.recordDrive('112', southbound());
    const [{ segments }, { trackPoints }] = [await tripOf(id), dumpDatabase()];
    await editMiles(id, 'KS', '50');
    expect((await tripOf(id)).segments).toEqual([
      { ...segments[0], miles: 5000, source: 'manual' },
      segments[1],
    ]);
    await saveTrip(id, { miles: { OK: 150 } });
    expect((await tripOf(id)).segments[0]).toEqual({ ...segments[0], miles: 0, source: 'manual' });
    expect(dumpDatabase().trackPoints).toEqual(trackPoints);
  });

  test('takes its points, gaps and items with it when deleted', async () => {
    await app.deleteTrip(await app.recordDrive('112', withDeadZone(southbound(), 29, 67)));
    expect(dumpDatabase()).toMatchObject({
      trips: [],
      segments: [],
      gaps: [],
      trackPoints: [],
      reviewItems: [],
    });
  });

  test("can't be edited or deleted while it runs", async () => {
    await app.startTrip('112', '');
    const { id } = (await app.queued(app.liveTrip)).trip;
    await expect(saveTrip(id)).rejects.toThrow('Stop this trip first.');
    await expect(app.deleteTrip(id)).rejects.toThrow('Stop this trip first.');
  });
});

describe('gaps', () => {
  test('one tap shares a gap along its straight line, once, and no mile is lost', async () => {
    const whole = await tripOf(await app.recordDrive('112', southbound()));
    const trip = await tripOf(await app.recordDrive('112', withDeadZone(southbound(), 29, 67)));
    expect(describeGap(trip.gaps[0], trip.timeZone, 'mi')).toEqual({
      title: 'No GPS for 38 minutes',
      body: 'Dec 15, 7:14 AM to 7:52 AM, Kansas to Oklahoma. All 38.00 mi are counted in Oklahoma.',
      offer: expect.stringMatching(/^Move 18\.\d\d mi to Kansas$/),
    });

    await Promise.all([1, 2].map(() => app.shareGapMiles(trip.id, trip.gaps[0].toAt)));
    const shared = await tripOf(trip.id);
    expect(Math.abs(milesOf(shared).KS - milesOf(whole).KS)).toBeLessThan(0.1);
    expect([tripsDistance([shared]), shared.status]).toEqual([tripsDistance([trip]), 'complete']);
  });

  test('a gap is still shared when a row that it touches was edited first', async () => {
    const trip = await tripOf(await app.recordDrive('112', withDeadZone(southbound(), 29, 67)));
    const typed = { ...(await tripForm(trip.id)), segments: rowsOf({ KS: 29, OK: 130 }) };
    await app.shareGapMiles(trip.id, trip.gaps[0].toAt, typed);
    const { KS, OK } = milesOf(await tripOf(trip.id));
    expect([Math.floor(KS), KS + OK]).toEqual([47, 159]);
  });

  test('an edit settles only the gaps that touch its jurisdiction', async () => {
    const id = await app.recordDrive(
      '112',
      withDeadZone(withDeadZone(southbound(), 5, 20), 80, 100),
    );
    await editMiles(id, 'KS', '49');
    expect((await tripOf(id)).gaps.map((gap) => gap.settled)).toEqual([true, false]);
    expect(await openReasons(id)).toEqual(['gps_gap']);
    await editMiles(id, 'OK', '110');
    expect(await openReasons(id)).toEqual([]);
  });

  test('a long hop over a line is an unknown jurisdiction until it is shared', async () => {
    const { id, gaps } = await tripOf(
      await app.recordDrive('112', withDeadZone(southbound(), 45, 51)),
    );
    expect(await openReasons(id)).toEqual(['unknown_jurisdiction']);
    await app.shareGapMiles(id, gaps[0].toAt);
    expect(await openReasons(id)).toEqual([]);
  });

  test('miles in no jurisdiction are held until the driver assigns them', async () => {
    const id = await app.recordDrive(
      '112',
      simulateDrive(
        [
          [35, -70],
          [35.1, -70],
        ],
        MORNING,
      ),
    );
    expect([milesOf(await tripOf(id)), await openReasons(id)]).toEqual([
      { ZZ: 6.91 },
      ['unknown_jurisdiction'],
    ]);
    await app.assignUnknownMiles(id, 'NC');
    expect([milesOf(await tripOf(id)), await openReasons(id)]).toEqual([{ NC: 6.91 }, []]);
  });
});
