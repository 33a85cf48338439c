import { expect, test } from 'vitest';
import { changeSettings, FIRST_SETTINGS, preferenceChange } from '..';

const withPreferences = (preferences) => changeSettings(FIRST_SETTINGS, { preferences });

test('a stale phone changes what its cook changed, and erases no allergy that it has not seen', () => {
  const stale = withPreferences({ allergies: ['egg'], dislikes: ['olives'] }).preferences;
  const current = withPreferences({ allergies: ['egg', 'peanut'], dislikes: ['olives'], servings: 4 });
  const change = preferenceChange(stale, { ...stale, allergies: ['sesame'], goal: 'lose' });
  expect(changeSettings(current, change).preferences).toEqual({
    ...current.preferences,
    allergies: ['peanut', 'sesame'],
    goal: 'lose',
  });
});

test('a term is listed once, however it is typed or however often it is sent', () => {
  const kiwi = withPreferences({ allergies: ['Kiwi', 'Céleri'] });
  expect(changeSettings(kiwi, { addTerms: { allergies: ['KIWI', 'celeri'] } })).toEqual(kiwi);
  expect(changeSettings(kiwi, { removeTerms: { allergies: ['kiwi'] } }).preferences.allergies).toEqual([
    'Céleri',
  ]);
});

test.each([
  ['pâte', 'pâté'],
  ['🥜', '🦐'],
])('an allergy to %s does not swallow one to %s', (...allergies) => {
  expect(withPreferences({ allergies }).preferences.allergies).toEqual(allergies);
});

test("setting the phone's time zone does not skip the wizard", () => {
  expect(changeSettings(FIRST_SETTINGS, { timeZone: 'Europe/Paris' }).onboarded).toBe(false);
});
