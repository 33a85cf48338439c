import { DAIRY, RULED_OUT_BY_DIET, SEAFOOD, type Content } from './contents';

interface FoodFamily {
  /** What people call it, in English and French. */
  words: string;
  contents?: readonly Content[];
  /** Names of its foods. Their kinds, and whatever is made with them, belong too. */
  members?: string;
}

export const FOOD_FAMILIES: readonly FoodFamily[] = [
  { words: 'nut, noix, fruits secs, oléagineux', contents: ['tree-nut', 'peanut'] },
  { words: 'tree nut, treenut, fruits à coque, fruits à écale', contents: ['tree-nut'] },
  { words: 'peanut, groundnut, monkey nut, arachide, cacahuète, cacahouète', contents: ['peanut'] },
  { words: 'shellfish, shell fish, fruits de mer', contents: ['crustacean', 'mollusc'] },
  { words: 'seafood, sea food, produits de la mer', contents: SEAFOOD },
  { words: 'crustacean, crustacea, crustacé', contents: ['crustacean'] },
  { words: 'mollusc, mollusk, mollusque, coquillage, bivalve', contents: ['mollusc'] },
  { words: 'fish, poisson', contents: ['fish'] },
  { words: 'egg, egg white, egg yolk, œuf, blanc d’œuf, jaune d’œuf, albumin', contents: ['egg'] },
  {
    words: `milk, dairy, cow's milk, milk protein, casein, whey, cmpa, lait, lait de vache, laitage,
      produits laitiers, caséine, aplv, plv`,
    contents: DAIRY,
  },
  { words: 'lactose', contents: ['lactose'] },
  { words: 'gluten, gf, wheat, coeliac, celiac, blé, froment, cœliaque', contents: ['gluten'] },
  { words: 'soy, soya, soybean, soy bean, soya bean, soja', contents: ['soy'] },
  { words: 'celery, celeriac, céleri', contents: ['celery'] },
  { words: 'mustard, moutarde', contents: ['mustard'] },
  { words: 'sesame, sesame seed, graines de sésame', contents: ['sesame'] },
  {
    words: 'sulphite, sulfite, sulphur dioxide, sulfur dioxide, metabisulphite, E220, E223, E224',
    contents: ['sulphite'],
  },
  { words: 'lupin, lupine', contents: ['lupin'] },
  { words: 'meat, viande, pescatarian, pescetarian', contents: RULED_OUT_BY_DIET.pescatarian },
  { words: 'pork, pig, porc, cochon', contents: ['pork'] },
  { words: 'alcohol, alcool', contents: ['alcohol'] },
  { words: 'halal', contents: ['pork', 'alcohol'] },
  { words: 'kosher, casher, cacher', contents: ['pork', 'crustacean', 'mollusc'] },
  { words: 'vegetarian, veggie, végétarien, végétarienne', contents: RULED_OUT_BY_DIET.vegetarian },
  { words: 'vegan, végane, végétalien, végétalienne', contents: RULED_OUT_BY_DIET.vegan },
  {
    words: 'red meat, alpha-gal, mammal, viande rouge',
    contents: ['pork'],
    members: 'beef, veal, lamb, mutton, venison, goat meat, rabbit, horse meat, bison',
  },
  {
    words: 'poultry, volaille',
    members: 'chicken, turkey, duck, goose, guinea fowl, quail, pigeon, pheasant',
  },
  {
    words: 'citrus, citrus fruit, agrume',
    members: 'lemon, lime, orange, grapefruit, clementine, mandarin, kumquat, pomelo, yuzu, bergamot, citrus',
  },
  {
    words: 'legume, pulse, légumineuse, légumes secs',
    contents: ['peanut', 'soy', 'lupin'],
    members: 'beans, lentils, chickpeas, peas, split peas, green beans, broad beans, mangetout, bean sprouts',
  },
  {
    words: 'nightshade, solanacée, solanaceae',
    members: 'tomato, potato, aubergine, bell pepper, chilli, paprika, cayenne, tomatillo, goji berries',
  },
  { words: 'allium, alliacée', members: 'onion, garlic, leek, shallot, spring onion, chives' },
  { words: 'pepper, capsicum', members: 'bell pepper, black pepper, chilli, paprika' },
  { words: 'stone fruit, fruits à noyau', members: 'peach, nectarine, apricot, plum, cherry, prune' },
  {
    words: 'berry, fruits rouges, baie',
    members:
      'strawberry, raspberry, blueberry, blackberry, cranberry, redcurrant, blackcurrant, gooseberry, berries',
  },
  {
    words: 'tropical fruit, exotic fruit, fruits exotiques',
    members: 'mango, pineapple, papaya, kiwi, banana, passion fruit, lychee, guava',
  },
  { words: 'caffeine, caféine', members: 'coffee, tea, green tea, cola, energy drink' },
  { words: 'favism, favisme, G6PD', members: 'broad beans' },
  { words: 'chocolate, cocoa, chocolat, cacao', members: 'chocolate, cocoa' },
  { words: 'sunflower, tournesol', members: 'sunflower seeds' },
  {
    words: 'seed, graine',
    contents: ['sesame', 'mustard'],
    members: 'mixed seeds, chia, linseed, hemp seeds, poppy seeds',
  },
  { words: 'bean, haricot', members: 'beans, green beans, broad beans, soya beans' },
  { words: 'radish, radis', members: 'radish, daikon' },
  { words: 'melon', members: 'melon, watermelon' },
  { words: 'onion, oignon', members: 'onion, shallot' },
  { words: 'spicy, capsaicin', members: 'chilli' },
  { words: 'fungi, fungus', members: 'mushroom, truffle, quorn' },
  {
    words: 'brassica, cruciferous, crucifère',
    members:
      'cabbage, broccoli, cauliflower, brussels sprouts, kale, kohlrabi, pak choi, turnip, radish, rocket',
  },
  {
    words: 'cucurbit, gourd, cucurbitacée',
    members: 'courgette, cucumber, pumpkin, squash, melon, watermelon',
  },
  {
    words: 'corn, maize, maïs',
    members: 'sweetcorn, cornflour, polenta, popcorn, corn tortilla, corn syrup',
  },
];
