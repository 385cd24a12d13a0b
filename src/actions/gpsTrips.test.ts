import { describeGap } from '@/rules/review/gapWords';
import { tripsDistance } from '@/rules/trips';

import { WICHITA_TO_OKLAHOMA_CITY } from '../../dev/drives/roads';
import { simulateDrive, withDeadZone } from '../../dev/drives/simulate';
import { app } from '../../test/support/app';
import {
  addTruck,
  dumpDatabase,
  milesOf,
  openReasons,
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

  test('assigning unknown miles leaves a jump open', async () => {
    const fixes = simulateDrive(
      [
        [35, -70],
        [35.1, -70],
      ],
      MORNING,
    ).map((fix, index) => (index > 40 ? { ...fix, lat: fix.lat + 1 } : fix));
    const id = await app.recordDrive('112', fixes);
    await app.assignUnknownMiles(id, 'NC');
    expect(await openReasons(id)).toEqual(['gps_gap']);
  });
});
