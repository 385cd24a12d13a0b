// Moves the browser's own position, with its clock keeping pace.
import { OKLAHOMA_TO_TEXAS } from '../../../dev/drives/roads';
import { simulateDrive } from '../../../dev/drives/simulate';
import { NOON } from './driver';

const A_MINUTE_LATER = NOON.getTime() + 60_000;

export const fixesAlong = (road, everySeconds) =>
  simulateDrive(road, A_MINUTE_LATER, { mph: 60, everySeconds });

/** 70 miles of Oklahoma, then 50 of Texas. */
export const westbound = (everySeconds) => fixesAlong(OKLAHOMA_TO_TEXAS, everySeconds);

const place = (page, { lat, lon, accuracyM }) =>
  page.context().setGeolocation({ latitude: lat, longitude: lon, accuracy: accuracyM });

export async function startTripAt(driver, fix, odometer = '') {
  await driver.page.context().grantPermissions(['geolocation']);
  await driver.page.clock.setSystemTime(fix.at - 30_000);
  await place(driver.page, fix);
  await driver.tap('Start Trip');
  await driver.fill({ 'Start odometer': odometer });
  await driver.tap('Start Trip');
  await driver.see('GPS good');
}

export async function drive({ page }, fixes) {
  // A second watch shows when the page has had each position, so that the clock never runs ahead of it.
  const watch = await page.evaluate(() =>
    navigator.geolocation.watchPosition(
      ({ coords }) => (window.heard = [coords.latitude, coords.longitude].join()),
    ),
  );
  for (const fix of fixes) {
    await page.clock.setFixedTime(fix.at);
    await place(page, fix);
    while ((await page.evaluate(() => window.heard)) !== [fix.lat, fix.lon].join());
  }
  await page.evaluate((id) => navigator.geolocation.clearWatch(id), watch);
  await page.clock.setSystemTime(fixes.at(-1).at);
}

export async function stopTrip(driver, odometer = '') {
  await driver.tap('Stop Trip');
  await driver.fill({ 'End odometer': odometer });
  await driver.tap('Stop Trip');
  await driver.see('Miles by jurisdiction');
}

export const milesIn = async (driver, name) =>
  Number(await driver.field(`${name} miles`).inputValue());
