import { screen } from '@testing-library/react-native';

import {
  disk,
  DOCUMENTS,
  gps,
  notifications,
  replaceDatabaseFile,
  shareSheet,
  sqlite,
} from '../../dev/phone';
import {
  drive,
  fill,
  notSee,
  openWithTruck,
  see,
  startTrip,
  tap,
  whileAway,
} from './support/driver';
import { killApp, load, openApp, settle, takeWarnings } from './support/launch';

const tapNotification = (id) => settle(() => notifications.tap(id));

describe('a tapped reminder', () => {
  beforeEach(async () => {
    await openWithTruck();
    await tap('Settings', /Reminders/, 'Weekly reminder');
  });

  test('opens the Dashboard from under a sheet', async () => {
    await tapNotification('weekly');
    see('Quarter readiness');
    notSee('Weekly reminder');
  });

  test('loses nothing that was typed', async () => {
    await tap('Close', /Carrier name/);
    await fill('Name on your IFTA license', 'Red River');
    await tapNotification('weekly');
    expect(screen.getByDisplayValue('Red River')).toBeOnTheScreen();

    await tap('Save', 'Add truck');
    await fill('Unit number', '7');
    await tapNotification('weekly');
    await tap('Discard');
    see('Quarter readiness');
  });
});

test('a killed app counts on with no screen, and its GPS alarm opens Live Trip', async () => {
  await startTrip();
  await killApp();
  await drive(0, 2);
  jest.setSystemTime(Date.now() + 11 * 60_000);
  await notifications.showDue(Date.now());
  expect(notifications.shown.map(({ content }) => content.title)).toEqual([
    'No GPS for 10 minutes',
  ]);

  notifications.tap('gps-silence');
  await openApp();
  see('Live Trip', /GPS lost/, '2.00');
});

test('screens rebuilt in a running process start clean, and listen only once', async () => {
  await startTrip();
  await tap('Stop Trip');
  await screen.unmountAsync();
  await openApp();
  see('Trip in progress');
  notSee('Stop this trip');

  gps.calls = [];
  await whileAway(() => {});
  expect(gps.calls).toEqual(['start']);
});

test('a process that began with no screen last quarter opens on this one', async () => {
  jest.setSystemTime(new Date('2027-01-01T08:00:00-06:00'));
  await openApp();
  see('Q1 2027');
});

test('a failed write is shown, and its miles are saved once there is room', async () => {
  await startTrip();
  disk.room = 0;
  await drive(0, 2);
  see('Miles are waiting to be saved', /storage is full/);

  disk.room = Infinity;
  await tap('Try again');
  notSee('Miles are waiting to be saved');
  see('2.00');
});

test('a crash in one screen leaves the trip running', async () => {
  // Only Live Trip asks to stay awake.
  const fault = jest.spyOn(load('../../../dev/phone/expo-keep-awake'), 'useKeepAwake');
  fault.mockImplementation(() => {
    throw new Error('A planted fault');
  });
  await startTrip();
  see('This screen stopped working.');
  expect(takeWarnings()).toEqual([expect.stringContaining('A planted fault')]);

  await drive(0, 2);
  await tap('Go back');
  see('2.00 mi');
  fault.mockRestore();
  await tap(/Trip in progress/);
  see('Oklahoma', '2.00');
});

describe('records that can’t be opened', () => {
  const FILE = `${DOCUMENTS}SQLite/quartermile.db`;

  async function fromNewerVersion() {
    const database = await replaceDatabaseFile();
    database.run('CREATE TABLE later (n); PRAGMA user_version = 999');
    return database.export();
  }

  test.each([
    ['a newer version', fromNewerVersion, /saved by a newer version/],
    ['damage', () => new Uint8Array(4096).fill(7), /not a database|damaged/],
  ])('because of %s are shared as they are, and never replaced', async (_, make, cause) => {
    const bytes = await make();
    const database = await replaceDatabaseFile(bytes.slice());
    disk.put(FILE, bytes);
    sqlite.beforeStatement = jest.fn();
    await openApp();
    await tap('Try again', 'Share the records file');
    see("Your records can't be opened.", cause);

    expect(sqlite.file).toBe(database);
    const write = expect.stringMatching(/BEGIN|CREATE|DROP|user_version =/);
    expect(sqlite.beforeStatement).not.toHaveBeenCalledWith(write);
    for (const copy of [shareSheet.shared[0].bytes, disk.read(FILE)]) {
      expect(Buffer.compare(copy, bytes)).toBe(0);
    }
  });
});
