import { randomUUID } from 'node:crypto';
import { dayIn, type RouteName, type RouteReply } from '@zestover/core';
import { replies } from '../model-server';
import { createClient, type Client, type LooseRequest } from './client';
import { plainPhoto, recipeWith } from './samples';
import type { Site } from './site';

const PRODUCTS = ['chicken breast', 'milk', 'tomato', 'pasta', 'cheddar'];

/** What the model sees in each kind of photo. */
export const SIGHTINGS = {
  scanFridge: replies.fridge(...PRODUCTS),
  scanDish: replies.dish('Chicken with rice', { 'chicken breast': 140, rice: 180, broccoli: 110 }),
  scanReceipt: replies.receipt({
    products: PRODUCTS.map((name) => ({ label: name.toUpperCase(), name, price: 2, isFood: true })),
  }),
};

interface Tourist {
  token: string;
  /** The code of a recipe that someone else shares. */
  friendsCode: string;
}

/** Makes the call, and may measure it on the way. */
type Observer = (name: RouteName, call: () => Promise<unknown>) => Promise<unknown>;

const lastPart = (path: string | null) => path?.split('/').at(-1);
const nextStop = async (url: string) =>
  new URL((await fetch(url, { redirect: 'manual' })).headers.get('location') ?? '');

let tours = 0;

/**
 * One subscriber's way through every route of the contract, which ends with the account deleted. It gives the
 * steps to run in order, on a server with all of the site's services. A step that is refused throws.
 */
export function planTour(site: Site, url: string, { token, friendsCode }: Tourist) {
  const address = { 'X-Forwarded-For': `10.1.${++tours >> 8}.${tours & 255}` };
  const clientFor = (token: string) => createClient(url, { ...address, Authorization: `Bearer ${token}` });
  const cook = clientFor(token);
  const answers = new Map<RouteName, Buffer>();
  const got = <Name extends RouteName>(name: Name): RouteReply<Name> => JSON.parse(String(answers.get(name)));

  const plain = () => ({});
  const about =
    (name: 'addItem' | 'addRecipe' | 'scanReceipt' | 'scanDish' | 'addShoppingItem', body?: object) =>
    () => ({ params: got(name), body });
  const showing = (name: keyof typeof SIGHTINGS) => async () => {
    site.model.replyWith(SIGHTINGS[name]);
    return { photo: await plainPhoto() };
  };

  type Request = LooseRequest & { from?: Client };
  const requests: Record<RouteName, () => Request | Promise<Request>> = {
    getHealth: plain,
    getUser: plain,
    listProviders: plain,
    requestCode: () => ({ body: { email: got('getUser').email } }),
    verifyCode: () => ({
      body: { email: got('getUser').email, code: site.codeSentTo(got('getUser').email) },
    }),
    signOut: () => ({ from: clientFor(got('verifyCode').token) }),
    startSocialSignIn: () => ({ body: { provider: 'local' } }),
    async finishSocialSignIn() {
      const callback = await nextStop(got('startSocialSignIn').url);
      const { searchParams } = await nextStop(url + callback.pathname + callback.search);
      return { body: { code: searchParams.get('code'), secret: got('startSocialSignIn').secret } };
    },
    changeUser: () => ({ body: { addTerms: { allergies: ['lupin'] } } }),

    listItems: plain,
    addItem: () => ({ body: { name: 'Leeks', quantity: 900, unit: 'g' } }),
    getItem: about('addItem'),
    changeItem: about('addItem', { quantity: 800 }),
    takePortion: about('addItem', { id: randomUUID(), grams: 100, status: 'wasted' }),

    getUsage: plain,
    scanFridge: showing('scanFridge'),
    scanReceipt: showing('scanReceipt'),
    listReceipts: plain,
    getReceipt: about('scanReceipt'),
    getPhoto: about('scanReceipt'),
    changeReceipt: () => ({ params: got('scanReceipt'), body: { lines: got('scanReceipt').lines.slice(1) } }),
    confirmReceipt: about('scanReceipt'),
    deleteReceipt: about('scanReceipt'),
    scanDish: showing('scanDish'),
    listDishScans: plain,
    getDishScan: about('scanDish'),
    changeDishScan: about('scanDish', { components: [{ name: 'rice', grams: 250 }] }),
    deleteDishScan: about('scanDish'),

    suggestRecipes: () => ({
      body: { ingredients: [{ name: 'leeks' }, { name: 'tomato' }, { name: 'eggs' }] },
    }),
    addRecipe: () => ({ body: recipeWith([{ name: 'leek', quantity: 200, unit: 'g' }]) }),
    listRecipes: plain,
    getRecipe: () => ({ params: got('suggestRecipes').items[0] }),
    changeRecipe: () => ({ params: got('getRecipe'), body: { favourite: true } }),
    illustrateRecipe: () => ({ params: got('getRecipe') }),
    getRecipeImage: () => ({ params: { id: lastPart(got('illustrateRecipe').imageUrl) } }),
    cookRecipe: () => ({ params: got('getRecipe') }),
    getImpact: plain,

    shareRecipe: about('addRecipe'),
    getSharedRecipe: () => ({ params: { code: friendsCode } }),
    adoptRecipe: () => ({ params: { code: friendsCode } }),
    getCommunity: plain,
    stopSharing: about('addRecipe'),
    deleteRecipe: about('addRecipe'),

    planWeek: () => ({ body: { startAgain: true } }),
    getWeekPlan: plain,
    redoDay: () => ({ params: { date: dayIn(got('getUser').timeZone, new Date()) } }),
    addShoppingItem: () => ({ body: { name: 'Lemons' } }),
    listShopping: plain,
    getShoppingItem: about('addShoppingItem'),
    changeShoppingItem: about('addShoppingItem', { bought: true }),
    deleteShoppingItem: about('addShoppingItem'),
    unpackShopping: () => ({ body: { ids: got('listShopping').items.map(({ id }) => id) } }),
    deleteItem: about('addItem'),

    exportUser: plain,
    linkToExport: plain,
    downloadExport: () => ({ params: { code: lastPart(got('linkToExport').url) } }),
    deleteUser: plain,
  };

  return (Object.keys(requests) as RouteName[]).map(
    (name) =>
      async (observe: Observer = (_, call) => call()) => {
        const { from = cook, ...request } = await requests[name]();
        await observe(name, async () => {
          const response = await from.send(name, { ...request, key: randomUUID() });
          answers.set(name, Buffer.from(await response.arrayBuffer()));
          if (!response.ok) throw new Error(`${name} was refused: ${answers.get(name)}`);
        });
      },
  );
}
