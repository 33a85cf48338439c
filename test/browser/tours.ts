import type { BrowserContextOptions } from '@playwright/test';
import { samplePhotoReader } from '../../dev/server/sample-photo-reader';
import { readPaper } from '../photos/receipt-rows';
import type { Cook, Opening, Preview } from '../preview/start-preview';
import { expect } from './fixtures';
import {
  allergicTo,
  anyPhoto,
  CHICKEN,
  due,
  openDishCamera,
  openRecipe,
  PESTO_PASTA,
  stock,
} from './kitchen';
import type { Phone } from '../preview/phone';

interface Guide {
  preview: Preview;
  openPhone(cook?: Cook, opening?: Opening & BrowserContextOptions): Promise<Phone>;
  /** Waits for a text, then inspects the screen that shows it. */
  stopAt(text: string | RegExp): Promise<void>;
}

const LONG_NAME = 'Bio-Heumilchschnittkäsezubereitung from the Saturday market, matured for twelve months';
const FOODS = [due('Salmon', -1), CHICKEN, due(LONG_NAME, 2), due('Leeks', 3), due('Rice', 90)];

/** Between them, these walk through every screen and sheet. */
export const TOURS: Record<string, (guide: Guide) => Promise<void>> = {
  async 'sign-in and the wizard'({ preview, openPhone, stopAt }) {
    const phone = await openPhone();
    await stopAt('Continue with Test provider');
    await phone.field('E-mail').fill('marie-charlotte.delacroix-montgomery@example.test');
    await phone.tap('Send me a code');
    await phone.tap('Sign in');
    await stopAt('We sent a six-digit code');
    await phone.field('Code').fill(preview.mail[0]!.code);
    await phone.tap('Sign in');
    await phone.checkbox('Vegan').click();
    await stopAt('How do you eat?');
    await phone.tap('Next');
    await phone.checkbox('Peanut').click();
    await stopAt('What must stay out?');
    await phone.tap('Next');
    await stopAt('What suits you?');
    await phone.tap('Open my fridge');
    await stopAt('Your fridge is empty');
  },

  async 'the fridge and its sheets'({ preview, openPhone, stopAt }) {
    const cook = await preview.signIn();
    await stock(cook, ...FOODS);
    const phone = await openPhone(cook, { alertPermission: 'denied' });
    await stopAt('1 item is past its date');
    await phone.tap('Add or scan');
    await stopAt('Snap it, or type it');
    await phone.tap(/^Add manually/);
    await phone.field('Name').fill('tom');
    await stopAt('Tomatoes');
    await phone.tap('Close');
    await stopAt('Discard your changes?');
    await phone.tap('Discard');
    await phone.tap('Review');
    await stopAt('Past their date');
    await phone.row('Chicken').click();
    await stopAt('Edit food');
    await phone.tap('Use part');
    await stopAt('How much?');
    await phone.tap('Close');
    await phone.row(LONG_NAME).click();
    await phone.tap('Frozen');
    await stopAt('Use this date');
  },

  async 'the three scans'({ preview, openPhone, stopAt }) {
    const { summary, ...receipt } = readPaper(
      'MARCHE DES LILAS\nFILET POULET 500G  6,00\nCREME FRAICHE 20CL  1,45\nSAC CABAS  0,20\nTOTAL  9,20',
    );
    preview.parts.receiptReader = {
      ...preview.parts.receiptReader,
      read: async () => ({ ...receipt, dateDoubt: 'old' }),
    };
    const cook = await preview.signIn();
    await stock(cook, due('Eggs', 9));
    await cook.scanDish({ photo: await anyPhoto() });
    const phone = await openPhone(cook);

    preview.parts.photoReader = { ...samplePhotoReader, readFridge: () => new Promise(() => {}) };
    await phone.tap('Scan fridge');
    await stopAt('2 scans left today');
    await phone.takePhoto();
    await stopAt('Looking through your fridge…');
    await phone.tap('Back');
    preview.parts.photoReader = samplePhotoReader;
    await phone.tap('Scan fridge');
    await phone.takePhoto();
    await stopAt('What we found');
    await phone.tap(/of Milk, change$/);
    await stopAt('Quantity');
    await phone.tap('Close');
    await phone.tap('Add a food');
    await phone.field('Search any food').fill('chee');
    await stopAt('Add “Chee”');
    await phone.tap('Close');
    await phone.tap('Back');

    await phone.tap('Scan receipt');
    await phone.takePhoto();
    await stopAt('Is the date right?');
    await phone.tap(/FILET POULET/);
    await stopAt('Edit product');
    await phone.tap('Close');
    await phone.tap('Back');

    await openDishCamera(phone);
    await phone.takePhoto();
    await stopAt('One tip');
    await phone.tap(/^Broccoli/);
    await stopAt('Portion (g)');
    await phone.tap('Close');
    await phone.tap('See all');
    await stopAt('Dish history');
    await phone.tap('Scan dish');
    await stopAt("You've used today's scans");
    await phone.tap('See plans');
    await stopAt('Restore purchases');
  },

  async 'cooking and impact'({ preview, openPhone, stopAt }) {
    const cook = await preview.signIn();
    const [salmon] = await stock(cook, ...FOODS);
    await cook.changeItem({ params: { id: salmon!.id }, body: { status: 'wasted' } });
    const phone = await openPhone(cook);
    await phone.openTab('Cook');
    await phone.tap(/^Pick ingredients/);
    await phone.field('Search any food').fill('carrot');
    await phone.tap('Carrots');
    await phone.checkbox(/Chicken/).click();
    await stopAt('From your fridge');
    await phone.tap('Find recipes (2)');
    await stopAt('Two other ideas');
    await phone.part('recipe-card').first().click();
    await phone.checkbox('Favourite').click();
    await stopAt('Per serving');
    await phone.tap('Adjust amounts');
    await stopAt('What did you use?');
    await phone.tap('Cooked');
    await stopAt('Enjoy your meal!');
    await phone.tap('See my impact');
    await stopAt('1 meal cooked');
    await phone.openTab('Cook');
    await stopAt('Recent recipes');
    await phone.tap(/^Favourites/);
    await expect(phone.heading('Favourites')).toBeVisible();
    await stopAt('Favourites');
  },

  async 'the week and its list'({ preview, openPhone, stopAt }) {
    const cook = await preview.signIn({ subscribed: true });
    const items = await stock(cook, ...FOODS);
    const phone = await openPhone(cook);
    await phone.openTab('Cook');
    await phone.tap(/^Weekly menu/);
    await expect(phone.button('Start a new week')).toBeEnabled();
    await stopAt('Your week of dinners');
    await phone.tap('Shopping list');
    await phone.checkbox(/./).first().click();
    await stopAt('Move 1 item to the fridge');

    const chicken = items.find(({ name }) => name === CHICKEN.name)!;
    await cook.changeItem({ params: { id: chicken.id }, body: { freezer: 'frozen', quantity: 100 } });
    await preview.billingFor(cook.id).setState('grace');
    await phone.restart();
    await phone.openTab('Cook');
    await expect(phone.text('You are now short of chicken')).toBeVisible();
    await stopAt('Thaw first: Chicken breast.');
    await phone.tap(/^Weekly menu/);
    await stopAt('Your payment did not go through');
  },

  async 'names to check and open packs'({ preview, openPhone, stopAt }) {
    const cook = await preview.signIn(allergicTo('tree-nut'));
    await stock(cook, due('Zorblax saucisse', 1), due('Leeks', 2), due('Salmon', -1), { name: 'Chickpeas' });
    const recipe = await cook.addRecipe({
      body: { ...PESTO_PASTA, addIngredients: [{ name: 'chickpeas', quantity: 150, unit: 'g' }] },
    });
    const phone = await openPhone(cook);
    await expect(phone.row('Leeks')).toBeVisible();
    await phone.tap('Finish soon');
    await stopAt('Left out until you check the name');
    await phone.tap('Rename Zorblax saucisse');
    await stopAt("We can't check this name for allergens");
    await phone.tap('Close');
    await phone.tap('Back');
    await openRecipe(phone, recipe);
    await phone.tap('Cooked');
    await stopAt('Cooked anyway');
    await phone.tap('Cooked anyway');
    await stopAt('Chickpeas: use by');
  },

  async 'loading, no camera and no signal'({ preview, openPhone, stopAt }) {
    const phone = await openPhone(await preview.signIn(), { permissions: [] });
    await phone.tap('Scan receipt');
    await stopAt('The camera is off');
    await phone.page.route(`${preview.url}/shared/*`, () => {});
    await phone.restart(`/r/${'a'.repeat(24)}`);
    await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    await stopAt('Shared recipe');
    await phone.loseSignal();
    await phone.restart(`/r/${'a'.repeat(24)}`);
    await stopAt('This has not reached your phone yet');
    await phone.tap('Back');
    await stopAt('Offline');
  },

  async 'the profile, sharing and the share page'({ preview, openPhone, stopAt }) {
    const cook = await preview.signIn(allergicTo('tree-nut', 'sesame'));
    const { id } = await cook.addRecipe({ body: { ...PESTO_PASTA, title: `Green pasta with ${LONG_NAME}` } });
    const { code, url } = await cook.shareRecipe({ params: { id } });
    const phone = await openPhone(cook, { path: `/r/${code}` });
    await stopAt('Pesto (Tree nuts)');
    await phone.tap('Back');
    await phone.openTab('Profile');
    await stopAt('Unlock Pro');
    await phone.tap(/^Diet and allergies/);
    await stopAt('Nutrition goal');
    await phone.tap('Back');
    await phone.tap(/^Community/);
    await stopAt('0 adoptions');
    await phone.page.goto(url);
    await stopAt('Open in Zestover');
  },
};
