import { foodGroup } from '../food-group';

export const BLUE_CHEESES = foodGroup(
  {
    kindOf: 'blue-cheese',
    category: 'dairy',
    aisle: 'dairy',
    picture: 'cheese-wedge',
    pieceGrams: 150,
    pack: [150, 'g'],
    allergens: ['milk'],
    dietClasses: ['rennet', 'lactose'],
  },
  [
    {
      name: 'blue cheese',
      french: 'fromage bleu',
      synonyms: `bleu, bleu cheese, danish blue, danablu, cambozola, cashel blue, maytag blue,
        shropshire blue, Saint Agur, St Agur, bleu de Bresse, bresse bleu, cabrales, valdeón`,
      kindOf: 'cheese',
      dietClasses: ['lactose'],
      per100g: [361, 16.5, 0.7, 0.2, 32.5, 22.5, 0.1, 1.87],
    },
    {
      name: 'Stilton',
      french: 'Stilton',
      synonyms: 'blue stilton, stichelton',
      pieceGrams: 200,
      pack: [200, 'g'],
      dietClasses: ['lactose'],
      per100g: [361, 16.5, 0.7, 0.2, 32.5, 22.5, 0.1, 1.87],
    },
    {
      name: 'Roquefort',
      french: 'Roquefort',
      pieceGrams: 100,
      pack: [100, 'g'],
      per100g: [384, 19.1, 0, 0, 33.9, 24.9, 0, 3.22],
    },
    {
      name: 'gorgonzola',
      french: 'gorgonzola',
      synonyms: 'dolcelatte, gorgonzola dolce',
      per100g: [318, 19.1, 0, 0, 26.9, 16.4, 0, 1.89],
    },
    {
      name: "bleu d'Auvergne",
      french: "bleu d'Auvergne",
      synonyms: 'bleu des Causses, bleu de Gex, bleu du Vercors',
      pieceGrams: 125,
      pack: [125, 'g'],
      per100g: [342, 20.2, 0, 0, 29, 20.2, 0, 2.68],
    },
    {
      name: "fourme d'Ambert",
      french: "fourme d'Ambert",
      synonyms: 'fourme, fourme de Montbrison',
      pieceGrams: 200,
      pack: [200, 'g'],
      per100g: [339, 20.2, 0, 0, 28.4, 16.3, 0, 2.2],
    },
  ],
);
