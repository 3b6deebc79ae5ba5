import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { LIMITS } from '@/domain/limits';
import { deviceFiles } from '@/lib/device/files';
import { devicePhotos } from '@/lib/device/photos';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function writeCacheFile(name, text) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(text);
  return file.uri;
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

/** The encoder returns `encodedImages` in turn. */
function takePhoto(...encodedImages) {
  const saveAsync = async () => ({ base64: encodedImages.shift() });
  ImageManipulator.manipulate.mockReturnValue({
    resize: () => ({ renderAsync: async () => ({ saveAsync, release: jest.fn() }) }),
    release: jest.fn(),
  });
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///camera.jpg', width: 4032 }] });
  return devicePhotos.takePhoto();
}

test('a CSV is shared under its name, replacing an earlier one', async () => {
  await deviceFiles.shareCsv('spending.csv', 'earlier content');
  await deviceFiles.shareCsv('spending.csv', 'Nguyễn,38.5');

  expect(getSharedFile().name).toBe('spending.csv');
  expect(await getSharedFile().text()).toBe('Nguyễn,38.5');
});

test('a page is printed and shared under its name', async () => {
  printToFileAsync.mockImplementation(async ({ html }) => ({
    uri: writeCacheFile('print-1.pdf', `PDF of ${html}`),
  }));

  await deviceFiles.sharePdf('tax-invoice.pdf', '<h1>Tax invoice</h1>');

  expect(getSharedFile().name).toBe('tax-invoice.pdf');
  expect(await getSharedFile().text()).toBe('PDF of <h1>Tax invoice</h1>');
});

test('a picked file is read as text', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ name: 'car-parks.csv', uri: writeCacheFile('picked', 'name,lat,lng') }],
  });

  expect(await deviceFiles.pickTextFile()).toEqual({ name: 'car-parks.csv', text: 'name,lat,lng' });
});

test('a photo over the size limit is encoded again, and saved in the documents directory', async () => {
  const [oversized, withinLimit] = [LIMITS.photoBytes + 3, LIMITS.photoBytes].map((byteCount) =>
    Buffer.alloc(byteCount).toString('base64'),
  );

  const { fileName } = await takePhoto(oversized, withinLimit);

  expect(new File(Paths.document, 'photos', fileName).size).toBe(LIMITS.photoBytes);
});

test('a photo reads back until it is deleted', async () => {
  const { fileName } = await takePhoto('/9j/4AAQ');
  expect(await devicePhotos.readBase64(fileName)).toBe('/9j/4AAQ');

  await devicePhotos.deletePhoto(fileName);

  expect(await devicePhotos.readBase64(fileName)).toBeNull();
});
