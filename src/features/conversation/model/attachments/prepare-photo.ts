import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import { MAX_PHOTO_BYTES, type PreparedFile, type Rejection } from './attachment-rules';

/** Providers scale larger images down to about this size before a model reads them. */
const MAX_EDGE_PIXELS = 1568;
/** Keeps an image's base64 under Anthropic's limit of 5 MB. */
const MAX_PNG_BYTES = 3 * 1024 * 1024;
const JPEG_QUALITY = 0.85;

/** These can be transparent, and JPEG would turn their background black. */
const LOSSLESS_MEDIA_TYPES = ['image/png', 'image/gif', 'image/webp'];

interface Photo {
  name: string;
  uri: string;
  mediaType: string;
  size: number;
}

async function renderScaledImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    const original = await context.renderAsync();
    const { width, height } = original;
    const scale = MAX_EDGE_PIXELS / Math.max(width, height);
    if (scale >= 1) return original;
    original.release();
    const scaleEdge = (pixels: number) => Math.max(1, Math.round(pixels * scale));
    return await context
      .resize({ width: scaleEdge(width), height: scaleEdge(height) })
      .renderAsync();
  } finally {
    context.release();
  }
}

async function encodeImage(
  image: ImageRef,
  format: SaveFormat,
  name: string,
): Promise<PreparedFile> {
  const { base64 = '' } = await image.saveAsync({ format, compress: JPEG_QUALITY, base64: true });
  const extension = format === SaveFormat.PNG ? 'png' : 'jpg';
  return {
    name: `${name.replace(/\.\w+$/, '')}.${extension}`,
    mediaType: `image/${format}`,
    bytes: toByteArray(base64),
  };
}

/** Re-encodes the pixels of `photo`, even if it is small, which drops its location and other EXIF. */
export async function preparePhoto(photo: Photo): Promise<PreparedFile | Rejection> {
  const { name, uri, mediaType, size } = photo;
  if (size > MAX_PHOTO_BYTES) return { name, reason: 'tooLarge', limitBytes: MAX_PHOTO_BYTES };
  const image = await renderScaledImage(uri).catch(() => null);
  if (!image) return { name, reason: 'corrupt' };
  try {
    if (LOSSLESS_MEDIA_TYPES.includes(mediaType)) {
      const png = await encodeImage(image, SaveFormat.PNG, name);
      if (png.bytes.length <= MAX_PNG_BYTES) return png;
    }
    return await encodeImage(image, SaveFormat.JPEG, name);
  } finally {
    image.release();
  }
}
