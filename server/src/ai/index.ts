export type { ModelServer } from './connection';
export { createImageServerIllustrator } from './illustrator';
export { createModelPhotoReader } from './photo-reader';
export { createModelReceiptReader } from './receipt-reader';
export { createModelRecipeWriter } from './recipe-writer';
