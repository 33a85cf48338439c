import { crumbed, crumbedCutlet } from '../cuts/meat-and-fish';
import { crescent, parcel } from '../cuts/pasta';
import { dollop } from '../cuts/plain';
import { looks } from './look';

export const READY_FOOD_LOOKS = [
  ...looks('piece', {
    'chicken-nugget fish-finger croquette spring-roll onion-bhaji hash-brown': [
      crumbed,
      '#F2B850',
      '#CC842A',
    ],
    'schnitzel cordon-bleu chicken-kiev fishcake sausage-roll veggie-burger vegan-burger': [
      crumbed,
      '#F2B850',
      '#CC842A',
      { portion: crumbedCutlet },
    ],
    'dumpling gyoza': [crescent, '#FBEFD2', '#DDBB80'],
    'samosa empanada': [crescent, '#F0BC62', '#C8862E'],
    'ice-cream whipped-cream': [dollop, '#FFFBEA', '#EEDFB8'],
  }),
  ...looks('shape', {
    'ravioli tortellini cheese-ravioli spinach-and-ricotta-tortellini': [parcel, '#FBDC82', '#DDA63E'],
  }),
  ...looks('mash', {
    'mashed-potato': [dollop, '#FDEFBE', '#E8CC84'],
    polenta: [dollop, '#FBD866', '#E5B63C'],
  }),
];
