import decodeHeic from 'heic-decode';
import sharp from 'sharp';
import { LIMITS } from '@zestover/core';
import { workOnPhotos } from './photo-work';

async function toJpeg(buffer: Buffer): Promise<Buffer | null> {
  const images = await decodeHeic.all({ buffer });
  try {
    const [image] = images;
    if (!image || image.width * image.height > LIMITS.photoPixels) return null;
    const { width, height, data } = await image.decode();
    return await sharp(data, { raw: { width, height, channels: 4 } })
      .flatten({ background: 'white' })
      .jpeg({ quality: 95 })
      .toBuffer();
  } finally {
    images.dispose();
  }
}

workOnPhotos((heic) => toJpeg(heic).catch(() => null));
