import { counted } from './formats';

export const impactWords = {
  overline: 'Saved from the bin',
  title: 'Your impact',
  meals: (count: number) => `${counted(count, 'meal')} cooked`,
  measures: { savedKg: 'Food saved', savedEur: 'Money saved', savedCo2Kg: 'CO₂ avoided' },
  shortMeasures: { savedKg: 'Kilos', savedEur: 'Euros', savedCo2Kg: 'CO₂ kg' },
  monthly: 'Month by month',
  chartMeasure: 'Chart measure',
  firstMeal: 'Cook something from your fridge to start the count.',
  findRecipe: 'Find a recipe',
  wasted: 'Thrown away',
  wastedTotal: (kg: string, money: string) => `${kg}, worth ${money}`,
  nothingWasted: 'Nothing so far. Keep it up!',
  times: (count: number) => ['once', 'twice'][count - 1] ?? `${count} times`,
  method:
    'Only Cooked adds to your impact; marking food eaten does not. Food without a price counts as €1 per 100 g, and each kilogram as 2.5 kg of CO₂.',
};
