import { lasting } from './state';

export const DOCUMENTS = 'file:///documents/';
export const CACHE = 'file:///cache/';

export const folderOf = (uri: string): string => uri.replace(/[^/]+\/?$/, '');

export const disk = lasting('disk', () => ({
  /** Each file's pieces, by URI. */
  files: new Map<string, Uint8Array[]>(),
  folders: new Set(['file:///', DOCUMENTS, CACHE]),
  /** How many more bytes may be written. Set 0 to fill the disk. */
  room: Infinity,
  /** Turn off to measure the app's memory without the pretend disk's. */
  keepsContents: true,

  list(under: string = 'file:///'): string[] {
    return [...this.files.keys()].filter((uri) => uri.startsWith(under)).sort();
  },

  read(uri: string): Uint8Array {
    const pieces = this.files.get(uri);
    if (!pieces) throw new Error(`${uri}: open failed: ENOENT (No such file or directory)`);
    return new Uint8Array(Buffer.concat(pieces));
  },

  /** Like a real disk, a full one keeps the part that fitted. */
  append(uri: string, bytes: Uint8Array): void {
    const fitted = bytes.subarray(0, Math.min(bytes.length, this.room));
    this.room -= fitted.length;
    if (this.keepsContents) this.files.get(uri)?.push(new Uint8Array(fitted));
    if (fitted.length < bytes.length) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
  },

  makeFolders(uri: string): void {
    for (let folder = uri; !this.folders.has(folder); folder = folderOf(folder)) {
      this.folders.add(folder);
    }
  },

  /** Writes a file and its folders, as another module would, and returns its URI. */
  put(uri: string, contents: Uint8Array | string): string {
    this.makeFolders(folderOf(uri));
    this.files.set(uri, []);
    this.append(uri, Buffer.from(contents));
    return uri;
  },
}));

export const newCacheUri = (folder: string, extension: string): string =>
  `${CACHE}${folder}/${crypto.randomUUID()}.${extension}`;
