import { sumOf, type Basket, type Product } from './basket';
import { goodsOn, type Bill } from './bill';
import { namesGoods } from './row-kind';

/** Another way to read one part of the basket, and by how many cents it would change the sum. */
interface Repair {
  part: unknown;
  change: number;
  apply(): void;
}

/** Digits that worn print turns into each other. */
const LOOKALIKE_DIGITS = ['08', '06', '09', '17', '14', '27', '38', '39', '35', '56', '58', '59', '68', '89'];
const USUAL_PRICE_CENTS = 500;
const MOST_PAIRED_REPAIRS = 40;

function reprice(product: Product, cents: number): Repair {
  return { part: product, change: cents - (product.cents ?? 0), apply: () => (product.cents = cents) };
}

/** A stray amount may be a product or a discount, and a pen stroke can pass for a minus sign. */
function reinstatements(basket: Basket): Repair[] {
  const strays = basket.strays.flatMap((stray) => [
    {
      part: stray,
      change: stray.cents,
      apply: () => basket.products.push({ ...stray.row, cents: stray.cents }),
    },
    { part: stray, change: -stray.cents, apply: () => basket.discounts.push(stray) },
  ]);
  const ticked = basket.discounts.flatMap((discount) => {
    const { row, cents } = discount;
    if (!row?.label) return [];
    const apply = () => {
      basket.products.push({ ...row, cents });
      discount.cents = 0;
    };
    return [{ part: discount, change: 2 * cents, apply }];
  });
  return [...strays, ...ticked];
}

/** Repairs that something else on the paper speaks for. */
function backedRepairs(basket: Basket): Repair[] {
  const { products, discounts } = basket;
  const otherPrices = products.flatMap((product) => {
    const twins = products.filter(({ label }) => label === product.label).map(({ cents }) => cents);
    // A currency sign or a smudge before the price reads as more digits.
    const shortened = [10_000, 1000].map((limit) => product.cents && product.cents % limit);
    const multiplied = product.cents && product.count && product.cents * product.count;
    const prices = new Set([product.workedOutCents, multiplied, ...twins, ...shortened]);
    return [...prices].flatMap((cents) => (cents ? [reprice(product, cents)] : []));
  });
  // Some tills print savings that are already off the price, or that go to a loyalty card.
  const ignoring = [discounts, ...discounts.map((discount) => [discount])].map((ignored) => ({
    part: discounts,
    change: -sumOf({ products: [], discounts: ignored }),
    apply: () => (basket.discounts = discounts.filter((discount) => !ignored.includes(discount))),
  }));
  return [...ignoring, ...otherPrices, ...reinstatements(basket)].filter(({ change }) => change !== 0);
}

/** A row that names no goods may be a remark, or a discount that has lost its minus sign. */
function strikeOuts(basket: Basket): Repair[] {
  return basket.products.flatMap((product, place) => {
    const { label, cents } = product;
    if (!cents || namesGoods(label)) return [];
    const discount = { cents, product: basket.products[place - 1] };
    const strike = () => (basket.products = basket.products.filter((other) => other !== product));
    return [
      { part: product, change: -cents, apply: strike },
      { part: product, change: -2 * cents, apply: () => strike() && basket.discounts.push(discount) },
    ];
  });
}

function misreadDigits({ products }: Basket): Repair[] {
  return products.flatMap((product) => {
    if (product.cents === undefined || product.cents === product.workedOutCents) return [];
    const digits = [...String(product.cents).padStart(3, '0')];
    return digits.flatMap((digit, place) =>
      LOOKALIKE_DIGITS.filter((pair) => pair.includes(digit)).map((pair) =>
        reprice(product, Number(digits.with(place, pair.replace(digit, '')).join(''))),
      ),
    );
  });
}

function repairsFor(gap: number, basket: Basket, isConfirmed: boolean): Repair[] | undefined {
  const backed = backedRepairs(basket);
  const single = backed.find(({ change }) => change === gap);
  if (single) return [single];

  // These could fit by chance, so each is taken only when no other of its kind would do.
  const unpriced = basket.products.filter(({ cents }) => cents === undefined && gap > 0);
  // A larger gap is more likely several products that are out of the picture.
  const isOnePrice = gap <= Math.max(USUAL_PRICE_CENTS, ...basket.products.map(({ cents = 0 }) => cents));
  const smudged = unpriced.filter(({ isSmudged }) => isSmudged);
  const guesses = [
    strikeOuts(basket),
    ...[smudged, isOnePrice ? unpriced : []].map((products) =>
      products.map((product) => reprice(product, gap)),
    ),
  ];
  if (isConfirmed && unpriced.length === 0) guesses.push(misreadDigits(basket));
  const onlyFit = guesses
    .map((repairs) => repairs.filter(({ change }) => change === gap))
    .find((fits) => fits.length === 1);
  if (onlyFit) return onlyFit;

  for (const first of backed.slice(0, MOST_PAIRED_REPAIRS)) {
    const second = backed.find(({ part, change }) => part !== first.part && first.change + change === gap);
    if (second) return [first, second];
  }
  return undefined;
}

/** Picks the bill that the products add up to. If none does, it mends the basket where the sum shows how. */
export function reconcile(basket: Basket, bills: readonly Bill[]): Bill | undefined {
  const sum = sumOf(basket);
  const exact = bills.find((bill) => goodsOn(bill) === sum);
  const [likeliest] = bills;
  if (exact || !likeliest) return exact;

  for (const bill of new Set([likeliest, bills.find(({ isConfirmed }) => isConfirmed) ?? likeliest])) {
    const repairs = repairsFor(goodsOn(bill) - sum, basket, bill.isConfirmed);
    for (const repair of repairs ?? []) repair.apply();
    if (repairs) return bill;
  }
  return likeliest;
}
