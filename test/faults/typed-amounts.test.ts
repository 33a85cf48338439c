import { quantityField, readNamedAmount, readNumber, typedNumber } from '@zestover/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const piece = fc.oneof(
  fc.constantFrom(
    ...'0 00 000 1 25 99999 , . / ⁄ ½ ⅓ ² ٣ ５ - − e € eur x kg g ml cl l pcs of de d’ flour'.split(' '),
  ),
  fc.constantFrom(' ', '\u00a0', '\u202f', '\n', '\0', '9'.repeat(400)),
  fc.string({ unit: 'binary', maxLength: 2 }),
);
const typing = fc.array(piece, { maxLength: 8 }).map((pieces) => pieces.join(''));

test('whatever is typed in an amount field is read as an amount, or gets a message', () => {
  const field = typedNumber(quantityField);
  const property = fc.property(typing, (typed) => {
    const { data, error } = field.safeParse(typed);
    return error ? error.issues[0].message !== '' : data > 0 && /\p{N}/u.test(typed);
  });
  fc.assert(property, { seed: 8, numRuns: 5000 });
});

test('whatever is typed keeps its name, and gives an amount above zero or none', () => {
  const property = fc.property(typing, fc.boolean(), (typed, nameFirst) => {
    const { name, amount } = readNamedAmount(nameFirst ? `leeks ${typed}` : `${typed} leeks`);
    return name.includes('leeks') && (!amount || (amount.quantity > 0 && Number.isFinite(amount.quantity)));
  });
  fc.assert(property, { seed: 8, numRuns: 5000 });
});

test.each(['1', '1 ', ' ', '1,', '1/', '½', '1 g ', ', x'])(
  'a pasted page of %j is read to its end',
  (run) => {
    const pasted = `1${run.repeat(20_000)}!`;
    expect(readNumber(pasted)).toHaveProperty('problem');
    expect(readNamedAmount(pasted).name.at(-1)).toBe('!');
  },
);
