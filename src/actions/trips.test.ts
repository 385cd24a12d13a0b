import { describeItem } from '@/rules/review/words';

import { app } from '../../test/support/app';
import {
  addTruck,
  itemsOf,
  milesOf,
  openReasons,
  recordsOf,
  rowsOf,
  saveTrip,
  tripForm,
  tripOf,
} from '../../test/support/records';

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
