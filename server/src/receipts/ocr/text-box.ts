export interface Point {
  x: number;
  y: number;
}

/** A stretch of print: the two ends of its middle line, and how tall it is. */
export interface TextBox {
  start: Point;
  end: Point;
  height: number;
}

export interface ReadBox extends TextBox {
  text: string;
}

export const distance = (a: Point, b: Point) => Math.hypot(b.x - a.x, b.y - a.y);
export const midpoint = (a: Point, b: Point) => ({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 });
export const centreOf = ({ start, end }: TextBox) => midpoint(start, end);
export const lengthOf = ({ start, end }: TextBox) => distance(start, end);
export const angleOf = ({ start, end }: TextBox) => Math.atan2(end.y - start.y, end.x - start.x);

/** Only a box of several letters shows which way its line runs. */
export const isLong = (box: TextBox) => lengthOf(box) > 3 * box.height;

/** The point so many pixels along the box and down it, from its centre. */
export function pointIn(box: TextBox, along: number, down: number): Point {
  const { x, y } = centreOf(box);
  const [cos, sin] = [Math.cos(angleOf(box)), Math.sin(angleOf(box))];
  return { x: x + along * cos - down * sin, y: y + along * sin + down * cos };
}

export function median(values: readonly number[]): number {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}
