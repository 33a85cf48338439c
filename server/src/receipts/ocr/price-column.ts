import type { Paper } from './paper';
import type { ReadBox } from './text-box';

type Row = readonly ReadBox[];

const PRICE = /[.,] ?\d\d/;
const WORD = /\p{L}{4}/u;
/** In line heights. */
const MOST_DRIFT = 1.8;
const COST = { drift: 0.2, jump: 2, priceAlone: 1.5, wordsWithoutPrice: 0.8 };

interface Pairing {
  cost: number;
  /** Of the last price that found a label. */
  label: number;
  drift: number;
  /** For each price so far, the place of its label. */
  labels: (number | undefined)[];
}

/** Cuts a row at the widest gap that has a price to its right. */
function cut(row: Row, paper: Paper): [label: Row, price: Row] {
  const gaps = row.map((box, place) => {
    const opensPrice = box.start.x > paper.middle && row.slice(place).some(({ text }) => PRICE.test(text));
    if (!opensPrice || WORD.test(box.text)) return -Infinity;
    return box.start.x - (row[place - 1]?.end.x ?? box.start.x);
  });
  const widest = Math.max(...gaps);
  const at = widest === -Infinity ? row.length : gaps.indexOf(widest);
  return [row.slice(0, at), row.slice(at)];
}

function pairNext(
  pairings: readonly Pairing[],
  drifts: readonly number[],
  hasWords: readonly boolean[],
): Pairing[] {
  const cheapest = new Map<number, Pairing>();
  function offer(pairing: Pairing) {
    if (pairing.cost < (cheapest.get(pairing.label)?.cost ?? Infinity)) cheapest.set(pairing.label, pairing);
  }
  for (const before of pairings) {
    offer({ ...before, cost: before.cost + COST.priceAlone, labels: [...before.labels, undefined] });
    drifts.forEach((drift, label) => {
      if (label <= before.label || Math.abs(drift) > MOST_DRIFT) return;
      const isFirst = before.label < 0;
      const jump = isFirst ? 0 : drift - before.drift;
      const passed = isFirst ? 0 : hasWords.slice(before.label + 1, label).filter(Boolean).length;
      const cost =
        before.cost +
        COST.drift * Math.abs(drift) +
        COST.jump * jump ** 2 +
        COST.wordsWithoutPrice * Math.min(1, passed);
      offer({ cost, label, drift, labels: [...before.labels, label] });
    });
  }
  return [...cheapest.values()].sort((a, b) => a.cost - b.cost).slice(0, 8);
}

/**
 * A crease can lift the prices by a whole row, which the total would never show. They keep their order
 * though, and each is lifted about as much as the one before, so the column is matched as a whole.
 */
export function matchPriceColumn(rows: readonly Row[], paper: Paper): Row[] {
  const halves = rows.map((row) => cut(row, paper));
  const downwards = (parts: Row[]) =>
    parts
      .filter((part) => part.length > 0)
      .map((boxes) => ({ boxes, level: paper.levelOf(boxes) }))
      .sort((a, b) => a.level - b.level);
  const labels = downwards(halves.map(([label]) => label));
  const prices = downwards(halves.map(([, price]) => price));

  const hasWords = labels.map(({ boxes }) => boxes.some(({ text }) => WORD.test(text)));

  let pairings: Pairing[] = [{ cost: 0, label: -1, drift: 0, labels: [] }];
  for (const price of prices) {
    const drifts = labels.map((label) => {
      const [left, right] = [label.boxes.at(-1), price.boxes[0]];
      const hasRoom = left && right && left.start.x < right.start.x && !paper.overlap(left, right);
      return hasRoom ? paper.drift(left, right) : Infinity;
    });
    pairings = pairNext(pairings, drifts, hasWords);
  }

  const matched = labels.map((label) => ({ ...label }));
  prices.forEach((price, place) => {
    const label = matched[pairings[0]?.labels[place] ?? -1];
    if (label) label.boxes = [...label.boxes, ...price.boxes];
    else matched.push(price);
  });
  return matched.sort((a, b) => a.level - b.level).map(({ boxes }) => boxes);
}
