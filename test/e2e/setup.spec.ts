import { expect, test } from './support/driver';

test.beforeEach(({ driver }) => driver.open());

async function storeAnswers(driver, mood) {
  await driver.deskTool('How the store answers');
  await driver.pick(mood);
}

test('every answer in Guided Setup has its effect, and a re-run adds no second truck', async ({
  driver,
}) => {
  await driver.tap('Add truck');
  await driver.tap('Subscribe');
  for (const answer of [
    () => driver.pick('Ontario'),
    () => driver.role('checkbox', 'Michigan').click(),
    () => driver.fill({ 'Unit number': '9', VIN: '1fujgldr5clbp8834' }),
    () => driver.pick('Manual entry'),
    () => driver.pick('Receipt optional'),
    () => driver.role('switch', 'Weekly reminder').click(),
  ]) {
    await answer();
    await driver.tap('Next');
  }
  await driver.pick('PDF');
  await driver.pick('Liters');
  await driver.tap('Finish');

  await expect.poll(async () => (await driver.button('Manual trip').boundingBox()).width).toBe(358);
  await driver.tap('Manual trip');
  await driver.tap('Add jurisdiction');
  await expect(driver.role('radiogroup', 'Your jurisdictions')).toHaveText(/Ontario.*Michigan/);
  await driver.pick(/Ontario/);
  await driver.fill({ 'Ontario kilometers': '3,000' });
  await driver.save();
  await driver.enterFuel({ Liters: 1000 }, 'Ontario');
  await driver.save();
  await driver.tab('Review');
  await driver.see('Nothing to review.');
  await driver.tab('Reports');
  expect((await driver.preview())[0]).toEqual([
    'ON',
    'Ontario',
    '1,864.11',
    '3,000.00',
    '264.172',
    '1,000.000',
  ]);
  await expect(driver.button('Export CSV')).toHaveCount(0);

  await driver.tab('Dashboard');
  await driver.tap('Settings');
  await driver.see('Not allowed');
  await driver.tap(/^Re-run setup/);
  await expect(driver.role('radio', 'Ontario')).toBeChecked();
  await driver.tap('Next');
  await driver.tap('Next');
  await expect(driver.field('VIN')).toHaveValue('1FUJGLDR5CLBP8834');
  await driver.fill({ 'Unit number': '10' });
  await driver.tap('Skip');
  await driver.tap('Settings');
  await expect(driver.button(/Unit \d/)).toHaveText([/Unit 10/]);
});

test('a cancelled or refused purchase unlocks nothing, and only the first unlock leads to setup', async ({
  driver,
}) => {
  await driver.tap('Add truck');
  await storeAnswers(driver, 'The buyer cancels');
  await driver.tap('Subscribe');
  await storeAnswers(driver, 'Payment is refused');
  await driver.tap('Subscribe');
  await driver.see("The purchase didn't go through.");
  await driver.tap('OK');
  await storeAnswers(driver, 'Works');
  await driver.tap('Subscribe');
  await driver.tap('Skip');

  await driver.setPro(false);
  await driver.tap('Add truck');
  await driver.tap('Subscribe');
  await driver.tap('Add truck');
  await driver.fill({ 'Unit number': '112', VIN: 'TOOSHORT' });
  await driver.tap('Save');
  await driver.see('A VIN has 17 characters. This has 8.');
});

test('without Pro, each way to create or edit leads to the Paywall', async ({ driver }) => {
  const eachLeadsToPaywall = async (...buttons) => {
    for (const button of buttons) {
      await driver.button(button).first().click();
      await driver.see('Every mile and gallon');
      await driver.tap('Close');
    }
  };
  await driver.addTruck();
  await driver.addTrip({});
  await driver.enterFuel();
  await driver.save();
  await driver.setPro(false);

  await eachLeadsToPaywall('Add fuel', /^Attach receipt/);
  await driver.tap(/^Fuel stop/);
  await expect(driver.field('Gallons')).not.toBeEditable();
  await eachLeadsToPaywall('Save', 'Photos', 'Delete fuel stop');
  await driver.tap('Back');
  await driver.tab('Trips');
  await eachLeadsToPaywall('Add trip');
  await driver.tab('Review');
  await eachLeadsToPaywall(/^Dismiss:/);
  await driver.tap(/^Trip ·/);
  await eachLeadsToPaywall('Save', 'Mark reviewed', 'Add jurisdiction', 'Delete trip');
  await driver.tap('Back');
  await driver.tab('Dashboard');
  await eachLeadsToPaywall('Start Trip', 'Add fuel', 'Manual trip');
  await driver.tap('Settings');
  await eachLeadsToPaywall('Add truck', /^Re-run setup/);
});

test('Delete all data needs DELETE typed, and keeps Pro', async ({ driver, page }) => {
  await driver.addTruck();
  await driver.tap('Settings');
  await driver.see('Quartermile does not file returns');
  await driver.tap('Delete all data');
  await driver.see('IFTA records must be kept for four years');
  await expect(driver.button('Delete all data')).toBeDisabled();
  await driver.fill({ 'Type DELETE to confirm': 'DELETE' });
  await driver.tap('Delete all data');
  await driver.see('All data deleted.');

  await page.reload();
  await driver.see('Add a truck to begin.');
  await driver.tap('Settings');
  await driver.see('Pro active');
});
