import { DIETS, type Allergen, type Diet, type Goal, type Intolerance } from '@zestover/core';
import { capitalised, counted } from './formats';

export const signInWords = {
  headline: 'Eat it before\nit spoils.',
  pitch: 'Zestover turns the food you already have into dinner.',
  email: 'E-mail',
  emailExample: 'sam@example.com',
  sendCode: 'Send me a code',
  noPassword: 'New here? The same code creates your account.',
  codeHeadline: 'Check your\ninbox.',
  sentTo: (email: string) => `We sent a six-digit code to ${email}.`,
  code: 'Code',
  signIn: 'Sign in',
  sendAgain: 'Send a new code',
  sentAgain: 'A new code is on its way',
  otherAddress: 'Use another address',
  continueWith: (provider: string) => `Continue with ${provider}`,
  socialErrors: {
    expired: 'That sign-in took too long. Try again, or use an e-mail code.',
    'unverified-email': 'That provider has not verified your address. Use an e-mail code instead.',
    failed: 'That sign-in did not go through. Try again, or use an e-mail code.',
  },
  expired: 'Your session has ended. Sign in again, and any unsent edits will sync.',
};

const RESTRICTION_NAMES: Record<Allergen | Diet | Intolerance, string> = {
  vegetarian: 'Vegetarian',
  vegan: 'Vegan',
  pescatarian: 'Pescatarian',
  'gluten-free': 'Gluten-free',
  'dairy-free': 'Dairy-free',
  'pork-free': 'No pork',
  'alcohol-free': 'No alcohol',
  gluten: 'Gluten',
  crustacean: 'Crustaceans',
  egg: 'Egg',
  fish: 'Fish',
  peanut: 'Peanut',
  soy: 'Soy',
  milk: 'Milk',
  'tree-nut': 'Tree nuts',
  celery: 'Celery',
  mustard: 'Mustard',
  sesame: 'Sesame',
  sulphite: 'Sulphites',
  lupin: 'Lupin',
  mollusc: 'Molluscs',
  lactose: 'Lactose',
};
const restrictionNames = new Map(Object.entries(RESTRICTION_NAMES));

export const restrictionName = (term: string) => restrictionNames.get(term) ?? capitalised(term);

/** Why a food is ruled out. "Pesto (Vegan)" would say the opposite. */
export const conflictName = (term: string) =>
  DIETS.some((diet) => diet === term) ? `not ${term}` : restrictionName(term);

export const preferenceWords = {
  title: 'Diet and allergies',
  step: (step: number, steps: number) => `Step ${step} of ${steps}`,
  next: 'Next',
  finish: 'Open my fridge',
  saved: 'Preferences saved',
  dietStep: {
    title: 'How do you eat?',
    detail: 'Think of everyone you cook for. Choose all that apply, or none.',
  },
  allergyStep: {
    title: 'What must stay out?',
    detail:
      'We keep allergies to leave them out of your recipes: they stay on this phone and our server, and reach our recipe writer without your name.',
  },
  tasteStep: { title: 'What suits you?', detail: 'These steer which dishes come first.' },
  diets: 'Diets',
  allergies: 'Allergies',
  intolerances: 'Intolerances',
  dislikes: 'Dislikes',
  another: {
    allergies: 'Another allergy',
    intolerances: 'Another intolerance',
    dislikes: 'A food you dislike',
  },
  examples: { allergies: 'Such as kiwi', intolerances: 'Such as onion', dislikes: 'Such as olives' },
  addTerm: (field: string) => `Add ${field.toLowerCase()}`,
  goal: 'Nutrition goal',
  goals: {
    balanced: 'Balanced',
    lose: 'Lose weight',
    maintain: 'Maintain',
    gain: 'Gain weight',
  } satisfies Record<Goal, string>,
  household: 'At the table',
  servings: 'Servings',
  people: (count: number) => counted(count, 'person', 'people'),
};

export const profileWords = {
  overline: 'Your kitchen',
  title: 'Profile',
  eatsEverything: 'No restrictions',
  avoids: (name: string) => `No ${name.toLowerCase()}`,
  cooking: 'Cooking',
  alerts: 'Expiry alerts',
  leadTime: 'Remind me before the date',
  leadTimeHint: 'At 09:00, and again on the day.',
  leadDays: (days: number) => counted(days, 'day'),
  account: 'Account',
  exportData: 'Export my data',
  exportDetail: 'Download everything as JSON',
  signOut: 'Sign out',
  signOutQuestion: (unsent: number) => ({
    title: 'Sign out?',
    message:
      unsent > 0
        ? `${counted(unsent, 'change has', 'changes have')} not synced yet and will be lost. Connect to the internet first to keep ${unsent === 1 ? 'it' : 'them'}.`
        : 'Your food and recipes leave this phone, and return when you sign in again.',
    confirm: 'Sign out',
  }),
  deleteAccount: 'Delete account',
  deleteQuestion: {
    title: 'Delete your account?',
    message:
      'Your food, recipes, photos and history are removed at once, for good. This does not cancel a store subscription: do that in the store.',
    confirm: 'Delete for good',
  },
  deleted: 'Your account has been deleted',
};
