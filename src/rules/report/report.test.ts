import { app } from '../../../test/support/app';
import { addTruck, openReasons, reportOf, saveFuel, saveTrip } from '../../../test/support/records';

const odometers = (start, end) => ({ startOdometer: String(start), endOdometer: String(end) });
const noticeTitles = async () => (await reportOf()).notices.map((notice) => notice.title);

beforeEach(() => addTruck());

describe('published trip sheets', () => {
  test("Arizona DOT's correct sheet: 1,197 miles, 234 gallons, 5.12 MPG", async () => {
    await app.changeSettings({ receiptRequired: false });
    await saveTrip('a', {
      day: '2012-04-12',
      ...odometers(123_456, 124_653),
      miles: { AZ: 344, UT: 392, WY: 369, CO: 92 },
    });
    await saveFuel('b', {
      date: '2012-04-12',
      jurisdiction: 'AZ',
      quantity: '198',
      totalCost: '0',
    });
    await saveFuel('c', { date: '2012-04-13', jurisdiction: 'WY', quantity: '36', totalCost: '0' });
    expect(await reportOf('2012-Q2')).toMatchObject({
      totals: { miles: 119_700, gallons: 234_000 },
      mpg: 512,
      items: [],
    });
  });

  test("Arizona DOT's faulty sheet, as one trip, fails the odometer check", async () => {
    const miles = { AZ: 500, NM: 265, TX: 2120, MS: 176, AL: 70, FL: 475, LA: 255 };
    await saveTrip('a', { day: '2012-04-12', ...odometers(100_500, 104_818), miles });
    expect([(await reportOf('2012-Q2')).totals.miles, await openReasons('a')]).toEqual([
      386_100,
      ['odometer_mismatch'],
    ]);
  });

  test('the same sheet, as two trips, shows its 457-mile gap and its Michigan fuel', async () => {
    await saveTrip('out', {
      day: '2012-04-12',
      ...odometers(100_500, 102_703),
      miles: { AZ: 250, NM: 100, TX: 1220, MS: 88, AL: 70, FL: 475 },
    });
    await saveTrip('back', {
      day: '2012-04-20',
      ...odometers(103_160, 104_818),
      miles: { MS: 88, LA: 255, TX: 900, NM: 165, AZ: 250 },
    });
    await saveFuel('gulfport', { date: '2012-04-14', jurisdiction: 'MI', quantity: '71' });
    const { totals, notices } = await reportOf('2012-Q2');
    expect(totals.miles).toBe(386_100);
    expect(notices.at(-1)).toMatchObject({
      title: '457 mi missing between trips',
      text: 'Unit 112 read 102,703 on its Apr 12 trip, then 103,160 on its Apr 20 trip.',
    });
    expect([await openReasons('out'), await openReasons('back')]).toEqual([[], []]);
    expect(await openReasons('gulfport')).toContain('fuel_no_trip');
  });

  test('a metric quarter: 4,000 km, 1,300 L, 3.08 km a liter', async () => {
    await addTruck('112', { odometerUnit: 'km' });
    await saveTrip('a', { day: '2026-07-10', miles: { AB: 3000, BC: 1000 } });
    for (const [id, jurisdiction, quantity] of [
      ['b', 'AB', '600'],
      ['c', 'AB', '600'],
      ['d', 'BC', '100'],
    ]) {
      await saveFuel(id, { date: '2026-07-10', jurisdiction, quantity, unit: 'L' });
    }
    expect(await reportOf('2026-Q3')).toMatchObject({
      rows: [
        { km: 300_000, miles: 186_411, liters: 1_200_000 },
        { km: 100_000, miles: 62_137, gallons: 26_417 },
      ],
      totals: { km: 400_000, liters: 1_300_000 },
      kmPerLiter: 308,
      mpg: 724,
    });
  });
});

describe('notices', () => {
  test.each([
    [1101, []],
    [1101.1, ['1.1 mi missing between trips']],
    [1090, ['Trips overlap by 10 mi']],
  ])(
    "a quarter's first trip starting at %d after the last one ended at 1100 gives %j",
    async (start, titles) => {
      await saveTrip('a', { day: '2026-09-28', ...odometers(1000, 1100), miles: { TX: 100 } });
      await saveTrip('b', {
        day: '2026-10-02',
        ...odometers(start, start + 50),
        miles: { TX: 50 },
      });
      expect(await noticeTitles()).toEqual(titles);
    },
  );

  test.each([
    [196, []],
    [191, ['9 mi missing between trips']],
    [120, ['80 mi missing between trips']],
  ])('a %d mi trip with no readings, in a 200 mi gap, gives %j', async (TX, titles) => {
    await saveTrip('a', { day: '2026-10-01', ...odometers(1000, 1100), miles: { TX: 100 } });
    await saveTrip('b', { day: '2026-10-02', miles: { TX } });
    await saveTrip('c', { day: '2026-10-03', ...odometers(1300, 1400), miles: { TX: 100 } });
    expect(await noticeTitles()).toEqual(titles);
  });

  test("a day's trips typed in any order, and other trucks' trips, make no gap", async () => {
    await addTruck('207');
    await saveTrip('b', { startTime: '08:00', ...odometers(1100, 1200), miles: { TX: 100 } });
    await saveTrip('a', { startTime: '09:00', ...odometers(1000, 1100), miles: { TX: 100 } });
    await saveTrip('c', { truckId: '207', ...odometers(9000, 9100), miles: { TX: 100 } });
    expect(await noticeTitles()).toEqual([]);
  });

  test.each([
    [399, true],
    [400, false],
    [1000, false],
    [1001, true],
  ])('%d miles on 100 gallons is unusual: %s', async (TX, unusual) => {
    await saveTrip('a', { miles: { TX } });
    await saveFuel('b');
    expect((await reportOf()).notices.some((notice) => notice.title.includes('MPG'))).toBe(unusual);
  });

  test('a gap across quarter-end shows in both quarters, past trips with no readings', async () => {
    await saveTrip('a', { day: '2026-09-20', ...odometers(1000, 1500), miles: { TX: 500 } });
    await saveTrip('b', { day: '2026-09-25', miles: { TX: 10 } });
    await saveTrip('c', { day: '2026-10-01', miles: { TX: 20 } });
    await saveTrip('d', { day: '2026-10-02', ...odometers(2500, 2600), miles: { TX: 100 } });
    for (const quarter of ['2026-Q3', '2026-Q4']) {
      expect((await reportOf(quarter)).notices).toMatchObject([
        {
          title: '970 mi missing between trips',
          text: 'Unit 112 read 1,500 on its Sep 20 trip, then 2,500 on its Oct 2 trip, with 30 mi recorded between.',
        },
      ]);
    }
  });

  test("a quarter with two fuel types says so, and names fuel that isn't its truck's type", async () => {
    await saveTrip('a', { miles: { TX: 600 } });
    await saveFuel('b');
    await addTruck('112', { unitNumber: 'Unit 7', fuelType: 'gasoline' });
    expect((await noticeTitles()).slice(0, 2)).toEqual([
      'This report covers only diesel',
      'Unit 7 has fuel of another type',
    ]);
  });

  test('fuel with no receipt, and a trip in progress', async () => {
    await saveTrip('a', { miles: { TX: 600 } });
    await saveFuel('b');
    await app.startTrip('112', '');
    expect(await noticeTitles()).toEqual([
      '100.000 gal have no receipt',
      'Unit 112 has a trip in progress',
    ]);
  });
});
