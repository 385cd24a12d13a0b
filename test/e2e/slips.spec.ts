// The slips that a tired driver makes, none of which may cost a mile or a gallon.
import { expect, test } from './support/driver';
import { startTripAt, westbound } from './support/road';

test.beforeEach(async ({ driver }) => {
  await driver.open();
  await driver.addTruck();
});

test('a move to a kilometer truck converts every row, or keeps every figure', async ({
  driver,
}) => {
  await driver.addTruck('9', 'Ontario');
  await driver.tap('Manual trip');
  await driver.choose('Truck', 'Unit 112');
  await driver.addDistances({ Texas: 1000, Oklahoma: 200 });

  await driver.choose('Truck', 'Unit 9');
  await driver.pick(/^Convert to 1,931\.21 km/);
  await expect(driver.field('Texas kilometers')).toHaveValue('1,609.34');
  await driver.choose('Truck', 'Unit 112');
  await driver.pick(/^Keep the figures/);
  await driver.save();
  await expect(driver.metric('Miles', '1,931')).toBeVisible();
});

test('a start date changed and changed back leaves each quarter its miles', async ({ driver }) => {
  await driver.tap('Manual trip');
  await driver.addDistances({ Oklahoma: 55 });
  await driver.fill({ 'Start date': '2026-09-30', 'End date': '2026-10-01' });
  await driver.addDistances({ Texas: 20 });
  for (const day of ['2026-10-01', '2026-09-30']) await driver.fill({ 'Start date': day });
  await driver.save();
  await expect(driver.metric('Miles', 55)).toBeVisible();
});

test('removing a row with miles asks first', async ({ driver }) => {
  await driver.tap('Manual trip');
  await driver.addDistances({ Texas: 1000, Oklahoma: 200 });
  await driver.tap('Remove Texas');
  await driver.see('Its 1,000.00 mi will leave this trip.');
  await driver.tap('Remove');
  await driver.see(/^200\.00 mi/);
});

test('a double tap on Stop Trip does not go through the sheet', async ({ driver, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startTripAt(driver, westbound(60)[0]);
  await page.clock.pauseAt(westbound(60)[5].at);
  await driver.tap('Stop Trip');
  await expect(driver.field('End odometer')).toBeVisible();
  await driver.button('Stop Trip').click({ force: true });
  await page.clock.resume();
  await driver.tap('Close');
  await driver.tap('Back');
  await driver.see('Trip in progress');
});

test('a quantity typed before a province is picked asks for its unit', async ({ driver }) => {
  await driver.enterFuel({ Gallons: 250 }, 'Ontario');
  await driver.see('250 in Ontario: gallons or liters?');
  await driver.pick('Liters');
  await driver.save();
  await driver.see('66.043 gal');
});

test('a form outlives a lapse and renewal of Pro, and asks before a reload', async ({
  driver,
  page,
}) => {
  await driver.enterFuel();
  await driver.setPro(false);
  await driver.tap('Save');
  await driver.tap('Subscribe');
  await expect(driver.field('Gallons')).toBeEditable();

  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await driver.save();
  await driver.see('1 stop');
});
