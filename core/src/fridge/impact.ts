import type { FridgeItem } from '../contract/fridge-item';
import type { Impact } from '../contract/impact';
import type { CookLog } from '../contract/recipe';
import { findFood } from '../food/matching';
import { roundTo } from '../food/units';

/** €1.00 per 100 g, for an item whose price is missing. */
export const FALLBACK_EUR_PER_GRAM = 0.01;
const CO2_KG_PER_KG = 2.5;
const MOST_WASTED_FOODS = 10;

export type Savings = Pick<CookLog, 'savedGrams' | 'savedEur' | 'savedCo2Kg'>;

const NO_SAVINGS = { savedKg: 0, savedEur: 0, savedCo2Kg: 0 };
export const NO_IMPACT: Impact = {
  ...NO_SAVINGS,
  meals: 0,
  months: [],
  wastedKg: 0,
  wastedEur: 0,
  mostWasted: [],
};

const inKg = (kg: number) => roundTo(kg, 6);
const inCents = (eur: number) => roundTo(eur, 2);

function worthOf(item: FridgeItem): number {
  return item.pricePaidEur ?? inCents(item.weightGrams * FALLBACK_EUR_PER_GRAM);
}

export function savingsFrom(cooked: readonly FridgeItem[]): Savings {
  // Leftovers were counted when their dish was cooked.
  const counted = cooked.filter((item) => !item.leftoverOf);
  const savedGrams = roundTo(
    counted.reduce((grams, item) => grams + item.weightGrams, 0),
    3,
  );
  return {
    savedGrams,
    savedEur: inCents(counted.reduce((eur, item) => eur + worthOf(item), 0)),
    savedCo2Kg: inKg((savedGrams / 1000) * CO2_KG_PER_KG),
  };
}

function plus<Totals extends typeof NO_SAVINGS>(totals: Totals, savings: Savings): Totals {
  return {
    ...totals,
    savedKg: inKg(totals.savedKg + savings.savedGrams / 1000),
    savedEur: inCents(totals.savedEur + savings.savedEur),
    savedCo2Kg: inKg(totals.savedCo2Kg + savings.savedCo2Kg),
  };
}

/** Adds what some meals of one month (`YYYY-MM`) saved. */
export function addMeals(impact: Impact, cooked: Savings & { month: string; meals: number }): Impact {
  const { month } = cooked;
  const soFar = impact.months.find((totals) => totals.month === month) ?? { ...NO_SAVINGS, month };
  const months = [...impact.months.filter((totals) => totals !== soFar), plus(soFar, cooked)];
  return {
    ...plus(impact, cooked),
    meals: impact.meals + cooked.meals,
    months: months.sort((a, b) => (a.month < b.month ? -1 : 1)),
  };
}

export interface Waste {
  name: string;
  grams: number;
  eur: number;
  times: number;
}

/** With `times` at -1, this takes back an item that was thrown away by mistake. */
export function wasteOf(item: FridgeItem, times = 1): Waste {
  // A dish's title would be taken for one of its foods.
  const name = item.leftoverOf ? 'leftovers' : item.name;
  return { name, grams: item.weightGrams * times, eur: worthOf(item) * times, times };
}

export function addWaste(impact: Impact, wastes: readonly Waste[]): Impact {
  const foods = new Map(impact.mostWasted.map((food) => [food.name, food]));
  let { wastedKg, wastedEur } = impact;
  for (const waste of wastes) {
    const name = findFood(waste.name)?.name ?? waste.name.toLowerCase();
    const { kg, times } = foods.get(name) ?? { kg: 0, times: 0 };
    foods.set(name, { name, kg: inKg(kg + waste.grams / 1000), times: times + waste.times });
    wastedKg += waste.grams / 1000;
    wastedEur += waste.eur;
  }
  const mostWasted = [...foods.values()]
    .filter((food) => food.times > 0)
    .sort((a, b) => b.kg - a.kg || (a.name < b.name ? -1 : 1));
  return {
    ...impact,
    wastedKg: inKg(wastedKg),
    wastedEur: inCents(wastedEur),
    mostWasted: mostWasted.slice(0, MOST_WASTED_FOODS),
  };
}
