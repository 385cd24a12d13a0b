// What a driver does and sees.
import { screen, userEvent } from '@testing-library/react-native';

import { simulateDrive } from '../../../dev/drives/simulate';
import { gps, system } from '../../../dev/phone';
import { load, openApp, settle } from './launch';
import { DeviceEventEmitter, Platform } from './libraries';

const user = userEvent.setup();

/** Of two with one name, the last: the tab, and not the Dashboard's figure. */
export const control = (name) =>
  screen.getAllByRole(/^(button|tab|radio|checkbox|switch)$/, { name }).at(-1);

/** Presses each in turn. Like a finger, it can't reach what is disabled or under a sheet. */
export async function tap(...names) {
  for (const name of names) {
    await user.press(control(name));
    await settle();
  }
}

export async function fill(label, text) {
  await user.paste(screen.getByLabelText(label), text);
  await settle();
}

export const see = (...texts) =>
  texts.forEach((text) => expect(screen.getAllByText(text)[0]).toBeOnTheScreen());

export const notSee = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);

export const pressBack = () => settle(() => DeviceEventEmitter.emit('hardwareBackPress'));

/** Leaves the app, changes something on the phone, and comes back. */
export const whileAway = (change) =>
  settle(async () => {
    system.moveApp('background');
    await change();
    system.moveApp('active');
  });

/** Opens the Dashboard of a subscriber who has one truck. */
export async function openWithTruck() {
  await load('../../../dev/services/setPro').setPro(true);
  const truck = { ...load('@/rules/forms/truckForm').blankTruckForm(), unitNumber: '112' };
  await load('@/actions/trucks').saveTruck('112', truck);
  await openApp();
}

export async function startTrip() {
  await openWithTruck();
  await tap('Start Trip', 'Skip odometer');
}

const DEGREES_A_MILE = 0.017718;

/** Drives west along I-40 between two mileposts. Texas begins at 5. */
export async function drive(from, to) {
  const road = [from, to].map((mile) => [35.227, -100.0004 + (5 - mile) * DEGREES_A_MILE]);
  const fixes = simulateDrive(road, Date.now() + 5000);
  jest.setSystemTime(fixes.at(-1).at);
  await settle(() => gps.deliver(fixes));
}

export async function fillFuel() {
  await fill('Gallons', '100');
  await fill('Total cost', '389.90');
  await tap(/^Jurisdiction:/);
  await fill('Search states and provinces', 'Texas');
  await tap('Texas');
}

export const onIos = Platform.OS === 'ios';
