import { LIMITS } from '@zestover/core';
import sharp from 'sharp';
import type { RecipeIllustrator } from '../parts/recipe-illustrator';
import { connectTo, refuseOnFailure, type ModelServer } from './connection';

const SIZE = '768x512';
const LONGEST_SIDE = 1024;
const INGREDIENTS_SHOWN = 6;

/** Image servers read `|`, `<…>` and brackets in a prompt as commands. */
function wordsOnly(text: string): string {
  return text.replace(/[^\p{L}\p{M}\p{N}'’]+/gu, ' ').trim();
}

function promptFor({ title, ingredients }: Parameters<RecipeIllustrator>[0]): string {
  const foods = ingredients.slice(0, INGREDIENTS_SHOWN).map(({ name }) => wordsOnly(name));
  return `Food photograph of ${wordsOnly(title)}, made with ${foods.join(', ')}. One home-cooked serving on a kitchen table, seen from slightly above, in soft daylight.`;
}

export function createImageServerIllustrator(server: ModelServer): RecipeIllustrator {
  const client = connectTo(server);
  return (recipe, signal) =>
    refuseOnFailure(signal, async () => {
      const { data } = await client.images.generate(
        { model: server.model, prompt: promptFor(recipe), n: 1, size: SIZE, response_format: 'b64_json' },
        { signal },
      );
      const encoded = data?.[0]?.b64_json;
      if (!encoded) throw new Error('The answer held no image.');
      return sharp(Buffer.from(encoded, 'base64'), { limitInputPixels: LIMITS.photoPixels })
        .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ mozjpeg: true })
        .toBuffer();
    });
}
