export type { CheckedRecipe } from './checked-recipe';
export { findConflicts, findNameConflicts, hasAllergy } from './conflicts';
export { isRecognised } from './recognition';
export * from './restrictions';
export { findUnrecognised } from './unrecognised';
