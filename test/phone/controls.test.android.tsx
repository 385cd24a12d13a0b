import { screen } from '@testing-library/react-native';

import { control, fill, notSee, openWithTruck, pressBack, see, tap } from './support/driver';
import { dialog } from './support/libraries';

beforeEach(openWithTruck);

describe('the back button', () => {
  test('closes the top sheet, then asks before leaving a changed form', async () => {
    await tap('Add fuel');
    await fill('Gallons', '80');
    await tap(/^Fuel type:/);
    await pressBack();
    notSee('Gasoline');

    await pressBack();
    see('Discard changes?');
    await pressBack();
    expect(screen.getByLabelText('Gallons')).toHaveDisplayValue('80');

    await pressBack();
    await tap('Discard');
    see('Quarter readiness');
  });

  test('asks before closing a sheet that was typed in', async () => {
    await tap('Start Trip');
    await fill('Start odometer', '412880');
    await pressBack();
    await tap('Keep editing');
    expect(screen.getByLabelText('Start odometer')).toHaveDisplayValue('412880');

    await pressBack();
    await tap('Discard');
    see('Quarter readiness');
  });

  test('steps back through Guided Setup, then asks before dropping its answers', async () => {
    await tap('Settings', /Re-run setup/, 'Texas', 'Next');
    await pressBack();
    see('Where is your home base?');
    await pressBack();
    await tap('Keep editing');
    expect(control('Texas')).toBeChecked();

    await pressBack();
    await tap('Discard');
    see('Not done');
    await pressBack();
    see('Quarter readiness');
  });
});

test('dates and times come from the system’s dialogs', async () => {
  const answer = (action, time) =>
    dialog.open.mockResolvedValue({ action, timestamp: Date.parse(time) });
  await tap('Manual trip');

  answer('dateSetAction', '2026-12-03T23:30:00-06:00');
  await tap('Start date: Dec 17, 2026');
  expect(dialog.open.mock.lastCall[0]).toMatchObject({
    timeZoneName: 'America/Chicago',
    maximumDate: Date.parse('2026-12-17T23:59:00-06:00'),
  });
  answer('timeSetAction', '2025-01-15T06:45:00-06:00');
  await tap(/^Start time:/);
  expect(control('Start time: 6:45 AM')).toBeOnTheScreen();

  dialog.open.mockResolvedValue({ action: 'dismissedAction' });
  await tap(/^Start date:/);
  expect(control('Start date: Dec 3, 2026')).toBeOnTheScreen();
});
