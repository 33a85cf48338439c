import { foodGroup } from '../food-group';

export const PASTA_DISHES = foodGroup(
  {
    category: 'other',
    aisle: 'chilled',
    picture: 'spaghetti',
    pieceGrams: 350,
    pack: [400, 'g'],
    openedDays: 3,
  },
  [
    {
      name: 'lasagne',
      french: 'lasagnes',
      synonyms: 'lasagna, lasagne bolognese, lasagnes à la bolognaise',
      madeWith: ['pasta', 'beef', 'tomato', 'onion', 'garlic', 'cheese'],
      allergens: ['gluten', 'egg', 'milk', 'celery', 'sulphite'],
      dietClasses: ['meat', 'pork', 'alcohol', 'lactose'],
      per100g: [134, 6.3, 13.5, 2.8, 5.7, 2.5, 1.9, 0.97],
    },
    {
      name: 'vegetable lasagne',
      french: 'lasagnes aux légumes',
      synonyms: 'vegetable lasagna, veggie lasagne',
      madeWith: ['pasta', 'tomato', 'courgette', 'spinach', 'onion', 'garlic', 'cheese'],
      allergens: ['gluten', 'egg', 'milk', 'celery'],
      dietClasses: ['lactose'],
      per100g: [120, 4.4, 10.1, 3.7, 5.9, 1.9, 2.2, 0.6],
    },
    {
      name: 'spaghetti bolognese',
      french: 'spaghettis à la bolognaise',
      synonyms: 'spag bol, pâtes à la bolognaise',
      madeWith: ['pasta', 'bolognese-sauce'],
      allergens: ['gluten', 'egg', 'milk', 'celery', 'sulphite'],
      dietClasses: ['meat', 'pork', 'alcohol', 'lactose'],
      per100g: [116, 5.3, 13.6, 2.6, 4.1, 1.4, 1.9, 0.83],
    },
    {
      name: 'carbonara',
      french: 'pâtes à la carbonara',
      synonyms: 'spaghetti carbonara, pasta carbonara',
      madeWith: ['pasta', 'bacon', 'parmesan'],
      allergens: ['gluten', 'egg', 'milk'],
      dietClasses: ['meat', 'pork', 'rennet', 'lactose'],
      per100g: [161, 5.9, 14.2, 1.8, 8.7, 4.3, 1.2, 0.86],
    },
    {
      name: 'macaroni cheese',
      french: 'gratin de macaronis',
      synonyms: 'mac and cheese, macaroni and cheese',
      madeWith: ['pasta', 'cheddar'],
      allergens: ['gluten', 'egg', 'milk', 'mustard'],
      dietClasses: ['lactose'],
      per100g: [163, 7.2, 15.9, 5.8, 7.4, 4.3, 1.9, 0.8],
    },
  ],
);
