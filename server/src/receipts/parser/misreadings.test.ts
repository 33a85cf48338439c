import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { receiptSchema } from '@zestover/core';
import { readPaper } from '../../../../test/photos/receipt-rows';

const pricesOn = (paper) => readPaper(paper).lines.map((line) => line.price);

describe('the total mends a misreading', () => {
  it.each([
    ['a smudge before a price', 'BEURRE  272,49\nLAIT  1,10', [2.49, 1.1]],
    ['a lost digit', 'BEURRE  2,4  EUR  A\nLAIT  1,10 EUR A', [2.49, 1.1]],
    ['a price that was not read', 'LAIT  1,10\nBEURRE', [1.1, 2.49]],
    ['a look-alike digit', 'BEURRE  2,49\nLAIT  1,70', [2.49, 1.1]],
    ['a price against its own multiplier', 'BEURRE  2,49\nLAIT  2 x 0,55  1,40', [2.49, 1.1]],
    ['a remark with a figure', 'BEURRE  2,49\nVALEUR INDICATIVE  9,96\nLAIT  1,10', [2.49, 1.1]],
    [
      'a garbled usual price',
      'BEURRE  2,49\nReaul ar Pr.l.ce  2,99\nCard Savings  0,50-\nLAIT  1,10',
      [2.49, 1.1],
    ],
    ['a pen stroke after a price', 'BEURRE  2,49\nLAIT  1,10-', [2.49, 1.1]],
  ])('%s', (_, products, prices) => {
    expect(pricesOn(`${products}\nTOTAL  3,59\nCB  3,59`)).toEqual(prices);
  });

  it('changes nothing when two prices could be the wrong one, and says that it does not add up', () => {
    const paper = 'BEURRE  2,70\nLAIT  1,70\nTOTAL  3,80\nCB  3,80';
    expect(pricesOn(paper)).toEqual([2.7, 1.7]);
    expect(readPaper(paper).addsUp).toBe(false);
  });

  it('believes the payment when the total itself was misread', () => {
    expect(readPaper('BEURRE  2,49\nLAIT  1,10\nTOTAL  8,59\nCB  3,59')).toMatchObject({
      total: 3.59,
      addsUp: true,
    });
  });

  it('does not take a product for a tax by a look-alike letter', () => {
    expect(pricesOn('MILK  2.49\nHI C BLAST  1.10\nTAX  0.10\nTOTAL  3.69')).toEqual([2.49, 1.1]);
  });

  it('knows a garbled total by its sum', () => {
    expect(pricesOn('BEURRE  2,49\nLAIT  1,10\nIOIFL  3,59\nCB  3,59')).toEqual([2.49, 1.1]);
  });

  it('keeps the products of a receipt whose total is out of the picture', () => {
    expect(readPaper('BEURRE  2,49\nLAIT  1,10')).toMatchObject({
      total: null,
      addsUp: null,
      lines: [{}, {}],
    });
  });

  it('finds no products in a text without prices', () => {
    expect(readPaper('Shopping list\nmilk\neggs\nbread').lines).toEqual([]);
  });
});

describe('generated text', () => {
  const reading = receiptSchema.pick({
    store: true,
    purchasedOn: true,
    currency: true,
    total: true,
    lines: true,
  });
  const piece = fc.oneof(
    fc.constantFrom(
      ...'TOTAL CB REMISE TAX LAIT POMME VOID >> x @ kg /kg lb EUR - % 500G 6X 0 99 31/02 12/12/99'.split(
        ' ',
      ),
    ),
    fc.constantFrom(' ', '  ', '\n', '\n', '\n'),
    fc.nat(999_999).map((cents) => `  ${(cents / 100).toFixed(2)}`),
    fc.string({ unit: 'binary', maxLength: 6 }),
  );

  it('always gives a receipt that the contract accepts', () => {
    fc.assert(
      fc.property(
        fc.array(piece, { maxLength: 120, size: 'max' }),
        fc.constantFrom('', ' '),
        (pieces, gap) => {
          reading.parse(readPaper(pieces.join(gap)));
        },
      ),
      { seed: 4, numRuns: 300 },
    );
  });

  it.each(['1', '1,', '1 ', '  a', '0,00 ', '1 x ', 'a.', '1,00 A ', '\ud800'])(
    'gets through long runs of %j',
    (run) => {
      const paper = `LAIT ${run.repeat(500)}  1,00\nLAIT${run.repeat(20)}!  1,00\n`.repeat(160);
      expect(reading.safeParse(readPaper(paper)).error).toBeUndefined();
    },
  );
});
