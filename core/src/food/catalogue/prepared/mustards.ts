import { foodGroup } from '../food-group';

export const MUSTARDS = foodGroup(
  {
    category: 'other',
    aisle: 'condiments',
    picture: 'jar',
    pieceGrams: 5,
    pack: [200, 'g'],
    allergens: ['mustard', 'sulphite'],
    traits: ['condiment'],
    openedDays: 365,
  },
  [
    {
      name: 'mustard',
      french: 'moutarde',
      synonyms: `yellow mustard, brown mustard, american mustard, prepared mustard, senf, Gulden's,
        moutarde de Meaux`,
      per100g: [151, 6.9, 4.3, 1.7, 11.2, 1.1, 0.5, 6.3],
    },
    {
      name: 'Dijon mustard',
      french: 'moutarde de Dijon',
      synonyms: 'dijon, dijon-style mustard, moutarde forte, grey poupon, Maille',
      kindOf: 'mustard',
      per100g: [151, 6.9, 4.3, 1.7, 11.2, 1.1, 0.5, 6.3],
    },
    {
      name: 'wholegrain mustard',
      french: "moutarde à l'ancienne",
      synonyms: `whole-grain mustard, grain mustard, grainy mustard, coarse mustard, stone-ground mustard,
        creole mustard, moutarde en grains`,
      kindOf: 'mustard',
      per100g: [142, 6.6, 2.2, 2.2, 9.9, 0.6, 4.5, 4.9],
    },
    {
      name: 'English mustard',
      french: 'moutarde anglaise',
      synonyms: "hot mustard, chinese mustard, karashi, savora, Colman's, Keen's",
      kindOf: 'mustard',
      madeWith: ['turmeric'],
      pack: [100, 'g'],
      allergens: ['gluten', 'mustard', 'sulphite'],
      per100g: [151, 6.9, 4.3, 1.7, 11.2, 1.1, 0.5, 6.3],
    },
    {
      name: 'honey mustard',
      french: 'moutarde au miel',
      madeWith: ['honey', 'mustard'],
      pieceGrams: 15,
      allergens: ['egg', 'mustard', 'sulphite'],
      dietClasses: ['animal'],
      per100g: [151, 6.9, 4.3, 1.7, 11.2, 1.1, 0.5, 6.3],
    },
  ],
);
