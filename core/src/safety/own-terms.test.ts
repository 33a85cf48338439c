import { describe, expect, it } from 'vitest';
import { findFood } from '../food/matching';
import { findConflicts, findNameConflicts } from '.';
import { FOOD_FAMILIES } from './food-families';

const list = (names) => names.split(/,\s+/);

describe('an allergy that the user typed', () => {
  it('is found in the other language, and reported as typed', () => {
    expect(findConflicts({ steps: ['Râpez le gingembre frais.'] }, { allergies: ['Ginger'] })).toEqual([
      { restriction: 'Ginger', text: 'gingembre frais' },
    ]);
  });

  it.each([
    ['tomato', 'ketchup, passata, tomates cerises, pizza', 'potato'],
    ['garlic', 'aioli, pesto, gousse d’ail', 'leek'],
    ['pois chiches', 'hummus, gram flour, falafel', 'peas'],
    ['STRAWBERRIES', 'fraises, mixed berries, strawberry milk', 'raspberries'],
    ['peach', 'nectarine, peach jam', 'plum'],
    ['cherry', 'kirsch, cerises', 'cherry tomatoes'],
    ['beef', 'steak, mince, stock, bresaola', 'minced chicken, vegetable stock, beef tomato'],
    ['cashew', 'pesto, mixed nuts, nougat', 'nutmeg'],
    ['coconut milk', 'lait de coco', 'milk'],
    ['Peanuts', 'satay, groundnut oil', 'almonds'],
    ['peanut butter', 'peanuts, satay', 'butter'],
    ['nuts', 'peanuts, marzipan, pine nuts', 'nutmeg, coconut'],
    ['fruits à coque', 'walnuts, praline', 'cockles, apple'],
    ['eggs', 'mayonnaise, œuf', 'eggplant'],
    ['shellfish', 'prawns, mussels, oyster sauce', 'cod'],
    ['seafood', 'prawns, squid, cod', 'chicken'],
    ['dairy', 'ghee, brie', 'oat milk'],
    ['wheat', 'couscous, soy sauce', 'buckwheat'],
    ['coeliac disease', 'barley, pasta', 'gluten-free pasta'],
    ['citrus', 'lime juice, marmalade, clementines', 'lemongrass'],
    ['legumes', 'red lentils, tofu, hummus, kidney beans, mangetout', 'carrot'],
    ['nightshades', 'aubergine, paprika, chips, red pepper', 'sweet potato, black pepper'],
    ['allergic to kiwi and mango', 'kiwifruit, mango chutney', 'apple'],
    ['penuts', 'peanut butter', 'peas'],
    ['lactos', 'milk', 'parmesan'],
    ['fruits exotiques', 'mango, ananas', 'apple'],
    ['sesamee', 'tahini', 'salami'],
    ['mushroms', 'shiitake', 'spinach'],
    ['Zorblax', 'ground zorblax, ZORBLAXES', 'carrot'],
  ])('%s rules out %s, and not %s', (term, caught, allowed) => {
    const names = [...list(caught), ...list(allowed)];
    expect(names.filter((name) => findNameConflicts(name, { allergies: [term] }).length > 0)).toEqual(
      list(caught),
    );
  });

  it.each(['', ' ', '.*', '('])('"%s" rules nothing out', (term) => {
    expect(findConflicts({ title: 'Leek (and potato) soup.' }, { allergies: [term] })).toEqual([]);
  });

  it('knows every member of every family', () => {
    const members = FOOD_FAMILIES.flatMap((family) => (family.members ? list(family.members) : []));
    expect(members.filter((name) => !findFood(name))).toEqual([]);
  });
});
