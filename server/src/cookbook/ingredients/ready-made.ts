import { g, ml, pcs, type Handling, type HandlingTable } from './handling';

const IN_THE_MIDDLE = 'until piping hot in the middle';

function baked(like: string, grams: number, minutes: number): Handling {
  return {
    like,
    portion: g(grams),
    cook: `bake # for ${minutes} minutes or as the pack says, ${IN_THE_MIDDLE}`,
  };
}

function warmed(like: string, portion: Handling['portion']): Handling {
  return {
    like,
    portion,
    leftover: true,
    cook: 'heat # in a covered pan with a splash of water for 10 minutes, stirring now and then, until piping hot',
  };
}

const TO_HEAT: HandlingTable = {
  'quiche pissaladiere spanakopita spanish-omelette sausage-roll vol-au-vent empanada croque-monsieur pastilla scotch-egg burrito welsh-rarebit gougere souffle omelette fritter croquette friand':
    baked('quiche', 180, 20),
  'pizza flammekueche': baked('pizza', 230, 12),
  'toastie bruschetta prawn-toast': baked('pizza', 160, 12),
  'garlic-bread': baked('garlic-bread', 80, 12),
  'lasagne vegetable-lasagne moussaka macaroni-cheese gratin potato-gratin tartiflette stuffed-tomatoes cannelloni':
    baked('lasagne', 320, 35),
  'cottage-pie fish-pie meat-pie meatloaf toad-in-the-hole quenelle fish-and-chips ready-meal': baked(
    'cottage-pie',
    280,
    35,
  ),
  'fishcake fish-finger scampi': baked('fishcake', 140, 18),
  'chicken-nugget': baked('chicken-nugget', 130, 18),
  'schnitzel cordon-bleu chicken-kiev': {
    ...baked('schnitzel', 140, 30),
    cook: 'bake # for 30 minutes or as the pack says, until cooked through with no pink left',
  },
  'chips hash-brown': {
    ...baked('chips', 170, 22),
    cook: 'bake # for 22 minutes or as the pack says, until crisp',
  },
  'meat-skewer yakitori': {
    ...baked('meat-skewer', 150, 20),
    cook: 'bake # for 20 minutes, turning once, until cooked through with no pink left',
  },
  falafel: baked('falafel', 100, 12),
  'samosa onion-bhaji': baked('samosa', 80, 15),
  'spring-roll': baked('spring-roll', 100, 15),
  'stew beef-bourguignon coq-au-vin blanquette pot-au-feu': warmed('stew', g(300)),
  'curry korma tikka-masala butter-chicken thai-curry massaman-curry mafe dal chilli-con-carne tagine bulgogi':
    warmed('curry', g(280)),
  'cassoulet choucroute-garnie couscous-royal paella jambalaya risotto biryani kedgeree spaghetti-bolognese carbonara shakshuka pilaf':
    warmed('cassoulet', g(320)),
  'fried-rice chow-mein pad-thai stir-fry kung-pao': {
    like: 'fried-rice',
    portion: g(280),
    leftover: true,
    fry: 6,
    mustBe: 'piping hot',
  },
  'ratatouille caponata': { like: 'ratatouille', portion: g(220), leftover: true },
  soup: {
    ...warmed('soup', ml(320)),
    cook: 'heat # in a saucepan for 6 minutes, stirring now and then, until piping hot',
  },
  'miso-soup gazpacho ajo-blanco': { portion: ml(320), leftover: true },
  'gyoza dumpling': {
    like: 'gyoza',
    portion: g(120),
    leftover: true,
    simmer: 7,
    mustBe: 'cooked through and piping hot',
  },
  'mashed-potato': {
    portion: g(200),
    leftover: true,
    cook: 'stir # in a small pan with a splash of water for 6 minutes, until piping hot',
  },
  'baked-beans': { portion: g(200), cook: 'heat # in a small pan for 4 minutes, until bubbling' },
};

const PIPING_HOT = { mustBe: 'piping hot' };

const MEAT_FREE: HandlingTable = {
  'quorn plant-based-pieces': {
    like: 'tofu',
    portion: g(110),
    fry: 7,
    sear: 4,
    simmer: 10,
    roast: 15,
    ...PIPING_HOT,
  },
  'soya-mince vegetarian-mince': { like: 'soya-mince', portion: g(100), fry: 5, simmer: 10, ...PIPING_HOT },
  'vegetarian-sausage vegan-sausage': {
    like: 'sausage',
    portion: g(120),
    prep: { dice: 'cut # into short lengths' },
    fry: 9,
    sear: 5,
    simmer: 10,
    roast: 20,
    ...PIPING_HOT,
  },
  'veggie-ball': { like: 'meatball', portion: g(130), fry: 9, simmer: 12, roast: 15, ...PIPING_HOT },
  'veggie-burger vegan-burger': {
    like: 'beef-burger',
    portion: pcs(1),
    indivisible: true,
    sear: 5,
    ...PIPING_HOT,
  },
  'plant-based-slices': {
    like: 'sliced-chicken',
    portion: g(50),
    prep: { dice: 'cut # into strips' },
    fry: 2,
    simmer: 2,
    ...PIPING_HOT,
  },
};

const TO_EAT_COLD: HandlingTable = {
  'hummus baba-ganoush muhammara ajvar': { like: 'hummus', portion: g(70) },
  'tzatziki raita': { like: 'tzatziki', portion: g(60) },
  'guacamole salsa taramasalata dip': { portion: g(60) },
  'coleslaw celeriac-remoulade waldorf-salad': { like: 'coleslaw', portion: g(100), leftover: true },
  'egg-mayonnaise tuna-mayonnaise pimento-cheese coronation-chicken': {
    like: 'egg-mayonnaise',
    portion: g(90),
    leftover: true,
  },
  'potato-salad piemontaise pasta-salad tabbouleh stuffed-vine-leaves': {
    like: 'potato-salad',
    portion: g(170),
    leftover: true,
  },
  'greek-salad caesar-salad caprese': { like: 'greek-salad', portion: g(150), leftover: true },
  'pate rillettes fish-pate foie-gras brawn': { like: 'pate', portion: g(60), leftover: true },
  'custard rice-pudding semolina-pudding pastry-cream ice-cream': { portion: g(110) },
  'chocolate-mousse chocolate-pudding panna-cotta blancmange creme-caramel cheesecake pavlova french-toast lemon-tart sorbet frozen-yogurt':
    { like: 'cheesecake', portion: g(70), leftover: true },
  'cake madeleine gingerbread muffin brownie scone': {
    like: 'cake',
    portion: g(60),
    leftover: true,
    prep: 'break # into pieces',
  },
};

export const READY_MADE = { ...TO_HEAT, ...MEAT_FREE, ...TO_EAT_COLD };
