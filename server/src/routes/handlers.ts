import { changeUser, deleteUser, describeUser } from '../services/account';
import { sendCode, verifyCode } from '../services/code-sign-in';
import { downloadExport, exportUser, linkToExport } from '../services/export';
import * as scans from '../services/food-scans';
import * as fridge from '../services/fridge';
import { cookRecipe, readImpact } from '../services/meals';
import { readPhoto } from '../services/photos';
import * as receipts from '../services/receipts';
import { illustrateRecipe, readRecipeImage } from '../services/recipe-images';
import * as recipes from '../services/recipes';
import { readUsage } from '../services/scan-quota';
import { signOut } from '../services/sessions';
import * as sharing from '../services/sharing';
import * as shopping from '../services/shopping';
import { finishSocialSignIn, startSocialSignIn } from '../services/social-sign-in';
import { listFridge } from '../services/stock';
import { suggestRecipes } from '../services/suggestions';
import { checkHealth } from '../services/upkeep';
import { planWeek, redoDay } from '../services/week-planning';
import { findWeek } from '../services/week-plans';
import { slow, type Handlers } from './handler';
import { networkOf } from './network';
import { uploadOf } from './upload';

export const HANDLERS: Handlers = {
  requestCode: ({ caller, body, request }) => sendCode(caller, body.email, networkOf(request)),
  verifyCode: ({ caller, body }) => verifyCode(caller, body.email, body.code),
  listProviders: async ({ caller }) => ({
    items: caller.parts.identityProviders.map(({ id, name }) => ({ id, name })),
  }),
  startSocialSignIn: ({ caller, body, request }) =>
    startSocialSignIn(caller, body.provider, networkOf(request)),
  finishSocialSignIn: ({ caller, body }) => finishSocialSignIn(caller, body.code, body.secret),
  signOut: ({ caller }) => signOut(caller),

  getUser: ({ caller }) => describeUser(caller),
  changeUser: ({ caller, body }) => changeUser(caller, body),
  deleteUser: ({ caller }) => deleteUser(caller),
  exportUser: ({ caller }) => exportUser(caller),
  linkToExport: ({ caller }) => linkToExport(caller),
  downloadExport: async ({ caller, params, response }) => {
    const data = await downloadExport(caller, params.code);
    response.attachment('zestover.json');
    return data;
  },

  listItems: ({ caller }) => listFridge(caller),
  addItem: ({ caller, body }) => fridge.addItem(caller, body),
  getItem: ({ caller, params }) => fridge.getItem(caller, params.id),
  changeItem: ({ caller, params, body }) => fridge.editItem(caller, params.id, body),
  deleteItem: ({ caller, params }) => fridge.deleteItem(caller, params.id),
  takePortion: ({ caller, params, body }) => fridge.takePortion(caller, params.id, body),

  scanFridge: slow((call, signal) => scans.scanFridge(call.caller, uploadOf(call, signal), signal)),
  getUsage: ({ caller }) => readUsage(caller),
  getPhoto: ({ caller, params }) => readPhoto(caller, params.id),

  listReceipts: ({ caller, query }) => receipts.listReceipts(caller, query),
  scanReceipt: slow((call, signal) => receipts.scanReceipt(call.caller, uploadOf(call, signal), signal)),
  getReceipt: ({ caller, params }) => receipts.getReceipt(caller, params.id),
  changeReceipt: ({ caller, params, body }) => receipts.correctReceipt(caller, params.id, body),
  deleteReceipt: ({ caller, params }) => receipts.deleteReceipt(caller, params.id),
  confirmReceipt: ({ caller, params, body }) => receipts.confirmReceipt(caller, params.id, body),

  listDishScans: ({ caller, query }) => scans.listDishScans(caller, query),
  scanDish: slow((call, signal) => scans.scanDish(call.caller, uploadOf(call, signal), signal)),
  getDishScan: ({ caller, params }) => scans.getDishScan(caller, params.id),
  changeDishScan: ({ caller, params, body }) => scans.correctDishScan(caller, params.id, body.components),
  deleteDishScan: ({ caller, params }) => scans.deleteDishScan(caller, params.id),

  suggestRecipes: slow(({ caller, body }, signal) => suggestRecipes(caller, body, signal)),
  listRecipes: ({ caller, query }) => recipes.listRecipes(caller, query),
  addRecipe: ({ caller, body }) => recipes.addRecipe(caller, body),
  getRecipe: ({ caller, params }) => recipes.getRecipe(caller, params.id),
  changeRecipe: ({ caller, params, body }) => recipes.setFavourite(caller, params.id, body.favourite),
  deleteRecipe: ({ caller, params }) => recipes.deleteRecipe(caller, params.id),
  cookRecipe: ({ caller, params, body }) => cookRecipe(caller, params.id, body),
  illustrateRecipe: slow(({ caller, params }, signal) => illustrateRecipe(caller, params.id, signal)),
  getRecipeImage: ({ caller, params }) => readRecipeImage(caller, params.id),

  shareRecipe: ({ caller, params }) => sharing.shareRecipe(caller, params.id),
  stopSharing: ({ caller, params }) => sharing.stopSharing(caller, params.id),
  getSharedRecipe: ({ caller, params, request }) =>
    sharing.readSharedRecipe(caller, params.code, request.headers.authorization),
  adoptRecipe: ({ caller, params }) => sharing.adoptRecipe(caller, params.code),
  getCommunity: ({ caller }) => sharing.readCommunity(caller),

  getWeekPlan: async ({ caller }) => (await findWeek(caller))?.plan ?? null,
  planWeek: slow(({ caller, body }, signal) => planWeek(caller, body.startAgain, signal)),
  redoDay: slow(({ caller, params }, signal) => redoDay(caller, params.date, signal)),

  listShopping: async ({ caller }) => ({ items: await shopping.readShoppingList(caller) }),
  addShoppingItem: ({ caller, body }) => shopping.addShoppingItem(caller, body),
  unpackShopping: ({ caller, body }) => shopping.unpackShopping(caller, body.ids, body.addedOn),
  getShoppingItem: ({ caller, params }) => shopping.getShoppingItem(caller, params.id),
  changeShoppingItem: ({ caller, params, body }) => shopping.changeShoppingItem(caller, params.id, body),
  deleteShoppingItem: ({ caller, params }) => shopping.deleteShoppingItem(caller, params.id),

  getImpact: ({ caller }) => readImpact(caller),
  getHealth: ({ caller }) => checkHealth(caller),
};
