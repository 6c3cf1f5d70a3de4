import { MAX_IMAGE_MEGABYTES } from '@wellmet/contract/images';
import express, { type RequestHandler } from 'express';
import sharp, { type ResizeOptions } from 'sharp';
import { Refusal } from '../http/errors.ts';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 50;

export interface EncodedImage {
  webp: Buffer;
  width: number;
  height: number;
}

/** Reads a request whose body is the image's bytes. */
export const imageBody: RequestHandler = express.raw({
  type: () => true,
  limit: `${MAX_IMAGE_MEGABYTES}mb`,
});

function refuseAsNoImage(): never {
  throw new Refusal('not-an-image');
}

/** Draws an upload afresh, upright and within `size`, which leaves its metadata behind. */
export async function reencode(body: unknown, size: ResizeOptions): Promise<EncodedImage> {
  if (!Buffer.isBuffer(body) || body.length === 0) refuseAsNoImage();

  const image = sharp(body, { limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseAsNoImage);
  if (!FORMATS.includes(format)) refuseAsNoImage();
  if (width * height > MAX_MEGAPIXELS * 1_000_000) {
    throw new Refusal('too-large', `That image has more than ${MAX_MEGAPIXELS} megapixels.`);
  }

  const { data, info } = await image
    .autoOrient()
    .resize({ withoutEnlargement: true, ...size })
    .webp({ quality: 85 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseAsNoImage);
  return { webp: data, width: info.width, height: info.height };
}
