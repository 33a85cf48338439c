import { describe, expect, it } from 'vitest';
import { findConflicts, findNameConflicts, hasAllergy } from '.';

const list = (names) => names.split(/;\s+/);
const isCaught = (restriction) => (name) => findNameConflicts(name, { allergies: [restriction] }).length > 0;
const texts = (recipe, restriction) =>
  findConflicts(recipe, { allergies: [restriction] }).map(({ text }) => text);
const recipeOf = (title, names, ...steps) => ({
  title,
  haveIngredients: list(names).map((name) => ({ name })),
  steps,
});

describe('an ingredient', () => {
  it.each([
    [
      'gluten',
      'semolina; boulgour; épeautre; seitan; soy sauce; farine de blé; strozzapreti; breaded cod; roti; ale',
    ],
    ['gluten', 'levure chimique; baking powder'],
    [
      'tree-nut',
      'pesto; praliné; Nutella; almond milk; walnut bread; noix de muscade et noix concassées; amaretto',
    ],
    ['peanut', 'satay; huile d’arachide; mixed nuts; groundnut oil; PEANUTBUTTER; pea\u200bnuts'],
    ['egg', 'un œuf; mayonnaise; meringue; fresh pasta; 2 jaunes; sandwich oeuf saumon'],
    [
      'milk',
      'béchamel; ghee; Époisses; lactose-free milk; buttered peas; creamy mushrooms; lait à la noix de coco',
    ],
    ['fish', 'Worcestershire sauce; Caesar dressing; dashi; bar; lieu; lionfish; nước mắm'],
    ['crustacean', 'gambas; Thai green curry paste; bisque; fruits de mer'],
    ['mollusc', 'oyster sauce; noix de Saint-Jacques; calamari; moule'],
    ['soy', 'miso; edamame; tamari; tofu'],
    ['sesame', 'hummus; tahini; za’atar; halva'],
    ['celery', 'vegetable stock; céleri-rave; mirepoix'],
    ['mustard', 'vinaigrette; piccalilli; curry powder'],
    ['sulphite', 'white wine; dried apricots; balsamic vinegar'],
    ['lupin', 'farine de lupin; lupini'],
    ['lactose', 'milk; ricotta; ice cream'],
    ['vegetarian', 'gelatine; anchovies; parmesan; chicken stock; lardons; pepper steak; bones'],
    ['vegan', 'honey; egg noodles; whey; prawns'],
    ['pescatarian', 'duck fat; chorizo; beef stock'],
    ['pork-free', 'guanciale; saindoux; sausages; marshmallows; mince'],
    ['alcohol-free', 'mirin; kirsch; vin blanc; tiramisu'],
    ['gluten-free', 'couscous; panko'],
    ['dairy-free', 'paneer; milk chocolate'],
  ])('conflicts with %s: %s', (restriction, names) => {
    expect(list(names).filter(isCaught(restriction))).toEqual(list(names));
  });

  it.each([
    [
      'tree-nut',
      'nutmeg; butternut; une noix de beurre; noix de coco; water chestnuts; chestnut mushrooms; doughnut',
    ],
    ['egg', 'eggplant; bœuf; œufs de saumon'],
    ['milk', 'coconut milk; peanut butter; butter beans; cream of tartar; lait d’amande; cocoa butter'],
    ['gluten', 'buckwheat; rice flour; farine de blé noir; corn tortillas; glutinous rice; sucre semoule'],
    ['mollusc', 'oyster mushrooms; œuf à la coque'],
    ['lactose', 'lactose-free milk; lactose-free yogurt; parmesan'],
    [
      'vegetarian',
      'kidney beans; beef tomatoes; lamb’s lettuce; cauliflower steak; potiron rôti; goat’s cheese',
    ],
    ['pescatarian', 'swordfish steaks; lobster meat'],
    ['pork-free', 'lamb mince; venison chops; chicken livers'],
    ['alcohol-free', 'red wine vinegar; ginger beer'],
  ])('only sounds like a conflict with %s: %s', (restriction, names) => {
    expect(list(names).filter(isCaught(restriction))).toEqual([]);
  });

  it.each([
    [
      'milk',
      'riccota; 200g gorganzola; vegan butter (or regular); oat milk (or cow’s); 1 can sweetened condensed',
    ],
    ['gluten', 'spagetti; gluten-free sausages (or use normal); 2 tsp soy; no-egg pasta'],
    [
      'tree-nut',
      'hazlenuts; almnds; with or without walnuts; almonds free of skins; Milka; Nutella-like spread; chestnut or plain flour',
    ],
    ['fish', 'samon fillets; worchestershire sauce; 2 zorblax, scaled and gutted'],
    ['vegetarian', '1 scotch fillet; boneless zorblax; jarret demi-sel; prawns size 16/20; E120'],
  ])('is caught for %s when misspelt, implied or left to choice: %s', (restriction, names) => {
    expect(list(names).filter(isCaught(restriction))).toEqual(list(names));
  });

  it.each([
    ['vegetarian', '2 c. à soupe d’huile; beurre pour le moule; rice, cooked al dente'],
    ['gluten', 'oil for the cake tin; wafer thin ham; steaks hachés 5%'],
    [
      'tree-nut',
      'a walnut-size piece of ginger; chestnut or button mushrooms; noix de St. Jacques; pain sans noix',
    ],
  ])('holds no %s for its measure, tin or likeness: %s', (restriction, names) => {
    expect(list(names).filter(isCaught(restriction))).toEqual([]);
  });

  it('counts each alternative, even one that shares its noun with the next', () => {
    expect(isCaught('gluten')('soy or fish sauce')).toBe(true);
    expect(isCaught('gluten')('plain or rice flour')).toBe(true);
    expect(isCaught('milk')('regular or oat milk')).toBe(true);
    expect(isCaught('milk')('almond, soy or oat milk')).toBe(false);
  });
});

describe('what a writer leaves unsaid', () => {
  const isCaughtInStep = (restriction) => (step) => texts({ steps: [step] }, restriction).length > 0;

  it.each([
    ['milk', 'crème de soja ou fraîche; crème de riz, de soja ou fraîche; lait d’amande non sucré ou entier'],
    ['milk', 'oat milk (or skimmed); almond milk or 2%; vegan butter or salted; lactose-free or oat milk'],
    ['gluten', 'farine de riz ou complète; plain or fine rice flour; 200 g rice flour and 100 g plain'],
    ['sulphite', 'dried or fresh apricots; figs, fresh or dried; raisins frais ou secs'],
    ['pork-free', 'jambon de dinde ou blanc; turkey bacon or streaky'],
  ])('is %s where a list says its noun once: %s', (restriction, names) => {
    expect(list(names).filter(isCaught(restriction))).toEqual(list(names));
  });

  it.each([
    ['milk', '4 slices of ham and 2 of Swiss; turkey with smoked Swiss; beetroot and goat; jambon et râpé'],
    ['alcohol-free', 'rye; 2 oz rye; a glass of red; 4 cl de poire; moules et une blonde'],
    ['gluten', '2 oz rye; ham on white; 3 bourbons, crushed; 1 c. à soupe de soja'],
    ['pork-free', 'melon and Parma'],
  ])('is %s where a name is clipped or has two readings: %s', (restriction, names) => {
    expect(list(names).filter(isCaught(restriction))).toEqual(list(names));
  });

  it.each([
    ['milk', 'coconut milk, light or full-fat; lait de coco entier ou allégé; coconut milk (or more)'],
    ['milk', 'salted or unsalted peanut butter; crunchy peanut butter; banana and coconut milk'],
    ['milk', 'Swiss chard; Swiss brown mushrooms; Greek or Italian olives; goat shoulder'],
    ['gluten', 'white or brown rice flour; farine de riz ou de maïs'],
    ['egg', 'poivrons rouges et jaunes; garlic and soy sauce'],
    [
      'alcohol-free',
      'rye flour; 2 slices rye; pastrami on rye; rye or spelt flour; 1 cup red or white quinoa',
    ],
  ])('is no %s where the words around settle it: %s', (restriction, names) => {
    expect(list(names).filter(isCaught(restriction))).toEqual([]);
  });

  it.each([
    ['milk', 'Pour in oat milk or whole.; Melt Swiss over the leeks.', 'Add coconut milk and whole spices.'],
    [
      'milk',
      'Parsemez de râpé.',
      'Ajoutez le gingembre râpé.; Stir in peanut butter and brown for a minute.',
    ],
    ['egg', 'Fold in the whites.; Incorporez les jaunes.', 'Slice the spring onions and fry the whites.'],
    [
      'alcohol-free',
      'Soak them in rye.; Mouillez avec 20 cl de blanc sec.',
      'Cook until the fish turns white.',
    ],
    ['gluten', 'Serve on two slices of white.', 'Fry on both sides until brown.'],
    ['gluten', 'Sift the almonds with 100 g of plain.', 'Serve the rice plain.'],
    ['egg', 'Cook until the whites are set.', 'Keep the greens apart from the whites.'],
    ['milk', 'Swap the coconut cream for double if you like.', 'Simmer for double the time.'],
  ])('is %s in "%s" but not in "%s"', (restriction, caught, passed) => {
    expect([...list(caught), ...list(passed)].filter(isCaughtInStep(restriction))).toEqual(list(caught));
  });

  it('is settled by the list of ingredients', () => {
    expect(texts(recipeOf('Loaf', 'rye flour', 'Sift the rye.'), 'alcohol-free')).toEqual([]);
    expect(texts(recipeOf('Cherries', 'cherries', 'Warm the rye.'), 'alcohol-free')).toEqual(['rye']);
  });
});

describe('a free-from claim', () => {
  it.each([
    ['gluten', 'gluten-free pasta; gluten free sausages; biscuits sans gluten'],
    ['milk', 'vegan butter; dairy-free dark chocolate; vegan pesto'],
    ['vegetarian', 'vegetarian parmesan; vegan fish sauce'],
    ['tree-nut', 'nut-free pesto'],
  ])('lifts %s from %s', (restriction, names) => {
    expect(list(names).filter(isCaught(restriction))).toEqual([]);
  });

  it.each([
    [
      'gluten',
      'gluten-free pasta or couscous; gluten-free, crackers; regular or gluten-free pasta; wheat-free bread',
    ],
    [
      'gluten',
      'soy sauce (gluten-free if needed); gluten-free sausages with breadcrumbs; gluten-free barley',
    ],
    [
      'milk',
      'gluten-free custard; vegan pesto and parmesan; regular or dairy-free custard; lactose-free cream',
    ],
    ['tree-nut', 'vegan pesto; vegan ricotta; nut-free almond milk; peanut-free praline'],
    ['egg', 'egg free range'],
  ])('leaves %s in %s', (restriction, names) => {
    expect(list(names).filter(isCaught(restriction))).toEqual(list(names));
  });
});

describe('a recipe', () => {
  it('is read in its title, both lists and every step, and names each conflict once', () => {
    const recipe = {
      title: 'Chicken satay',
      haveIngredients: [{ name: 'Eggs' }],
      addIngredients: [{ name: 'roasted peanuts (optional)' }, { name: 'Eggs' }],
      steps: ['Beat the egg.', 'Faites chauffer l’huile d’arachide.'],
    };
    expect(
      findConflicts(recipe, { allergies: ['peanut', 'egg'], intolerances: ['egg'], diets: ['pescatarian'] }),
    ).toEqual([
      { restriction: 'peanut', text: 'roasted peanuts (optional)' },
      { restriction: 'peanut', text: 'satay' },
      { restriction: 'peanut', text: 'huile d’arachide' },
      { restriction: 'egg', text: 'Eggs' },
      { restriction: 'pescatarian', text: 'Chicken' },
    ]);
    expect(findConflicts(recipe, {})).toEqual([]);
  });

  it.each([
    [
      'vegetarian',
      recipeOf('Carrot soup', 'carrots; vegetable stock', 'Add the hot stock and blend the soup.'),
    ],
    ['gluten', recipeOf('Tomato pasta', 'tomatoes; gluten-free pasta', 'Boil the pasta.')],
    ['gluten', recipeOf('Pea fritters', 'peas; gram flour', 'Whisk to a smooth batter.')],
    ['milk', recipeOf('Leek omelette', 'eggs; leeks; vegan butter', 'Melt the butter.')],
    ['pork-free', recipeOf('Beef stew', 'stewing beef; onions', 'Brown the meat.')],
    ['tree-nut', recipeOf('Brownies', 'dark chocolate; eggs; flour', 'Cut the brownies into squares.')],
    ['tree-nut', recipeOf('Granola', 'oats; honey', 'This granola has no nuts.')],
    ['tree-nut', recipeOf('Nut-free pesto', 'basil; sunflower seeds', 'Store pesto in the fridge.')],
    ['tree-nut', recipeOf('Poêlée', 'noix de Saint-Jacques', 'Saisissez les noix.')],
    ['peanut', recipeOf('Red curry', 'red curry paste; tofu', 'Stir in curry paste.')],
    ['milk', recipeOf('Grilled chicken', 'chicken', 'Butterfly the chicken. Cook until creamy white.')],
  ])('may speak of its own ingredients for short (%s, %#)', (restriction, recipe) => {
    expect(texts(recipe, restriction)).toEqual([]);
  });

  it.each([
    ['milk', 'butter', recipeOf('Bites', 'peanut butter', 'Melt the butter.')],
    ['milk', 'butter', recipeOf('Bites', 'vegan peanut butter', 'Melt the butter.')],
    ['milk', 'milk', recipeOf('Dal', 'coconut milk', 'Pour in the milk.')],
    ['milk', 'Beurrez', recipeOf('Pommes au four', 'pommes', 'Beurrez le plat.')],
    ['gluten', 'noodles', recipeOf('Broccoli', 'rice noodles', 'Serve with noodles.')],
    ['gluten', 'dough', recipeOf('Apples', 'apples', 'Roll out the dough.')],
    ['gluten', 'pâtes', recipeOf('Poireaux', 'poireaux; farine de riz', 'Ajoutez les pâtes.')],
    ['vegetarian', 'gravy', recipeOf('Carrots', 'carrots', 'Serve the carrots with gravy.')],
    ['tree-nut', 'brownies', recipeOf('Pears', 'pears; sugar', 'Crumble brownies on top.')],
    ['tree-nut', 'Pesto', recipeOf('Pesto rice', 'rice; basil', 'Stir.')],
    ['tree-nut', 'biscotti', recipeOf('Pears with biscotti', 'pears; sugar', 'Poach the pears.')],
    ['peanut', 'peanuts', recipeOf('Rice', 'rice; lime', 'It isn’t the same without peanuts.')],
    ['milk', 'butter', recipeOf('Leeks in vegan butter', 'leeks; oil', 'Grease with butter.')],
    ['tree-nut', 'granola', recipeOf('Berry granola bowl', 'yogurt; berries', 'Stir.')],
    ['egg', 'coleslaw', recipeOf('Cod with coleslaw', 'cod; lemon', 'Serve with the coleslaw.')],
    ['tree-nut', 'noix', recipeOf('Poêlée', 'noix de Saint-Jacques', 'Parsemez de noix.')],
    ['tree-nut', 'noisettes', recipeOf('Agneau', 'gigot d’agneau', 'Ajoutez les noisettes.')],
    ['egg', 'omelette', recipeOf('Leek omelette', 'leeks; oil', 'Fry.')],
  ])('is caught for %s when only its words bring in %s', (restriction, text, recipe) => {
    expect(texts(recipe, restriction)).toEqual([text]);
  });
});

it('counts allergies and intolerances as an allergy, and diets not', () => {
  expect(hasAllergy({ allergies: ['kiwi'] })).toBe(true);
  expect(hasAllergy({ intolerances: ['lactose'] })).toBe(true);
  expect(hasAllergy({ diets: ['vegan'], allergies: [] })).toBe(false);
});
