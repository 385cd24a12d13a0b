// What the browser's adapters use in place of files.

/** A browser doesn't say when a download or a new tab has finished with its address. */
const ADDRESS_LIFE_MS = 10 * 60_000;

export async function blobAt(uri: string): Promise<Blob> {
  // From the cache however old, so that a font that the page has loaded can be read offline.
  const response = await fetch(uri, { cache: 'force-cache' });
  if (!response.ok) throw new Error(`The file could not be read (${response.status}).`);
  return response.blob();
}

export function shortLivedUri(blob: Blob): string {
  const uri = URL.createObjectURL(blob);
  setTimeout(() => URL.revokeObjectURL(uri), ADDRESS_LIFE_MS);
  return uri;
}

export function download(name: string, blob: Blob): void {
  const link = document.createElement('a');
  link.href = shortLivedUri(blob);
  link.download = name;
  link.click();
}
