import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** A bundled file inline, since the web view that prints can't reach the app's own files. */
export async function assetDataUri(asset: number | string, mimeType: string): Promise<string> {
  const { name, type, hash, uri } = Asset.fromModule(asset);
  // In a release this only copies out of the app. The shared Asset would remember an earlier copy,
  // which Android may have cleared from the cache since; a new one checks.
  const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
  return `data:${mimeType};base64,${await new File(localUri ?? uri).base64()}`;
}
