import { expect, test } from './support/driver';
import { onItsSide, pdfOf, photoOf, storedFiles } from './support/files';
import { drive, milesIn, startTripAt, stopTrip, westbound } from './support/road';

test.beforeEach(async ({ driver }) => {
  await driver.open();
  await driver.addTruck();
});

test('during a trip, a stop with a photo takes two typed numbers and six taps', async ({
  driver,
  page,
  context,
}) => {
  const [first, ...rest] = westbound(60);
  await context.grantPermissions(['camera']);
  await startTripAt(driver, first);
  await drive(driver, rest.slice(0, 5));

  await driver.tap('Add fuel');
  await driver.tap('Camera');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);
  await driver.tap('Take photo');
  await driver.tap('Use photo');
  await expect(driver.field('Gallons')).toBeFocused();
  await page.keyboard.type('99,5');
  await driver.field('Total cost').click();
  await page.keyboard.type('389.90');
  await driver.save();

  await drive(driver, rest.slice(5, 10));
  await stopTrip(driver);
  expect(await milesIn(driver, 'Oklahoma')).toBe(10);
  await driver.tap('Back');
  await driver.see('Ready to export');
  await driver.tab('Reports');
  expect((await driver.preview())[0]).toEqual(['OK', 'Oklahoma', '10.00', '99.500']);
});

test('liters in a province reopen as typed, however often the unit is switched', async ({
  driver,
}) => {
  await driver.tap('Add fuel');
  await driver.choose('Jurisdiction', 'Ontario');
  await driver.see('CAD');
  await driver.fill({ Liters: '1,100', 'Total cost': '$59.69' });
  await driver.tap('Save');
  await driver.see('That could be 1100 or 1.1.');
  await driver.fill({ Liters: '43.034' });
  await driver.save();

  await driver.tab('Fuel');
  for (const switches of [10, 0]) {
    await driver.tap(/43\.034 L.*CA\$59\.69/);
    for (let turn = 0; turn < switches; turn++) await driver.tap(/switch unit/);
    await expect(driver.field('Liters')).toHaveValue('43.034');
    await driver.see('$1.387');
    await driver.save();
  }
});

test('an error clears when it is mended from another field', async ({ driver }) => {
  await driver.enterFuel({ Gallons: '300.001' });
  await driver.tap('Save');
  await driver.see('Enter 300 gal or less.');
  await driver.tap(/switch unit/);
  await driver.seeNo('Enter 300 gal or less.');
});

test('a double tap saves once, and the same stop again asks first', async ({ driver }) => {
  await driver.enterFuel({ Gallons: 300 });
  await driver.button('Save').evaluate((save) => [save.click(), save.click()]);
  await driver.see('1 stop');
  await driver.enterFuel({ Gallons: 300 });
  await driver.tap('Save');
  await driver.tap('Cancel');
  await driver.tap('Save');
  await driver.tap('Save anyway');
  await driver.see('2 stops');
});

test('a bad file, a cancelled picker and a full disk each leave the form whole', async ({
  driver,
  page,
}) => {
  const refusal = async (cause) => {
    await driver.see(cause);
    await driver.tap('OK');
    await expect(driver.field('Gallons')).toHaveValue('100');
  };
  await driver.enterFuel();
  await driver.chooseFile('Photos', {
    name: 'a.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('not a photo'),
  });
  await refusal("That photo can't be read.");
  await driver.chooseFile('PDF', pdfOf(11 * 1024 * 1024));
  await refusal('That PDF is 11 MB. The limit is 10 MB.');
  await driver.chooseFile('Photos', []);

  await driver.chooseFile('PDF', pdfOf(5000));
  await driver.see('PDF attached');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      IDBObjectStore.prototype.put = put;
      throw new DOMException('No room', 'QuotaExceededError');
    };
  });
  await driver.tap('Save');
  await refusal('storage is full');
  await driver.save();
  await driver.see('1 stop');
  expect(await storedFiles(page)).toEqual([{ bytes: 5000 }]);
});

test('a receipt is stored upright, survives a reload, zooms, and goes with its purchase', async ({
  driver,
  page,
}) => {
  await driver.enterFuel({ Vendor: 'Red River' });
  await driver.chooseFile('Photos', onItsSide(await photoOf(page, 3200, 2400)));
  await driver.see('Photo attached');
  await driver.save();
  expect(await storedFiles(page)).toEqual([{ width: 1200, height: 1600 }]);

  await page.reload();
  await driver.tab('Fuel');
  await driver.tap(/^Red River/);
  await driver.tap('View receipt');
  const photo = driver.role('img', 'Receipt photo');
  await expect(photo).toHaveJSProperty('naturalHeight', 1600);
  await driver.tap('Zoom in');
  await expect.poll(async () => (await photo.boundingBox()).width).toBe(780);
  await driver.tap('Close');

  await driver.tap('Replace');
  await driver.chooseFile('Photos', await photoOf(page, 640, 480));
  await expect(photo).toHaveJSProperty('naturalHeight', 480);
  await driver.save();
  expect(await storedFiles(page)).toEqual([{ width: 640, height: 480 }]);

  await driver.tap(/^Red River/);
  await driver.tap('Delete fuel stop');
  await driver.tap('Delete');
  await driver.see('No fuel this quarter.');
  expect(await storedFiles(page)).toEqual([]);
});

test('a denied camera offers the library, and an abandoned form leaves no file', async ({
  driver,
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await driver.tap('Add fuel');
  await driver.tap('Camera');
  await driver.chooseFile('Choose photo', await photoOf(page, 800, 600));
  await driver.see('Photo attached');
  await driver.tap('Back');
  await driver.tap('Discard');
  expect(await storedFiles(page)).toEqual([]);
});
