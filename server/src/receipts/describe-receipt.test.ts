import { describe, expect, it } from 'vitest';
import { findFood, findNameConflicts, isPastDate, isRecognised, receiptSchema } from '@zestover/core';
import { readPaper } from '../../../test/photos/receipt-rows';
import { describeReceipt } from './describe-receipt';

const TODAY = '2025-04-06';
const BLANK = { store: null, date: null, currency: 'EUR', total: null, lines: [] };

const lineFor = (label, more = {}, currency = 'EUR') =>
  describeReceipt({ ...BLANK, currency, lines: [{ label, price: 2, ...more }] }, TODAY).lines[0];

describe('the day of purchase', () => {
  it('is 3 April for a French 03/04, so that its fish is past its date on the 6th', () => {
    const { purchasedOn, dateDoubt, lines } = readPaper('03/04  18:02\nDOS DE CABILLAUD  7,90\nTOTAL  7,90');
    expect([purchasedOn, dateDoubt]).toEqual(['2025-04-03', null]);
    expect(isPastDate({ expiresOn: lines[0].estExpiresOn }, TODAY)).toBe(true);
  });

  it.each([
    ['04/03/25', 'USD', '2025-04-03', null],
    ['31/03/2025', 'USD', '2025-03-31', null],
    ['2025-04-03', 'EUR', '2025-04-03', null],
    ['mardi 1er avril 2025 09h22', 'EUR', '2025-04-01', null],
    ['Apr 3, 2025', 'USD', '2025-04-03', null],
    ['03APR2025', 'GBP', '2025-04-03', null],
    ['23.03.25', 'EUR', '2025-03-23', null],
    ['22.03.25', 'EUR', '2025-03-22', 'old'],
    ['28/12', 'EUR', '2024-12-28', 'old'],
    ['03/04/25', 'CAD', '2025-04-03', 'ambiguous'],
    ['07/04/25', 'EUR', TODAY, null],
    ['31/02/25', 'EUR', TODAY, null],
    [null, 'EUR', TODAY, null],
  ])('%s in %s is %s', (date, currency, purchasedOn, dateDoubt) => {
    expect(describeReceipt({ ...BLANK, date, currency }, TODAY)).toMatchObject({ purchasedOn, dateDoubt });
  });
});

describe("a line's name", () => {
  it.each([
    ['YAOURT NOISETTE', 'Hazelnut yogurt'],
    ['1L LAIT 1/2 ECR CRF', 'Semi-skimmed milk'],
    ['EMM RAPE 200G', 'Grated emmental'],
    ['PDT 2,5KG', 'Potatoes'],
    ['SAUM0N FUME', 'Smoked salmon'],
    ['MOZZAREL. 125G', 'Mozzarella'],
    ['BNLS CHKN BRST', 'Boneless chicken breast'],
    ['STRWBRY YOGURT', 'Strawberry yogurt'],
    ['YOGURT VANILLA', 'Vanilla yogurt'],
    ['PRESIDENT BEURRE DX 250G', 'Unsalted butter'],
    ['DELISSE FRAISE X4', 'Delisse fraise'],
    ['CITRON JNE FILET 500G', 'Yellow lemons'],
    ['MAIS DOUX', 'Maïs doux'],
    ['PEPPER BELL RED', 'Bell pepper red'],
    ['TOMATE GRAPPE CAT1 CAL 57/67', 'Vine tomatoes'],
    ['PAVE SAUMON ASC X2', 'Salmon steak'],
    ['BEURRE PRESIDENT DX', 'Unsalted butter'],
    ['CONF FRAISE BONNE MAM', 'Strawberry jam'],
    ['BROCCOLI CRWNS', 'Broccoli crowns'],
  ])('%s is %s', (label, name) => {
    expect(lineFor(label).name).toBe(name);
  });

  it.each([
    ['ROTI DINDE 4TR', 'cooked-turkey'],
    ['ROTI DE PORC 2 TRANCHES', 'cooked-pork'],
    ['ROTI DINDE 800G', 'turkey'],
  ])('tells a sliced rôti from a raw one: %s is %s', (label, id) => {
    expect(findFood(lineFor(label).name).id).toBe(id);
  });

  it.each([
    ['YAOURT NOISETTE', 'tree-nut'],
    ['BISC.CHOC/NOIS 180G', 'tree-nut'],
    ['GLACE PISTAC', 'tree-nut'],
    ['PATES AUX CEUFS', 'egg'],
    ['PAIN BURGER SESAM X4', 'sesame'],
    ['NOUILLES CREV', 'crustacean'],
    ['CHOC PNUT COOKIES', 'peanut'],
  ])('%s keeps its %s', (label, allergy) => {
    for (const more of [{}, { name: 'plain rice' }]) {
      expect(findNameConflicts(lineFor(label, more).name, { allergies: [allergy] })).not.toEqual([]);
    }
  });

  it.each(['CHOCOLAT NOI', 'SALADE HAR', 'YAOURT FRA', 'CHOCOLAT NO', 'PAIN AUX', 'YOGURT PL'])(
    '%s is not vouched for, as its end could be anything',
    (label) => {
      expect(isRecognised(lineFor(label).name)).toBe(false);
    },
  );

  it('never becomes another food by a guess', () => {
    expect(findFood(lineFor('Peanut Butter Smooth').name)?.id).toBe('peanut-butter');
    expect(lineFor('POWER').name).toBe('Power');
  });

  it("is a model's wording when that loses nothing", () => {
    expect(lineFor('YT FRAMB X4', { name: 'raspberry yogurt' }).name).toBe('Raspberry yogurt');
  });
});

describe("a line's shelf life", () => {
  it.each([
    ['CREME UHT 30% 3X20CL', {}, 'dry-goods'],
    ['BAR.FARFALLE 500G', {}, 'dry-goods'],
    ['CREME FRAICHE', {}, 'dairy'],
    ['HARICOTS VERTS 4/4', {}, 'dry-goods'],
    ['THON NAT 140G', {}, 'dry-goods'],
    ['THON ALBACORE BTE', {}, 'dry-goods'],
    ['CHAMPIGNONS', { section: 'EPICERIE' }, 'dry-goods'],
    ['PAVE SAUMON', { section: 'EPICERIE' }, 'fish'],
    ['CUISSE CAN', { section: 'VOLAILLE' }, 'meat'],
    ['LE BON BRAYON', { section: 'CREMERIE' }, 'dairy'],
  ])('%s %j is that of %s', (label, more, category) => {
    expect(lineFor(label, more).category).toBe(category);
  });
});

describe('a line comes in', () => {
  it.each(['SAC CABAS', 'CONSIGNE BOUTEILLE', 'GEL DCHE VANILLE', 'CROQ CHAT SAUMON', 'FELIX SACHET BOEUF'])(
    'unticked for %s',
    (label) => {
      expect(lineFor(label).included).toBe(false);
    },
  );

  it.each(['LANGUES DE CHAT', 'HOT DOG BUNS', 'PERSIL PLAT', 'ZORGLUB 200G'])('ticked for %s', (label) => {
    expect(lineFor(label).included).toBe(true);
  });
});

describe("a line's amount and price", () => {
  it.each([
    ['EAU 6X1,5L', {}, 9, 'l'],
    ['YAOURT 4X125G', { count: 3 }, 1.5, 'kg'],
    ['CREME 2OCL', {}, 200, 'ml'],
    ['OEUFS X12', {}, 12, 'pcs'],
    ['PIZZA 4 FROMAGES,400G', {}, 400, 'g'],
    ['EGGS 1 DOZ', {}, 12, 'pcs'],
    ['BUTTER 160Z', {}, 454, 'g'],
  ])('%s %j is %d %s', (label, more, quantity, unit) => {
    expect(lineFor(label, more)).toMatchObject({ quantity, unit });
  });

  it('has no price in euros when paid in dollars, and zero when it was free', () => {
    expect(lineFor('MILK', {}, 'USD')).toMatchObject({ price: 2, priceEur: null });
    expect(lineFor('LAIT', { discount: 2 }).priceEur).toBe(0);
  });

  it('fits the contract whatever a model answered', () => {
    const lines = [
      { label: '', price: NaN, count: 0, grams: -5 },
      { label: `\0${'ß'.repeat(900)}`, name: 'é'.repeat(900), price: 1e9, count: 1e12, discount: Infinity },
      { label: 'PDT '.repeat(200), price: 1, grams: 1e-9, discount: NaN },
    ];
    const receipt = describeReceipt({ store: '\0', date: '99/99', currency: '€', total: NaN, lines }, TODAY);
    expect(receiptSchema.partial().parse(receipt).lines).toHaveLength(3);
  });
});

it.each([
  ['ROTI DINDE 4TR', 160, 'g'],
  ['JAMBON BLANC 4TR', 4, 'pcs'],
  ['PEPPER BELL EACH', 1, 'pcs'],
  ['AVOCAT PIECE', 1, 'pcs'],
])('%s is %d %s, not a usual pack', (label, quantity, unit) => {
  expect(lineFor(label)).toMatchObject({ quantity, unit });
});
