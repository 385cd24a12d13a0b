import { execSync } from 'node:child_process';
import { join } from 'node:path';

import { simulateDrive } from '../../dev/drives/simulate';
import { expect, test } from './support/driver';
import { drive, milesIn, startTripAt, stopTrip, westbound } from './support/road';

const [first, ...rest] = westbound(60);

test.beforeEach(async ({ driver }) => {
  await driver.open();
  await driver.addTruck();
});

test('a trip goes on after a reload, from any tab, and ends with the same miles', async ({
  driver,
  page,
}) => {
  await startTripAt(driver, first, '1000');
  await drive(driver, rest.slice(0, 40));
  await driver.see('40.00');

  await page.reload();
  for (const tab of ['Trips', 'Fuel', 'Review', 'Reports', 'Dashboard']) {
    await driver.tab(tab);
    await expect(driver.button(/^Trip in progress ?40\.00 mi/)).toBeVisible();
  }
  await drive(driver, rest.slice(40, 50));
  await expect(driver.metric('Miles', 50)).toBeVisible();

  await driver.tap(/^Trip in progress/);
  await drive(driver, rest.slice(50));
  await driver.tap('Back');
  await expect(driver.metric('Miles', 120)).toBeVisible();
  await driver.tap('Open Live Trip');
  await stopTrip(driver, '1120');
  await driver.see('120.00 mi');
  await driver.see('Odometer 120 mi, an exact match');
});

test('with location denied, a banner offers a manual trip and none is started', async ({
  driver,
  context,
}) => {
  await context.grantPermissions([]);
  await driver.tap('Start Trip');
  await driver.see("Location isn't allowed");
  await expect(driver.metric('Trips', 0)).toBeVisible();
  await driver.tap('Enter a manual trip');
  await driver.addDistances({ Texas: 80 });
  await driver.save();
  await expect(driver.metric('Miles', 80)).toBeVisible();
});

test('the chip tells weak from lost, and location withdrawn mid-trip is shown and recovered from', async ({
  driver,
  page,
  context,
}) => {
  await startTripAt(driver, first);
  await drive(driver, [rest[0], { ...rest[1], accuracyM: 65 }]);
  await driver.see("GPS weak · miles aren't being counted");
  await page.clock.fastForward(61_000);
  await driver.see('GPS lost');

  await context.clearPermissions();
  await context.grantPermissions([]);
  await driver.see("Location isn't allowed");
  await context.grantPermissions(['geolocation']);
  await driver.seeNo("Location isn't allowed");
  await drive(driver, rest.slice(4, 10));
  await driver.see('GPS good');
  await stopTrip(driver);
  expect(await milesIn(driver, 'Oklahoma')).toBe(10);
});

test('Start asks for the truck and offers its last reading, and Stop checks the odometer', async ({
  driver,
  context,
}) => {
  await driver.addTruck('9', 'Ontario');
  await driver.tap('Manual trip');
  await driver.choose('Truck', 'Unit 112');
  await driver.fill({ 'End odometer': '412 880' });
  await driver.save();

  await context.grantPermissions(['geolocation']);
  await driver.tap('Start Trip');
  await driver.choose('Truck', 'Unit 9');
  await driver.see(/^km$/);
  await driver.choose('Truck', 'Unit 112');
  await driver.tap('Use last reading: 412,880');
  await driver.tap('Start Trip');
  await driver.see('Searching for GPS');

  await driver.setPro(false);
  await driver.tap('Stop Trip');
  await driver.fill({ 'End odometer': 412_000 });
  await driver.tap('Stop Trip');
  await driver.see("Can't be less than the start, 412,880.");
  await driver.tap('Skip odometer');
  await expect(driver.field('Start odometer')).toHaveValue('412,880');
  await expect(driver.field('End odometer')).toHaveValue('');
});

test('a dead zone is explained, and one tap shares its miles and keeps what was typed', async ({
  driver,
}) => {
  await driver.deskTool(/with a dead zone/);
  await expect(driver.text('No GPS for 38 minutes')).toBeVisible({ timeout: 90_000 });
  const [kansas, oklahoma] = [await milesIn(driver, 'Kansas'), await milesIn(driver, 'Oklahoma')];
  const moved = parseFloat((await driver.button(/^Move/).innerText()).slice('Move '.length));

  await driver.fill({ Notes: 'Load 88213' });
  await driver.tap(/^Move .* to Kansas/);
  await driver.see('Complete');
  await expect(driver.field('Notes')).toHaveValue('Load 88213');
  await expect.poll(() => milesIn(driver, 'Kansas')).toBeCloseTo(kansas + moved);
  expect(await milesIn(driver, 'Oklahoma')).toBeCloseTo(oklahoma - moved);
  await driver.see(`Edited · GPS ${kansas}`);
});

test('a trip over New Year is split in two, and each part leads to the other', async ({
  driver,
}) => {
  const fixes = simulateDrive(
    [
      [35, -98],
      [35.2895, -98],
    ],
    Date.parse('2026-12-31T23:50:30-06:00'),
    { mph: 60, everySeconds: 60 },
  );
  await startTripAt(driver, fixes[0], '1000');
  await drive(driver, fixes.slice(1, 21));
  await driver.see('Saved at quarter-end');
  await stopTrip(driver, '1020');
  expect(await milesIn(driver, 'Oklahoma')).toBe(11);
  await expect(driver.field('Notes')).toHaveValue(/^Continues the Q4 2026 trip/);
  await driver.tap('Open the Q4 2026 part');
  await expect(driver.field('Oklahoma miles')).toHaveValue('9.00');
  await driver.see('Odometer 20 mi, an exact match');
});

test('a recorded drive played in the app exports the miles that replay gives', async ({
  driver,
}) => {
  test.skip(!process.env.REFERENCE_DATA, 'REFERENCE_DATA is not set');
  const file = join(process.env.REFERENCE_DATA, 'traces/i75-oh-in-ky-tn.csv');
  const replayed = JSON.parse(execSync(`npm run --silent replay -- "${file}"`));

  await driver.page.locator('#desk-tools').click();
  await driver.chooseFile('From a CSV file', file);
  await expect(driver.field('Kentucky miles')).toBeVisible({ timeout: 90_000 });
  await driver.tap('Back');
  await driver.tab('Reports');
  const rows = (await driver.download('Export CSV')).bytes.toString().trim().split('\n').slice(1);
  expect(rows).toHaveLength(4);
  expect(rows).toEqual(
    Object.entries(replayed.miles).map(([code, miles]) => `${code},${miles.toFixed(2)},0.000`),
  );
});
