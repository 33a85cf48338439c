import { angleOf, centreOf, lengthOf, median, midpoint, type Point, type TextBox } from './text-box';

/** In line heights: how far up and down the slope of a line still tells about its neighbours. */
const SLOPE_REACH = 3;

/** How a receipt lies in the picture. Paper curls, so each place has the slope of the print around it. */
export class Paper {
  readonly lineHeight: number;
  readonly middle: number;
  private readonly slopes: (Point & { angle: number; weight: number })[];

  constructor(boxes: readonly TextBox[]) {
    this.lineHeight = median(boxes.map((box) => box.height));
    const edges = boxes.flatMap(({ start, end }) => [start.x, end.x]);
    this.middle = (Math.min(...edges) + Math.max(...edges)) / 2;
    this.slopes = boxes
      .filter((box) => lengthOf(box) > 2.5 * box.height)
      .map((box) => ({ ...centreOf(box), angle: angleOf(box), weight: lengthOf(box) ** 2 }));
  }

  /** How many line heights the right box lies below the line that the left one is on. */
  drift(left: TextBox, right: TextBox): number {
    const [across, down] = [right.start.x - left.end.x, right.start.y - left.end.y];
    if (Math.abs(down) > 2 * this.lineHeight + Math.abs(across) / 4) return Infinity;
    return (down - across * this.slopeAt(midpoint(left.end, right.start))) / this.lineHeight;
  }

  /** Where a row crosses the middle of the paper. */
  levelOf(row: readonly TextBox[]): number {
    return median(row.map(centreOf).map((at) => at.y + (this.middle - at.x) * this.slopeAt(at)));
  }

  overlap(a: TextBox, b: TextBox): boolean {
    const shared = Math.min(a.end.x, b.end.x) - Math.max(a.start.x, b.start.x);
    return shared > Math.min(1.2 * this.lineHeight, 0.6 * lengthOf(a), 0.6 * lengthOf(b));
  }

  private slopeAt(place: Point): number {
    let [sum, weights] = [0, Number.EPSILON];
    for (const { x, y, angle, weight } of this.slopes) {
      const away = Math.hypot((x - place.x) / 3, y - place.y) / (SLOPE_REACH * this.lineHeight);
      sum += (angle * weight) / (1 + away ** 4);
      weights += weight / (1 + away ** 4);
    }
    return Math.tan(sum / weights);
  }
}
