import { foldText, type LeftOut } from '@zestover/core';
import { conflictName } from './account';
import { capitalised, counted, listed, shortened } from './formats';

export const cookWords = {
  overline: 'Use it up',
  title: "What's for dinner?",
  week: { title: 'Weekly menu', detail: 'Seven dinners that empty your fridge', action: 'See the week' },
  urgent: (count: number) =>
    count > 0 ? `Two recipes from ${counted(count, 'item')} due soon` : 'All fresh for now',
  tonight: 'On the menu tonight',
  kitchen: 'Your kitchen',
  picker: { title: 'Pick ingredients', detail: 'Choose what you fancy and get two recipes' },
  favourites: 'Favourites',
  saved: (count: number) => `${count} saved`,
  toBuy: (count: number) => `${count} to buy`,
  recent: 'Recent recipes',
  noRecent: 'Recipes that you ask for will stay here.',
  noFavourites: 'Tap the heart on a recipe to keep it here.',
};

export const pickerWords = {
  search: 'Search any food',
  useTyped: (name: string) => `Add “${name}”`,
  fromFridge: 'From your fridge',
  emptyFridge: 'Search above for what you have at home.',
  cook: (count: number) => (count > 0 ? `Find recipes (${count})` : 'Find recipes'),
  saveToFridge: 'Save to fridge',
  tooMany: (most: number) => `Choose at most ${most} ingredients.`,
};

const LEFT_OUT_REASONS = {
  conflict: 'Ruled out',
  unrecognised: "Unknown to us, so we can't check for allergens",
  'not-food': 'Not food',
  'past-date': 'Past the date',
  unused: "Didn't fit these two dishes",
};

export const resultWords = {
  title: 'Two ideas',
  writing: 'Writing two recipes…',
  otherIdeas: 'Two other ideas',
  editIngredients: 'Edit ingredients',
  leftOut: 'Left out',
  withLetIn: (names: string[]) =>
    `New ideas with ${names.length > 1 ? `these ${names.length} foods` : shortened(listed(names))}`,
  eatAsTheyAre: 'Leftovers to eat as they are',
  reasons(foods: LeftOut[]) {
    const reasonFor = ({ reason, restriction }: LeftOut) =>
      LEFT_OUT_REASONS[reason] + (restriction ? ` (${conflictName(restriction)})` : '');
    const namesUnder = (reason: string) =>
      foods.filter((food) => reasonFor(food) === reason).map(({ name }) => name);
    return [...new Set(foods.map(reasonFor))]
      .map((reason) => `${reason}: ${namesUnder(reason).join(', ')}.`)
      .join('\n');
  },
};

export const recipeWords = {
  title: 'Recipe',
  minutes: (minutes: number) => `${minutes} min`,
  servings: (count: number) => counted(count, 'serving'),
  cookingFor: (count: number) => `Cook for ${count}`,
  rescaled: (count: number) => `Written for ${count}, so check the times and amounts in the steps.`,
  kcal: (kcal: number) => `${kcal} kcal`,
  proImage: 'Pictures with PRO',
  have: 'You have',
  toAdd: 'To add',
  /** Points to the pack when it goes by another name: "Macaroni (Pipe rigate)". */
  ingredient(name: string, itemName = name) {
    const isAlike = foldText(itemName).includes(foldText(name).replace(/e?s$/, ''));
    return capitalised(isAlike ? name : `${name} (${itemName})`);
  },
  more: (name: string) => `more ${name}`,
  nothing: 'Nothing',
  basics: 'Cupboard basics',
  plusBasics: 'cupboard basics',
  steps: 'Steps',
  nutrition: 'Per serving',
  macros: { proteinG: 'Protein', carbsG: 'Carbs', fatG: 'Fat' },
  kcalUnit: 'kcal',
  uncounted: (names: string[]) => `Not counted: ${listed(names)}.`,
  checkLabels: 'We check ingredient names, not brands or traces. Always read the labels on what you use.',
  conflict: 'Conflicts with your diet or allergies',
  conflictLines(conflicts: { restriction: string; text: string }[]) {
    const reasonsFor = (food: string) =>
      conflicts.filter(({ text }) => text === food).map(({ restriction }) => conflictName(restriction));
    return [...new Set(conflicts.map(({ text }) => text))]
      .map((food) => `${capitalised(food)} (${reasonsFor(food).join(', ')})`)
      .join('\n');
  },
  unchecked: 'Not checked for allergens',
  uncheckedLines: (names: string[]) => `We don't recognise ${listed(names)}.`,
  thawFirst: (names: string[]) => `Thaw first: ${listed(names)}.`,
  checkFirst: (names: string[]) => `Past the estimated date, so look and smell first: ${listed(names)}.`,
  mayHave: 'You may have this already',
  favourite: 'Favourite',
  share: 'Share',
  shareMessage: (title: string, url: string) => `${title}, a recipe from my Zestover kitchen: ${url}`,
};

export const cookedWords = {
  cooked: 'Cooked',
  adjust: 'Adjust amounts',
  adjustTitle: 'What did you use?',
  anyway: 'Cooked anyway',
  again: {
    title: 'Cooked it again?',
    message: 'You have already cooked this today. Its ingredients will come out of your fridge once more.',
    confirm: 'Cooked again',
  },
  title: 'Enjoy your meal!',
  savedNothing: 'Nothing came out of your fridge list, so your impact stays as it is.',
  openPacks: 'Mark as opened',
  leftovers: 'Any leftovers?',
  leftoverServings: 'Leftover servings',
  saveLeftovers: 'Save leftovers',
  leftoversSaved: 'Leftovers are in your fridge for 3 days',
  seeImpact: 'See my impact',
};
