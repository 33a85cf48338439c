// Foods that take one another's place in many dishes. The first that a household eats is the one it buys.

export const ONIONS = 'onion red-onion shallot pearl-onion';
export const POTATOES = 'potato new-potato';
export const TOMATOES = 'tomato cherry-tomato plum-tomato';
export const ROOTS = 'carrot parsnip turnip swede celeriac kohlrabi jerusalem-artichoke salsify';
export const ORANGE_VEG = 'sweet-potato squash carrot';
export const SUMMER_VEG = 'courgette bell-pepper aubergine';
export const GREEN_VEG = 'peas broccoli green-beans asparagus broad-beans mangetout';
export const SIDE_VEG = `${GREEN_VEG} carrot cabbage kale spring-greens brussels-sprout cauliflower spinach chard frozen-vegetables`;
export const LEAFY_GREENS =
  'spinach frozen-spinach kale chard spring-greens mustard-greens turnip-tops beet-greens escarole';
export const CORN = 'sweetcorn frozen-sweetcorn corn-on-the-cob';
export const WOK_VEG = `broccoli bell-pepper carrot mangetout pak-choi cabbage chinese-cabbage mushroom green-beans
  courgette baby-corn bean-sprouts stir-fry-vegetables asparagus edamame bamboo-shoots water-chestnut daikon
  spring-greens`;
export const SALAD_LEAVES = 'salad-leaves lettuce rocket watercress frisee spinach';
export const SALAD_VEG = `cucumber ${TOMATOES} bell-pepper radish avocado`;
export const CRUNCHY_VEG =
  'carrot cucumber bell-pepper radish cabbage red-cabbage chinese-cabbage daikon kohlrabi';

export const BERRIES = 'mixed-berries strawberry raspberry blueberry blackberry';
export const STONE_FRUIT = 'peach plum apricot cherry';
export const TROPICAL_FRUIT =
  'mango pineapple kiwi papaya passion-fruit lychee loquat dragon-fruit star-fruit guava physalis persimmon';
export const CITRUS = 'orange clementine grapefruit';

export const CHICKEN = 'chicken-breast chicken-thigh';
export const CHICKEN_PIECES = 'chicken-thigh chicken-leg';
export const MINCE = 'minced-beef minced-pork minced-lamb minced-turkey minced-chicken';
export const FISH_FILLETS = 'white-fish salmon sea-bass';
export const PRAWNS = 'prawn cooked-prawn';
export const PALE_BEANS = 'white-beans chickpeas';
export const DARK_BEANS = 'black-beans kidney-beans beans';
export const BOILED_EGGS = 'egg hard-boiled-egg quail-egg';

export const MELTING_CHEESE = 'cheddar mozzarella vegan-cheese';
export const SALTY_CHEESE = 'feta goat-s-cheese';
export const MILKS = 'milk oat-milk soya-milk rice-milk plant-milk';
export const CREAMS = 'creme-fraiche cream sour-cream mascarpone oat-cream soya-cream';
export const SAUCE_CREAMS = `${CREAMS} cream-cheese garlic-and-herb-cheese`;
export const YOGURTS = 'yogurt soya-yogurt coconut-yogurt plant-yogurt';
export const COOL_TOPPINGS = `${YOGURTS} sour-cream creme-fraiche`;
export const BUTTERS = 'butter dairy-free-spread margarine vegan-butter';
export const MAYONNAISES = 'mayonnaise vegan-mayonnaise aioli';

export const SHORT_PASTA = 'pasta gluten-free-pasta';
export const PASTA = `${SHORT_PASTA} spaghetti`;
export const LONG_PASTA = `spaghetti ${SHORT_PASTA}`;
export const NOODLES = 'egg-noodles rice-noodles noodles';
export const RICE = 'rice brown-rice short-grain-rice cooked-rice';
export const GRAINS = 'couscous quinoa bulgur cooked-quinoa';
export const BREADS = 'bread gluten-free-bread bread-roll';
export const WRAPS = 'tortilla-wrap corn-tortilla';
export const FLOURS = 'flour gluten-free-flour';
export const PASTRIES = 'puff-pastry gluten-free-pastry shortcrust-pastry pastry';

export const STOCKS = 'vegetable-stock water chicken-stock stock';
export const SOY_SAUCES = 'soy-sauce tamari gluten-free-soy-sauce coconut-aminos';
export const NUTS = 'walnut pecan hazelnut almond pine-nuts pistachio nuts mixed-seeds';
