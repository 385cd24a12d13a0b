import { expect, test } from './support/driver';
import { photoOf, printReport, storedFiles } from './support/files';
import { drive, milesIn, startTripAt, stopTrip, westbound } from './support/road';

test.beforeEach(({ driver }) => driver.open());

async function mismatchedTrip(driver) {
  await driver.addTruck();
  await driver.addTrip(
    { Oklahoma: 70, Texas: 50 },
    { 'Start odometer': 1000, 'End odometer': 1100 },
  );
}

async function fuelWithNoReceipt(driver) {
  await driver.addTruck();
  await driver.enterFuel({ Vendor: 'Ardmore Fuel Plaza' });
  await driver.see('$3.899');
  await driver.save();
  await driver.tab('Missing receipt');
}

async function sampleReport(driver) {
  await driver.loadSample();
  await driver.tab('Reports');
  const rows = await driver.preview();
  expect(rows.length).toBeGreaterThan(5);
  return rows;
}

test('check 1: with no purchase, Add truck leads to the Paywall, and Restore finds nothing', async ({
  driver,
}) => {
  await driver.see('Add a truck to begin.');
  await driver.tap('Add truck');
  await driver.see('Quartermile Pro');
  await driver.see('$9.99');
  await driver.tap('Restore purchases');
  await driver.see('No purchases found.');
});

test('check 2: setup, skipped and then re-run, saves home base TX and is done', async ({
  driver,
  page,
}) => {
  await driver.tap('Add truck');
  await driver.tap('Subscribe');
  await driver.tap('Skip');
  await driver.tap('Settings');
  await driver.tap(/Re-run setup.*Not done/);
  await driver.pick('Texas');
  for (let step = 1; step < 7; step++) {
    await driver.see(`${step} / 7`);
    await driver.tap('Next');
  }
  await driver.tap('Finish');
  await driver.see('Add a truck to begin.');

  await page.reload();
  await driver.tap('Settings');
  await driver.see('Home base TX');
});

test('check 3: a 120-mile drive is 70 in Oklahoma and 50 in Texas', async ({ driver }) => {
  const [first, ...rest] = westbound(15);
  await driver.addTruck();
  await startTripAt(driver, first);
  await drive(driver, rest);
  await driver.see(/^Entered 1:11 PM/);
  await stopTrip(driver);
  expect(Math.abs((await milesIn(driver, 'Oklahoma')) - 70)).toBeLessThanOrEqual(0.7);
  expect(Math.abs((await milesIn(driver, 'Texas')) - 50)).toBeLessThanOrEqual(0.5);
  await driver.see('Complete');
});

test('check 4: 120 miles against 100 on the odometer needs review', async ({ driver }) => {
  await mismatchedTrip(driver);
  await driver.see('Needs review');
  await driver.tab('Review, 1 open');
  await driver.see('Odometer mismatch');
  await driver.see('Odometer shows 100 mi; jurisdictions add up to 120.');
});

test('check 5: editing the miles to 100 resolves the item and completes the trip', async ({
  driver,
}) => {
  await mismatchedTrip(driver);
  await driver.tab('Review');
  await driver.tap(/^Trip · Dec 17/);
  await driver.fill({ 'Oklahoma miles': 50 });
  await driver.save();
  await driver.see('Nothing to review.');
  await driver.tab('Trips');
  await expect(driver.button(/^100\.00 mi.*Complete/)).toBeVisible();
});

test('check 6: fuel with no receipt shows its price and counts as missing', async ({ driver }) => {
  await fuelWithNoReceipt(driver);
  await driver.see('Ardmore Fuel Plaza');
  await driver.tab('Dashboard');
  await expect(driver.metric('Missing receipts', 1)).toBeVisible();
});

test('check 7: a 4000 px photo is stored at 1600 px, and nothing is missing', async ({
  driver,
  page,
}) => {
  await fuelWithNoReceipt(driver);
  await driver.tap('Attach receipt for Ardmore Fuel Plaza');
  await driver.chooseFile('Photos', await photoOf(page, 4000, 3000));
  await driver.see('Every stop has its receipt.');
  expect(await storedFiles(page)).toEqual([{ width: 1600, height: 1200 }]);
  await driver.tab('Dashboard');
  await expect(driver.metric('Missing receipts', 0)).toBeVisible();
});

test('check 8: 0 gallons is blocked, with an error under the field', async ({ driver }) => {
  await driver.addTruck();
  await driver.enterFuel({ Gallons: 0 });
  await driver.tap('Save');
  await expect(driver.field('Gallons')).toHaveAccessibleDescription('Enter more than 0.');
  await driver.tap('Back');
  await driver.tap('Discard');
  await driver.see('No fuel this quarter.');
});

test('check 9: the CSV has its header and the rows and totals of the preview', async ({
  driver,
}) => {
  const preview = (await sampleReport(driver)).map((row) =>
    row.map((cell) => cell.replaceAll(',', '')),
  );
  const total = preview.pop();
  const { name, bytes } = await driver.download('Export CSV');
  const [header, ...rows] = bytes.toString().trimEnd().split('\n');

  expect([name, header]).toEqual([
    'quartermile-2026-Q4-all-trucks.csv',
    'jurisdiction,miles,gallons',
  ]);
  expect(rows).toEqual(preview.map(([code, , miles, gallons]) => `${code},${miles},${gallons}`));
  const sumOf = (column) => rows.reduce((sum, row) => sum + Number(row.split(',')[column]), 0);
  expect(['Total', sumOf(1).toFixed(2), sumOf(2).toFixed(3)]).toEqual(total);
});

test('check 10: the PDF has the table and the disclaimer footer', async ({ driver }, info) => {
  const preview = await sampleReport(driver);
  const [first] = await printReport(driver, info.outputPath('report.pdf'));
  for (const row of preview) expect(first).toMatch(new RegExp(row.join(' +')));
  expect(first).toContain('This report is not a filed return and is not tax advice.');
});

test('check 11: offline, a manual trip and a fuel entry both save with no error', async ({
  driver,
  context,
}) => {
  await driver.addTruck();
  await context.setOffline(true);
  await driver.addTrip({ Texas: 250 });
  await driver.see('Trip saved.');
  await driver.enterFuel();
  await driver.seeNo('Reference diesel');
  await driver.save();
  await driver.see('Fuel stop saved.');
  await expect(driver.role('dialog')).toHaveCount(0);
  await driver.tab('Reports');
  expect((await driver.preview())[0]).toEqual(['TX', 'Texas', '250.00', '100.000']);
});

test('check 12: on a dark device, Light turns every screen light at once', async ({
  driver,
  page,
}) => {
  /** The color behind the header, and behind the foot of the screen. */
  const grounds = () =>
    page.evaluate(() =>
      [4, 840].map((y) =>
        document
          .elementsFromPoint(200, y)
          .map((element) => getComputedStyle(element).backgroundColor)
          .find((color) => color.startsWith('rgb(')),
      ),
    );
  const LIGHT = ['rgb(255, 255, 255)', 'rgb(255, 255, 255)'];
  const TABS = ['Trips', 'Fuel', 'Review', 'Reports', 'Dashboard'];

  await page.emulateMedia({ colorScheme: 'dark' });
  await driver.addTruck();
  for (const tab of TABS) await driver.tab(tab);
  expect(await grounds()).toEqual(['rgb(23, 27, 36)', 'rgb(23, 27, 36)']);

  await driver.tap('Settings');
  await driver.pick('Light');
  await expect.poll(async () => (await grounds())[0], { timeout: 3000 }).toBe(LIGHT[0]);
  await driver.tap('Back');
  for (const tab of TABS) {
    await driver.tab(tab);
    expect(await grounds()).toEqual(LIGHT);
  }
  await driver.tap('Add fuel');
  await driver.tap(/^Jurisdiction:/);
  expect(await grounds()).toEqual(LIGHT);
});
