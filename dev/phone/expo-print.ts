import type { FilePrintOptions } from 'expo-print';

import { disk, newCacheUri } from './disk';
import { lasting } from './state';

export const printer = lasting('printer', () => ({ printed: [] as FilePrintOptions[] }));

export async function printToFileAsync(options: FilePrintOptions): Promise<{ uri: string }> {
  const uri = disk.put(newCacheUri('Print', 'pdf'), `%PDF-1.4\n${options.html}`);
  printer.printed.push(options);
  return { uri };
}
