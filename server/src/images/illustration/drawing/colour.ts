/** Colours are written #RRGGBB. */
export function mix(from: string, to: string, share: number): string {
  const channels = [1, 3, 5].map((place) => {
    const start = parseInt(from.slice(place, place + 2), 16);
    const end = parseInt(to.slice(place, place + 2), 16);
    return Math.round(start + (end - start) * share);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

/** Food shaded with black looks grey, so shadows are brown and highlights cream. */
export const SHADE = '#3A1706';
export const CREAM = '#FFF9EA';
export const WHITE = '#FFFFFF';
export const TOASTED = '#B85F14';

export function darken(colour: string, share: number): string {
  return mix(colour, SHADE, share);
}

export function lighten(colour: string, share: number): string {
  return mix(colour, CREAM, share);
}
