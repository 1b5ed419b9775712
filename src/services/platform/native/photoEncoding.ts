import type { Image } from 'react-native-nitro-image';
import type { LocalFile } from '../types';
import { convertPathToUri, prepareUniqueCachePath } from './fileCache';

/** Together they aim at a legible page of about 300 KB. */
export const MAX_PHOTO_SIDE_PX = 1600;
export const PHOTO_QUALITY = 0.7;

export const PHOTO_METADATA = { name: 'photo.jpg', contentType: 'image/jpeg' };

/** Scales image down, writes it to the cache as a JPEG, and frees its native memory. */
export async function saveAsJpeg(image: Image): Promise<LocalFile> {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(image.width, image.height));
  const scaledImage = await image.resizeAsync(
    Math.round(image.width * scale),
    Math.round(image.height * scale),
  );
  try {
    const path = await prepareUniqueCachePath(PHOTO_METADATA.name);
    await scaledImage.saveToFileAsync(path, 'jpg', PHOTO_QUALITY * 100);
    return { ...PHOTO_METADATA, uri: convertPathToUri(path) };
  } finally {
    scaledImage.dispose();
    image.dispose();
  }
}
