import sharp from 'sharp';
import { LIMITS, Refusal } from '@zestover/core';
import type { Photo } from '../parts/photo-readers';
import { PhotoWorker } from './photo-worker';

// sharp reads many more formats, SVG among them, so the first bytes decide what it gets to see.
const JPEG_PNG_OR_WEBP = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const HEIC = /^.{4}ftyp(hei[cx]|hev[cx]|m[is]f1)/s;

const HEIC_DEADLINE_MS = 15_000;
const THUMBNAIL_PIXELS = 64 * 64;
const LONGEST_JPEG_SIDE = 65_500;

const heicDecoder = new PhotoWorker<Buffer | null>({
  name: 'heic',
  besideUrl: import.meta.url,
  mostWaiting: 8,
  idleMs: 10_000,
});

function refuseAsDamaged(): never {
  throw new Refusal('not-an-image', 'This photo is damaged or incomplete. Take it again or choose another.');
}

function refusePast(limit: string): never {
  throw new Refusal('too-large', `This photo is too large. The limit is ${limit}.`);
}

async function uprightSizeOf(bytes: Buffer) {
  const { autoOrient } = await sharp(bytes, { limitInputPixels: false, failOn: 'none' })
    .metadata()
    .catch(refuseAsDamaged);
  if (autoOrient.width * autoOrient.height > LIMITS.photoPixels) {
    refusePast(`${LIMITS.photoPixels / 1e6} megapixels`);
  }
  return autoOrient;
}

async function heicToJpeg(bytes: Buffer): Promise<Buffer> {
  await uprightSizeOf(bytes);
  const deadline = AbortSignal.timeout(HEIC_DEADLINE_MS);
  const jpeg = await heicDecoder
    .run(async () => bytes, deadline)
    .catch((error: unknown) => {
      throw deadline.aborted ? new Refusal('timeout', 'This photo took too long to open. Try again.') : error;
    });
  return jpeg ?? refuseAsDamaged();
}

export async function openPhoto(bytes: Buffer): Promise<Photo> {
  if (bytes.length > LIMITS.photoBytes) refusePast(`${LIMITS.photoBytes / 2 ** 20} MB`);
  const signature = bytes.toString('latin1', 0, 12);
  if (!HEIC.test(signature) && !JPEG_PNG_OR_WEBP.test(signature)) {
    throw new Refusal('not-an-image', 'This file is not a photo. Use a JPEG, PNG, WebP or HEIC image.');
  }
  const source = HEIC.test(signature) ? await heicToJpeg(bytes) : bytes;
  const { width, height } = await uprightSizeOf(source);

  function toJpeg(maxPixels: number): Promise<Buffer> {
    const scale = Math.min(
      1,
      Math.sqrt(maxPixels / (width * height)),
      LONGEST_JPEG_SIDE / Math.max(width, height),
    );
    const shrink = (side: number) => Math.max(1, Math.floor(side * scale));
    // Some phones write JPEGs that draw harmless warnings, which sharp's default would refuse.
    return sharp(source, { autoOrient: true, failOn: 'error' })
      .resize(shrink(width), shrink(height), { fit: 'fill' })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer()
      .catch(refuseAsDamaged);
  }

  // Only decoding to the end shows that a file was cut short.
  await toJpeg(THUMBNAIL_PIXELS);
  return { toJpeg };
}
