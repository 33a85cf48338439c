import { findFood, foldText, isKindOf, weigh, type Amount, type DishKind, type Food } from '@zestover/core';
import { meatball } from './cuts/meat-and-fish';
import { Chance } from './drawing/chance';
import { lighten } from './drawing/colour';
import { lookOf, LOOKS } from './looks';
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

/** A food that a dish implies without listing it, such as croutons from its bread. */
export function impliedPart(foodId: string): Part[] {
  const look = LOOKS.get(foodId);
  return look ? [{ ...look, grams: 1, isPlant: false }] : [];
}

/** A plate with more kinds of food on it reads as confetti. */
const MOST_PARTS = 7;

/** A recipe as the eye meets it. */
export class Dish {
  readonly chance: Chance;
  readonly kind: DishKind;
  private readonly title: string;
  private readonly foods: Food[] = [];
  private readonly allParts: Part[];

  constructor({ title, kind, ingredients }: IllustratedRecipe) {
    this.chance = new Chance([title, kind, ...ingredients.map(({ name }) => name)].join('\n'));
    this.kind = kind;
    this.title = foldText(title);

    const parts = new Map<Look, Part>();
    for (const ingredient of ingredients) {
      const food = findFood(ingredient.name);
      if (!food) continue;
      this.foods.push(food);
      const look = this.shape(food);
      if (!look) continue;
      const grams = (parts.get(look)?.grams ?? 0) + Math.max(1, weigh(ingredient, food.pieceGrams));
      parts.set(look, { ...look, grams, isPlant: food.traits.includes('fruit-veg-legume') });
    }
    this.allParts = [...parts.values()].sort((one, other) => other.grams - one.grams);
  }

  /** The heaviest first. */
  parts(...roles: Role[]): Part[] {
    return this.allParts.filter(({ role }) => roles.includes(role)).slice(0, MOST_PARTS);
  }

  /** Everything that is cut up and stirred in. */
  get filling(): Part[] {
    return this.parts('piece', 'leaf', 'aromatic');
  }

  holds(...foodIds: readonly string[]): boolean {
    return this.foods.some((food) => foodIds.some((id) => isKindOf(food, id)));
  }

  isCalled(pattern: RegExp): boolean {
    return pattern.test(this.title);
  }

  /** None of its ingredients is in the catalogue. */
  get isUnknown(): boolean {
    return this.foods.length === 0;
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

  private shape(food: Food): Look | undefined {
    const look = lookOf(food);
    const isRolled = isKindOf(food, 'minced-meat') && this.isCalled(/meatball|kofta|kofte/);
    return look && isRolled ? { ...look, cut: meatball } : look;
  }
}
