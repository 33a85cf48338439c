import { findFood, foldText, isRecognised, type Aisle } from '@zestover/core';

// A maker of filled chocolates, coated fish or ready meals is left out: its name is all that warns of them.
const MAKERS: [aisles: Aisle[], names: string][] = [
  [
    ['produce'],
    `prince de bretagne, saveol, primeale, les crudettes, mon marche plaisir, nightingale farms,
    rosedene farms, redmere farms, suntrail farms, nature s pick, natures pick, oaklands, keelings, albert bartlett,
    chiquita, fyffes, zespri, sunkist, fresh express, earthbound farm, taylor farms, bolthouse, naturesweet`,
  ],
  [
    ['dairy'],
    `paturages, patur, delisse, les croises, milbona, envia, lactel, candia, president, pres, presid, elle vire, e v,
    paysan breton, bridel, entremont, galbani, soignon, danone, yoplait, la laitiere, grand fermage, malo, vrai,
    mamie nova, isigny, le rustique, coeur de lion, lanquetot, chavroux, richesmonts, fauquet, casa azzurra, matines,
    cocorette, loue, arla, anchor, cravendale, yeo valley, cathedral city, pilgrims choice, davidstow, creamfields,
    cowbelle, emporium, brooklea, country life, happy egg, avonmore, glenisk, coolree, muller, lucerne, luc, horizon,
    tillamook, sargento, dannon, stonyfield, siggi s, organic valley, friendly farms, happy farms, vital farms,
    breakstone s, challenge, darigold, borden`,
  ],
  [
    ['meat', 'chilled'],
    `monique ranou, ranou, mr, jean roze, tradilege, ferial, volandry, saint alby, saint azay, l etal du boucher, herta,
    fleury michon, fleury, fm, madrange, aoste, cochonou, justin bridou, broceliande, charal, bigard, socopa,
    le gaulois, maitre coq, saint sever, loue, birchwood, boswell, boswell farms, woodside farms, willow farm,
    willow farms, ashfields, ashfield farm, glensallagh, denny, mattessons, oscar mayer, o m, perdue, foster farms,
    smithfield, jennie o, applegate, boar s head, boars head, farmland, sanderson farms, johnsonville, kirkwood`,
  ],
  [['fish'], 'odyssee, ronde des mers, delpeyrat, mowi, ocean sea, bay fishmongers, lighthouse bay'],
  [
    ['tins'],
    `saint eloi, odyssee, notre jardin, bonduelle, d aucy, daucy, cassegrain, freshona, nixe, mutti, cirio, saupiquet,
    petit navire, connetable, saint mamet, tramier, napolina, john west, princes, four seasons, grower s harvest,
    growers harvest, stockwell, del monte, hunts, heinz, bush s, bushs, starkist, bumble bee, libby s,
    libbys, green giant, muir glen, contadina, cento`,
  ],
  [
    ['grains'],
    `barilla, panzani, panz, lustucru, fiorini, turini, combino, de cecco, rummo, garofalo, taureau aile, tipiak,
    vivien paille, comptoir du grain, tilda, quaker, ben s, bens, uncle bens, uncle ben s,
    grower s harvest, growers harvest, stockwell, flavahan s, flavahans, scott s, mahatma, lundberg, ronzoni, mueller s`,
  ],
  [
    ['condiments'],
    `amora, amor, maille, benedicta, lesieur, puget, carapelli, tramier, bouton d or, rustica, bonne maman, andros,
    confipote, heinz, hellmann s, hellmanns, colman s, colmans, kraft, filippo berio, bertolli, pompeian, mazola,
    wesson, sarson s, sarsons, hartley s, hartleys, rowse, bramwells, batts, kania, stockwell, smucker s, smuckers`,
  ],
  [
    ['bakery'],
    `chabrior, chab, epi d or, harrys, harry s, jacquet, pasquier, la boulangere, hovis, warburtons, kingsmill,
    h w nevill s, nevills, village bakery, rowan hill, brennans, nature s own, natures own, wonder, oroweat,
    mission, guerrero`,
  ],
  [
    ['baking', 'spices'],
    `chabrior, chab, francine, tablier blanc, vahine, alsa, daddy, beghin say, saint louis, ducros, la baleine,
    cerebos, schwartz, silver spoon, tate lyle, billington s, allinson s, allinsons, mcdougalls, odlums,
    belbake, saxa, stockwell, mccormick, gold medal, king arthur, domino, c h, badia`,
  ],
  [
    ['drinks'],
    `paquito, jafaden, solevita, joker, andros, pressade, tropicana, innocent, copella, minute maid, mott s, motts,
    twinings, tetley, yorkshire, lipton, lavazza, carte noire, malongo, kenco, folgers, maxwell house`,
  ],
  [['snacks'], 'ivoria, tablette d or, fin carre'],
];

const MAKERS_BY_AISLE = MAKERS.map(([aisles, names]) => ({ aisles, names: names.split(/,\s+/) }));
const LONGEST_NAME = 3;
/** A till may cut the last word short, down to this much of a maker's name. */
const SHORTEST_CUT = 7;

/** Never a slip for a food's name. */
export const MAKERS_WORDS = new Set(MAKERS_BY_AISLE.flatMap(({ names }) => names.join(' ').split(' ')));

/** A maker's name goes only beside what that maker is known for: "Danone fraise" is no strawberry. */
export function withoutMaker(label: string): string {
  const words = label.split(' ');
  for (let length = LONGEST_NAME; length > 0; length--) {
    for (let from = 0; from + length <= words.length; from++) {
      const name = foldText(words.slice(from, from + length).join(' '));
      const mayBeCut = from + length === words.length && name.length >= SHORTEST_CUT && !isRecognised(label);
      const rest = words.toSpliced(from, length).join(' ');
      const isItsMaker = MAKERS_BY_AISLE.some(
        ({ aisles, names }) =>
          names.some((maker) => maker === name || (mayBeCut && maker.startsWith(name))) &&
          aisles.some((aisle) => aisle === findFood(rest)?.aisle),
      );
      if (isItsMaker) return rest;
    }
  }
  return label;
}
