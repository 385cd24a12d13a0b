import { readFileSync } from 'node:fs';

import { blankFuelForm, purchaseFromForm } from '../../src/rules/forms/fuelForm';
import { blankTruckForm, truckFromForm } from '../../src/rules/forms/truckForm';
import { reportHtml } from '../../src/rules/report/pdf/reportHtml';
import { buildReport } from '../../src/rules/report/report';
import { fuelFindings } from '../../src/rules/review/findings';
import { reconcile } from '../../src/rules/review/items';
import { expect, test } from './support/driver';

const day = '2026-12-17';
const font = (weight) =>
  `data:font/ttf;base64,${readFileSync(`assets/fonts/PublicSans-${weight}.ttf`, 'base64')}`;

function crowdedReport(name) {
  const unitNumber = name.slice(0, 30);
  const trucks = [
    truckFromForm('a', { ...blankTruckForm(), unitNumber, make: name, model: name }, []),
  ];
  const purchases = Array.from({ length: 30 }, (_, index) => {
    const typed = {
      jurisdiction: ['NL', 'QC', 'NT'][index % 3],
      quantity: '300',
      totalCost: '99999.99',
      vendor: name,
    };
    return {
      ...purchaseFromForm(`${index}`, blankFuelForm({ truckId: 'a', date: day, ...typed }), {
        today: day,
        trucks,
      }),
      receipt: null,
    };
  });
  const items = purchases
    .flatMap((purchase) =>
      reconcile(
        { recordType: 'fuel', recordId: purchase.id },
        [],
        fuelFindings(purchase, new Set()),
      ),
    )
    .map((item) => ({ ...item, day, unitNumber, vendor: name }));
  return buildReport({
    quarter: '2026-Q4',
    truckId: null,
    trucks,
    trips: [],
    neighboringTrips: [],
    purchases,
    items,
  });
}

for (const [kind, name] of Object.entries({
  usual: 'Red River Travel Stop',
  widest: 'W'.repeat(120),
  wordy: 'Transcontinental Refrigerated Mammoth Warehousemen '.repeat(2),
})) {
  test(`with the ${kind} names, no page of the PDF runs into its footer`, async ({
    page,
  }, info) => {
    const settings = { carrierName: name, homeBase: 'NL', volumeUnit: 'L' };
    await page.setContent(
      reportHtml(crowdedReport(name), {
        settings,
        madeOn: day,
        fonts: { regular: font('Regular'), bold: font('Bold') },
      }),
    );
    const pdf = await page.pdf({ path: info.outputPath('report.pdf'), preferCSSPageSize: true });

    const clearances = await page
      .locator('.page')
      .evaluateAll((pages) =>
        pages.map(
          (each) =>
            each.querySelector('footer').getBoundingClientRect().top -
            each.querySelector('main').getBoundingClientRect().bottom,
        ),
      );
    expect(Math.min(...clearances)).toBeGreaterThan(0);
    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(clearances.length);
    await expect(page.getByText('Missing receipt')).toHaveCount(30);
  });
}
