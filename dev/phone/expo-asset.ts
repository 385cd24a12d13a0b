// As in an Android release, where an asset is a resource until it is copied to the cache.
import { CACHE, disk } from './disk';

const known = new Map<number | string, Asset>();

export class Asset {
  readonly uri: string;
  localUri: string | null = null;
  downloaded = false;

  constructor({ uri }: { uri: string }) {
    this.uri = uri;
  }

  static fromModule(id: number | string): Asset {
    const asset = known.get(id) ?? new Asset({ uri: `asset_${encodeURIComponent(id)}` });
    known.set(id, asset);
    return asset;
  }

  /** A pretend asset holds its own name. */
  async downloadAsync(): Promise<this> {
    this.localUri ??= disk.put(`${CACHE}ExponentAsset-${this.uri}`, this.uri);
    this.downloaded = true;
    return this;
  }
}
