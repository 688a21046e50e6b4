import { createHash } from 'node:crypto';
import { defineRoute } from '@afterglow/core/api/route';
import { z } from 'zod';
import { handle } from './http/handler';
import type { MediaStore } from './media-store/media-store';
import { orNotFound, Refusal } from './refusal';

const MAX_PIXELS = 50_000_000;

const keyOf = (name: string) => `images/${name}`;

/**
 * Re-encodes a picture to fit the box and stores it under a name made from its content,
 * so phones may cache it for good and never receive a stranger's bytes.
 */
export async function storeImage(
  media: MediaStore,
  picture: Buffer,
  box: { width: number; height: number },
): Promise<string> {
  const { default: sharp } = await import('sharp');
  const encoded = await sharp(picture, { limitInputPixels: MAX_PIXELS, autoOrient: true })
    .resize({ ...box, fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 84, effort: 2 })
    .toBuffer()
    .catch((error: Error) => {
      throw new Refusal('invalid_request', `The picture cannot be read: ${error.message}`);
    });
  return storeWebp(media, encoded);
}

/** Stores a WebP file of our own making as it is. */
export async function storeWebp(media: MediaStore, encoded: Buffer): Promise<string> {
  const name = `${createHash('sha256').update(encoded).digest('hex').slice(0, 32)}.webp`;
  await media.put(keyOf(name), encoded);
  return name;
}

/** A stored image as a square PNG of about a kilobyte. */
export async function readThumbnail(media: MediaStore, name: string, pixels: number) {
  const image = await media.read(keyOf(name));
  if (!image) return undefined;
  const { default: sharp } = await import('sharp');
  return sharp(image)
    .resize(pixels, pixels, { fit: 'contain', background: 'transparent' })
    .png({ colours: 16, dither: 0 })
    .toBuffer();
}

export const imageUrl = (name: string | null) => (name ? `/${keyOf(name)}` : '');

const getImage = defineRoute({
  method: 'get',
  path: '/images/{name}',
  summary: 'A logo, poster or backdrop',
  access: 'anyone',
  params: z.object({ name: z.string().regex(/^[0-9a-f]{32}\.webp$/) }),
  statuses: [[200, 'A WebP image']],
  refusals: ['not_found'],
});

export const imageRoute = (media: MediaStore) =>
  handle(getImage, async ({ params, response }) => {
    const image = orNotFound(await media.read(keyOf(params.name)), 'image');
    response.type('webp').set('Cache-Control', 'public, max-age=31536000, immutable').send(image);
  });
