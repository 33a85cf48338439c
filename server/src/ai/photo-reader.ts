import type { FoodPhotoReader } from '../parts/photo-readers';
import { chatWith } from './chat';
import type { ModelServer } from './connection';
import { DISH_TASK } from './dish-task';
import { FRIDGE_TASK } from './fridge-task';
import { dishSeen, ingredientsSeen } from './sightings';

/** A model's time grows with the photo. A fridge holds small things, and a plate a few large ones. */
const FRIDGE_PIXELS = 800_000;
const DISH_PIXELS = 300_000;

export function createModelPhotoReader(server: ModelServer): FoodPhotoReader {
  const ask = chatWith(server);
  return {
    async readFridge(photo, signal) {
      return ingredientsSeen(await ask(FRIDGE_TASK, { jpeg: await photo.toJpeg(FRIDGE_PIXELS) }, signal));
    },
    async readDish(photo, signal) {
      return dishSeen(await ask(DISH_TASK, { jpeg: await photo.toJpeg(DISH_PIXELS) }, signal));
    },
  };
}
