import type { Chance } from './chance';

export interface Point {
  x: number;
  y: number;
}

export const CENTRE: Point = { x: 0, y: 0 };

export function times<Item>(count: number, make: (index: number) => Item): Item[] {
  return Array.from({ length: Math.round(count) }, (_, index) => make(index));
}

/** One drawing for each of so many even steps round a circle. */
export function around(count: number, draw: (degrees: number) => string): string {
  return times(count, (index) => draw((index * 360) / count)).join('');
}

export function polar(distance: number, degrees: number, from = CENTRE): Point {
  const radians = (degrees * Math.PI) / 180;
  return { x: from.x + distance * Math.cos(radians), y: from.y + distance * Math.sin(radians) };
}

export function xy({ x, y }: Point): string {
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

export function line(...points: Point[]): string {
  return `M${points.map(xy).join('L')}`;
}

export function oval(rx: number, ry: number, { x, y } = CENTRE): string {
  const half = `a${xy({ x: rx, y: ry })} 0 1 0`;
  const width = Math.round(rx * 10) / 5;
  return `M${xy({ x: x - rx, y })}${half} ${width} 0${half} ${-width} 0Z`;
}

export function disc(radius: number, at = CENTRE): string {
  return oval(radius, radius, at);
}

/** A rounded rectangle, given half its width and height. */
export function box(rx: number, ry: number, corner: number, { x, y } = CENTRE): string {
  const [across, down] = [2 * (rx - corner), 2 * (ry - corner)];
  const turn = (dx: number, dy: number) => `a${corner} ${corner} 0 0 1 ${dx * corner} ${dy * corner}`;
  return `M${xy({ x: x - rx + corner, y: y - ry })}h${across}${turn(1, 1)}v${down}${turn(-1, 1)}
    h${-across}${turn(-1, -1)}v${-down}${turn(1, -1)}Z`;
}

export function arc(radius: number, fromDegrees: number, sweep: number, at = CENTRE): string {
  const [start, end] = [polar(radius, fromDegrees, at), polar(radius, fromDegrees + sweep, at)];
  return `M${xy(start)}A${xy({ x: radius, y: radius })} 0 ${sweep > 180 ? 1 : 0} 1 ${xy(end)}`;
}

/** A smooth line that bends towards each point in turn. */
export function curve(points: readonly Point[]): string {
  const steps = points.flatMap((point, index) => {
    const next = points[index + 1];
    if (!next) return [];
    const halfway = xy({ x: (point.x + next.x) / 2, y: (point.y + next.y) / 2 });
    return index === 0 ? `M${halfway}` : `Q${xy(point)} ${halfway}`;
  });
  return steps.join('');
}

/** An uneven round, as of a puddle or a torn piece. */
export function blob(
  chance: Chance,
  radius: number,
  { at = CENTRE, squash = 1, roughness = 0.18, corners = 8 } = {},
): string {
  const points = times(corners, (index) => {
    const { x, y } = polar(radius * (1 + chance.wobble(roughness)), (index * 360) / corners);
    return { x: at.x + x, y: at.y + y * squash };
  });
  return `${curve([...points, ...points.slice(0, 2)])}Z`;
}

export function fluted(radius: number, flutes: number, depth: number): string {
  const points = times(flutes * 2 + 2, (index) =>
    polar(radius + (index % 2 ? depth : -depth), (index * 180) / flutes),
  );
  return `${curve(points)}Z`;
}
