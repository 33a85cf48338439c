import sharp from 'sharp';
import { composeSvg } from './compose';
import type { IllustratedRecipe } from './dish';

/** A 900 by 600 JPEG of the dish from above, centred and always the same for the same recipe. */
export async function illustrate(recipe: IllustratedRecipe): Promise<Buffer> {
  return sharp(Buffer.from(composeSvg(recipe)))
    .jpeg({ quality: 84, chromaSubsampling: '4:4:4' })
    .toBuffer();
}
