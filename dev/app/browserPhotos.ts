import { capturePhoto } from '@/lib/device/camera';
import type { PhotoResult, PhotoService } from '@/lib/services/device';

// The Cache API survives a reload and, unlike localStorage, has room for a day of photos.
function openPhotoCache(): Promise<Cache> {
  return caches.open('photos');
}

function getPhotoUrl(fileName: string): string {
  return `/photos/${fileName}`;
}

async function writePhoto(fileName: string, base64: string): Promise<void> {
  const cache = await openPhotoCache();
  await cache.put(getPhotoUrl(fileName), new Response(base64));
}

export const browserPhotos: PhotoService = {
  takePhoto(): Promise<PhotoResult> {
    return capturePhoto(writePhoto);
  },

  async readBase64(fileName: string): Promise<string | null> {
    const cache = await openPhotoCache();
    const response = await cache.match(getPhotoUrl(fileName));
    return response ? response.text() : null;
  },

  async deletePhoto(fileName: string): Promise<void> {
    const cache = await openPhotoCache();
    await cache.delete(getPhotoUrl(fileName));
  },
};
