import { SHADE } from './colour';
import { CENTRE, xy, type Point } from './paths';

export function fill(path: string, colour: string, opacity = 1): string {
  return `<path d="${path}" fill="${colour}"${opacity < 1 ? ` fill-opacity="${opacity}"` : ''}/>`;
}

export function stroke(path: string, colour: string, width: number, opacity = 1): string {
  const faint = opacity < 1 ? ` stroke-opacity="${opacity}"` : '';
  return `<path d="${path}" stroke="${colour}" stroke-width="${width}"${faint}/>`;
}

export function move(art: string, to: Point, degrees = 0, scale = 1): string {
  const transform = `translate(${xy(to)}) rotate(${Math.round(degrees)}) scale(${scale.toFixed(2)})`;
  return `<g transform="${transform}">${art}</g>`;
}

export function turn(art: string, degrees: number): string {
  return move(art, CENTRE, degrees);
}

/** Something solid, drawn about the centre. Its outline casts its shadow. */
export interface Thing {
  outline: string;
  art: string;
}

export function thing(outline: string, colour: string, ...details: string[]): Thing {
  return { outline, art: fill(outline, colour) + details.join('') };
}

/** Sets a thing down, lit from the top left however it is turned. */
export function setDown(
  { outline, art }: Thing,
  { at = CENTRE, degrees = 0, scale = 1, height = 3.5 } = {},
): string {
  const shadowAt = { x: at.x + height * 0.7, y: at.y + height };
  return move(fill(outline, SHADE, 0.2), shadowAt, degrees, scale) + move(art, at, degrees, scale);
}
