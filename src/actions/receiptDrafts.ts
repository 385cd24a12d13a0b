// A draft is a receipt that is ready to keep, but stays in the cache until its purchase is saved.
import { isStorageFull } from '@/lib/errors';
import {
  discardTemporary,
  pickPdf,
  pickPhoto,
  readStart,
  shrinkPhoto,
  type ReceiptDraft,
} from '@/lib/receipts';
import { Refusal } from '@/rules/refusal';

const LONG_EDGE_PX = 1600;
const JPEG_QUALITY = 0.7;
const MEGABYTE = 1024 * 1024;
const LARGEST_PDF_MB = 10;
// Readers accept a PDF whose header is anywhere in its first kilobyte.
const PDF_HEADER_WITHIN = 1024;

const unreadable =
  (message: string) =>
  (error: unknown): never => {
    throw isStorageFull(error) ? error : new Refusal(message);
  };
const badPhoto = unreadable("That photo can't be read. The file may be damaged, so try another.");
const badPdf = unreadable("That file can't be read as a PDF. It may be damaged, so try another.");

export const draftFromPhoto = (uri: string): Promise<ReceiptDraft> =>
  shrinkPhoto(uri, LONG_EDGE_PX, JPEG_QUALITY)
    .catch(badPhoto)
    .finally(() => discardTemporary(uri));

/** Null when the driver cancels. */
export async function draftFromLibrary(): Promise<ReceiptDraft | null> {
  const uri = await pickPhoto().catch(badPhoto);
  return uri === null ? null : draftFromPhoto(uri);
}

/** Null when the driver cancels. */
export async function draftFromPdf(): Promise<ReceiptDraft | null> {
  const picked = await pickPdf().catch(badPdf);
  if (!picked) return null;
  try {
    if (picked.bytes > LARGEST_PDF_MB * MEGABYTE) {
      const size = Math.ceil((picked.bytes / MEGABYTE) * 10) / 10;
      throw new Refusal(`That PDF is ${size} MB. The limit is ${LARGEST_PDF_MB} MB.`);
    }
    const start = await readStart(picked.uri, PDF_HEADER_WITHIN).catch(badPdf);
    if (!String.fromCharCode(...start).includes('%PDF-')) badPdf(null);
    return { ...picked, mimeType: 'application/pdf' };
  } catch (error) {
    await discardTemporary(picked.uri);
    throw error;
  }
}
