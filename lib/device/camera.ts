import { randomUUID } from 'expo-crypto';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import { LIMITS } from '@/domain/limits';
import type { PhotoResult } from '@/lib/services/device';

/** Tried in order until the JPEG fits the size limit. */
const ENCODINGS = [
  { width: 1024, compress: 0.6 },
  { width: 800, compress: 0.4 },
  { width: 480, compress: 0.3 },
];
const BYTES_PER_BASE64_CHARACTER = 3 / 4;

async function encodeJpeg(
  asset: ImagePicker.ImagePickerAsset,
  { width, compress }: (typeof ENCODINGS)[number],
): Promise<string | undefined> {
  const context = ImageManipulator.manipulate(asset.uri);
  // `asset.width` is 0 if the system did not report it.
  const image = await context.resize({ width: Math.min(width, asset.width || width) }).renderAsync();
  const { base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
  // The native bitmaps would otherwise stay in memory until the next garbage collection.
  context.release();
  image.release();
  return base64;
}

async function encodeWithinSizeLimit(asset: ImagePicker.ImagePickerAsset): Promise<string> {
  for (const encoding of ENCODINGS) {
    const base64 = await encodeJpeg(asset, encoding);
    if (base64 && base64.length * BYTES_PER_BASE64_CHARACTER <= LIMITS.photoBytes) return base64;
  }
  throw new Error(`JPEG exceeds photoBytes=${LIMITS.photoBytes} at the lowest quality`);
}

/** Opens the camera, resizes the photo and passes it to `writeFile` under a unique file name. */
export async function capturePhoto(
  writeFile: (fileName: string, base64: string) => Promise<void> | void,
): Promise<PhotoResult> {
  const permission = await ImagePicker.requestCameraPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  const { assets } = await ImagePicker.launchCameraAsync({ mediaTypes: 'images' });
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const fileName = `${randomUUID()}.jpg`;
  await writeFile(fileName, await encodeWithinSizeLimit(asset));
  return { status: 'saved', fileName };
}
