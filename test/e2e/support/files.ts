import { extractText } from 'unpdf';

/** A real JPEG, drawn by the browser. */
export async function photoOf(page, width, height) {
  const url = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      pen.fillStyle = 'ivory';
      pen.fillRect(0, 0, size.width, size.height);
      Object.assign(pen, { fillStyle: 'black', font: `${size.width / 12}px sans-serif` });
      pen.fillText('DIESEL 100.000 GAL', size.width / 12, size.height / 2);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height },
  );
  return {
    name: 'receipt.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from(url.split(',')[1], 'base64'),
  };
}

/** The same photo, with EXIF that says to turn it a quarter turn. */
export function onItsSide(photo) {
  const exif = Buffer.from(
    'ffe100224578696600004d4d002a00000008000101120003000000010006000000000000',
    'hex',
  );
  return {
    ...photo,
    buffer: Buffer.concat([photo.buffer.subarray(0, 2), exif, photo.buffer.subarray(2)]),
  };
}

export const pdfOf = (bytes) => ({
  name: 'receipt.pdf',
  mimeType: 'application/pdf',
  buffer: Buffer.concat([Buffer.from('%PDF-1.7\n')], bytes),
});

/** What is in the app's private storage: each image's size, or another file's bytes. */
export const storedFiles = (page) =>
  page.evaluate(async () => {
    const resultOf = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const db = await resultOf(indexedDB.open('quartermile-files'));
    const blobs =
      db.objectStoreNames.length > 0
        ? await resultOf(db.transaction('files').objectStore('files').getAll())
        : [];
    db.close();
    // Looking must not leave an empty database in the app's way.
    if (db.objectStoreNames.length === 0) await resultOf(indexedDB.deleteDatabase(db.name));
    return Promise.all(
      blobs.map(async (blob) => {
        if (blob.type !== 'image/jpeg') return { bytes: blob.size };
        const { width, height } = await createImageBitmap(blob);
        return { width, height };
      }),
    );
  });

/** Taps Export PDF, prints the pages that went to the print dialog, and gives each page's text. */
export async function printReport(driver, path) {
  const { page } = driver;
  const printed = new Promise((resolve) => page.exposeFunction('sentToPrinter', resolve));
  await page.addInitScript(
    () => (window.print = () => window.sentToPrinter(window.frameElement.srcdoc)),
  );
  await driver.tap('Export PDF');

  const html = await printed;
  const paper = await page.context().newPage();
  await paper.setContent(html);
  const pdf = await paper.pdf({ path, preferCSSPageSize: true });
  await paper.close();
  return (await extractText(new Uint8Array(pdf))).text;
}
