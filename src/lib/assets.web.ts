import { Asset } from 'expo-asset';

import { blobAt } from './blobs';

export async function assetDataUri(asset: number | string, mimeType: string): Promise<string> {
  const blob = await blobAt(Asset.fromModule(asset).uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(new Blob([blob], { type: mimeType }));
  });
}
