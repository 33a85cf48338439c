import { splitList, stemSet } from '../words';

/** Foods in a list of ingredients, but everyday words in a sentence. */
const EVERYDAY_WORDS = `spot, bar, lieu, dab, drum, char, vive, rave, cos, coco, coque, rib, dripping, curd,
  brittle, gummy, liquor, infusion, nectar, sauce, marinade, glaze, dip, spread, paste, seasoning,
  condiment, juice, syrup, salad, salade, dessert, takeaway, takeout, casserole, patty`;

const TURNS_OF_PHRASE = `du moule, au moule, votre moule, chaque moule, moule à cake, moule à tarte,
  moule à gâteau, moule à muffins, moule à manqué, moule à charlotte, moule à soufflé, moule à madeleines,
  moule beurré, plat à gratin, plat à tarte, rouleau à pâtisserie, plaque à pâtisserie, cake tester,
  cake stand, cake rack, pie weights, flan tin, flan dish, quiche dish, muffin tray, muffin cup,
  muffin case, cupcake case, cookie cutter, cookie scoop, biscuit cutter, pastry brush, pastry bag,
  pastry cutter, pastry blender, pastry scraper, pastry wheel, dough hook, pizza stone, pizza cutter,
  pizza wheel, pizza peel, bread knife, bread board, butter knife, steak knife, oyster knife,
  cheese grater, cheese cloth, fish slice, fish spatula, egg slice, egg cup, egg timer, ice cream scoop,
  ice cream maker, ice cream machine, waffle iron, gratin dish, soufflé dish, custard cup, pudding basin,
  soup bowl, soup pot, soup plate, soup spoon, pasta bowl, pasta pot, large stock pot, in a stock pot,
  gravy boat, sandwich bag, sandwich tin, meat thermometer, meat mallet, candy thermometer,
  jelly roll pan, swiss roll tin, jam jar, nut milk bag, milk pan, wine glass, wine bottle,
  coffee grinder, coffee filter, tea towel, baking beans, melon baller, cling wrap, ice bath, fish out,
  fish them out, fish it out, use-by date, the terrine, a terrine, terrine dish, terrine mould,
  terrine mold, une terrine, la terrine, bain de glace, best-before date, its date, their date, too tart,
  very tart, nut-brown, hazelnut brown, couleur noisette, brownie tin, brownie pan, trifle bowl,
  trifle dish, sundae glass, sundae dish, cereal bowl, noix de pâte, noisette de pâte,
  chestnut in color, chestnut in colour, chestnut brown, couleur marron, devienne noisette,
  devient noisette, soit noisette, nut allergy, peanut allergy`;

export const NOT_FOOD_IN_PROSE = [EVERYDAY_WORDS, TURNS_OF_PHRASE].flatMap(splitList);

/** What a recipe usually makes itself, from ingredients that it lists. */
export const MIXTURES =
  splitList(`dressing, salad dressing, vinaigrette, stuffing, farce, batter, dough, pâte, gravy,
  salsa, tomato salsa, relish, chutney, soup, soupe, potage, velouté, stew, ragoût, hotpot, curry, tagine, tajine, dal,
  dhal, stir-fry, vegetable stir-fry, fried rice, risotto, slaw, mash, mashed potato, compote, ratatouille, smoothie,
  fritter, icing, frosting, caramel, pudding, mousse, spice mix, spice blend, spice rub, dry rub, masala, tomato sauce,
  sauce tomate, garlic sauce, curry sauce, pepper sauce, green sauce, mint sauce, tomato soup, vegetable soup,
  soupe de légumes, mushroom soup, lentil soup, pumpkin soup, chicken soup, noodle soup, chicken noodle soup,
  leek and potato soup, potato salad, fricassee, goulash, pilaf, pilau, pilau rice`);

/** Verbs, unless they are plural or something marks them as a noun: "wrap in foil", but "in a wrap". */
export const USUALLY_VERBS = stemSet('roll wrap chop mince crumble pickle mash');
export const NOUN_MARKERS = stemSet('a an the each one some your with of on in per warm crusty soft');

/** Foods, unless they give an order: "toast the cumin", but "serve with toast". */
export const SOMETIMES_VERBS = stemSet('toast cream sandwich squash stew stir');
export const BEFORE_ORDER = stemSet('then lightly gently briefly dry first meanwhile');
export const OBJECTS = stemSet('the them it each all');
export const AFTER_ORDER = stemSet('until together in over for lightly briefly gently with');

/** The food after one of these is only a comparison. */
export const COMPARISONS = splitList(`size of, consistency of, thickness of, colour of, color of, resemble,
  resembling, look like, as thick as, as big as, taille d'un, taille d'une, grosseur d'un, grosseur d'une,
  consistance d'un, consistance d'une, texture of, smell like, smell of, odeur de, goût de,
  parfum de, as large as, gros comme, grosse comme`);
export const COMPARISON_FILLERS = stemSet(
  'a an un une de small large big thick thin fine coarse smooth creamy toasted roasted petite grosse',
);

/** The food before one of these is only a comparison. */
export const LIKENESSES = stemSet('size sized shaped coloured colored like');
