import { foodGroup } from '../food-group';

export const TINNED_FRUIT = foodGroup(
  {
    category: 'dry-goods',
    aisle: 'tins',
    picture: 'canned-food',
    pieceGrams: 410,
    pack: [410, 'g'],
    traits: ['fruit-veg-legume'],
    openedDays: 5,
  },
  [
    {
      name: 'tinned pineapple',
      french: 'ananas au sirop',
      synonyms: `canned pineapple, crushed pineapple, pineapple rings, pineapple in juice,
        ananas en tranches`,
      kindOf: 'pineapple',
      picture: 'pineapple',
      per100g: [55, 0.2, 12.9, 12.6, 0.2, 0, 0.9, 0],
    },
    {
      name: 'tinned peaches',
      french: 'pêches au sirop',
      synonyms: 'canned peaches, peaches in syrup, peaches in juice',
      kindOf: 'peach',
      picture: 'peach',
      per100g: [60, 0.3, 14, 12.9, 0, 0, 0.9, 0],
    },
    {
      name: 'tinned pears',
      french: 'poires au sirop',
      synonyms: 'canned pears, pears in syrup, pears in juice',
      kindOf: 'pear',
      picture: 'pear',
      per100g: [63, 0.3, 14.5, 12.8, 0.1, 0, 1.2, 0.01],
    },
    {
      name: 'tinned apricots',
      french: 'abricots au sirop',
      synonyms: "canned apricots, oreillons d'abricots",
      kindOf: 'apricot',
      picture: 'peach',
      per100g: [62, 0.8, 14, 14, 0, 0, 0.8, 0.03],
    },
    {
      name: 'fruit cocktail',
      french: 'cocktail de fruits',
      synonyms: 'tinned fruit, canned fruit, fruits au sirop',
      madeWith: ['peach', 'pear', 'pineapple', 'grape', 'cherry'],
      per100g: [60, 0.2, 14, 12.3, 0.1, 0, 1.2, 0],
    },
  ],
);
