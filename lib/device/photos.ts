import { File, Paths } from 'expo-file-system';

import { capturePhoto } from '@/lib/device/camera';
import type { PhotoResult, PhotoService } from '@/lib/services/device';

function getPhotoFile(fileName: string): File {
  return new File(Paths.document, 'photos', fileName);
}

function writePhotoFile(fileName: string, base64: string): void {
  const file = getPhotoFile(fileName);
  file.create({ intermediates: true });
  file.write(base64, { encoding: 'base64' });
}

export const devicePhotos: PhotoService = {
  takePhoto(): Promise<PhotoResult> {
    return capturePhoto(writePhotoFile);
  },

  async readBase64(fileName: string): Promise<string | null> {
    const file = getPhotoFile(fileName);
    return file.exists ? file.base64() : null;
  },

  async deletePhoto(fileName: string): Promise<void> {
    const file = getPhotoFile(fileName);
    if (file.exists) file.delete();
  },
};
