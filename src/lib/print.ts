import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { exportFile } from './cache';
import { openPdf } from './share';

const LETTER_IN_POINTS = { width: 612, height: 792 };

export async function sharePdf(name: string, html: string): Promise<void> {
  const { uri } = await printToFileAsync({
    html,
    ...LETTER_IN_POINTS,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Android's web view would follow the phone's text size and overflow the pages.
    textZoom: 100,
  });
  const named = exportFile(name);
  await new File(uri).move(named, { overwrite: true });
  await openPdf(named.uri);
}
