import { screen } from '@testing-library/react-native';

import { COLORS } from '@/constants/colors';

import { shareSheet, system } from '../../dev/phone';
import {
  control,
  drive,
  fill,
  fillFuel,
  notSee,
  openWithTruck,
  see,
  startTrip,
  tap,
} from './support/driver';
import { openApp } from './support/launch';

const lastShared = () => {
  const { bytes, ...file } = shareSheet.shared.at(-1);
  return { ...file, text: Buffer.from(bytes).toString() };
};

test('a first launch leads through the Paywall and Guided Setup to Settings', async () => {
  await openApp();
  see('Add a truck to begin.');
  await tap('Add truck');
  see('$9.99');
  await tap('Subscribe');
  await fill('Search states and provinces', 'tx');
  await tap('Texas', 'Next');
  see('Near Texas');
  await tap('Next');
  await fill('Unit number', '112');
  await tap('Next', 'Next', 'Next', 'Next', 'Finish');
  see('Quarter readiness', 'No records yet');

  await tap('Settings');
  see('Home base TX', 'Pro active');
  await tap(/Unit 112/);
  await fill('Make', 'Kenworth');
  await tap('Save');
  see('Kenworth');
  await tap(/About and licenses/);
  see(/^Version \d/);
});

test('a trip is tracked with the screen awake, and its quarter goes to the share sheet', async () => {
  await startTrip();
  see('Searching for GPS');
  await drive(0, 8);
  see(/GPS good/, 'Oklahoma', 'Texas', '8.00');
  expect(system.wakeLocks).toBe(1);

  await tap('Back');
  expect(system.wakeLocks).toBe(0);
  await tap(/Trip in progress/, 'Stop Trip', 'Skip odometer');
  expect(screen.getByLabelText('Texas miles')).toHaveDisplayValue('3.01');
  expect(system.wakeLocks).toBe(0);

  await tap('Save', 'Trips');
  see('1 trip', '8.00 mi');
  await tap('Reports', 'Export CSV');
  expect(lastShared().text).toBe('jurisdiction,miles,gallons\nOK,4.99,0.000\nTX,3.01,0.000\n');
  await tap('Export PDF');
  expect(lastShared()).toMatchObject({
    name: expect.stringMatching(/2026-Q4.*\.pdf$/),
    mimeType: 'application/pdf',
    text: expect.stringMatching(/Oklahoma.*not a filed return/s),
  });
});

test('fuel with no receipt reaches the Fuel list and the Review queue', async () => {
  await openWithTruck();
  await tap('Fuel', 'Add fuel');
  await fillFuel();
  see('$3.899');
  await tap('Save');
  see('100.000 gal', 'Receipt missing');

  await tap('Review, 2 open', /^Dismiss: /);
  await fill('Note', 'Yard fuel');
  await tap('Dismiss');
  notSee(/Yard fuel/);
  await tap('Dismissed');
  see('1 open item', /Note: Yard fuel/);
});

test('classes become native styles that follow the theme', async () => {
  await openWithTruck();
  expect(control('Settings')).toHaveStyle({ minWidth: 48, minHeight: 48 });
  // The toasts' layer covers the app, and would otherwise take every touch.
  const toasts = screen.root.find(({ type, props }) => type === 'View' && props.role === 'status');
  expect(toasts).toHaveStyle({ position: 'absolute', pointerEvents: 'none' });

  await tap('Settings');
  const title = { fontFamily: 'PublicSans-Bold', fontSize: 16, color: COLORS.light.main };
  expect(screen.getByText('Trucks')).toHaveStyle(title);
  await tap('Dark');
  expect(screen.getByText('Trucks')).toHaveStyle({ ...title, color: COLORS.dark.main });
});
