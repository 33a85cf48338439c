import { addDays, isCupboardBasic } from '@zestover/core';
import { Users } from '../../server/src/entities';
import type { ServerParts } from '../../server/src/parts/server-parts';
import { changeUser } from '../../server/src/services/account';
import { todayOf, visitorOf, type Caller } from '../../server/src/services/caller';
import { DAY } from '../../server/src/services/durations';
import { addItem, editItem } from '../../server/src/services/fridge';
import { cookRecipe } from '../../server/src/services/meals';
import { addRecipe } from '../../server/src/services/recipes';
import { findOrCreateUser } from '../../server/src/services/sessions';
import { FAMILY_FRIDGE, OLD_FAVOURITES, SMALL_FRIDGE, THROWN_AWAY, type Stocked } from './test-households';

export const TEST_LOGINS = [
  {
    email: 'free@zestover.test',
    subscribed: false,
    fridge: SMALL_FRIDGE,
    cookedDaysAgo: [96, 71, 62, 44, 35, 27, 18, 9, 2],
  },
  {
    email: 'pro@zestover.test',
    subscribed: true,
    fridge: FAMILY_FRIDGE,
    cookedDaysAgo: [140, 118, 104, 92, 83, 75, 63, 56, 49, 41, 34, 29, 23, 17, 12, 6, 3, 1],
  },
];

const earlier = (caller: Caller, days: number): Caller => ({
  ...caller,
  now: new Date(caller.now.getTime() - days * DAY),
});

async function fillFridge(caller: Caller, fridge: readonly Stocked[]) {
  const today = todayOf(caller);
  for (const [name, quantity, unit, pricePaidEur, boughtDaysAgo, daysLeft] of fridge) {
    const expiresOn = daysLeft === undefined ? undefined : addDays(today, daysLeft);
    await addItem(caller, {
      name,
      quantity,
      unit,
      pricePaidEur,
      addedOn: addDays(today, -boughtDaysAgo),
      expiresOn,
    });
  }
}

async function relivePast(caller: Caller, cookedDaysAgo: readonly number[]) {
  for (const [turn, dish] of OLD_FAVOURITES.entries()) {
    const evenings = cookedDaysAgo.filter((_, index) => index % OLD_FAVOURITES.length === turn);
    const recipe = await addRecipe(earlier(caller, Math.max(...evenings)), dish);
    for (const daysAgo of evenings) {
      const cook = earlier(caller, daysAgo);
      for (const ingredient of dish.addIngredients) {
        if (!isCupboardBasic(ingredient.name)) await addItem(cook, ingredient);
      }
      await cookRecipe(cook, recipe.id, {});
    }
  }
  for (const [name, daysAgo] of THROWN_AWAY) {
    const item = await addItem(earlier(caller, daysAgo + 8), { name });
    await editItem(earlier(caller, daysAgo), item.id, { status: 'wasted' });
  }
}

/** Lives each missing login's history through the same services as the API. */
export async function seedTestLogins(parts: ServerParts): Promise<void> {
  const visitor = visitorOf(parts);
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
  for (const { email, subscribed, fridge, cookedDaysAgo } of TEST_LOGINS) {
    if (await visitor.db.existsBy(Users, { email })) continue;
    const newcomer = { ...visitor, user: await findOrCreateUser(visitor, email), tokenHash: '' };
    const caller = { ...newcomer, user: await changeUser(newcomer, { onboarded: true, timeZone }) };
    if (subscribed) await parts.billingFor(caller.user.id).purchase('yearly');
    await relivePast(caller, cookedDaysAgo);
    await fillFridge(caller, fridge);
  }
}
