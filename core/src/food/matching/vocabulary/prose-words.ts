import { splitList } from '../words';

/** Foods in a list of ingredients, but everyday words in a sentence. */
const EVERYDAY_WORDS = `spot, bar, lieu, dab, ray, drum, char, jack, permit, ling, pout, scad, tope, bib, maigre,
  vive, sabre, son, chop, mince, rib, heart, leg, wing, breast, thigh, drumstick, shank, cutlet, escalope, rôti,
  roast, joint, skin, bone, fat, dripping, wrap, roll, shell, crumb, crust, rind, curd, sprinkles, crisps, fries,
  chip, rock, round, plate, square, twist, ribbon, spiral, elbow, wheel, nest, sponge, fool, kiss, blue, bleu,
  swiss, suisse, mousse, brick, loaf, grain, meal, gem, club, sub, bake, pain de sucre, spirit, bitters, rose`;

/** What the recipe itself makes, from ingredients that are checked in their own right. */
const THINGS_MADE = `sauce, dressing, vinaigrette, marinade, glaze, dip, spread, paste, seasoning, rub, condiment,
  topping, filling, stuffing, farce, batter, dough, pâte, mixture, gravy, jus, juice, syrup, salsa, relish, chutney,
  soup, soupe, potage, velouté, stew, casserole, ragoût, curry, tagine, tajine, dal, dhal, stir-fry, fried rice,
  risotto, pilaf, salad, salade, slaw, hash, mash, mashed potato, purée, compote, ratatouille, dessert, snack,
  leftovers, restes, ready meal, smoothie, fritter, patty, skewer, brochette, icing, frosting, caramel, pudding,
  tomato sauce, sauce tomate, tomato soup, vegetable soup, soupe de légumes, mushroom soup, lentil soup,
  pumpkin soup, carrot soup, onion soup, potato soup, leek and potato soup, pea soup, potato salad, rice salad,
  vegetable curry, salad dressing, cocktail, drink, spice mix`;

const TURNS_OF_PHRASE = `le moule, un moule, du moule, au moule, votre moule, chaque moule, moule à cake, moule à tarte,
  moule à gâteau, moule à muffins, moule à manqué, moule à charlotte, moule à soufflé, plat à gratin, plat à tarte,
  rouleau à pâtisserie, plaque à pâtisserie, cake tin, cake pan, cake tester, cake stand, cake rack, pie dish,
  pie plate, pie tin, pie pan, pie weights, tart tin, tart pan, flan tin, flan dish, quiche dish, muffin tin,
  muffin pan, muffin tray, muffin cup, muffin case, cupcake case, cookie sheet, cookie cutter, cookie scoop,
  biscuit cutter, pastry brush, pastry bag, pastry cutter, pastry blender, pastry scraper, pastry wheel,
  pizza stone, pizza cutter, pizza wheel, pizza peel, bread knife, bread board, butter knife, steak knife,
  oyster knife, cheese grater, cheese cloth, fish slice, fish spatula, egg slice, egg cup, egg timer, egg beater,
  ice cream scoop, ice cream maker, ice cream machine, waffle iron, gratin dish, soufflé dish, sandwich bag,
  sandwich tin, meat thermometer, meat mallet, candy thermometer, jelly roll pan, swiss roll tin, jam jar,
  nut milk bag, milk pan, wine glass, wine bottle, coffee grinder, coffee filter, tea towel, baking beans,
  melon baller, cream together, cream the, to toast, toast the, toast them, toast it, toast until, toast for,
  toast in, toast over, lightly toast, gently toast, dry toast, sandwich together, sandwich the, use-by date`;

export const NOT_FOOD_IN_PROSE = [EVERYDAY_WORDS, THINGS_MADE, TURNS_OF_PHRASE].flatMap(splitList);

/** The food after one of these is only a comparison. */
export const COMPARISONS = splitList(`size of, size of a, size of an, size of small, size of large,
  size of a small, size of a large, consistency of, consistency of thick, consistency of thin, texture of,
  texture of fine, texture of coarse, resemble, resemble fine, resemble coarse, resembling, resembling fine,
  resembling coarse, look like, look like fine, look like coarse, taille d'un, taille d'une, grosseur d'un,
  grosseur d'une, consistance d'un, consistance d'une`);

/** The food before one of these is only a comparison. */
export const LIKENESSES = new Set(['size', 'sized', 'shaped', 'coloured', 'colored', 'like']);
