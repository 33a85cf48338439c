import { meatball } from '../cuts/meat-and-fish';
import { bow, elbow, pillow, quill, shell, twist } from '../cuts/pasta';
import {
  ball,
  baton,
  bean,
  crumb,
  cube,
  dice,
  pip,
  ribbon,
  seededRound,
  shaving,
  sliver,
  wedge,
} from '../cuts/plain';
import { beadedBerry, berryHalf, citrusWheel, nutHalf, roundBerry } from '../cuts/produce';
import { banana, citrus, treeFruit } from '../table/whole-foods';
import { looks } from './look';

export const FRUIT_LOOKS = [
  ...looks('piece', {
    apple: [wedge, '#FCEDB8', '#DB3B2C', { whole: treeFruit }],
    'green-apple cooking-apple pear quince': [wedge, '#FAF2C4', '#9CC43E', { whole: treeFruit }],
    'peach apricot persimmon': [wedge, '#FDBB4A', '#EE6A38', { whole: treeFruit }],
    plum: [wedge, '#F7B24E', '#7E2350', { whole: treeFruit }],
    'orange clementine': [wedge, '#FFAE34', '#F78A16', { whole: treeFruit }],
    'grapefruit watermelon': [wedge, '#F9706A', '#EE4E50'],
    banana: [seededRound, '#FBEBB0', '#F3CF55', { whole: banana }],
    kiwi: [seededRound, '#94CB3C', '#55701F'],
    'mango melon papaya': [cube, '#FFBC36', '#F5961C'],
    pineapple: [cube, '#FFE266', '#F1BE2C'],
    strawberry: [berryHalf, '#FA6F6A', '#DF2438'],
    fig: [berryHalf, '#DC5A62', '#5E2C54'],
    'raspberry mixed-berries': [beadedBerry, '#EF4468', '#BF1D48'],
    blackberry: [beadedBerry, '#5A3670', '#2E1A40'],
    'blueberry blackcurrant': [roundBerry, '#5563B0', '#343B80'],
    'cherry cranberry redcurrant': [roundBerry, '#CB2238', '#8E1228'],
    grape: [roundBerry, '#9A4A86', '#6A2A62'],
    rhubarb: [baton, '#F58A96', '#D93A5A'],
  }),
  ...looks('citrus', {
    'lemon lemon-juice preserved-lemon': [citrusWheel, '#FFE566', '#FBCB1C', { whole: citrus }],
    'lime lime-juice': [citrusWheel, '#C4E264', '#5DAE2E', { whole: citrus }],
  }),
  ...looks('topping', {
    'pomegranate dried-cranberries': [pip, '#E42C4C', '#A81232'],
    'dried-fruit': [pip, '#74382A', '#3F1A12'],
    'dried-apricot': [dice, '#FBA636', '#E27E18'],
  }),
];

export const PANTRY_LOOKS = [
  ...looks('piece', {
    'tofu silken-tofu tempeh quorn seitan plant-based-pieces': [cube, '#FAE6B0', '#DDA548'],
    'falafel veggie-ball': [meatball, '#C4903E', '#93601F'],
  }),
  ...looks('topping', {
    'nuts chestnut': [nutHalf, '#C98D4A', '#8A5424'],
    'almond pine-nuts sunflower-seeds sesame-seeds': [pip, '#FBEBC4', '#D2A05C'],
    'peanut cashew': [bean, '#EDC484', '#C8934C'],
    hazelnut: [ball, '#DDAE6C', '#96592A'],
    'pistachio pumpkin-seeds mixed-seeds': [pip, '#93AE4A', '#5C7A30'],
    'desiccated-coconut': [shaving, '#FFFFFF', '#E9DDC8'],
    'granola muesli': [crumb, '#E2B263', '#B67A30'],
    croutons: [cube, '#F3CB78', '#CC8A34'],
    chocolate: [dice, '#63351F', '#3E1E10'],
  }),
  ...looks('grain', {
    'rice cooked-rice risotto-rice short-grain-rice sticky-rice': [baton, '#FFFDF4', '#E6D9BA'],
    'brown-rice barley spelt wheat freekeh wild-rice red-rice': [baton, '#EED8AA', '#C4A068'],
    'couscous bulgur millet giant-couscous': [pip, '#FBE7A4', '#DFB95E'],
    'quinoa cooked-quinoa buckwheat': [pip, '#F3E1B8', '#C49E66'],
  }),
  ...looks('strand', {
    'spaghetti linguine bucatini vermicelli noodles': [sliver, '#FBDC82', '#D9A441'],
    'tagliatelle pappardelle fresh-pasta': [ribbon, '#FBD970', '#D9A038'],
    'rice-noodles glass-noodles udon-noodles': [baton, '#FFF6DE', '#DCC596'],
    'soba-noodles': [sliver, '#CDB08A', '#97784F'],
  }),
  ...looks('shape', {
    'pasta cooked-pasta': [quill, '#FBD97A', '#DDA63E'],
    'fusilli wholewheat-pasta gluten-free-pasta': [twist, '#FBD97A', '#DDA63E'],
    farfalle: [bow, '#FBD97A', '#DDA63E'],
    'macaroni soup-pasta': [elbow, '#FBD97A', '#DDA63E'],
    'conchiglie orecchiette': [shell, '#FBD97A', '#DDA63E'],
    'gnocchi spatzle': [pillow, '#FBE5A6', '#E0B25A'],
  }),
];
