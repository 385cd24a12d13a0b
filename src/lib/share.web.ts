import { blobAt, download, shortLivedUri } from './blobs';
import type { WriteContents } from './share.shared';

export async function shareFile(
  name: string,
  mimeType: string,
  write: WriteContents,
): Promise<void> {
  // A Blob copies its bytes out of the page's heap, and the writer may reuse its buffer.
  const pieces: Blob[] = [];
  await write((bytes) => pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>])));
  download(name, new Blob(pieces, { type: mimeType }));
}

export async function openPdf(uri: string): Promise<void> {
  // Typed here, so that a file that only claims to be a PDF can't run as a page of this app.
  const pdf = new Blob([await blobAt(uri)], { type: 'application/pdf' });
  const tab = navigator.pdfViewerEnabled && window.open(shortLivedUri(pdf));
  if (!tab) download('receipt.pdf', pdf);
}
