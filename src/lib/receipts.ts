import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { COLORS } from '@/constants/colors';

import { StorageFullError } from './errors';
import { bytesAt, discardTemporary, sizeAt } from './files';

export { openPdf } from './share';
export { discardTemporary };

export interface ReceiptDraft {
  uri: string;
  mimeType: 'image/jpeg' | 'application/pdf';
  bytes: number;
}

interface Size {
  width: number;
  height: number;
}

/** The system's picker needs no permission. */
export async function pickPhoto(): Promise<string | null> {
  // At quality 1 the file is copied as it is, HEIC included, so it is compressed only once.
  const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'], quality: 1 });
  return assets?.[0]?.uri ?? null;
}

export async function pickPdf(): Promise<{ uri: string; bytes: number } | null> {
  const { assets } = await getDocumentAsync({
    type: 'application/pdf',
    copyToCacheDirectory: true,
    base64: false,
  });
  const uri = assets?.[0]?.uri;
  // Measured, because a cloud provider may report no size.
  return uri ? { uri, bytes: await sizeAt(uri) } : null;
}

export const readStart = (uri: string, length: number): Promise<Uint8Array> =>
  bytesAt(uri, 0, length);

function fitWithin({ width, height }: Size, longEdge: number): Size {
  const scale = Math.min(1, longEdge / Math.max(width, height));
  const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
  return { width: scaled(width), height: scaled(height) };
}

async function saveJpeg(uri: string, longEdge: number, quality: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let upright: ImageRef | undefined;
  let shrunk: ImageRef | undefined;
  try {
    // Decoding applies the EXIF rotation, so only now is it known which edge is the long one.
    upright = await context.renderAsync().catch((cause: unknown) => {
      throw new Error('The image could not be read.', { cause });
    });
    const size = fitWithin(upright, longEdge);
    if (Math.max(upright.width, upright.height) > longEdge) context.resize(size);
    // JPEG has no transparency, and only the web module can put paper behind the image.
    if (Platform.OS === 'web') context.extent({ ...size, backgroundColor: COLORS.light.surface });
    shrunk = await context.renderAsync();
    return (await shrunk.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    // A full-size bitmap is about 50 MB, enough to get a tracking app killed.
    [shrunk, upright, context].forEach((held) => held?.release());
  }
}

async function isWholeJpeg({ uri, bytes }: ReceiptDraft): Promise<boolean> {
  const [marker, endOfImage] = await bytesAt(uri, Math.max(0, bytes - 2), 2);
  return marker === 0xff && endOfImage === 0xd9;
}

export async function shrinkPhoto(
  uri: string,
  longEdge: number,
  quality: number,
): Promise<ReceiptDraft> {
  const saved = await saveJpeg(uri, longEdge, quality);
  const draft: ReceiptDraft = { uri: saved, mimeType: 'image/jpeg', bytes: await sizeAt(saved) };
  if (await isWholeJpeg(draft)) return draft;
  // On Android the module ignores a failed write and hands back as much as fitted.
  await discardTemporary(saved);
  throw new StorageFullError();
}
