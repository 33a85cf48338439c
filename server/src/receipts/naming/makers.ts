import { findFood, foldText, type Aisle } from '@zestover/core';

const MAKERS: [aisles: Aisle[], names: string][] = [
  [
    ['dairy'],
    `paturages, patur, delisse, milbona, envia, lactel, candia, president, pres, presid, elle vire, e v,
    paysan breton, bridel, entremont, galbani, soignon, danone, yoplait, la laitiere, grand fermage, arla,
    anchor, cravendale, yeo valley, cathedral city, muller, lucerne, luc, horizon, tillamook, sargento, dannon`,
  ],
  [
    ['meat', 'chilled'],
    `monique ranou, ranou, mr, jean roze, tradilege, saint alby, herta, madrange, aoste, cochonou, charal,
    bigard, socopa, le gaulois, maitre coq, loue, birchwood, oscar mayer, o m, perdue, foster farms`,
  ],
  [
    ['tins'],
    'saint eloi, odyssee, notre jardin, bonduelle, d aucy, daucy, cassegrain, mutti, cirio, saupiquet, petit navire, napolina, john west, del monte, hunts, heinz',
  ],
  [
    ['grains'],
    'barilla, panzani, panz, lustucru, fiorini, turini, combino, de cecco, taureau aile, tipiak, tilda, quaker',
  ],
  [
    ['condiments'],
    'amora, amor, maille, benedicta, lesieur, puget, bouton d or, rustica, bonne maman, heinz, hellmann s, hellmanns, colman s, kraft',
  ],
  [
    ['bakery'],
    'chabrior, chab, harrys, harry s, jacquet, pasquier, la boulangere, hovis, warburtons, kingsmill',
  ],
  [
    ['baking', 'spices'],
    'chabrior, chab, francine, vahine, alsa, daddy, beghin say, saint louis, ducros, schwartz, mccormick',
  ],
  [['drinks'], 'paquito, jafaden, solevita, joker, tropicana, innocent, twinings, lavazza'],
];

const MAKERS_BY_AISLE = MAKERS.map(([aisles, names]) => ({ aisles, names: new Set(names.split(/,\s+/)) }));
const LONGEST_NAME = 2;

/** A maker's name goes only before or after what that maker is known for: "Danone fraise" is no strawberry. */
export function withoutMaker(label: string): string {
  const words = label.split(' ');
  for (let length = LONGEST_NAME; length > 0; length--) {
    for (const from of [0, words.length - length]) {
      const name = foldText(words.slice(from, from + length).join(' '));
      const rest = words.toSpliced(from, length).join(' ');
      const isItsMaker = MAKERS_BY_AISLE.some(
        ({ aisles, names }) => names.has(name) && aisles.some((aisle) => aisle === findFood(rest)?.aisle),
      );
      if (isItsMaker) return rest;
    }
  }
  return label;
}
