/** What colours a sauce, by catalogue id. The first that a recipe holds wins. */
export const SAUCE_COLOURS: readonly (readonly [ids: readonly string[], colour: string])[] = [
  [['red-pesto', 'harissa', 'gochujang', 'enchilada-sauce'], '#CB4420'],
  [['pesto', 'salsa-verde', 'chimichurri', 'guacamole'], '#74A838'],
  [['curry-paste', 'curry-powder', 'curry-sauce', 'garam-masala', 'tandoori-spice'], '#E58A1A'],
  [['tinned-tomatoes', 'tomato-sauce', 'pasta-sauce', 'bolognese-sauce', 'salsa'], '#D63E1E'],
  [['turmeric', 'saffron'], '#F4B31E'],
  [['cocoa-powder', 'chocolate', 'chocolate-spread'], '#63351F'],
  [['red-wine', 'gravy', 'beef-stock', 'beer'], '#83401E'],
  [['tomato-puree', 'ketchup', 'baked-beans', 'sweet-chilli-sauce', 'barbecue-sauce'], '#CE5222'],
  [['peanut-butter', 'satay-sauce', 'miso'], '#D1913F'],
  [['soy-sauce', 'teriyaki-sauce', 'oyster-sauce', 'hoisin-sauce', 'stir-fry-sauce'], '#9A5520'],
  [['hummus', 'tahini'], '#E9CB8E'],
  [['paprika'], '#D9702A'],
];

export const CREAMY_FOODS = [
  'cream',
  'sour-cream',
  'yogurt',
  'fromage-blanc',
  'mascarpone',
  'cream-cheese',
  'bechamel',
  'mayonnaise',
  'coconut-milk',
  'coconut-cream',
  'plant-yogurt',
  'plant-cream',
  'soya-cream',
  'oat-cream',
];
