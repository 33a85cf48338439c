import { describe, expect, it } from 'vitest';
import { readPaper } from '../../../../test/photos/receipt-rows';

describe('French tills', () => {
  it('reads a weight under its product and a discount with the minus sign last', () => {
    const { lines, addsUp } = readPaper(`
      POMME GALA  2,30
      0,922 kg x 2,49 EUR/kg
      FILET POULET 500G  6,00
      REMISE IMMEDIATE  1,80-
      TOTAL  6,50`);
    expect(lines).toMatchObject([
      { name: 'Gala apples', category: 'fruit', weightGrams: 922, priceEur: 2.3 },
      { name: 'Chicken fillet', category: 'meat', weightGrams: 500, price: 6, priceEur: 4.2 },
    ]);
    expect(addsUp).toBe(true);
  });

  it('reads VAT codes in front, counts inline and a total for each aisle', () => {
    const receipt = readPaper(`
      Carrefour market
      Tel : 01.45.22.10.10
      DESCRIPTION  QTE  MONTANT
      6 *500G PENNE CRF  2 x 1.15e  2.30e
      6 *X6 EUFS PLEIN AIR  2.05e
      6 *BANANE  1.52e
      0.764kg x 1.99e/kg
      Total Alimentaire  5.87e
      7 LIQ VAISS CITRON  1.20e
      Total Entretien Hyg-Beaute  1.20e
      5 ARTICLE(S)  TOTAL A PAYER  7.07e
      CARTE BANCAIRE EMV  EUR  7.07e
      03.04.25  18:02`);
    expect(receipt.summary).toEqual([
      'Penne, 1 kg, 2.3',
      'Free-range eggs, 6 pcs, 2.05',
      'Bananas, 764 g, 1.52',
      'not food: Liquide vaisselle citron, 1 pcs, 1.2',
    ]);
    expect(receipt).toMatchObject({
      store: 'Carrefour',
      purchasedOn: '2025-04-03',
      total: 7.07,
      addsUp: true,
    });
  });

  it('reads a VAT rate in front of each product', () => {
    const { summary } = readPaper(`
      TVA  Produit  QTE x P.U.  Montant
      5.5%  4X125G YAOURT NATURE  2 x 0.99  1.98
      20.0%  ZWILLO PRO X2  1 x 4.50  4.50
      20.0%  CH. LAROQUE 75CL  1 x 7.90  7.90
      Total a payer  14.38`);
    expect(summary).toEqual([
      'Plain yogurt, 1 kg, 1.98',
      'not food: Zwillo pro, 2 pcs, 4.5',
      'Ch laroque, 750 ml, 7.9',
    ]);
  });

  it('reads headings, prices on the second row, fused VAT codes and a coupon block', () => {
    const receipt = readPaper(`
      E.Leclerc
      >> EPICERIE SALEE
      HARICOTS VERTS 440G
      2 X 1.15e  2.302
      >> CREMERIE
      BEURRE DX 250G  2.492
      >> BAZAR
      RECHARGE ORANGE X2  3.904
      Total 4 articles  8.69
      Bon immediat  0.50
      Reste a payer  8.19
      CB  8.19
      BONS DE REDUCTION
      BEURRE DX 250G  0.50`);
    expect(receipt.lines).toMatchObject([
      { category: 'dry-goods', weightGrams: 880, priceEur: 2.3, included: true },
      { category: 'dairy', price: 2.49, priceEur: 1.99, included: true },
      { price: 3.9, included: false },
    ]);
    expect(receipt).toMatchObject({ total: 8.19, addsUp: true });
  });

  it('reads columns of unit price and count, and the VAT table', () => {
    const receipt = readPaper(`
      Article  P.U.EUR  Qté  EUR
      Avocat  0,99  3  2,97 A T
      Réduction Lidl Plus  -0,30
      Tomate grappe  2,35 A T
      0,786 kg x 2,99 EUR/kg
      Formil color  4,99  1  4,99 B
      Nombre de lignes: 3
      A payer  10,01
      Total éligible TR (T):  5,02
      Carte  10,01
      A  5,5%  5,02  0,26  4,76
      B  20%  4,99  0,83  4,16
      Total Promotion  0,30`);
    expect(receipt.lines).toMatchObject([
      { name: 'Avocados', quantity: 3, priceEur: 2.67 },
      { weightGrams: 786, included: true },
      { printed: 'Formil color', included: false },
    ]);
    expect(receipt.addsUp).toBe(true);
  });

  it('reads a count or a weight printed above its product', () => {
    const { summary } = readPaper(`
      LAIT ENTIER 1L  1,15 e 1
      2 x  1,29 e
      LARDONS FUMES 150G  2,58 e 1
      0,500 kg x 2,00 e/kg
      CAROTTES  1,00 e 1
      A PAYER  4,73 e`);
    expect(summary).toEqual(['Whole milk, 1 l, 1.15', 'Smoked lardons, 300 g, 2.58', 'Carrots, 500 g, 1']);
  });

  it('reads a count in front, and promotions listed after a first total', () => {
    const receipt = readPaper(`
      MONOPRIX
      OUVERT DE 8.30 A 21.00
      EPICERIE/BOISSONS..........
      2 X CARTE NOIRE MOULU  3,50e  7,00e
      SURGELES/PRODUITS FRAIS....
      TOTAL 0% YAOURT GREC  2,10e
      SAUMON FUME 4TR  5,90e
      TOTAL HORS PROMOTIONS  15,00e
      2EME A -50% CARTE NOIRE  -1,75e
      TOTAL PROMOTIONS  -1,75e
      RESTE A PAYER  13,25e
      TITRE RESTAURANT  10,00e
      RESTE A PAYER  3,25e`);
    expect(receipt.lines.map((line) => line.priceEur)).toEqual([5.25, 2.1, 5.9]);
    expect(receipt).toMatchObject({ total: 13.25, addsUp: true });
  });

  it('leaves out loyalty credit, recycling levies and a cancelled product', () => {
    const receipt = readPaper(`
      CAMEMBERT 250G  2,10 EUR A
      Avantage carte fidelite  0,21 EUR
      AMPOULE LED E27  4,90 EUR B
      Dont eco-participation  0,12 EUR
      NUTELLA 400G  3,20 EUR A
      ANNULATION ARTICLE
      NUTELLA 400G  -3,20 EUR A
      MONTANT DU  7,00 EUR
      TOTAL TVA  0,93`);
    expect(receipt.lines.map((line) => line.priceEur)).toEqual([2.1, 4.9]);
    expect(receipt.addsUp).toBe(true);
  });

  it("reads a greengrocer's scales, with the name over weight, rate and price", () => {
    const receipt = readPaper(`
      AU PANIER VERT
      kg  e/kg  e
      POIREAUX
      0,640  2,50  1,60
      FROMAGE
      0,215 kg x 18,90 e/kg  4,06 e
      Citron  2  0,60  1,20
      1,120 kg  POMME DE TERRE  1,50 e/kg  1,68
      TOTAL
      8,54`);
    expect(receipt.summary).toEqual([
      'Leeks, 640 g, 1.6',
      'Cheese, 215 g, 4.06',
      'Lemons, 2 pcs, 1.2',
      'Potatoes, 1.12 kg, 1.68',
    ]);
    expect(receipt).toMatchObject({ store: 'Au Panier Vert', total: 8.54, addsUp: true });
  });

  it('reads bar codes under the names, and a markdown given as a percentage', () => {
    const receipt = readPaper(`
      CHARCUTERIE LS
      JAMBON SUP 4TR 160G
      3256220112233  1 x 3,00  3,00 e 11
      Pourcentage: 30  -0,90 e
      EAU GAZEUSE 1,25L
      3256220445566  6 x 0,50  3,00 e 11
      SOUS-TOTAL  6,00 e
      REMISE TOTALE  -0,90 e
      TOTAL 7 Article(s)  5,10 e`);
    expect(receipt.lines).toMatchObject([
      { category: 'meat', weightGrams: 160, priceEur: 2.1 },
      { quantity: 7.5, unit: 'l', priceEur: 3 },
    ]);
    expect(receipt.addsUp).toBe(true);
  });

  it('does not take a shelf named after its food for a product', () => {
    const { summary } = readPaper(`
      BEURRE
      BEURRE DOUX U 250G  2,50 e 11
      OEUFS
      OEUFS PLEIN AIR U X6  2,00 e 11
      TOTAL 2 Article(s)  4,50 e`);
    expect(summary).toEqual(['Unsalted butter, 250 g, 2.5', 'Free-range eggs, 6 pcs, 2']);
  });

  it('keeps a product that is labelled as an offer', () => {
    const { lines } = readPaper('PROMO POULET FERMIER  7,90\nLAIT  1,10\nTOTAL  9,00');
    expect(lines.map((line) => line.priceEur).sort()).toEqual([1.1, 7.9]);
  });

  it('does not take a pack size for what the scales showed', () => {
    const { summary } = readPaper(`
      POMMES DE TERRE 2,50KG  2 x 3,00  6,00
      TOTAL  6,00`);
    expect(summary).toEqual(['Potatoes, 5 kg, 6']);
  });
});
