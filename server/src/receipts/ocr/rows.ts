import { Paper } from './paper';
import { matchPriceColumn } from './price-column';
import type { ReadBox } from './text-box';

/** In line heights. */
const MOST_DRIFT = 0.6;

/** Links neighbours, the surest first, as long as no row gets two boxes in one place. */
function chain(boxes: readonly ReadBox[], paper: Paper): ReadBox[][] {
  const links = boxes.flatMap((left) =>
    boxes.flatMap((right) => {
      const drift = right.start.x > left.start.x ? Math.abs(paper.drift(left, right)) : Infinity;
      const gap = (right.start.x - left.end.x) / paper.lineHeight;
      return drift < MOST_DRIFT ? [{ left, right, doubt: drift + gap / 50 }] : [];
    }),
  );

  const rowOf = new Map(boxes.map((box) => [box, [box]]));
  for (const { left, right } of links.sort((a, b) => a.doubt - b.doubt)) {
    const [first = [], second = []] = [rowOf.get(left), rowOf.get(right)];
    if (first === second || first.some((a) => second.some((b) => paper.overlap(a, b)))) continue;
    const row = [...first, ...second].sort((a, b) => a.start.x - b.start.x);
    for (const box of row) rowOf.set(box, row);
  }
  return [...new Set(rowOf.values())];
}

/** The rows that the till printed, top to bottom. Two spaces stand for the gap between columns. */
export function toRows(boxes: readonly ReadBox[]): string[] {
  const paper = new Paper(boxes);
  return matchPriceColumn(chain(boxes, paper), paper).map((row) => row.map((box) => box.text).join('  '));
}
