import { gps, resetPhone, system, watches } from '../../dev/phone';
import {
  askForBackgroundLocation,
  askForLocation,
  currentReading,
  locationAccess,
  onReadings,
  startReadings,
  stopReadings,
} from './location';

const START = Date.UTC(2026, 9, 5);
const fix = (second, more = {}) => ({
  at: START + second * 1000,
  lat: 35,
  lon: -97,
  accuracyM: 5,
  speedMps: 27,
  ...more,
});
const settle = () => new Promise(setImmediate);

let take;
let trouble;
const taken = () => take.mock.calls.flatMap(([readings]) => readings);
const secondsTaken = () => taken().map(({ at }) => (at - START) / 1000);

beforeAll(() =>
  onReadings(
    (readings) => take(readings),
    () => trouble(),
  ),
);

beforeEach(async () => {
  await stopReadings();
  resetPhone();
  take = jest.fn(async () => {});
  trouble = jest.fn();
});

afterEach(() => jest.useRealTimers());

describe.each(['android', 'ios'])('on %s', (os) => {
  beforeEach(() => void (system.os = os));

  test.each(['always', 'whileInUse', 'approximate', 'denied', 'off', 'unasked'])(
    'reads access "%s" without asking',
    async (access) => {
      gps.access = access;
      expect(await locationAccess()).toBe(access);
      expect(gps.prompts).toEqual([]);
    },
  );

  test('asks for "always" only after "while in use"', async () => {
    gps.access = 'unasked';
    expect(await askForBackgroundLocation()).toBe('unasked');
    expect(await askForLocation()).toBe('whileInUse');
    expect(await askForBackgroundLocation()).toBe('always');
    expect(gps.prompts).toEqual(['foreground', 'background']);
  });

  test('tells unknown from standing still, and keeps the time of the fix in whole ms', async () => {
    const readings = [fix(0, { speedMps: null, accuracyM: null }), fix(5, { speedMps: 0 })];
    await startReadings('always');
    await gps.deliver([...readings, fix(10.0004)]);
    expect(taken()).toEqual([...readings, fix(10)]);
  });
});

describe('the background task', () => {
  test.each(['always', 'whileInUse'])(
    'never pauses and is exact enough, with "%s"',
    async (access) => {
      gps.access = access;
      await startReadings(access);
      expect(gps.task.options).toMatchObject({
        accuracy: 6,
        timeInterval: 5000,
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        activityType: 2,
        foregroundService: { notificationTitle: 'Trip in progress', killServiceOnDestroy: false },
      });
    },
  );

  test('does not finish until its batch is saved', async () => {
    let saved = false;
    take.mockImplementation(() => settle().then(() => (saved = true)));
    await startReadings('always');
    await gps.deliver([fix(0)]);
    expect(saved).toBe(true);
  });

  test('is renewed at each start and never stopped in between', async () => {
    await Promise.all([startReadings('always'), startReadings('always')]);
    expect(gps.calls).toEqual(['start', 'start']);
    expect(watches.running.size).toBe(1);
  });

  test('ends as the last of overlapping starts and stops says', async () => {
    await Promise.all([startReadings('always'), stopReadings(), stopReadings()]);
    expect([gps.task, watches.running.size]).toEqual([null, 0]);
    await Promise.all([startReadings('always'), stopReadings(), startReadings('always')]);
    expect(gps.task).not.toBeNull();
  });

  test('keeps running when Android refuses to renew it from the background', async () => {
    await startReadings('always');
    system.moveApp('background');
    await expect(startReadings('always')).rejects.toThrow('background');
    await gps.deliver([fix(0)]);
    expect(secondsTaken()).toEqual([0]);
  });

  test.each(['denied', 'off', 'unasked'])('is left alone by a start with "%s"', async (access) => {
    await startReadings('always');
    await expect(startReadings(access)).rejects.toThrow(access);
    expect(gps.calls).toEqual(['start']);
  });
});

describe('the watch that stands by', () => {
  test('adds nothing while the task works', async () => {
    await startReadings('always');
    for (const second of [0, 5, 10, 15, 20]) {
      gps.deliverToWatches([fix(second)]);
      await gps.deliver([fix(second)]);
    }
    expect(secondsTaken()).toEqual([0, 5, 10, 15, 20]);
  });

  test('lets a backlog from the task go first', async () => {
    await startReadings('always');
    gps.deliverToWatches([fix(3600), fix(3605)]);
    await gps.deliver([fix(0), fix(5)]);
    expect(secondsTaken()).toEqual([0, 5]);
  });

  test('takes over from a silent task, with no fix lost', async () => {
    await startReadings('always');
    gps.deliverToWatches([0, 5, 10, 15, 20].map((second) => fix(second)));
    expect(secondsTaken()).toEqual([0, 5, 10, 15, 20]);
  });

  test('delivers at once when the task was refused', async () => {
    system.moveApp('background');
    await expect(startReadings('always')).rejects.toThrow();
    system.moveApp('active');
    gps.deliverToWatches([fix(0)]);
    expect(secondsTaken()).toEqual([0]);
  });
});

describe("iOS's fix every second", () => {
  beforeEach(() => {
    system.os = 'ios';
    return startReadings('always');
  });

  test('is thinned to one in five', async () => {
    for (let second = 0; second <= 16; second++) await gps.deliver([fix(second)]);
    expect(secondsTaken()).toEqual([0, 5, 10, 15]);
    expect(take).toHaveBeenCalledTimes(4);
  });

  test('is not shut out by one dated in the future', async () => {
    for (const second of [0, 86_400, 5, 10]) await gps.deliver([fix(second)]);
    expect(secondsTaken()).toEqual([0, 86_400, 5, 10]);
  });
});

describe('trouble', () => {
  beforeEach(() => startReadings('always'));

  test('is reported when the source fails', async () => {
    await gps.fail();
    expect(trouble).toHaveBeenCalled();
    expect(take).not.toHaveBeenCalled();
  });

  test.each([
    ['the app comes back', () => system.moveApp('active')],
    ['quick settings close', () => system.closeQuickSettings()],
  ])('is reported when %s, if access has changed', async (_, comeBack) => {
    comeBack();
    await settle();
    expect(trouble).not.toHaveBeenCalled();
    gps.access = 'off';
    comeBack();
    await settle();
    expect(trouble).toHaveBeenCalledTimes(1);
    gps.access = 'always';
    comeBack();
    await settle();
    expect(trouble).toHaveBeenCalledTimes(2);
  });
});

describe('currentReading', () => {
  test('asks for a new fix, with no dialog', async () => {
    gps.current = fix(0);
    expect(await currentReading()).toEqual(fix(0));
    expect(gps.currentOptions).toMatchObject({ timeInterval: 0, mayShowUserSettingsDialog: false });
  });

  test.each(['always', 'unasked'])('is null on failure with "%s"', async (access) => {
    gps.access = access;
    expect(await currentReading()).toBeNull();
    expect(gps.prompts).toEqual([]);
  });

  test('gives up after four seconds', async () => {
    jest.useFakeTimers();
    gps.current = 'silent';
    const reading = currentReading();
    jest.advanceTimersByTime(4000);
    expect(await reading).toBeNull();
  });
});
