import {
  FREE_DISH_SCANS_A_DAY,
  FRIDGE_SCANS_A_DAY,
  POINTS_PER_ADOPTION,
  type PlanOffer,
  type Tier,
} from '@zestover/core';
import { capitalised, counted, moneyText } from './formats';

const PERIODS = { monthly: 'a month', yearly: 'a year' };
const priceText = ({ plan, price, currency }: PlanOffer) => `${moneyText(price, currency)} ${PERIODS[plan]}`;

export const paywallWords = {
  title: 'Zestover Pro',
  headline: 'Waste less,\nall week.',
  reasons: {
    fridge: "You've used today's free fridge scans.",
    dish: "You've used today's free dish scans.",
    week: 'The weekly menu is part of Pro.',
    shopping: 'The shopping list is part of Pro.',
    profile: 'Everything you need to empty the fridge.',
  },
  benefits: {
    week: 'Seven dinners planned around your fridge',
    shopping: 'A shopping list that writes itself',
    fridge: `${FRIDGE_SCANS_A_DAY.paid} fridge scans a day instead of ${FRIDGE_SCANS_A_DAY.free}`,
    dish: `Unlimited dish scans instead of ${FREE_DISH_SCANS_A_DAY} a day`,
    images: 'A picture for every recipe',
  },
  plans: { monthly: 'Monthly', yearly: 'Yearly' },
  price: priceText,
  choosePlan: 'Plan',
  saving: (percent: number) => `Save ${percent}%`,
  subscribe: 'Subscribe',
  renewal: (offer: PlanOffer) => `${priceText(offer)}. Renews until you cancel.`,
  restore: 'Restore purchases',
  unavailable: 'Purchases are unavailable',
  unavailableDetail: 'Pro is not on sale in this version of Zestover.',
  welcome: 'Welcome to Pro',
  nothingToRestore: 'No running subscription was found to restore.',
  upgrade: 'Unlock Pro',
  upgradeDetail: 'Weekly menu, shopping list, more scans',
  seePlans: 'See plans',
  statuses: {
    active: {
      title: 'Pro is active',
      detail: (plan: string, day: string) => `${plan} plan, paid until ${day}.`,
    },
    grace: {
      title: 'Your payment did not go through',
      detail: (_plan: string, day: string) =>
        `Pro keeps working until ${day}. Update your payment in your store.`,
    },
    expired: {
      title: 'Pro has ended',
      detail: (_plan: string, day: string) =>
        `It ended on ${day}. You keep your list, and your menu until its week is over.`,
    },
  },
};

export const communityWords = {
  title: 'Community',
  chef: (tier: Tier) => `${capitalised(tier)} chef`,
  points: (points: number) => counted(points, 'point'),
  pointsUnit: 'points',
  toNext: (points: number, tier: Tier) => `${counted(points, 'point')} to ${capitalised(tier)}`,
  reward: (tier: Tier, points: number, scans: number) =>
    `At ${points} points, ${capitalised(tier)} gives you ${counted(scans, 'extra fridge scan')} a day.`,
  top: 'You have reached the top tier',
  bonus: (scans: number) => `Your tier gives you ${counted(scans, 'extra fridge scan')} a day.`,
  shared: 'Your shared recipes',
  noneShared: `Share a recipe with a friend. Each one who adopts it earns you ${POINTS_PER_ADOPTION} points.`,
  findRecipe: 'Find a recipe to share',
  adoptions: (count: number) => counted(count, 'adoption'),
  stop: 'Stop sharing',
  stopQuestion: {
    title: 'Stop sharing?',
    message: 'The link stops working. Friends who adopted the recipe keep it, and you keep your points.',
    confirm: 'Stop sharing',
  },
  sharedRecipe: 'Shared recipe',
  gone: 'This recipe is no longer shared. Ask your friend for a new link.',
  adopt: 'Adopt',
  adoptAnyway: 'Adopt anyway',
  adopted: 'Saved to your favourites',
};
