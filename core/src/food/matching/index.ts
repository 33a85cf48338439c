export { FOODS } from '../catalogue';
export { findFood, findFoods, isHouseholdGood } from './find-food';
export { foodById, isKindOf } from './kinds';
export { findFoodsInProse } from './prose';
export { matchesSearch, searchFoods } from './search';
