import type { Recipe } from '@zestover/core';
import { EntitySchema } from 'typeorm';
import {
  decimal,
  flag,
  instant,
  integer,
  json,
  key,
  optional,
  ownedId,
  owner,
  sequence,
  text,
  uuid,
  type HistoryRow,
  type Owned,
} from './columns';

export interface RecipeRow extends HistoryRow, Recipe {
  /** On an adopted copy, the recipe that it came from, for as long as that exists. */
  originalUserId: string | null;
  originalId: string | null;
  /** The row stays, so that a late replay of its creation cannot bring it back. */
  deleted: boolean;
}

const recipeKey = { target: 'recipes', referencedColumnNames: ['userId', 'id'] };

export const Recipes = new EntitySchema<RecipeRow>({
  name: 'recipes',
  columns: {
    ...ownedId,
    sequence,
    title: text,
    kind: text,
    dish: optional(text),
    minutes: integer,
    servings: integer,
    haveIngredients: json,
    addIngredients: json,
    steps: json,
    without: json,
    kcalPerServing: decimal,
    imageUrl: optional(text),
    source: text,
    sharedCode: optional(text),
    adoptions: integer,
    favourite: flag,
    createdAt: instant,
    lastCookedAt: optional(instant),
    originalUserId: optional(uuid),
    originalId: optional(uuid),
    deleted: flag,
  },
  foreignKeys: [{ ...recipeKey, columnNames: ['originalUserId', 'originalId'], onDelete: 'SET NULL' }],
  indices: [
    { name: 'recipes_by_age', columns: ['userId', 'sequence'], where: 'NOT deleted' },
    { name: 'recipes_favourite', columns: ['userId', 'sequence'], where: 'favourite' },
    { name: 'recipes_shared', columns: ['userId'], where: '"sharedCode" IS NOT NULL' },
    { name: 'recipes_by_code', columns: ['sharedCode'], unique: true, where: '"sharedCode" IS NOT NULL' },
    {
      name: 'recipes_by_original',
      columns: ['originalUserId', 'originalId', 'userId'],
      where: '"originalId" IS NOT NULL',
    },
  ],
});

export const RecipeImages = new EntitySchema<Owned & { id: string; recipeId: string; jpeg: Buffer }>({
  name: 'recipe_images',
  columns: { id: key(uuid), userId: uuid, recipeId: uuid, jpeg: { type: 'bytea' } },
  foreignKeys: [{ ...recipeKey, columnNames: ['userId', 'recipeId'], onDelete: 'CASCADE' }],
  indices: [{ name: 'recipe_images_by_recipe', columns: ['userId', 'recipeId'], unique: true }],
});

/** `userId` is the adopter. */
export const Adoptions = new EntitySchema<Owned & { sharerId: string; recipeId: string; at: string }>({
  name: 'adoptions',
  columns: { sharerId: key(uuid), recipeId: key(uuid), userId: key(owner), at: instant },
  foreignKeys: [{ ...recipeKey, columnNames: ['sharerId', 'recipeId'], onDelete: 'CASCADE' }],
  indices: [{ name: 'adoptions_by_adopter', columns: ['userId'] }],
});
