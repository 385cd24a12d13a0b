import { disk, printer, resetPhone, shareSheet } from '../../dev/phone';
import { sharePdf } from './print';

beforeEach(resetPhone);

test('prints on Letter with no margins, whatever the text size of the phone', async () => {
  await sharePdf('q4.pdf', '<p>Q4</p>');
  const margins = { top: 0, right: 0, bottom: 0, left: 0 };
  expect(printer.printed).toEqual([
    { html: '<p>Q4</p>', width: 612, height: 792, margins, textZoom: 100 },
  ]);
});

test('hands the file to the share sheet under its name, each time', async () => {
  await sharePdf('q4.pdf', 'first');
  await sharePdf('q4.pdf', 'second');
  const [, shared] = shareSheet.shared;
  expect(shared).toMatchObject({ name: 'q4.pdf', mimeType: 'application/pdf' });
  expect(Buffer.from(shared.bytes).toString()).toContain('second');
  expect(disk.list()).toEqual([shared.uri]);
});
