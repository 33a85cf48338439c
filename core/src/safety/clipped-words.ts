/** Words that stand for a food when no noun follows them: "ham and Swiss", "un verre de rouge". */
export interface ClippedName {
  /** Singular and plural differ: bourbon is a drink, and bourbons are biscuits. */
  words: string;
  /** A catalogue id. */
  means: string;
  /** An everyday word means the food only after one of these. */
  after?: string;
  /** These settle that it means something else. */
  notAfter?: string;
  notBefore?: string;
}

const POURED = `glass glassful bottle jug splash glug slug dash drop nip tot shot capful pint can tin cup ml cl dl verre
  bouteille canette brique bouchon trait goutte rasade deglaze déglacez déglacer mouillez mouiller flambez flamber`;
const SLICED = 'slice hunk loaf on toasted buttered tranche tartine';
const SPOONED =
  'tsp tbsp teaspoon tablespoon spoon spoonful dollop pot tub cuillère cuillerée soupe café cs cc';
const WHISKED = `fold whisk beat whip beaten whisked stiff battez battre montez monter fouettez fouetter
  incorporez incorporer dorez dorer badigeonnez badigeonner`;

export const CLIPPED_NAMES: readonly ClippedName[] = [
  {
    words: 'swiss jack american blue cottage goat goats buffalo ewe sheep tome danish',
    means: 'cheese',
  },
  { words: 'râpé mature', means: 'cheese', after: 'de le et ou avec and with of grated' },
  { words: 'clotted fleurette', means: 'cream', notAfter: 'en' },
  {
    words: 'double single heavy soured whipping épaisse',
    means: 'cream',
    after: `with and for par ${POURED} ${SPOONED}`,
  },
  { words: 'skim skimmed evaporated condensed écrémé', means: 'milk', after: `the de with ${POURED}` },
  { words: 'greek', means: 'greek-yogurt' },
  { words: 'jaunes', means: 'egg', after: 'les des et deux trois quatre 2 3 4 5 6' },
  { words: 'whites', means: 'egg', after: 'until two three four 2 3 4 5 6' },
  { words: 'whites blancs jaune', means: 'egg', after: WHISKED },

  {
    words: 'rye',
    means: 'whisky',
    notAfter: `${SLICED} toast g dark light seeded cooked cracked`,
    notBefore: 'bread loaf sourdough cracker flour flake',
  },
  { words: 'malt irish', means: 'whisky', after: POURED },
  { words: 'red rouge tawny ruby', means: 'red-wine', after: `dry dans ${POURED}` },
  { words: 'white blanc sparkling moelleux', means: 'white-wine', after: `dry ${POURED}` },
  { words: 'fizz bubbly', means: 'white-wine', after: `with ${POURED}` },
  { words: 'bitter mild pale brown blonde brune ambrée blanche', means: 'beer', after: `une ${POURED}` },
  { words: 'poire prune mirabelle framboise quetsche marc', means: 'brandy', after: POURED, notAfter: 'une' },

  { words: 'white brown wholegrain seeded complet campagne', means: 'bread', after: SLICED },
  { words: 'puff brisée feuilletée sablée', means: 'puff-pastry', after: 'the of with rolled la une de' },
  { words: 'plain strong', means: 'flour', after: 'g oz sift' },
  { words: 'bourbons', means: 'biscuit' },
  { words: 'madeira', means: 'cake', after: `${SLICED} crumble crumbled stale` },
  { words: 'truffles', means: 'chocolate-truffle', notAfter: 'shave shaved grate grated sliced fresh' },

  { words: 'parma parme bayonne', means: 'ham' },
  { words: 'streaky', means: 'bacon' },
  { words: 'allumettes', means: 'bacon', after: 'les des' },
  { words: 'toulouse francfort strasbourg cumberland cumberlands lincolnshires', means: 'sausage' },
  { words: 'english', means: 'mustard' },
  { words: 'wholegrain ancienne', means: 'mustard', after: `and with ${SPOONED}`, notAfter: SLICED },
  { words: 'soja', means: 'soy-sauce', after: `arrosez arroser assaisonnez ${SPOONED} ${POURED}` },
];
