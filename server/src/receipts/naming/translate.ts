import { findFood, foldText, FOODS, type Food } from '@zestover/core';

const ADJECTIVES = `bio organic, nature plain, frais fresh, fraîche fresh, surgelé frozen, râpé grated, fumé smoked,
  haché minced, tranché sliced, tranches sliced, grillé roasted, rôti roast, salé salted, doux unsalted, demi-sel salted,
  entier whole, entière whole, demi-écrémé semi-skimmed, écrémé skimmed, allégé light, léger light, légère light,
  épaisse thick, complet wholemeal, complète wholemeal, cuit cooked, cru raw, séché dried, moulu ground,
  rouge red, vert green, jaune yellow, blanc white, blanche white, fermier farm, fin fine, gros large, mini mini,
  gala Gala, golden Golden, conférence Conference, hass Hass, grappe vine, ronde round,
  pur pure, supérieur premium, uht UHT, gazeuse sparkling, plein_air free-range, vierge_extra extra_virgin`;
const NOUNS = 'filet fillet, filets fillets, pavé steak, pavés steaks, tablette bar';

function pairsOf(list: string): [french: string, english: string][] {
  return list.split(/,\s+/).map((pair) => {
    const [french = '', english = ''] = pair.split(' ').map((words) => words.replace('_', ' '));
    return [french, english];
  });
}

/** French words that describe a food, with their English. */
export const DESCRIPTIONS = new Map([...pairsOf(ADJECTIVES), ...pairsOf(NOUNS)]);

const LINKS = /\b(?:de|d|du|des|a|au|aux|la|le|l)\b/g;
const LONGEST_PHRASE = 4;

const wordsOf = (french: string) => foldText(french).replace(LINKS, ' ').split(' ').filter(Boolean);
const keyOf = (words: readonly string[]) => words.map((word) => word.replace(/(?<=...)[sx]$/, '')).join(' ');

const FRENCH_NAMES = new Set(FOODS.map((food) => keyOf(wordsOf(food.french))));
const ADJECTIVE_FOR = new Map(
  pairsOf(ADJECTIVES).flatMap(([french, english]) =>
    [french, `${french}e`].map((form) => [keyOf(wordsOf(form)), english]),
  ),
);
const NOUN_FOR = new Map(pairsOf(NOUNS).map(([french, english]) => [foldText(french), english]));

type Part = { food: Food } | { adjective: string } | { noun: string };

function partOf(words: readonly string[]): Part | undefined {
  const food = FRENCH_NAMES.has(keyOf(words)) ? findFood(words.join(' ')) : undefined;
  if (food && keyOf(wordsOf(food.french)) === keyOf(words)) return { food };
  const [adjective, noun] = [ADJECTIVE_FOR.get(keyOf(words)), NOUN_FOR.get(words.join(' '))];
  return noun ? { noun } : adjective ? { adjective } : undefined;
}

function partsOf(words: readonly string[]): Part[] | undefined {
  if (words.length === 0) return [];
  for (let length = Math.min(LONGEST_PHRASE, words.length); length > 0; length--) {
    const part = partOf(words.slice(0, length));
    if (!part) continue;
    const rest = partsOf(words.slice(length));
    return rest && [part, ...rest];
  }
  return undefined;
}

/** "Yaourt noisette bio" gives "organic hazelnut yogurt". One word without a translation gives nothing. */
export function translate(french: string, isSeveral: boolean): string | undefined {
  const parts = partsOf(wordsOf(french));
  // "Pain aux" was cut short, which "bread" would hide.
  if (!parts || wordsOf(french.split(' ').at(-1) ?? '').length === 0) return undefined;
  const [head] = parts.flatMap((part) => ('food' in part ? part.food : []));
  // Only butter is unsalted when doux, and a filet of lemons is a net.
  if (/\bdoux\b/.test(french) && !/\bbeurre\b/.test(french)) return undefined;
  // With a third noun, English no longer runs in simple reverse.
  if (parts.filter((part) => !('adjective' in part)).length > 2) return undefined;
  const takesNouns = head?.aisle !== 'produce';

  const adjectives = parts.flatMap((part) => ('adjective' in part ? part.adjective : []));
  const nouns = parts
    .filter((part) => 'food' in part || 'noun' in part)
    .filter((part) => 'food' in part || takesNouns)
    .map((part, place) =>
      'noun' in part ? part.noun : (place === 0 && isSeveral && part.food.plural) || part.food.name,
    );
  return [...adjectives.reverse(), ...nouns.reverse()].join(' ');
}
