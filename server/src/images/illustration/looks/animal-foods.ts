import {
  boiledEgg,
  curedRound,
  cutlet,
  drumstick,
  fillet,
  flake,
  lardon,
  meatball,
  openShell,
  prawn,
  sausage,
} from '../cuts/meat-and-fish';
import { chunk, coin, crumb, cube, dollop, ribbon, shaving, strip, wedge } from '../cuts/plain';
import { cheeseWedge, egg } from '../table/whole-foods';
import { looks } from './look';

export const ANIMAL_LOOKS = [
  ...looks('piece', {
    'poultry rabbit': [chunk, '#F5D596', '#D08A34', { portion: cutlet }],
    'chicken-leg chicken-drumstick chicken-wing whole-chicken': [
      chunk,
      '#F5CD84',
      '#C87628',
      { portion: drumstick },
    ],
    'cooked-chicken cooked-turkey sliced-chicken sliced-turkey': [chunk, '#FAE8C4', '#DDB274'],
    'pork veal cooked-pork': [chunk, '#EDBF90', '#BA7238', { portion: cutlet }],
    'meat duck roast-beef': [chunk, '#A35C38', '#6A331C', { portion: cutlet }],
    'liver kidney offal': [chunk, '#94553C', '#5E2E1E'],
    'minced-meat sausage-meat soya-mince vegetarian-mince': [crumb, '#9A5630', '#68321A'],
    'meatball kofta beef-burger': [meatball, '#A8602F', '#74381A'],
    'sausage vegetarian-sausage vegan-sausage': [curedRound, '#E5A268', '#B05620', { portion: sausage }],
    'chorizo salami pepperoni saucisson': [curedRound, '#CC3F28', '#962416'],
    'ham gammon mortadella': [ribbon, '#F29A96', '#FBD3C8'],
    'cured-ham coppa bresaola pastrami smoked-duck': [ribbon, '#D85C58', '#FCE6DA'],
    bacon: [lardon, '#BE4630', '#F3C49A'],
    'fish smoked-haddock crab surimi': [flake, '#FFF7E6', '#E8D0A4', { portion: fillet }],
    'salmon trout sea-trout tinned-salmon': [flake, '#F98E5E', '#FDD0B0', { portion: fillet }],
    'smoked-salmon gravlax smoked-trout': [ribbon, '#FA8253', '#FDBE98'],
    'tuna tinned-tuna mackerel smoked-mackerel tinned-mackerel tinned-sardines kipper': [
      flake,
      '#DDB394',
      '#B4835F',
    ],
    'prawn langoustine crayfish lobster scampi': [prawn, '#FDBC98', '#F26B3E'],
    'mussel clam cockle': [openShell, '#F7A04A', '#2B3044'],
    scallop: [coin, '#FBEBCB', '#D99A4A'],
    'squid cuttlefish octopus': [strip, '#EBCDBE', '#FFF6EA'],
    'halloumi paneer': [cube, '#FFF5DA', '#E0AC5A'],
    feta: [cube, '#FFFFFA', '#EAE2CC'],
    'mozzarella burrata ricotta cottage-cheese': [dollop, '#FFFEF6', '#EDE3C8'],
    'goat-s-cheese': [coin, '#FFFEF6', '#EBDDB8'],
    'brie camembert reblochon': [wedge, '#FCE9A8', '#FFFCF0'],
    'blue-cheese': [crumb, '#FAF5DE', '#8FA8A0'],
    'hard-boiled-egg': [boiledEgg, '#FFFFFF', '#E9BC8C'],
  }),
  ...looks('cheese', {
    'cheese vegan-cheese': [shaving, '#FFDE78', '#EDB63E', { whole: cheeseWedge }],
    'parmesan grana-padano pecorino': [shaving, '#FFF3C8', '#E6C878', { whole: cheeseWedge }],
  }),
  ...looks('egg', { egg: [boiledEgg, '#FFFFFF', '#E9BC8C', { whole: egg }] }),
];
