import { screen } from '@testing-library/react-native';

import { camera, disk, photos, pickers, shareSheet, system } from '../../dev/phone';
import { fillFuel, openWithTruck, see, tap } from './support/driver';
import { load, settle } from './support/launch';

const receiptFiles = () => disk.list().filter((uri) => /\.(jpg|pdf|part)$/.test(uri));
const libraryPhoto = () => photos.make({ width: 4000, height: 3000 });

beforeEach(async () => {
  await openWithTruck();
  await tap('Add fuel');
});

test('the camera is explained, keeps its torch for a retake, and leaves one small photo', async () => {
  camera.access = 'undetermined';
  await tap('Camera');
  see('Photograph your receipts');
  expect(camera.access).toBe('undetermined');

  await tap('Continue', 'Turn torch on');
  expect(camera.torchOn).toBe(true);
  await tap('Take photo');
  expect(camera.torchOn).toBe(false);
  await tap('Retake');
  expect([camera.torchOn, receiptFiles()]).toEqual([true, []]);

  await tap('Take photo', 'Use photo');
  await fillFuel();
  await tap('Save');
  expect(receiptFiles()).toEqual([expect.stringContaining('/documents/')]);
  const [kept] = receiptFiles();
  expect(photos.describe(disk.read(kept))).toEqual({ width: 1200, height: 1600, quality: 0.7 });

  await tap('Fuel', /100\.000 gal/, 'View receipt', 'Zoom in');
  expect(screen.getByLabelText('Receipt photo').props.source).toMatchObject([{ uri: kept }]);
});

test.each([
  ['denied', { access: 'denied' }],
  ['broken', { works: false }],
])('a %s camera offers settings and the photo library', async (_, fault) => {
  Object.assign(camera, fault);
  await tap('Camera', 'Open settings');
  expect(system.settingsOpened).toEqual(['app']);

  pickers.photos.push(libraryPhoto());
  await tap('Camera', 'Choose photo');
  see('Photo attached');
});

test('a closed camera, a replaced receipt and an abandoned form leave no file', async () => {
  await tap('Camera', 'Take photo', 'Close');
  expect(receiptFiles()).toEqual([]);

  pickers.documents.push('%PDF-1.4 receipt');
  await tap('Camera', 'Take photo', 'Use photo', 'Replace', /PDF/, 'View receipt');
  expect(receiptFiles()).toEqual([shareSheet.shared[0].uri]);

  await tap('Back', 'Discard');
  see('Quarter readiness');
  expect(receiptFiles()).toEqual([]);
});

test('a photo that is ready only after the form was left is thrown away', async () => {
  let finishPicking;
  jest
    .spyOn(load('../../../dev/phone/expo-image-picker'), 'launchImageLibraryAsync')
    .mockReturnValue(new Promise((resolve) => (finishPicking = resolve)));
  await tap('Photos', 'Back');

  const uri = disk.put('file:///cache/ImagePicker/late.jpg', libraryPhoto());
  await settle(() => finishPicking({ assets: [{ uri }] }));
  expect(receiptFiles()).toEqual([]);
});
