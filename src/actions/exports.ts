import { strToU8 } from 'fflate';

import { FONT_FILES } from '@/constants/fonts';
import { queued } from '@/ledger/queue';
import { storedSettings } from '@/ledger/settings';
import { assetDataUri } from '@/lib/assets';
import { sharePdf } from '@/lib/print';
import { shareFile } from '@/lib/share';
import { reportCsv } from '@/rules/report/csv';
import { exportName } from '@/rules/report/fileNames';
import { reportHtml } from '@/rules/report/pdf/reportHtml';
import type { Report } from '@/rules/report/report';

import { writeSupportingRecords } from './supportingRecords';
import { today } from './today';

export const exportCsv = (report: Report): Promise<void> =>
  shareFile(exportName(report, 'csv'), 'text/csv', async (append) =>
    append(strToU8(reportCsv(report))),
  );

export async function exportPdf(report: Report): Promise<void> {
  const [settings, regular, bold] = await Promise.all([
    queued(storedSettings),
    assetDataUri(FONT_FILES['PublicSans-Regular'], 'font/ttf'),
    assetDataUri(FONT_FILES['PublicSans-Bold'], 'font/ttf'),
  ]);
  await sharePdf(
    exportName(report, 'pdf'),
    reportHtml(report, { settings, madeOn: today(), fonts: { regular, bold } }),
  );
}

/** `onProgress` gets the share done, from 0 to 1. */
export const exportSupportingRecords = (
  report: Report,
  onProgress: (done: number) => void,
): Promise<void> =>
  shareFile(exportName(report, 'zip'), 'application/zip', (append) =>
    writeSupportingRecords(report, append, onProgress),
  );
