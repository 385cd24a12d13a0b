import { Image } from 'expo-image';
import type { ReactNode } from 'react';

/** Fills its parent. It isn't cached on disk, where a copy would outlive Delete all data. */
export const ReceiptImage = ({
  uri,
  fit = 'contain',
}: {
  uri: string;
  fit?: 'contain' | 'cover';
}): ReactNode => (
  <Image
    // Otherwise a replaced receipt stays in sight until the new one has loaded.
    key={uri}
    source={{ uri }}
    accessibilityLabel="Receipt photo"
    contentFit={fit}
    cachePolicy="memory"
    allowDownscaling={fit === 'cover'}
    style={{ width: '100%', height: '100%' }}
  />
);
