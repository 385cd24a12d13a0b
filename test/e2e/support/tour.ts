// Walks through every screen in every state, and calls `stop(name)` at each.
import { WICHITA_TO_OKLAHOMA_CITY } from '../../../dev/drives/roads';
import { drive, fixesAlong, startTripAt, westbound } from './road';

const TABS = ['Trips', 'Fuel', 'Review', 'Reports', 'Dashboard'];

async function eachTab(driver, stop, state) {
  for (const tab of TABS) {
    await driver.tab(tab);
    await stop(`${tab.toLowerCase()}-${state}`);
  }
}

/** Opens a sheet or a screen, stops there, and leaves it by the given buttons. */
const visiting =
  (driver, stop) =>
  async (button, name, ...exits) => {
    await driver.button(button).first().click();
    await stop(name);
    for (const exit of exits) await driver.tap(exit);
  };

async function firstRun(driver, stop) {
  const visit = visiting(driver, stop);
  await eachTab(driver, stop, 'empty');
  await visit('Settings', 'settings-empty', 'Back');
  await driver.deskTool('How the store answers');
  await driver.pick('Unreachable');
  await visit('Add truck', 'paywall-failed');
  await driver.deskTool('How the store answers');
  await driver.pick('Works');
  await visit('Try again', 'paywall', 'Subscribe');
  await driver.fill({ 'Search states and provinces': 'te' });
  await driver.pick('Texas');
  for (let step = 1; step <= 7; step++) {
    if (step === 2)
      for (const name of ['Texas', 'Arkansas', 'Oklahoma'])
        await driver.role('checkbox', name).click();
    if (step === 3) await driver.fill({ 'Unit number': '112' });
    if (step === 6)
      for (const name of [/^Weekly/, /^Quarter-end/]) await driver.role('switch', name).click();
    await stop(`setup-${step}`);
    await driver.tap(step < 7 ? 'Next' : 'Finish');
  }
  await stop('dashboard-new');
  await visit('Start Trip', 'location-explained', 'Continue');
  await driver.see("Location isn't allowed");
  await stop('location-denied');
  await visit('Manual trip', 'trip-new');
  await driver.fill({
    'Start date': '2026-09-30',
    'End date': '2026-10-01',
    'Start odometer': 1000,
    'End odometer': 900,
  });
  await driver.addDistances({ Texas: '' });
  await visit('Save', 'trip-errors', 'Back', 'Discard', 'Add fuel');
  await visit('Save', 'fuel-errors');
}

async function fullQuarter(driver, stop) {
  const visit = visiting(driver, stop);
  await driver.page.context().grantPermissions(['camera', 'geolocation']);
  await driver.loadSample();
  await eachTab(driver, stop, 'full');
  await visit(/^Quarter:/, 'quarter-picker', 'Close');
  await driver.tab('Review');
  await visit(/^Dismiss:/, 'dismiss', 'Close');
  await visit(/^Trip.*No GPS/, 'trip-gap');
  await visit('Delete trip', 'trip-delete', 'Cancel', 'Back');
  await visit(/^Greenwood/, 'fuel-stop');
  await visit('View receipt', 'receipt', 'Close', 'Back');
  await driver.enterFuel({}, 'Oklahoma');
  await stop('fuel-entry');
  await visit('Camera', 'camera', 'Close');
  await visit(/^Jurisdiction:/, 'jurisdiction-picker', 'Close', 'Back', 'Discard');

  await driver.tab('Dashboard');
  await visit('Settings', 'settings');
  await visit(/^Reminders/, 'reminders', 'Close');
  await visit(/^About/, 'about', 'Close');
  await visit('Delete all data', 'delete-all', 'Close', 'Back');

  const [first, ...rest] = westbound(97);
  await visit('Start Trip', 'start-trip', 'Close');
  await startTripAt(driver, first, '412,880');
  await drive(driver, rest);
  await stop('live-trip');
  await visit('Stop Trip', 'stop-trip', 'Close');
  await visit('Back', 'dashboard-live');

  await driver.setPro(false);
  await stop('dashboard-read-only');
  await driver.tab('Review');
  await visit(/^Trip.*Odometer shows/, 'trip-read-only', 'Back');
  await visit(/^Ardmore/, 'fuel-read-only');
}

async function longNames(driver, stop) {
  const LONG = 'Transcontinental Refrigerated Freightways of Newfoundland and Labrador';
  await driver.addTruck('KENWORTH-LONGHAUL-20260417', 'Newfoundland');
  await driver.tap('Settings');
  await driver.tap(/^Units/);
  await driver.pick(/Liters/);
  await driver.tap(/^Carrier name/);
  await driver.fill({ 'Name on your IFTA license': LONG });
  await driver.save();
  await stop('settings-long');
  await visiting(driver, stop)(/KENWORTH/, 'truck-long', 'Back', 'Back', 'Manual trip');
  await driver.fill({ 'Start odometer': '1,412,880.5', 'End odometer': '9,412,880.5' });
  await driver.addDistances(
    {
      'Newfoundland and Labrador': '98,765.43',
      'Northwest Territories': '88,888.88',
      Quebec: 1,
      Ontario: 2,
      Manitoba: 3,
      Alberta: 4,
    },
    'kilometers',
  );
  await stop('trip-long');
  await driver.save();
  await driver.enterFuel(
    { Liters: '1135.623', 'Total cost': '99,999.99', Vendor: LONG },
    'Prince Edward Island',
  );
  await stop('fuel-entry-long');
  await driver.save();
  await eachTab(driver, stop, 'long');

  const [first, ...rest] = fixesAlong(WICHITA_TO_OKLAHOMA_CITY, 60);
  await startTripAt(driver, first);
  await drive(driver, [rest[0], { ...rest[1], accuracyM: 80 }]);
  await stop('live-trip-weak');

  driver.page = await driver.page.context().newPage();
  await driver.page.goto('/');
  await driver.see('Quartermile is open in another tab.');
  await stop('second-tab');
}

export const TOURS = {
  'first run': firstRun,
  'a full quarter': fullQuarter,
  'long names': longNames,
};
