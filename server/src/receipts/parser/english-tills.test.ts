import { describe, expect, it } from 'vitest';
import { readPaper } from '../../../../test/photos/receipt-rows';

describe('English tills', () => {
  it('reads a column of counts, card prices and a name wrapped onto a second row', () => {
    const receipt = readPaper(`
      TESCO
      1 Tesco Semi Skimmed Milk 2 Pints  £1.20
      2 Cherry Tomatoes 330g  £2.80
      £1.40 each
      Cc £1.00  -£0.80
      1 Milk Chocolate With Chopped  £1.85
      Hazelnuts 95g
      Subtotal:  £5.85
      Savings:  -£0.80
      TOTAL:  £5.05
      Card  £5.05`);
    expect(receipt.summary).toEqual([
      'Semi-skimmed milk, 1.136 l, 1.2',
      'Cherry tomatoes, 660 g, 2.8',
      'Milk chocolate with chopped hazelnuts, 95 g, 1.85',
    ]);
    expect(receipt).toMatchObject({ currency: 'GBP', total: 5.05, addsUp: true });
    expect(receipt.lines.map((line) => line.priceEur)).toEqual([null, null, null]);
  });

  it('reads pound signs that OCR turned into letters, and a balance due', () => {
    const receipt = readPaper(`
      Sainsbury's
      JS F/R EGGS X6  f1.85
      *JS KITCHEN TOWEL  E2.50
      Nectar Price Saving  -f0.50
      JS CHKN THIGHS  f2.10
      ORIGINAL PRICE  f4.20
      3 BALANCE DUE  f5.95
      Visa DEBIT  f5.95`);
    expect(receipt.lines).toMatchObject([
      { name: 'Free range eggs', quantity: 6, price: 1.85 },
      { price: 2.5, included: false },
      { name: 'Chicken thighs', price: 2.1 },
    ]);
    expect(receipt.addsUp).toBe(true);
  });

  it('reads bar codes, food flags, pounds and added tax', () => {
    const receipt = readPaper(`
      Walmart
      GV SHRD CHDDR  007874201234 F  2.220
      ZORBEX 2PK  003700012345  4.97 X
      BANANAS  000000004011KF
      2.00 1b @ 1 1b /0.58  1.16 N
      SUBTOTAL  8.35
      TAX 1  7.000 %  0.35
      TOTAL  8.70
      04/03/25  10:08:22`);
    expect(receipt.lines).toMatchObject([
      { name: 'Shredded cheddar', price: 2.22, included: true },
      { price: 4.97, included: false },
      { name: 'Bananas', weightGrams: 907, price: 1.16 },
    ]);
    expect(receipt).toMatchObject({ currency: 'USD', purchasedOn: '2025-04-03', total: 8.7, addsUp: true });
  });

  it('reads article numbers in front, with a coupon that cites one', () => {
    const receipt = readPaper(`
      E  123456 KS ORG SPINACH  4.99
      2 @ 6.49
      E  65432 GRND BEEF  12.98
      E  0000311222 /123456  1.50-
      SUBTOTAL  16.47
      TAX  0.00
      **** TOTAL  16.47`);
    expect(receipt.lines.map((line) => line.name)).toEqual(['Organic spinach', 'Ground beef']);
    expect(receipt.addsUp).toBe(true);
  });

  it('does not take off savings that are already off the price', () => {
    const receipt = readPaper(`
      EUR
      PRODUCE
      STRAWBERRIES  3.00 F
      SC  MEMBER SAVINGS  0.99
      CASHEW HALVES  5.49 F
      Regular Price  6.49
      Card Savin9s  1.00-
      BREAD  2.00 F
      SC  STORE SAVINGS  0.50
      **** BALANCE  10.49
      TOTAL TRANSACTION AMOUNT:  30.49`);
    expect(receipt.lines.map((line) => line.priceEur)).toEqual([3, 5.49, 2]);
    expect(receipt).toMatchObject({ total: 10.49, addsUp: true });
  });

  it('keeps products that are named like a total or a payment, and unticks a deposit', () => {
    const { summary } = readPaper(`
      COLGATE TOTAL  3.50
      SPARKLING WATER 1L  1.00
      BOTTLE DEPOSIT  0.25
      SMART BALANCE ORIG 15OZ  4.00
      BIRTHDAY CARD  2.00
      LIMES  1.00
      4 @ 4 FOR 1.00
      TOTAL  11.75`);
    expect(summary).toEqual([
      'not food: Colgate total, 1 pcs, 3.5',
      'Sparkling water, 1 l, 1',
      'not food: Bottle deposit, 1 pcs, 0.25',
      'Smart balance original, 425 g, 4',
      'not food: Birthday card, 1 pcs, 2',
      'Limes, 4 pcs, 1',
    ]);
  });
});
