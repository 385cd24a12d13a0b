import { disk } from '../../dev/phone';
import { assetDataUri } from './assets';

test('an asset is inlined, also after the system has cleared the cache', async () => {
  const expected = `data:font/ttf;base64,${btoa('asset_7')}`;
  expect(await assetDataUri(7, 'font/ttf')).toBe(expected);
  disk.reset();
  expect(await assetDataUri(7, 'font/ttf')).toBe(expected);
});
