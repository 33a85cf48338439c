import {
  daysBetween,
  inKitchenUnit,
  LIMITS,
  type Category,
  type FridgeItem,
  type MorningAlert,
} from '@zestover/core';
import { amountText, counted, factsText, listed, shortDayText, shortened } from './formats';

const MONTH_DAYS = 30;
/** More names than this would not fit an opened notification. */
const NAMES_IN_ALERT = 25;

const STATES = { opened: 'Opened', frozen: 'Frozen', thawed: 'Thawed', leftovers: 'Leftovers' };

export const categoryWords: Record<Category, string> = {
  dairy: 'Dairy',
  meat: 'Meat',
  fish: 'Fish',
  vegetables: 'Vegetables',
  fruit: 'Fruit',
  bread: 'Bread',
  'dry-goods': 'Dry goods',
  other: 'Other',
};

export const fridgeWords = {
  overline: 'Soonest first',
  title: 'My fridge',
  items: (count?: number) => (count === 1 ? 'Item' : 'Items'),
  dueSoon: 'Due soon',
  finishSoon: 'Finish soon',
  nothingUrgent: 'Nothing urgent.',
  empty: 'Your fridge is empty – scan a receipt or add items.',
  full: `Your fridge holds ${LIMITS.activeItems} items at most. Take some out first.`,
  search: 'Search your fridge',
  categories: 'Categories',
  all: 'All',
  noMatch: 'Nothing in your fridge matches.',
  showAll: 'Show everything',
  added: (name: string) => `${shortened(name)} added`,
  addedMany: (count: number) => `${counted(count, 'item')} added to your fridge`,
  pastDate: (count: number) =>
    count === 1 ? '1 item is past its date' : `${count} items are past their date`,
  review: 'Review',
  allThere: 'These are all in your fridge already',
  states: STATES,

  itemFacts(item: FridgeItem) {
    const state = item.freezer ?? (item.leftoverOf ? 'leftovers' : item.opened && 'opened');
    const amount =
      item.leftoverOf && item.unit === 'pcs'
        ? counted(item.quantity, 'serving')
        : amountText(inKitchenUnit(item));
    const date = `${item.expirySource === 'user' ? 'by' : 'est.'} ${shortDayText(item.expiresOn)}`;
    return [amount, state && STATES[state], factsText(date)].filter(Boolean).join(' · ');
  },

  timeLeft(days: number) {
    if (days < 0) return 'Past date';
    if (days <= 1) return days === 0 ? 'Today' : 'Tomorrow';
    return days < 2 * MONTH_DAYS ? `${days} days` : `${Math.round(days / MONTH_DAYS)} months`;
  },

  removals: { eaten: 'Eaten', wasted: 'Thrown away', deleted: 'Delete' },
  removed: {
    eaten: (name: string) => `${shortened(name)} eaten`,
    wasted: (name: string) => `${shortened(name)} thrown away`,
    deleted: (name: string) => `${shortened(name)} deleted`,
  },
};

export const itemWords = {
  addTitle: 'Add food',
  editTitle: 'Edit food',
  addToFridge: 'Add to fridge',
  addAnother: 'Add another',
  name: 'Name',
  nameExample: '500 g tomatoes',
  quantity: 'Quantity',
  unit: 'Unit',
  /** In our typeface a lone "l" is a bare stroke. */
  unitName: (unit: string) => (unit === 'l' ? 'L' : unit),
  category: 'Category',
  expiry: 'Use by',
  price: 'Price (€)',
  optional: 'Optional',
  weight: 'Weight (g)',
  estimateHint: 'This date is an estimate.',
  packDateHint: 'This date is an estimate. Please enter the one on the pack.',
  usePart: 'Use part',
  partTitle: 'How much?',
  amountOf: ({ name, unit, leftoverOf }: FridgeItem) =>
    `${name} (${leftoverOf && unit === 'pcs' ? 'servings' : unit})`,
  partOf: (amount: string, name: string) => `${amount} of ${name}`,
  inFridge: (amount: string) => `${amount} in your fridge`,
  onlyHave: (amount: string) => `You only have ${amount}.`,
  one: 'One',
  shares: [
    { label: 'A quarter', share: 0.25 },
    { label: 'Half', share: 0.5 },
    { label: 'Three quarters', share: 0.75 },
  ],
  proposals: {
    opened: 'Open food keeps for less time. Accept this date, or change it.',
    frozen: 'Frozen food keeps for about three months. Accept this date, or change it.',
    thawed: 'Use thawed food by tomorrow, and do not freeze it again.',
  },
  acceptDate: 'Use this date',
  redated: (name: string, day: string) => `${shortened(name)}: use by ${factsText(shortDayText(day))}`,
};

export const nameCheckWords = {
  flag: 'Check the name',
  leftOut: 'Left out until you check the name',
  why: "We can't check these names for allergens. Tap one to say what it is.",
  rename: (name: string) => `Rename ${name}`,
  unknown: "We can't check this name for allergens",
  needed:
    'It stays out of recipes for now. Read its label, then name it in plain words, with no brand or shorthand.',
  itIs: (food: string) => `It's plain ${food}`,
  known: 'We know this name',
};

export const urgentWords = {
  title: 'Due soon',
  pastDate: 'Past their date',
  advice: 'Never eat meat, fish or dairy after the use-by date on its pack.',
  nextDays: 'The next three days',
  stillGood: 'Still good',
  stillGoodHint: 'Choose the date by which you will use it.',
  allFresh: 'Nothing in your fridge is due in the next three days.',
  toFridge: 'Back to the fridge',
};

export const addWords = {
  title: 'Add food',
  overline: 'Snap it, or type it',
  fridge: { title: 'Scan fridge', detail: 'Cook from a photo of your shelves' },
  receipt: { title: 'Scan receipt', detail: 'A whole shop, dated in seconds' },
  dish: { title: 'Scan dish', detail: 'Score, calories and a tip' },
  manual: { title: 'Add manually', detail: 'Type a name and we fill in the rest' },
};

function namesOf(items: FridgeItem[]): string {
  return listed([...new Set(items.map((item) => item.name))], NAMES_IN_ALERT);
}

export const alertWords = {
  channel: 'Expiry alerts',
  off: 'Expiry alerts are off',
  offDetail: 'Allow notifications to hear from us at 09:00 when food is due.',
  dueSoon: (items: FridgeItem[]) =>
    `Due soon: ${listed(
      items.map((item) => shortened(item.name)),
      3,
    )}.`,

  notification({ day, dueToday, dueAfterLead }: MorningAlert) {
    const leadDays = daysBetween(day, dueAfterLead[0]?.expiresOn ?? day);
    const sentences = [
      dueToday.length > 0 && `Today: ${namesOf(dueToday)}.`,
      dueAfterLead.length > 0 &&
        `${leadDays === 1 ? 'Tomorrow' : `In ${leadDays} days`}: ${namesOf(dueAfterLead)}.`,
    ];
    return {
      title: dueToday.length > 0 ? 'Finish today' : 'Finish soon',
      body: sentences.filter(Boolean).join(' '),
    };
  },
};
