import { describe, expect, it } from 'vitest';
import { matchesSearch, searchFoods } from '.';

describe('suggestions while typing', () => {
  it.each([
    ['creme', 'cream'],
    ['oeuf', 'egg'],
    ['TOMATOES', 'tomato'],
    ['brocoli', 'broccoli'],
    ["flocons d'avoine", 'oats'],
    ['flocons d’av', 'oats'],
    ['mi', 'milk'],
    ['chi', 'chicken'],
    ['ham', 'ham'],
    ['pear', 'pear'],
    ['chick br', 'chicken-breast'],
    ['zucc', 'courgette'],
    ['tomatoe', 'tomato'],
    ['cucmber', 'cucumber'],
    ['chikcen', 'chicken'],
    ['caulliflowr', 'cauliflower'],
    ['organic leeks', 'leek'],
  ])('%s suggests %s first', (query, id) => {
    expect(searchFoods(query)[0]?.id).toBe(id);
  });

  it('finds a word anywhere in a name', () => {
    expect(searchFoods('salmon').map((food) => food.id)).toContain('smoked-salmon');
  });

  it('gives eight at most, or as many as asked', () => {
    expect(searchFoods('c')).toHaveLength(8);
    expect(searchFoods('c', 3)).toHaveLength(3);
  });

  it.each(['', ' ', '%', 'qqqqqq'])('suggests nothing for "%s"', (query) => {
    expect(searchFoods(query)).toEqual([]);
  });
});

describe('filtering a list', () => {
  const FRIDGE = ['Eggs', 'Crème fraîche', 'Brie', 'Mum’s zorblax', 'Courgettes', 'Cherry tomatoes'];

  it.each([
    ['', FRIDGE],
    ['oeuf', ['Eggs']],
    ['CREME', ['Crème fraîche']],
    ['zorb', ['Mum’s zorblax']],
    ['zucchini', ['Courgettes']],
    ['cheese', ['Brie']],
    ['tomate', ['Cherry tomatoes']],
    ['salmon', []],
  ])('"%s" keeps %j', (query, kept) => {
    expect(FRIDGE.filter((name) => matchesSearch(name, query))).toEqual(kept);
  });
});
