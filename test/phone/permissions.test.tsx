import { screen } from '@testing-library/react-native';

import { gps, notifications, system } from '../../dev/phone';
import {
  drive,
  notSee,
  onIos,
  openWithTruck,
  see,
  startTrip,
  tap,
  whileAway,
} from './support/driver';
import { settle } from './support/launch';

const LOCATION_SWITCH = onIos ? 'app' : 'android.settings.LOCATION_SOURCE_SETTINGS';

test('each tracking permission is explained before the system asks', async () => {
  gps.access = notifications.access = 'unasked';
  await openWithTruck();
  await tap('Start Trip');
  see('Count miles with GPS');
  expect(screen.queryAllByText('Not now')).toHaveLength(onIos ? 0 : 1);
  expect(gps.prompts).toEqual([]);

  await tap('Continue');
  see('Keep counting all day');
  expect(gps.prompts).toEqual(['foreground']);

  await tap('Continue');
  see('Know if GPS stops');
  expect([gps.access, notifications.access]).toEqual(['always', 'unasked']);

  await tap('Continue');
  expect(notifications.access).toBe('granted');
  see('Start a trip');
});

describe.each([
  ['denied', "Location isn't allowed", 'app'],
  ['off', 'Location is turned off', LOCATION_SWITCH],
  ['approximate', 'Location is only approximate', 'app'],
])('with location %s', (access, banner, settingsPage) => {
  test('no trip starts, and a banner offers settings or a manual trip', async () => {
    gps.access = access;
    await openWithTruck();
    await tap('Start Trip');
    see(banner, 'A GPS trip needs your precise location.');
    expect(gps.task).toBeNull();

    await tap('Open settings');
    expect(system.settingsOpened).toEqual([settingsPage]);
    await tap('Enter a manual trip');
    see('Add each state or province that you drove in.');
  });

  test('from mid-trip, Live Trip says so until it is put right', async () => {
    await startTrip();
    await drive(0, 1);
    await whileAway(() => (gps.access = access));
    see(banner);
    await tap('Open settings');
    expect(system.settingsOpened).toEqual([settingsPage]);

    await whileAway(() => (gps.access = 'always'));
    notSee(banner);
    await drive(1, 2);
    see('2.00');
  });
});

test('location switched off without leaving the app is noticed', async () => {
  await startTrip();
  gps.access = 'off';
  await settle(() => (onIos ? gps.fail() : system.closeQuickSettings()));
  see('Location is turned off');
});

test('with background location refused, the trip is counted under a warning', async () => {
  gps.access = gps.answer = 'whileInUse';
  await openWithTruck();
  await tap('Start Trip', 'Continue', 'Skip odometer');
  await drive(0, 1);
  see('Keep Quartermile open', '1.00');
  await tap('Open settings');
  expect(system.settingsOpened).toEqual(['app']);

  await whileAway(() => (gps.access = 'always'));
  notSee('Keep Quartermile open');
  await whileAway(() => (gps.access = 'whileInUse'));
  see('Keep Quartermile open');
});

test('a one-time permission that lapses mid-trip can be given again', async () => {
  await startTrip();
  await whileAway(() => (gps.access = 'unasked'));
  await tap('Allow location');
  expect(gps.prompts).toEqual(['foreground']);
  notSee('Location needs your permission');
});

test('refused notifications show in Settings until they are allowed', async () => {
  Object.assign(notifications, { access: 'unasked', answer: 'denied' });
  await openWithTruck();
  await tap('Settings', /Reminders/);
  expect(notifications.access).toBe('unasked');
  await tap('Weekly reminder');
  see("Notifications aren't allowed");
  await tap('Open settings', 'Close');
  expect(system.settingsOpened).toEqual(['app']);
  see('Not allowed');

  await whileAway(() => (notifications.access = 'granted'));
  see('Sun 6:00 PM');
});
