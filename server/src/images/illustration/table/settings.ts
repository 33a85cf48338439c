import type { Chance } from '../drawing/chance';

interface Palette {
  table: string;
  cloth: string;
  glaze: string;
}

/** How the table is laid for one picture. */
export interface Setting extends Palette {
  chance: Chance;
}

const PALETTES: readonly [Palette, ...Palette[]] = [
  { table: '#BFE6D6', cloth: '#F2765C', glaze: '#1F6F68' },
  { table: '#F7D3C4', cloth: '#2F7F78', glaze: '#2B4C7E' },
  { table: '#F8DC86', cloth: '#3C6FB0', glaze: '#2A5CA8' },
  { table: '#27505A', cloth: '#EDB140', glaze: '#8FCFC4' },
  { table: '#E8C99A', cloth: '#C9443A', glaze: '#2F7A8C' },
  { table: '#CADFF2', cloth: '#F0B13C', glaze: '#7C2F3E' },
  { table: '#F3EEE4', cloth: '#4E8F6A', glaze: '#27866F' },
  { table: '#D9805C', cloth: '#315C6B', glaze: '#23465A' },
  { table: '#33405E', cloth: '#E58A78', glaze: '#7FB0DC' },
  { table: '#B7C99A', cloth: '#B5503A', glaze: '#7A3B52' },
  { table: '#DDD2EC', cloth: '#5E8F5A', glaze: '#4A4585' },
  { table: '#3F6B4F', cloth: '#E9A08C', glaze: '#A9CDE0' },
  { table: '#58B5A6', cloth: '#F2C14E', glaze: '#283A5E' },
  { table: '#F4B6B0', cloth: '#8A3550', glaze: '#3E8570' },
];

export function chooseSetting(chance: Chance): Setting {
  return { ...chance.pick(PALETTES), chance };
}
