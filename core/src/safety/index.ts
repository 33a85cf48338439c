export type { CheckedRecipe } from './checked-recipe';
export { findConflicts, findNameConflicts, hasAllergy } from './conflicts';
export { findUnrecognised, isRecognised } from './recognition';
export * from './restrictions';
