import { findFood, foldText, isKindOf, weigh, type Amount, type DishKind, type Food } from '@zestover/core';
import { Chance } from './drawing/chance';
import { lighten } from './drawing/colour';
import { foodsSeenIn, lookOf, LOOKS } from './looks';
import type { Look, Role } from './looks/look';
import { CREAMY_FOODS, SAUCE_COLOURS } from './looks/sauces';

export interface IllustratedRecipe {
  title: string;
  kind: DishKind;
  ingredients: readonly (Amount & { name: string })[];
}

export interface Part extends Look {
  grams: number;
  isPlant: boolean;
}

export function partFrom(look: Look): Part {
  return { ...look, grams: 1, isPlant: false };
}

/** A food that a dish implies without listing it, such as croutons from its bread. */
export function impliedPart(foodId: string): Part[] {
  const look = LOOKS.get(foodId);
  return look ? [partFrom(look)] : [];
}

/** A plate with more kinds of food on it reads as confetti. */
const MOST_PARTS = 7;
const KINDS_WITH_RAW_FOOD: readonly DishKind[] = [
  'salad',
  'bowl',
  'wrap',
  'toast',
  'noodles',
  'soup',
  'other',
];

function heaviestFirst(one: { grams: number }, other: { grams: number }): number {
  return other.grams - one.grams;
}

/** A recipe as the eye meets it. */
export class Dish {
  readonly chance: Chance;
  readonly kind: DishKind;
  /** Missing when none of the ingredients is in the catalogue. */
  readonly mainFood: Food | undefined;
  private readonly title: string;
  private readonly foods: Food[] = [];
  private readonly partsByLook = new Map<Look, Part>();

  constructor({ title, kind, ingredients }: IllustratedRecipe) {
    this.chance = new Chance([title, kind, ...ingredients.map(({ name }) => name)].join('\n'));
    this.kind = kind;
    this.title = foldText(title);

    const weighed = ingredients
      .flatMap((ingredient) => {
        const food = findFood(ingredient.name);
        return food && food.id !== 'water' ? { food, grams: weigh(ingredient, food.pieceGrams) } : [];
      })
      .sort(heaviestFirst);
    this.mainFood = weighed[0]?.food;

    for (const { food, grams } of weighed) {
      const inside = foodsSeenIn(food);
      this.foods.push(food, ...inside);
      if (inside.length === 0) this.addPart(food, grams);
      for (const each of inside) this.addPart(each, grams / inside.length);
    }
  }

  parts(...roles: Role[]): Part[] {
    const parts = [...this.partsByLook.values()].filter(({ role }) => roles.includes(role));
    return parts.sort(heaviestFirst).slice(0, MOST_PARTS);
  }

  /** Everything that is cut up and stirred in. */
  get filling(): Part[] {
    const parts = this.parts('piece', 'leaf', 'aromatic');
    return KINDS_WITH_RAW_FOOD.includes(this.kind) ? parts : parts.filter(({ staysRaw }) => !staysRaw);
  }

  holds(...foodIds: readonly string[]): boolean {
    return this.foods.some((food) => foodIds.some((id) => isKindOf(food, id)));
  }

  isCalled(pattern: RegExp): boolean {
    return pattern.test(this.title);
  }

  get isCreamy(): boolean {
    return this.holds(...CREAMY_FOODS);
  }

  /** Missing when the dish is dry or only oiled. */
  get sauce(): string | undefined {
    const colour = SAUCE_COLOURS.find(([ids]) => this.holds(...ids))?.[1];
    if (!this.isCreamy) return colour;
    return colour ? lighten(colour, 0.16) : '#F9E7B8';
  }

  private addPart(food: Food, grams: number): void {
    const look = this.lookOnceCooked(food);
    if (!look) return;
    this.partsByLook.set(look, {
      ...look,
      grams: (this.partsByLook.get(look)?.grams ?? 0) + Math.max(1, grams),
      isPlant: food.traits.includes('fruit-veg-legume'),
    });
  }

  private lookOnceCooked(food: Food): Look | undefined {
    if (isKindOf(food, 'minced-meat') && this.isCalled(/balls?\b|koft/)) return LOOKS.get('meatball');
    if (isKindOf(food, 'potato') && this.isCalled(/\bmash|(cottage|fish) pie/))
      return LOOKS.get('mashed-potato');
    return lookOf(food);
  }
}
