// Written by dev/assets/render-pictures.ts.
import type { Picture } from '@zestover/core';
import type { ImageSourcePropType } from 'react-native';
import avocado from '../../assets/pictures/avocado.png';
import babyBottle from '../../assets/pictures/baby-bottle.png';
import bacon from '../../assets/pictures/bacon.png';
import bagel from '../../assets/pictures/bagel.png';
import baguetteBread from '../../assets/pictures/baguette-bread.png';
import banana from '../../assets/pictures/banana.png';
import beans from '../../assets/pictures/beans.png';
import beerMug from '../../assets/pictures/beer-mug.png';
import bellPepper from '../../assets/pictures/bell-pepper.png';
import beverageBox from '../../assets/pictures/beverage-box.png';
import blossom from '../../assets/pictures/blossom.png';
import blueberries from '../../assets/pictures/blueberries.png';
import bottleWithPoppingCork from '../../assets/pictures/bottle-with-popping-cork.png';
import bowlWithSpoon from '../../assets/pictures/bowl-with-spoon.png';
import bread from '../../assets/pictures/bread.png';
import broccoli from '../../assets/pictures/broccoli.png';
import brownMushroom from '../../assets/pictures/brown-mushroom.png';
import burrito from '../../assets/pictures/burrito.png';
import butter from '../../assets/pictures/butter.png';
import camera from '../../assets/pictures/camera.png';
import candy from '../../assets/pictures/candy.png';
import cannedFood from '../../assets/pictures/canned-food.png';
import carrot from '../../assets/pictures/carrot.png';
import cheeseWedge from '../../assets/pictures/cheese-wedge.png';
import cherries from '../../assets/pictures/cherries.png';
import chestnut from '../../assets/pictures/chestnut.png';
import chocolateBar from '../../assets/pictures/chocolate-bar.png';
import cocktailGlass from '../../assets/pictures/cocktail-glass.png';
import coconut from '../../assets/pictures/coconut.png';
import cook from '../../assets/pictures/cook.png';
import cookedRice from '../../assets/pictures/cooked-rice.png';
import cookie from '../../assets/pictures/cookie.png';
import cooking from '../../assets/pictures/cooking.png';
import crab from '../../assets/pictures/crab.png';
import croissant from '../../assets/pictures/croissant.png';
import cucumber from '../../assets/pictures/cucumber.png';
import cupWithStraw from '../../assets/pictures/cup-with-straw.png';
import cupcake from '../../assets/pictures/cupcake.png';
import curryRice from '../../assets/pictures/curry-rice.png';
import custard from '../../assets/pictures/custard.png';
import cutOfMeat from '../../assets/pictures/cut-of-meat.png';
import doughnut from '../../assets/pictures/doughnut.png';
import droplet from '../../assets/pictures/droplet.png';
import duck from '../../assets/pictures/duck.png';
import dumpling from '../../assets/pictures/dumpling.png';
import earOfCorn from '../../assets/pictures/ear-of-corn.png';
import egg from '../../assets/pictures/egg.png';
import eggplant from '../../assets/pictures/eggplant.png';
import falafel from '../../assets/pictures/falafel.png';
import fish from '../../assets/pictures/fish.png';
import fishCakeWithSwirl from '../../assets/pictures/fish-cake-with-swirl.png';
import flatbread from '../../assets/pictures/flatbread.png';
import fondue from '../../assets/pictures/fondue.png';
import forkAndKnifeWithPlate from '../../assets/pictures/fork-and-knife-with-plate.png';
import frenchFries from '../../assets/pictures/french-fries.png';
import friedShrimp from '../../assets/pictures/fried-shrimp.png';
import garlic from '../../assets/pictures/garlic.png';
import gingerRoot from '../../assets/pictures/ginger-root.png';
import glassOfMilk from '../../assets/pictures/glass-of-milk.png';
import grapes from '../../assets/pictures/grapes.png';
import greenApple from '../../assets/pictures/green-apple.png';
import greenSalad from '../../assets/pictures/green-salad.png';
import hamburger from '../../assets/pictures/hamburger.png';
import herb from '../../assets/pictures/herb.png';
import honeyPot from '../../assets/pictures/honey-pot.png';
import hotBeverage from '../../assets/pictures/hot-beverage.png';
import hotDog from '../../assets/pictures/hot-dog.png';
import hotPepper from '../../assets/pictures/hot-pepper.png';
import ice from '../../assets/pictures/ice.png';
import iceCream from '../../assets/pictures/ice-cream.png';
import jar from '../../assets/pictures/jar.png';
import kiwiFruit from '../../assets/pictures/kiwi-fruit.png';
import leafFlutteringInWind from '../../assets/pictures/leaf-fluttering-in-wind.png';
import leafyGreen from '../../assets/pictures/leafy-green.png';
import lemon from '../../assets/pictures/lemon.png';
import lime from '../../assets/pictures/lime.png';
import lobster from '../../assets/pictures/lobster.png';
import magnifyingGlassTiltedLeft from '../../assets/pictures/magnifying-glass-tilted-left.png';
import mango from '../../assets/pictures/mango.png';
import mapleLeaf from '../../assets/pictures/maple-leaf.png';
import meatOnBone from '../../assets/pictures/meat-on-bone.png';
import melon from '../../assets/pictures/melon.png';
import octopus from '../../assets/pictures/octopus.png';
import oden from '../../assets/pictures/oden.png';
import olive from '../../assets/pictures/olive.png';
import onion from '../../assets/pictures/onion.png';
import oyster from '../../assets/pictures/oyster.png';
import pancakes from '../../assets/pictures/pancakes.png';
import peaPod from '../../assets/pictures/pea-pod.png';
import peach from '../../assets/pictures/peach.png';
import peanuts from '../../assets/pictures/peanuts.png';
import pear from '../../assets/pictures/pear.png';
import pie from '../../assets/pictures/pie.png';
import pineapple from '../../assets/pictures/pineapple.png';
import pizza from '../../assets/pictures/pizza.png';
import popcorn from '../../assets/pictures/popcorn.png';
import potOfFood from '../../assets/pictures/pot-of-food.png';
import potato from '../../assets/pictures/potato.png';
import poultryLeg from '../../assets/pictures/poultry-leg.png';
import pouringLiquid from '../../assets/pictures/pouring-liquid.png';
import pretzel from '../../assets/pictures/pretzel.png';
import rabbit from '../../assets/pictures/rabbit.png';
import receipt from '../../assets/pictures/receipt.png';
import redApple from '../../assets/pictures/red-apple.png';
import redHeart from '../../assets/pictures/red-heart.png';
import riceCracker from '../../assets/pictures/rice-cracker.png';
import roastedSweetPotato from '../../assets/pictures/roasted-sweet-potato.png';
import sake from '../../assets/pictures/sake.png';
import salt from '../../assets/pictures/salt.png';
import sandwich from '../../assets/pictures/sandwich.png';
import satelliteAntenna from '../../assets/pictures/satellite-antenna.png';
import seedling from '../../assets/pictures/seedling.png';
import shallowPanOfFood from '../../assets/pictures/shallow-pan-of-food.png';
import shavedIce from '../../assets/pictures/shaved-ice.png';
import sheafOfRice from '../../assets/pictures/sheaf-of-rice.png';
import shoppingBags from '../../assets/pictures/shopping-bags.png';
import shoppingCart from '../../assets/pictures/shopping-cart.png';
import shortcake from '../../assets/pictures/shortcake.png';
import shrimp from '../../assets/pictures/shrimp.png';
import snail from '../../assets/pictures/snail.png';
import soap from '../../assets/pictures/soap.png';
import softIceCream from '../../assets/pictures/soft-ice-cream.png';
import spaghetti from '../../assets/pictures/spaghetti.png';
import spiralCalendar from '../../assets/pictures/spiral-calendar.png';
import spiralShell from '../../assets/pictures/spiral-shell.png';
import spoon from '../../assets/pictures/spoon.png';
import squid from '../../assets/pictures/squid.png';
import steamingBowl from '../../assets/pictures/steaming-bowl.png';
import strawberry from '../../assets/pictures/strawberry.png';
import stuffedFlatbread from '../../assets/pictures/stuffed-flatbread.png';
import sunflower from '../../assets/pictures/sunflower.png';
import sushi from '../../assets/pictures/sushi.png';
import taco from '../../assets/pictures/taco.png';
import takeoutBox from '../../assets/pictures/takeout-box.png';
import tangerine from '../../assets/pictures/tangerine.png';
import teacupWithoutHandle from '../../assets/pictures/teacup-without-handle.png';
import teapot from '../../assets/pictures/teapot.png';
import tomato from '../../assets/pictures/tomato.png';
import trophy from '../../assets/pictures/trophy.png';
import tropicalDrink from '../../assets/pictures/tropical-drink.png';
import tumblerGlass from '../../assets/pictures/tumbler-glass.png';
import turkey from '../../assets/pictures/turkey.png';
import waffle from '../../assets/pictures/waffle.png';
import watermelon from '../../assets/pictures/watermelon.png';
import wineGlass from '../../assets/pictures/wine-glass.png';

export const PICTURE_FILES: Record<Picture, ImageSourcePropType> = {
  avocado,
  'baby-bottle': babyBottle,
  bacon,
  bagel,
  'baguette-bread': baguetteBread,
  banana,
  beans,
  'beer-mug': beerMug,
  'bell-pepper': bellPepper,
  'beverage-box': beverageBox,
  blossom,
  blueberries,
  'bottle-with-popping-cork': bottleWithPoppingCork,
  'bowl-with-spoon': bowlWithSpoon,
  bread,
  broccoli,
  'brown-mushroom': brownMushroom,
  burrito,
  butter,
  camera,
  candy,
  'canned-food': cannedFood,
  carrot,
  'cheese-wedge': cheeseWedge,
  cherries,
  chestnut,
  'chocolate-bar': chocolateBar,
  'cocktail-glass': cocktailGlass,
  coconut,
  cook,
  'cooked-rice': cookedRice,
  cookie,
  cooking,
  crab,
  croissant,
  cucumber,
  'cup-with-straw': cupWithStraw,
  cupcake,
  'curry-rice': curryRice,
  custard,
  'cut-of-meat': cutOfMeat,
  doughnut,
  droplet,
  duck,
  dumpling,
  'ear-of-corn': earOfCorn,
  egg,
  eggplant,
  falafel,
  fish,
  'fish-cake-with-swirl': fishCakeWithSwirl,
  flatbread,
  fondue,
  'fork-and-knife-with-plate': forkAndKnifeWithPlate,
  'french-fries': frenchFries,
  'fried-shrimp': friedShrimp,
  garlic,
  'ginger-root': gingerRoot,
  'glass-of-milk': glassOfMilk,
  grapes,
  'green-apple': greenApple,
  'green-salad': greenSalad,
  hamburger,
  herb,
  'honey-pot': honeyPot,
  'hot-beverage': hotBeverage,
  'hot-dog': hotDog,
  'hot-pepper': hotPepper,
  ice,
  'ice-cream': iceCream,
  jar,
  'kiwi-fruit': kiwiFruit,
  'leaf-fluttering-in-wind': leafFlutteringInWind,
  'leafy-green': leafyGreen,
  lemon,
  lime,
  lobster,
  'magnifying-glass-tilted-left': magnifyingGlassTiltedLeft,
  mango,
  'maple-leaf': mapleLeaf,
  'meat-on-bone': meatOnBone,
  melon,
  octopus,
  oden,
  olive,
  onion,
  oyster,
  pancakes,
  'pea-pod': peaPod,
  peach,
  peanuts,
  pear,
  pie,
  pineapple,
  pizza,
  popcorn,
  'pot-of-food': potOfFood,
  potato,
  'poultry-leg': poultryLeg,
  'pouring-liquid': pouringLiquid,
  pretzel,
  rabbit,
  receipt,
  'red-apple': redApple,
  'red-heart': redHeart,
  'rice-cracker': riceCracker,
  'roasted-sweet-potato': roastedSweetPotato,
  sake,
  salt,
  sandwich,
  'satellite-antenna': satelliteAntenna,
  seedling,
  'shallow-pan-of-food': shallowPanOfFood,
  'shaved-ice': shavedIce,
  'sheaf-of-rice': sheafOfRice,
  'shopping-bags': shoppingBags,
  'shopping-cart': shoppingCart,
  shortcake,
  shrimp,
  snail,
  soap,
  'soft-ice-cream': softIceCream,
  spaghetti,
  'spiral-calendar': spiralCalendar,
  'spiral-shell': spiralShell,
  spoon,
  squid,
  'steaming-bowl': steamingBowl,
  strawberry,
  'stuffed-flatbread': stuffedFlatbread,
  sunflower,
  sushi,
  taco,
  'takeout-box': takeoutBox,
  tangerine,
  'teacup-without-handle': teacupWithoutHandle,
  teapot,
  tomato,
  trophy,
  'tropical-drink': tropicalDrink,
  'tumbler-glass': tumblerGlass,
  turkey,
  waffle,
  watermelon,
  'wine-glass': wineGlass,
};
