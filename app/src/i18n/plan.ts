import {
  amountBought,
  findFood,
  isCupboardBasic,
  packToBuy,
  type Aisle,
  type FridgeItem,
  type ShoppingItem,
} from '@zestover/core';
import { amountText, counted, listed, shortened } from './formats';

/** A till's "Lemon and lime mixed net" would garble a sentence. */
function inSentence({ name, leftoverOf }: FridgeItem): string {
  const food = leftoverOf ? undefined : findFood(name);
  return food?.plural ?? food?.name ?? name;
}

export const weekWords = {
  title: 'Weekly menu',
  hero: 'Your week of dinners',
  heroDetail: 'What expires first is cooked first.',
  planning: 'Planning your week…',
  progress: (ready: number, days: number) => `${ready} of ${days} dinners planned`,
  today: 'Today',
  earlier: 'Earlier this week',
  rescues: (items: FridgeItem[]) => `Rescues ${listed([...new Set(items.map(inSentence))], 3)}`,
  gone: (names: string[]) => `You are now short of ${listed(names, 3)}`,
  thawForTomorrow: (names: string[]) => `Thaw for tomorrow: ${listed(names)}.`,
  cooked: 'Cooked',
  unplanned: 'Not planned yet',
  redo: (weekday: string) => `Another dinner for ${weekday}`,
  fillRest: 'Plan the other days',
  plan: 'Plan my week',
  locked: 'Seven dinners built around your fridge, with their shopping list, come with Pro.',
  startAgain: 'Start a new week',
  startAgainQuestion: {
    title: 'Start a new week?',
    message: 'These dinners are replaced by seven new ones from today, and the shopping list follows.',
    confirm: 'New week',
  },
};

export const shoppingWords = {
  title: 'Shopping list',
  addField: 'Add to the list',
  example: 'Flour 500 g',
  empty: 'Nothing to buy. Add something above, or let the weekly menu fill this list.',
  share: 'Share the list',
  locked: 'With Pro, your weekly menu writes this list for you, aisle by aisle.',
  amount(row: ShoppingItem) {
    if (!packToBuy(row)) return amountText(amountBought(row));
    if (isCupboardBasic(row.name)) return "if you're out";
    return row.aisle === 'spices' ? '1 pack' : `1 pack, for ${amountText(row)}`;
  },
  deleteRow: (name: string) => `Delete ${name}`,
  deleted: (name: string) => `${shortened(name)} deleted`,
  unpack: (count: number) => `Move ${count > 0 ? counted(count, 'item') : 'ticked items'} to the fridge`,
  aisles: {
    produce: 'Fruit and vegetables',
    bakery: 'Bakery',
    meat: 'Meat',
    fish: 'Fish',
    dairy: 'Dairy and eggs',
    chilled: 'Chilled',
    grains: 'Pasta, rice and grains',
    tins: 'Tins and jars',
    condiments: 'Oils and sauces',
    spices: 'Herbs and spices',
    baking: 'Baking',
    snacks: 'Snacks',
    drinks: 'Drinks',
    frozen: 'Frozen',
    household: 'Household',
    other: 'Other',
  } satisfies Record<Aisle, string>,
};
