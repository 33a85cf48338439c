export { scoreDish } from './dish-score';
export { nutriScore } from './nutri-score';
export { nutritionPerServing } from './serving';
