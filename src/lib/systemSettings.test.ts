import { resetPhone, system } from '../../dev/phone';
import { openLocationSwitch, openSystemSettings } from './systemSettings';

beforeEach(resetPhone);

test.each([
  ['android', 'android.settings.LOCATION_SOURCE_SETTINGS'],
  ['ios', 'app'],
])('opens the nearest settings page that %s allows', async (os, locationPage) => {
  system.os = os;
  await openSystemSettings();
  await openLocationSwitch();
  expect(system.settingsOpened).toEqual(['app', locationPage]);
});
