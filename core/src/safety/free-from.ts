import type { Food } from '../food/food';
import { isFlesh, isKindOf } from '../food/matching/kinds';
import { foodsOf, hiddenMentions, isOr, offersOrdinary, type Mention } from '../food/matching/mentions';
import { covers, PhraseBook, type Span } from '../food/matching/phrase-book';
import { lazy } from '../food/matching/remember';
import { splitList, type Word } from '../food/matching/words';
import { contentsOf, DAIRY, RULED_OUT_BY_DIET, type Content } from './contents';

/** Words such as "gluten-free", which say that the food beside them lacks something. */
type Claim = Span & { meaning: { lifts: readonly Content[]; side: 'after' | 'either' } };

function claims(lifts: readonly Content[], english: string, french: string) {
  return [
    ...splitList(french).map((phrase) => [phrase, { lifts, side: 'after' }] as const),
    ...splitList(english).map((phrase) => [phrase, { lifts, side: 'either' }] as const),
  ];
}

const claimBook = lazy(() =>
  PhraseBook.of<Claim['meaning']>([
    ...claims(['gluten'], 'gluten-free', 'sans gluten'),
    ...claims(DAIRY, 'dairy-free, milk-free, non-dairy, nondairy', 'sans lait, sans produits laitiers'),
    ...claims(['lactose'], 'lactose-free', 'sans lactose, délactosé'),
    ...claims(['egg'], 'egg-free, eggless', 'sans œuf'),
    ...claims(['tree-nut'], 'nut-free, tree-nut-free', 'sans fruits à coque'),
    ...claims(['peanut'], 'peanut-free', 'sans arachide'),
    ...claims(['soy'], 'soy-free, soya-free', 'sans soja'),
    ...claims(['sesame'], 'sesame-free', 'sans sésame'),
    ...claims(['celery'], 'celery-free', 'sans céleri'),
    ...claims(['mustard'], 'mustard-free', 'sans moutarde'),
    ...claims(['sulphite'], 'sulphite-free, sulfite-free, unsulphured, unsulfured', 'sans sulfites'),
    ...claims(['alcohol'], 'alcohol-free, non-alcoholic, nonalcoholic', 'sans alcool'),
    ...claims(['pork'], 'pork-free, halal', 'sans porc'),
    ...claims(
      RULED_OUT_BY_DIET.vegan,
      'vegan, plant-based',
      'végane, végétalien, végétalienne, végétal, végétale',
    ),
    ...claims(RULED_OUT_BY_DIET.vegetarian, 'vegetarian', 'végétarien, végétarienne'),
    ...claims(RULED_OUT_BY_DIET.pescatarian, 'meat-free, meatless', 'sans viande'),
    // Wheat-free bread may be rye bread.
    ...claims([], 'wheat-free, sugar-free, fat-free, salt-free', 'sans blé, sans sucre, sans sel'),
  ]),
);

export function findClaims(words: readonly Word[]): Claim[] {
  // In "egg free range", free belongs to range.
  return claimBook()
    .findIn(words)
    .filter((claim) => words[claim.to]?.stem !== 'range');
}

/** Imitation cheese may be made of cashews, and imitation sausage of soy and wheat. */
function imitationContents(food: Food, lifts: readonly Content[]): Content[] {
  if (food.category === 'dairy' && lifts.includes('milk')) return ['soy', 'tree-nut', 'gluten'];
  return isFlesh(food) && lifts.includes('meat') ? ['soy', 'gluten', 'egg', ...DAIRY] : [];
}

/** These are the allergen itself, so "nut-free almond milk" and "gluten-free barley" are mistakes. */
const SOURCES =
  splitList(`nuts, pine-nuts, peanut, sesame-seeds, tahini, soya-beans, tofu, edamame, wheat, barley, rye,
  spelt, kamut, seitan, bulgur, semolina, freekeh, celery, celeriac, mustard, egg, pork`);

function undeniableContents(words: readonly Word[], mention: Mention): Content[] {
  return foodsOf([mention, ...hiddenMentions(words, mention)])
    .filter((food) => SOURCES.some((id) => isKindOf(food, id)))
    .flatMap(contentsOf);
}

/** What each food holds, once a claim has lifted its own restriction from the one food that it touches. */
export function applyClaims<Found extends Mention>(words: readonly Word[], mentions: readonly Found[]) {
  const claimAt = new Map<number, Claim>();
  for (const claim of findClaims(words)) {
    for (let place = claim.from; place < claim.to; place++) claimAt.set(place, claim);
  }
  const isOptional = offersOrdinary(words, mentions);
  const isJoined = (place: number) => words[place]?.afterBreak === false;

  function liftedFrom(mention: Mention): Content[] {
    const { from, to } = mention;
    const before = isJoined(from) ? claimAt.get(from - 1) : undefined;
    const after = isJoined(to) ? claimAt.get(to) : undefined;
    // "Regular or vegan butter" and "pâtes sans gluten ou non" leave the choice open.
    const leads = before?.meaning.side === 'either' && !isOr(words[before.from - 1]);
    const trails = after && !isOr(words[after.to]) && (after.meaning.side === 'after' || !words[after.to]);
    const lifts = [...(leads ? before.meaning.lifts : []), ...(trails ? after.meaning.lifts : [])];
    return lifts.filter((content) => !undeniableContents(words, mention).includes(content));
  }

  return mentions
    .filter((mention) => {
      const claim = claimAt.get(mention.from);
      return !claim || !covers(claim, mention);
    })
    .map((mention) => {
      const lifts = isOptional ? [] : liftedFrom(mention);
      const contents = [...contentsOf(mention.food), ...imitationContents(mention.food, lifts)];
      return { ...mention, contents: contents.filter((content) => !lifts.includes(content)) };
    });
}
