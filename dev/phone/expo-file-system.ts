import { posix } from 'node:path';

import { CACHE, disk, DOCUMENTS, folderOf } from './disk';

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

type Segment = string | { uri: string };

function join(segments: Segment[]): string {
  const [first, ...rest] = segments.map((part) => (typeof part === 'string' ? part : part.uri));
  const url = new URL(first);
  url.pathname = posix.join(url.pathname, ...rest);
  return url.toString().replace(/\/$/, '');
}

function requireFolderOf(uri: string): void {
  if (!disk.folders.has(folderOf(uri))) throw new Error(`The folder of ${uri} does not exist`);
}

export class Directory {
  readonly uri: string;

  constructor(...segments: Segment[]) {
    this.uri = `${join(segments)}/`;
  }

  get exists(): boolean {
    return disk.folders.has(this.uri);
  }

  create(options: { idempotent?: boolean; intermediates?: boolean } = {}): void {
    if (this.exists && !options.idempotent) throw new Error(`${this.uri} already exists`);
    if (!options.intermediates) requireFolderOf(this.uri);
    disk.makeFolders(this.uri);
  }

  delete(): void {
    if (!this.exists) throw new Error(`Unable to delete: ${this.uri} does not exist`);
    for (const uri of disk.list(this.uri)) disk.files.delete(uri);
    for (const uri of disk.folders) if (uri.startsWith(this.uri)) disk.folders.delete(uri);
  }
}

class FileHandle {
  offset = 0;

  constructor(
    private readonly uri: string,
    private mode: string,
  ) {}

  readBytes(length: number): Uint8Array {
    if (this.mode !== FileMode.ReadOnly) throw new Error('The file is not open for reading');
    const bytes = disk.read(this.uri).slice(this.offset, this.offset + length);
    this.offset += bytes.length;
    return bytes;
  }

  writeBytes(bytes: Uint8Array): void {
    if (this.mode !== FileMode.WriteOnly) throw new Error('The file is not open for writing');
    disk.append(this.uri, bytes);
  }

  close(): void {
    this.mode = 'closed';
  }
}

export class File {
  uri: string;

  constructor(...segments: Segment[]) {
    this.uri = join(segments);
  }

  get exists(): boolean {
    return disk.files.has(this.uri);
  }

  get size(): number {
    return this.exists ? disk.read(this.uri).length : 0;
  }

  get parentDirectory(): Directory {
    return new Directory(folderOf(this.uri));
  }

  create(options: { overwrite?: boolean } = {}): void {
    if (this.exists && !options.overwrite) throw new Error(`${this.uri} already exists`);
    this.write('');
  }

  write(contents: string | Uint8Array): void {
    requireFolderOf(this.uri);
    disk.put(this.uri, contents);
  }

  open(mode: string): FileHandle {
    if (!this.exists) throw new Error(`Unable to open: ${this.uri} does not exist`);
    return new FileHandle(this.uri, mode);
  }

  async bytes(): Promise<Uint8Array> {
    return disk.read(this.uri);
  }

  async text(): Promise<string> {
    return Buffer.from(disk.read(this.uri)).toString();
  }

  async base64(): Promise<string> {
    return Buffer.from(disk.read(this.uri)).toString('base64');
  }

  async copy(to: File, options?: { overwrite?: boolean }): Promise<void> {
    const bytes = await this.bytes();
    to.create(options);
    to.write(bytes);
  }

  async move(to: File, options?: { overwrite?: boolean }): Promise<void> {
    const bytes = await this.bytes();
    to.create(options);
    disk.files.set(to.uri, [bytes]);
    this.delete();
    this.uri = to.uri;
  }

  delete(): void {
    if (!disk.files.delete(this.uri)) {
      throw new Error(`Unable to delete: ${this.uri} does not exist`);
    }
  }
}

export const Paths = {
  document: new Directory(DOCUMENTS),
  cache: new Directory(CACHE),
  basename: posix.basename,
};
