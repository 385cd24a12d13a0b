import { strToU8, Zip, ZipDeflate } from 'fflate';

import { queued } from '@/ledger/queue';
import { countPoints, pointsAfter } from '@/ledger/trackPoints';
import { readBytes } from '@/lib/files';
import { sum } from '@/rules/lists';
import { Refusal } from '@/rules/refusal';
import { csvLines } from '@/rules/report/csv';
import { readingsName, receiptName } from '@/rules/report/fileNames';
import type { Report } from '@/rules/report/report';
import { READING_HEADS, readingRows, supportingTables } from '@/rules/report/supportingTables';
import { truckOf } from '@/rules/trucks';

// Small enough that memory stays flat, and that a live trip's fixes get their turn between pages.
const PAGE = 2000;
// A ZIP holds 4 GB, and the readings need some of it.
const MOST_RECEIPT_GB = 3;
// Without this mark, Excel reads "Montréal" in the wrong encoding.
const BYTE_ORDER_MARK = '\ufeff';

/** Streams the quarter's ZIP to `append`, holding only one receipt or one page of points at a time. */
export async function writeSupportingRecords(
  report: Report,
  append: (bytes: Uint8Array) => void,
  onProgress: (done: number) => void,
): Promise<void> {
  if (sum(report.purchases, ({ receipt }) => receipt?.bytes ?? 0) > MOST_RECEIPT_GB * 2 ** 30) {
    throw new Refusal(
      `These receipts come to over ${MOST_RECEIPT_GB} GB. Export one truck at a time.`,
    );
  }

  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    append(bytes);
  });
  const addFile = (name: string, level: 0 | 1): ZipDeflate => {
    const file = new ZipDeflate(name, { level });
    zip.add(file);
    return file;
  };

  // Progress is counted in points, and a receipt weighs about a page of them.
  const trips = report.trips.filter((trip) => trip.mode === 'gps').reverse();
  const work =
    sum(report.purchases, ({ receipt }) => (receipt ? PAGE : 0)) +
    (await queued(countPoints, ...trips.map((trip) => trip.id)));
  let done = 0;
  const advance = (by: number): void => onProgress(Math.min(1, (done += by) / work));

  const receiptFiles = new Map<string, string>();
  for (const purchase of report.purchases) {
    if (!purchase.receipt) continue;
    const bytes = await readBytes(purchase.receipt.fileUri);
    if (bytes) {
      const name = receiptName(purchase.receipt, purchase, truckOf(purchase, report.trucks));
      addFile(name, 0).push(bytes, true);
      receiptFiles.set(purchase.id, name);
    }
    advance(PAGE);
  }

  for (const [name, rows] of Object.entries(supportingTables(report, receiptFiles))) {
    addFile(name, 1).push(strToU8(BYTE_ORDER_MARK + csvLines(rows)), true);
  }

  // A file for each truck, because a spreadsheet stops at about a million rows.
  for (const truck of report.trucks) {
    const readings = addFile(readingsName(truck, report.trucks), 1);
    readings.push(strToU8(BYTE_ORDER_MARK + csvLines([READING_HEADS])));
    for (const trip of trips.filter(({ truckId }) => truckId === truck.id)) {
      let points = await queued(pointsAfter, trip.id, 0, PAGE);
      while (points.length > 0) {
        readings.push(strToU8(csvLines(readingRows(points, truck.unitNumber, trip.id))));
        advance(points.length);
        if (points.length < PAGE) break;
        points = await queued(pointsAfter, trip.id, points[points.length - 1].at, PAGE);
      }
    }
    readings.push(new Uint8Array(), true);
  }

  zip.end();
  onProgress(1);
}
