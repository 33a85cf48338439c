import type { Colours, Cut } from '../cuts/cut';
import type { WholeFood } from '../table/whole-foods';

export type Role =
  /** Cut up and cooked in the dish. */
  | 'piece'
  /** A piece that melts into a dish, so that little of it shows. */
  | 'aromatic'
  /** Lies under the pieces in a salad. */
  | 'leaf'
  /** Scattered on top at the end. */
  | 'topping'
  | 'herb'
  | 'cheese'
  | 'citrus'
  | 'egg'
  /** The dish's bed: grains, long strands, short shapes or mash. */
  | 'grain'
  | 'strand'
  | 'shape'
  | 'mash'
  /** Unseen in the dish, but may lie beside it. */
  | 'seasoning';

/** How a food appears on the plate and on the table. */
export interface Look extends Colours {
  role: Role;
  cut: Cut;
  /** One person's share, where a dish serves it in one piece. */
  portion?: Cut;
  whole?: WholeFood;
  /** Served beside a hot dish, not cooked in it. */
  staysRaw?: boolean;
}

type Row = readonly [
  cut: Cut,
  flesh: string,
  skin: string,
  more?: Pick<Look, 'portion' | 'whole' | 'staysRaw'>,
];

/** Each key lists catalogue ids, separated by spaces. A food's narrower kinds share its look. */
export function looks(role: Role, rows: Record<string, Row>): [foodId: string, look: Look][] {
  return Object.entries(rows).flatMap(([ids, [cut, flesh, skin, more]]) => {
    const look = { role, cut, flesh, skin, ...more };
    return ids.split(' ').map((id): [string, Look] => [id, look]);
  });
}
