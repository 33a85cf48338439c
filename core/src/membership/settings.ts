import type { Preferences, TermList, User, UserChange } from '../contract/account';
import { foldText } from '../food/fold-text';
import { findFood } from '../food/matching';

export type UserSettings = Pick<User, 'alertLeadDays' | 'timeZone' | 'onboarded' | 'preferences'>;

export const FIRST_SETTINGS: UserSettings = {
  alertLeadDays: 1,
  timeZone: 'UTC',
  onboarded: false,
  preferences: { diets: [], allergies: [], intolerances: [], dislikes: [], goal: 'balanced', servings: 2 },
};

const TERM_LISTS = ['diets', 'allergies', 'intolerances', 'dislikes'] as const;

function forEachList(termsOf: (list: TermList) => string[]) {
  return Object.fromEntries(TERM_LISTS.map((list) => [list, termsOf(list)])) as Pick<Preferences, TermList>;
}

function except(terms: readonly string[], unwanted: readonly string[] = []): string[] {
  // Pâte and pâté differ only by an accent, but are two foods.
  const spelling = (term: string) => `${foldText(term) || term}/${findFood(term)?.id}`;
  const seen = new Set(unwanted.map(spelling));
  return terms.filter((term) => !seen.has(spelling(term)) && seen.add(spelling(term)));
}

export function changeSettings<Settings extends UserSettings>(
  settings: Settings,
  change: UserChange,
): Settings {
  const { preferences: replaced, addTerms, removeTerms, ...fields } = change;
  const preferences = { ...settings.preferences, ...replaced };
  const lists = forEachList((list) =>
    except([...preferences[list], ...(addTerms?.[list] ?? [])], removeTerms?.[list]),
  );
  return {
    ...settings,
    onboarded: settings.onboarded || replaced !== undefined,
    ...fields,
    preferences: { ...preferences, ...lists },
  };
}

/** Names only what differs, so that a phone with stale lists cannot erase an allergy added elsewhere. */
export function preferenceChange(before: Preferences, after: Preferences): UserChange {
  return {
    addTerms: forEachList((list) => except(after[list], before[list])),
    removeTerms: forEachList((list) => except(before[list], after[list])),
    preferences: {
      ...(after.goal !== before.goal && { goal: after.goal }),
      ...(after.servings !== before.servings && { servings: after.servings }),
    },
  };
}
