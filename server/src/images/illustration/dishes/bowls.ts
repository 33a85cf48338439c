import { impliedPart, type Dish } from '../dish';
import { CREAM, darken, lighten, mix } from '../drawing/colour';
import { fill, setDown, stroke } from '../drawing/paint';
import { roundPatch, type Patch } from '../drawing/patch';
import { arc, CENTRE, disc, polar, times } from '../drawing/paths';
import { chopsticks, fork, spoon, woodenSpoon } from '../table/cutlery';
import type { Serve } from '../table/lay-table';
import { bowl, casserole, lid, twoHandledPan, woodenBowl } from '../table/vessels';
import { pool, pureeColour, simmer, starchBed, starchOf, stewed, swirl } from './beds';
import { finish, garnish, gratedCheese, strew } from './strew';

const BROTH = '#E9B44E';
const GRAVY = '#B9702C';
const CURRY = '#E58A1A';

function croutons(dish: Dish, patch: Patch, cover: number): string {
  if (!dish.holds('bread', 'flatbread')) return '';
  return strew(dish.chance, impliedPart('croutons'), patch, cover, 1.1);
}

function eggHalves(dish: Dish): string {
  const [egg] = dish.parts('egg');
  if (!egg) return '';
  return times(2, (index) =>
    setDown(egg.cut.draw(egg, dish.chance), {
      at: polar(108, 110 + index * 42),
      degrees: 100 + index * 50,
      scale: 1.25,
    }),
  ).join('');
}

function smoothSoup(dish: Dish): string {
  const { chance } = dish;
  const puree = pureeColour(dish) ?? BROTH;
  const colour = mix(puree, dish.sauce ?? BROTH, dish.holds('tinned-tomatoes') ? 0.85 : 0.2);
  const heap = roundPatch(58, polar(62, chance.angle()));
  const ripples = times(7, (index) => arc(60 + index * 18, chance.angle(), 110));
  return [
    fill(disc(192), darken(colour, 0.14)),
    fill(disc(186, { x: 3, y: 4 }), colour),
    stroke(ripples.join(''), lighten(colour, 0.2), 5, 0.7),
    swirl(chance, CENTRE, 150, dish.isCreamy ? CREAM : lighten(colour, 0.35)),
    strew(chance, dish.parts('piece', 'leaf'), heap, 0.6, 0.9),
    croutons(dish, heap, 0.5),
    gratedCheese(dish, heap),
    garnish(dish, roundPatch(125)),
  ].join('');
}

function chunkySoup(dish: Dish): string {
  const broth = mix(BROTH, dish.sauce ?? BROTH, 0.75);
  const surface = roundPatch(194);
  const floating = [...dish.filling, ...dish.parts('shape')];
  return [
    pool(dish.chance, surface, broth, 0),
    starchOf(dish)?.role === 'shape' ? '' : starchBed(dish, roundPatch(140), broth),
    strew(dish.chance, floating, roundPatch(160), 0.3),
    fill(disc(188), broth, 0.5),
    simmer(dish.chance, surface, broth),
    strew(dish.chance, floating, roundPatch(150), 0.42, 1.1),
    croutons(dish, roundPatch(110), 0.15),
    eggHalves(dish),
    finish(dish, roundPatch(150)),
  ].join('');
}

export const soup: Serve = (dish, setting) => {
  const isChunky =
    dish.isCalled(
      /broth|minestrone|chowder|chunky|ribollita|miso|ramen|pho\b|laksa|harira|onion soup|italian|tuscan|dumpling|gyoza/,
    ) ||
    starchOf(dish) !== undefined ||
    dish.filling.some(({ portion }) => portion);
  return { art: bowl(setting) + (isChunky ? chunkySoup(dish) : smoothSoup(dish)), cutlery: [spoon] };
};

export const stew: Serve = (dish, setting) => ({
  art:
    casserole(setting) +
    stewed(dish, roundPatch(204), dish.sauce ?? GRAVY, 0.62) +
    finish(dish, roundPatch(165)),
  cutlery: [woodenSpoon],
});

export const coveredPot: Serve = (_, setting) => ({
  art: casserole(setting) + lid(setting),
  cutlery: [woodenSpoon],
});

export const curry: Serve = (dish, setting) => {
  const sauce = dish.isCalled(/green curry|saag|palak/) ? '#A3B94E' : (dish.sauce ?? CURRY);
  const art = starchOf(dish)
    ? bowl(setting) +
      stewed(dish, roundPatch(194), sauce) +
      starchBed(dish, roundPatch(92, { x: -98, y: 0 }, 138)) +
      finish(dish, roundPatch(110, { x: 50, y: 0 }, 140))
    : twoHandledPan(dish.chance) + stewed(dish, roundPatch(206), sauce) + finish(dish, roundPatch(165));
  return { art, cutlery: [spoon] };
};

export const noodles: Serve = (dish, setting) => ({
  art: [
    bowl(setting),
    pool(dish.chance, roundPatch(190), mix(BROTH, dish.sauce ?? BROTH, 0.6), 0.01),
    starchBed(dish, roundPatch(184), dish.sauce ?? BROTH),
    strew(dish.chance, dish.filling, roundPatch(150), 0.5, 1.2),
    eggHalves(dish),
    finish(dish, roundPatch(155)),
  ].join(''),
  cutlery: [chopsticks],
});

/** Each food in a heap of its own, round the grain. */
export const grainBowl: Serve = (dish, setting) => {
  const { chance } = dish;
  const parts = dish.parts('piece', 'leaf', 'egg');
  const bed = starchBed(dish, roundPatch(190)) || pool(chance, roundPatch(186), dish.sauce ?? CREAM);
  const heaps =
    parts.length > 3
      ? parts
      : times(6, () => parts)
          .flat()
          .slice(0, 6);
  const start = chance.angle();
  const art = heaps.map((part, index) => {
    const heap = roundPatch(heaps.length > 5 ? 44 : 52, polar(120, start + (index * 360) / heaps.length));
    return strew(chance, [part], heap, part.role === 'egg' ? 0.7 : 1.6, part.role === 'leaf' ? 1 : 1.15);
  });
  return {
    art: bowl(setting) + bed + art.join('') + finish(dish, roundPatch(130)),
    cutlery: dish.holds('soy-sauce', 'miso') ? [chopsticks] : [fork],
  };
};

export const salad: Serve = (dish, setting) => {
  const { chance } = dish;
  const leaves = dish.parts('leaf');
  const hasBed = leaves.length > 0 || starchOf(dish) !== undefined;
  return {
    art: [
      chance.pick([() => woodenBowl(chance), () => bowl(setting)])(),
      strew(chance, leaves, roundPatch(158), 2.2, 1.4),
      starchBed(dish, roundPatch(leaves.length > 0 ? 140 : 188)),
      strew(
        chance,
        dish.parts('piece', 'aromatic'),
        roundPatch(hasBed ? 150 : 166),
        hasBed ? 0.6 : 1.7,
        1.25,
      ),
      croutons(dish, roundPatch(140), 0.18),
      eggHalves(dish),
      finish(dish, roundPatch(165)),
    ].join(''),
    cutlery: [fork, spoon],
  };
};
