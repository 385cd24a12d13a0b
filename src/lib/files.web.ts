import { clear, createStore, del, get, set } from 'idb-keyval';

import { blobAt } from './blobs';

const store = createStore('quartermile-files', 'files');

/** One address a file, since each holds its file in memory until it is revoked. */
const uris = new Map<string, string>();

const read = (name: string): Promise<Blob | undefined> => get<Blob>(name, store);

function revoke(name: string): void {
  const uri = uris.get(name);
  if (uri) URL.revokeObjectURL(uri);
  uris.delete(name);
}

async function replace(name: string, blob: Blob): Promise<void> {
  await set(name, blob, store);
  revoke(name);
}

export const keepFile = async (name: string, fromUri: string): Promise<void> =>
  replace(name, await blobAt(fromUri));

export const writeText = (name: string, text: string): Promise<void> =>
  replace(name, new Blob([text]));

export const readText = async (name: string): Promise<string | null> =>
  (await read(name))?.text() ?? null;

export async function readBytes(name: string): Promise<Uint8Array | null> {
  const blob = await read(name);
  return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
}

export async function fileUri(name: string): Promise<string | null> {
  const blob = await read(name);
  if (!blob) return null;
  const uri = uris.get(name) ?? URL.createObjectURL(blob);
  uris.set(name, uri);
  return uri;
}

export const hasFile = async (name: string): Promise<boolean> => (await read(name)) !== undefined;

export async function removeFile(name: string): Promise<void> {
  await del(name, store);
  revoke(name);
}

export async function removeAllFiles(): Promise<void> {
  await clear(store);
  [...uris.keys()].forEach(revoke);
}

export const sizeAt = async (uri: string): Promise<number> => (await blobAt(uri)).size;

export async function bytesAt(uri: string, start: number, length: number): Promise<Uint8Array> {
  const blob = await blobAt(uri);
  return new Uint8Array(await blob.slice(start, start + length).arrayBuffer());
}

export async function discardTemporary(uri: string): Promise<void> {
  if (![...uris.values()].includes(uri)) URL.revokeObjectURL(uri);
}
