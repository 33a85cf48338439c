import { z } from 'zod';
import {
  codeAnswerSchema,
  codeRequestSchema,
  providerSchema,
  sessionSchema,
  socialAnswerSchema,
  socialStartSchema,
  userChangeSchema,
  userSchema,
} from './account';
import { communitySchema, shareLinkSchema } from './community';
import { dayField, idField, listOf, pageOf, pageQuerySchema, textField } from './fields';
import { fridgeItemSchema, itemChangeSchema, newItemSchema, portionSchema } from './fridge-item';
import { impactSchema } from './impact';
import {
  newShoppingItemSchema,
  shoppingChangeSchema,
  shoppingItemSchema,
  unpackingSchema,
  weekPlanSchema,
  weekRequestSchema,
} from './plan';
import { receiptChangeSchema, receiptSchema } from './receipt';
import {
  cookLogSchema,
  mealSchema,
  newRecipeSchema,
  recipeRequestSchema,
  recipeSchema,
  suggestionsSchema,
} from './recipe';
import { route } from './route';
import { dishChangeSchema, dishScanSchema, fridgeScanSchema, usageSchema } from './scan';

const byId = z.object({ id: idField });
const byCode = z.object({ code: textField(64) });
const exportSchema = z.looseObject({ user: userSchema });

// prettier-ignore
export const ROUTES = {
  requestCode: route('post', '/auth/code', 'E-mail a sign-in code',
    { open: true, body: codeRequestSchema }),
  verifyCode: route('post', '/auth/verify', 'Trade a code for a session',
    { open: true, body: codeAnswerSchema, reply: sessionSchema }),
  listProviders: route('get', '/auth/providers', 'List the social sign-in providers',
    { open: true, reply: listOf(providerSchema) }),
  startSocialSignIn: route('post', '/auth/social/start', 'Begin a social sign-in',
    { open: true, body: z.object({ provider: textField(64) }), reply: socialStartSchema }),
  finishSocialSignIn: route('post', '/auth/social/verify', 'Trade a social sign-in code for a session',
    { open: true, body: socialAnswerSchema, reply: sessionSchema }),
  signOut: route('post', '/auth/sign-out', 'End this session', {}),

  getUser: route('get', '/me', 'Read the account', { reply: userSchema }),
  changeUser: route('patch', '/me', 'Change settings and preferences',
    { body: userChangeSchema, reply: userSchema }),
  deleteUser: route('delete', '/me', 'Delete the account and all its data', {}),
  exportUser: route('get', '/me/export', "Export all of the account's data",
    { reply: exportSchema }),
  linkToExport: route('post', '/me/export-link', 'Get a link to the export that works once, for a minute',
    { reply: z.object({ url: z.string() }) }),
  downloadExport: route('get', '/exports/:code', 'Download the export as a file',
    { open: true, params: byCode, reply: exportSchema }),

  listItems: route('get', '/fridge-items', 'List active items, soonest expiry first',
    { reply: listOf(fridgeItemSchema) }),
  addItem: route('post', '/fridge-items', 'Add an item; whatever is missing is filled in from the name',
    { creates: true, body: newItemSchema, reply: fridgeItemSchema }),
  getItem: route('get', '/fridge-items/:id', 'Read an item', { params: byId, reply: fridgeItemSchema }),
  changeItem: route('patch', '/fridge-items/:id', 'Change the given fields of an item',
    { params: byId, body: itemChangeSchema, reply: fridgeItemSchema }),
  deleteItem: route('delete', '/fridge-items/:id', 'Mark an item deleted', { params: byId }),
  takePortion: route('post', '/fridge-items/:id/portions', 'Eat or throw away part of an item',
    { params: byId, body: portionSchema }),

  scanFridge: route('post', '/fridge-scans', 'Name the food in a fridge photo',
    { photo: true, reply: fridgeScanSchema }),
  getUsage: route('get', '/usage', "Read today's scan quota", { reply: usageSchema }),
  getPhoto: route('get', '/photos/:id', 'Read your own receipt or dish photo', { params: byId, image: true }),

  listReceipts: route('get', '/receipts', 'List receipts, newest first',
    { query: pageQuerySchema, reply: pageOf(receiptSchema) }),
  scanReceipt: route('post', '/receipts', 'Read a receipt photo',
    { creates: true, photo: true, reply: receiptSchema }),
  getReceipt: route('get', '/receipts/:id', 'Read a receipt', { params: byId, reply: receiptSchema }),
  changeReceipt: route('patch', '/receipts/:id', "Correct a receipt's date or lines",
    { params: byId, body: receiptChangeSchema, reply: receiptSchema }),
  deleteReceipt: route('delete', '/receipts/:id', 'Delete a receipt and its photo', { params: byId }),
  confirmReceipt: route('post', '/receipts/:id/confirm', 'Add the ticked lines to the fridge, once',
    { params: byId, body: receiptChangeSchema, reply: listOf(fridgeItemSchema) }),

  listDishScans: route('get', '/dish-scans', 'List dish scans, newest first',
    { query: pageQuerySchema, reply: pageOf(dishScanSchema) }),
  scanDish: route('post', '/dish-scans', 'Score a photo of a plate',
    { creates: true, photo: true, reply: dishScanSchema }),
  getDishScan: route('get', '/dish-scans/:id', 'Read a dish scan', { params: byId, reply: dishScanSchema }),
  changeDishScan: route('patch', '/dish-scans/:id', 'Correct the portions and score the dish again',
    { params: byId, body: dishChangeSchema, reply: dishScanSchema }),
  deleteDishScan: route('delete', '/dish-scans/:id', 'Delete a dish scan and its photo', { params: byId }),

  suggestRecipes: route('post', '/recipes/generate', 'Write two recipes around some ingredients',
    { body: recipeRequestSchema, reply: suggestionsSchema }),
  listRecipes: route('get', '/recipes', 'List recipes, newest first',
    { query: pageQuerySchema.extend({ favourite: z.literal('true').optional() }), reply: pageOf(recipeSchema) }),
  addRecipe: route('post', '/recipes', 'Save a recipe',
    { creates: true, body: newRecipeSchema, reply: recipeSchema }),
  getRecipe: route('get', '/recipes/:id', 'Read a recipe, linked afresh to the fridge',
    { params: byId, reply: recipeSchema }),
  changeRecipe: route('patch', '/recipes/:id', 'Mark or unmark a favourite',
    { params: byId, body: z.object({ favourite: z.boolean() }), reply: recipeSchema }),
  deleteRecipe: route('delete', '/recipes/:id', 'Delete a recipe', { params: byId }),
  cookRecipe: route('post', '/recipes/:id/cooked', 'Use up the ingredients and log the impact',
    { params: byId, body: mealSchema, reply: cookLogSchema }),
  illustrateRecipe: route('post', '/recipes/:id/image', 'Give a recipe its image (paid tier)',
    { params: byId, reply: recipeSchema }),
  getRecipeImage: route('get', '/recipe-images/:id', 'Read a recipe image by its unguessable id',
    { open: true, params: byId, image: true }),

  shareRecipe: route('post', '/recipes/:id/share', 'Get the link to a recipe',
    { params: byId, reply: shareLinkSchema }),
  stopSharing: route('delete', '/recipes/:id/share', 'Withdraw the link to a recipe', { params: byId }),
  getSharedRecipe: route('get', '/shared/:code', "Read a shared recipe; with a session, against the reader's fridge",
    { open: true, params: byCode, reply: recipeSchema }),
  adoptRecipe: route('post', '/recipes/:code/adopt', 'Keep a shared recipe as a favourite and credit its sharer',
    { params: byCode, reply: recipeSchema }),
  getCommunity: route('get', '/community', 'Read points, tier and shared recipes', { reply: communitySchema }),

  getWeekPlan: route('get', '/week-plan', 'Read the current week, or null', { reply: weekPlanSchema.nullable() }),
  planWeek: route('post', '/week-plan', 'Fill as many empty days as the deadline allows (paid tier)',
    { body: weekRequestSchema, reply: weekPlanSchema }),
  redoDay: route('post', '/week-plan/days/:date', 'Replace one dinner (paid tier)',
    { params: z.object({ date: dayField }), reply: weekPlanSchema }),

  listShopping: route('get', '/shopping-items', 'Read the shopping list, by aisle',
    { reply: listOf(shoppingItemSchema) }),
  addShoppingItem: route('post', '/shopping-items', 'Add a row',
    { creates: true, body: newShoppingItemSchema, reply: shoppingItemSchema }),
  unpackShopping: route('post', '/shopping-items/to-fridge', 'Move rows into the fridge',
    { body: unpackingSchema, reply: listOf(fridgeItemSchema) }),
  getShoppingItem: route('get', '/shopping-items/:id', 'Read a row', { params: byId, reply: shoppingItemSchema }),
  changeShoppingItem: route('patch', '/shopping-items/:id', 'Tick or change a row',
    { params: byId, body: shoppingChangeSchema, reply: shoppingItemSchema }),
  deleteShoppingItem: route('delete', '/shopping-items/:id', 'Delete a row', { params: byId }),

  getImpact: route('get', '/impact', 'Read what was saved and thrown away', { reply: impactSchema }),
  getHealth: route('get', '/health', 'Check that the server can reach its database',
    { open: true, reply: z.object({ status: z.literal('ok') }) }),
};

type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
type RequestPart = 'params' | 'query' | 'body';

/** What a client sends. */
export type RouteRequest<Name extends RouteName> = {
  [Part in keyof Routes[Name] & RequestPart]: z.input<Routes[Name][Part]>;
};

/** What a handler gets once the request has been validated. */
export type RouteInput<Name extends RouteName> = {
  [Part in keyof Routes[Name] & RequestPart]: z.output<Routes[Name][Part]>;
};

export type RouteReply<Name extends RouteName> = Routes[Name] extends { reply: infer Reply }
  ? z.output<Reply>
  : undefined;
