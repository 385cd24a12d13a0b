// A pretend photo has no pixels: it is its own description, between JPEG's start and end markers.
import { disk, newCacheUri } from './disk';
import { system } from './react-native';
import { lasting } from './state';

export const SaveFormat = { JPEG: 'jpeg' };

interface Size {
  width: number;
  height: number;
}

interface Photo extends Size {
  /** Stored on its side, with EXIF that says to turn it. */
  sideways?: boolean;
  quality?: number;
}

export const photos = lasting('photos', () => ({
  /** Decoded bitmaps that have not been released. */
  inMemory: 0,
  make: (photo: Photo): Uint8Array =>
    Uint8Array.of(0xff, 0xd8, ...Buffer.from(JSON.stringify(photo)), 0xff, 0xd9),
  describe: (bytes: Uint8Array): Photo => JSON.parse(Buffer.from(bytes.slice(2, -2)).toString()),
}));

class ImageRef {
  constructor(
    readonly width: number,
    readonly height: number,
  ) {
    photos.inMemory += 1;
  }

  async saveAsync({ compress }: { compress: number }): Promise<Size & { uri: string }> {
    const { width, height } = this;
    const uri = newCacheUri('ImageManipulator', 'jpg');
    try {
      disk.put(uri, photos.make({ width, height, quality: compress }));
    } catch (error) {
      // iOS writes all or nothing. Android ignores the failure.
      if (system.os === 'ios') {
        disk.files.delete(uri);
        throw error;
      }
    }
    return { uri, width, height };
  }

  release(): void {
    photos.inMemory -= 1;
  }
}

class Context {
  private size: Size | null = null;

  constructor(private readonly uri: string) {}

  resize(size: Size): this {
    this.size = size;
    return this;
  }

  async renderAsync(): Promise<ImageRef> {
    const { width, height, sideways } = photos.describe(disk.read(this.uri));
    if (this.size) return new ImageRef(this.size.width, this.size.height);
    return sideways ? new ImageRef(height, width) : new ImageRef(width, height);
  }

  release(): void {}
}

export const ImageManipulator = { manipulate: (uri: string): Context => new Context(uri) };
