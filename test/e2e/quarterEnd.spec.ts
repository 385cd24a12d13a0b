import { strFromU8, unzipSync } from 'fflate';

import { JURISDICTIONS, jurisdictionName } from '../../src/rules/jurisdictions';
import { expect, test } from './support/driver';
import { photoOf, printReport } from './support/files';

test.beforeEach(({ driver }) => driver.open());

test("a whole quarter's work, up to the accountant's files, asks nothing of any other host", async ({
  driver,
  page,
  context,
  baseURL,
}, info) => {
  const hosts = new Set();
  context.on('request', (request) => hosts.add(new URL(request.url()).origin));
  await page.reload();
  await driver.loadSample();

  await driver.metric('To review', 4).click();
  await driver.tap(/^Trip.*Odometer shows/);
  await driver.tap('Mark reviewed');
  await driver.fill({ Note: 'Hub odometer slipped' });
  await driver.tap('Mark reviewed');
  await driver.see('Odometer mismatch: dismissed');
  await driver.tap('Back');

  await driver.tap(/^Trip.*No GPS/);
  await driver.tap(/^Move/);
  await driver.see('Complete');
  await driver.tap('Back');

  await driver.tap(/^Ardmore/);
  await driver.chooseFile('Photos', await photoOf(page, 800, 600));
  await driver.see('Photo attached');
  await driver.save();

  await driver.tap(/^Greenwood/);
  await driver.choose('Jurisdiction', 'Texas');
  await driver.save();
  await driver.see('Nothing to review.');
  await driver.tab('Dashboard');
  await driver.see('Ready to export');

  await driver.setPro(false);
  await context.setOffline(true);
  await driver.tab('Reports');
  await driver.choose('Truck', 'Unit 112');
  await expect
    .poll(async () => (await driver.download('Export CSV')).name)
    .toBe('quartermile-2026-Q4-unit-112.csv');
  const [report] = await printReport(driver, info.outputPath('report.pdf'));
  expect(report).toMatch(/Carrier +Sample Freight LLC.*Home base +Texas.*Trucks +Unit 112/s);

  const files = unzipSync((await driver.download(/^Supporting records/)).bytes);
  expect(strFromU8(files['review-items.csv'])).toContain('dismissed,Hub odometer slipped');
  expect(
    strFromU8(files['fuel.csv'])
      .match(/receipts\/\S+/g)
      .sort(),
  ).toEqual(
    Object.keys(files)
      .filter((name) => name.startsWith('receipts/'))
      .sort(),
  );
  expect([...hosts]).toEqual([baseURL]);
});

test('a swipe dismisses an item with a note, and it can be seen and reopened', async ({
  driver,
  page,
}) => {
  await driver.addTruck();
  await driver.addTrip({});
  await driver.tab('Review');
  const { y } = await driver.button(/^Trip · Dec 17/).boundingBox();
  await page.mouse.move(250, y + 20);
  await page.mouse.down();
  await page.mouse.move(60, y + 20, { steps: 12 });
  await page.mouse.up();

  await driver.tap('Dismiss');
  await driver.see('Add a short note');
  await driver.fill({ Note: 'Yard move' });
  await driver.tap('Dismiss');
  await driver.see('Nothing to review.');
  await driver.tab('Dismissed');
  await driver.see('Note: Yard move');
  await driver.tap(/^Reopen/);
  await driver.see('1 open item');
});

test("a manual trip over quarter-end asks for each side's miles, and Review points to the other quarter", async ({
  driver,
}) => {
  await driver.addTruck();
  await driver.tap('Manual trip');
  await driver.addDistances({ Texas: 240 });
  await driver.fill({
    'Start date': '2026-09-30',
    'End date': '2026-10-01',
    'Start odometer': 0,
    'End odometer': 500,
  });
  await driver.see('Miles in Q4 2026');
  await driver.addDistances({ Oklahoma: 160 });
  await driver.save();

  await expect(driver.metric('Miles', 240)).toBeVisible();
  await driver.tab('Review');
  await driver.tap('Go to Q4 2026');
  await driver.see('Q3 2026 has 1 open item');
  await driver.tab('Dashboard');
  await expect(driver.metric('Miles', 160)).toBeVisible();
});

test('an odometer gap between trips leads to the missing trip, which can be deleted again', async ({
  driver,
}) => {
  await driver.addTruck();
  await driver.addTrip(
    { Texas: 2203 },
    { 'Start date': '2026-10-12', 'Start odometer': 100_500, 'End odometer': 102_703 },
  );
  await driver.addTrip(
    { Texas: 1658 },
    { 'Start date': '2026-10-20', 'Start odometer': 103_160, 'End odometer': 104_818 },
  );
  await driver.tab('Reports');
  await driver.tap('Add the missing trip');
  await expect(driver.field('Start odometer')).toHaveValue('102,703');
  await driver.addDistances({ Florida: 457 });
  await driver.save();
  await driver.see('4,318.00');
  await driver.seeNo('missing between trips');

  await driver.tab('Trips');
  await driver.tap(/^457\.00 mi/);
  await driver.tap('Delete trip');
  await driver.tap('Delete');
  await driver.tab('Reports');
  await driver.see('457 mi missing between trips');
});

test('in the month that a return is due, the Dashboard leads to its quarter', async ({
  driver,
  page,
}) => {
  await driver.addTruck();
  await driver.addTrip({ Texas: 80 });
  await driver.tab('Dashboard');
  await page.clock.fastForward(20 * 86_400_000);
  await expect(driver.metric('Miles', 0)).toBeVisible();
  await driver.tap(/^Q4 2026 return is due/);
  await expect(driver.metric('Miles', 80)).toBeVisible();
});

test('every page of a 64-row report has column heads, its number and the footer', async ({
  driver,
  page,
}, info) => {
  test.slow();
  await driver.addTruck();
  await driver.tap('Manual trip');
  for (const code of JURISDICTIONS) {
    await driver.tap('Add jurisdiction');
    await driver.fill({ 'Search states and provinces': code });
    await page.keyboard.press('Enter');
    await driver.fill({ [`${jurisdictionName(code)} miles`]: 100 });
  }
  await driver.save();
  await driver.tab('Reports');

  const pages = await printReport(driver, info.outputPath('report.pdf'));
  expect(pages).toHaveLength(3);
  pages.forEach((text, index) => {
    expect(text).toMatch(/Jurisdiction +Miles +Gallons/);
    expect(text.trim()).toMatch(
      new RegExp(`not a filed return and is not tax advice.* Page ${index + 1} of 3$`),
    );
  });
  expect(pages.join().match(/ 100\.00 /g)).toHaveLength(64);
  expect(pages[2]).toMatch(/Total +6,400\.00/);
});
