// Each entry is a phrase, then the ways in which tills shorten it. Shorthand with two meanings is left
// out, so that the allergy check treats it as unknown: GF is gluten-free or grass-fed.

export const ENGLISH_SHORTHAND = `
  almond: alm, almd, almnd; apple: appl, apl; asparagus: aspar, asp; assorted: asst, astd; avocado: avo, avoc;
  bacon: bcn; banana: ban, bnna, bnn; beef: bf; beans: bns; berry: bry; biscuits: bisc, biscs; black: blk;
  blueberry: bluebry, blubry, blueb; boneless: bnls, bnlss; boneless skinless: bs, b/s, bnsk; bread: brd;
  breast: brst, brs; broccoli: broc, brocc; brown: brn, brwn; butter: btr, bttr, buttr, buter;
  cashew: cshw; cauliflower: cauli; cereal: crl, cerl; cheddar: ched, chdr, chedd, chd;
  cheese: chs, chse, chee, chees, chz; chicken: chkn, chk, chix, ckn, chckn, chicke; chickpeas: chick peas, chick pea;
  chocolate: choc, choco, chc; chopped: chpd, chppd; chunky: chnky; cinnamon: cinn; coconut: ccnt, cocnt;
  coffee: cof, coff, cffe; cookie: ckie, cky; crackers: crkr, crkrs; cranberry: cran; cream: crm; creamy: crmy;
  croissant: croiss; cucumber: cuc, cuke, cucu; double: dbl; dressing: drsg, drsng; dark: drk; extra virgin: ev, xv;
  extra virgin olive oil: evoo; fillet: flt, fil, fllt; fillets: flts; flour: flr; free range: f/r; fresh: frsh;
  frankfurters: frnk, frank, franks; frozen: frz, frzn, froz, fz; fruit: frt; garlic: grlc, garl;
  greek: grk; green: grn; ground: grnd, grd; half and half: h&h; honey: hny; hazelnut: hzlnt, hazel, hznt;
  ice cream: ic, icecream, i/c; italian: ital, itl; juice: jce, jc, juic; large: lg, lrg, lge; lean: ln; lemon: lmn;
  lettuce: lett, ltce; light: lt, lite; low-fat: lf, lowfat; macaroni cheese: mac chs, mac & chs, mac n chs; mayonnaise: mayo; meatballs: mtbl, mtbls;
  medium: med; mild: mld; milk: mlk; mixed: mxd; monterey jack: mont jack; mozzarella: mozz, moz; mushrooms: mush, mshrm, shrm;
  mustard: mstrd; natural: nat, ntrl; onion: onn, onio; orange: orng, orang; orange juice: oj;
  organic: org, og, orgnc, orgn; original: orig; parmesan: parm; peanut: pnt, pnut, p/nut; peanut butter: pb, pnb;
  pepper: ppr, pepp, ppper; pineapple: pnapl, pineap; plain: pln; pork: prk; potato salad: pot sld, pot salad; potatoes: ptto;
  raspberries: rasp, rasps; red: rd; roasted: rstd, rst; salad: sld; salmon: slmn, salm; salted: sltd;
  sandwich: sandw, sndwch, sdw, s/wich; sauce: sce, sauc; sausage: saus, ssg, sausg; seedless: sdls, sdlss;
  semi-skimmed: s/skim, s/skm, semi skim, semi skimmed; sesame: ses; shredded: shrd, shred; shrimp: shrmp; skinless: sknls, skls;
  sliced: slc, slcd, sli; small: sm, sml; smoked: smkd, smk; spaghetti: spag; spinach: spin, spnch; sparkling: spk, sprk, spklg;
  steak: stk; strawberry: strawb, strwb, strw; sugar: sgr; sweet: swt; thighs: thg, thgh; tomato: tom, tmto, toma;
  tomatoes: toms; tortilla: trtla; turkey: trky, tky; unsalted: unsltd, unslt; unsweetened: unswt, unsw;
  vanilla: van, vanla, vnla; vegetable: veg; walnut: wlnt; water: wtr; white: wht, whit, whi; whole: whl;
  whole wheat: ww, whl wht; wholemeal: w/meal, wml; with: w/; yellow: ylw, yel; yogurt: yog, ygrt, ygt, yogh, yogu, yogs;

  all-purpose flour: ap flour, ap flr; atlantic: atl; baby potatoes: baby pots; baking potatoes: baking pots;
  british: brit; chopped tomatoes: chop tom, chop toms; extra: xtr, xtra; extra large: ex lg, xlg, xlrg;
  extra mature: ex mature, ex mat; granulated sugar: gran sugar; mature cheddar: mat ched, mat cheddar;
  new potatoes: new pots; black pepper: black pepper mill; salt: salt mill; scottish: scot; self-raising flour: s/r flour, sr flour; tuna in water: tuna wtr, tuna water;
  unsmoked: unsmk, unsmkd;

  aluminium: alum; cleaner: clnr; deodorant: deod; detergent: dtrg, deterg;
  laundry: lndry, ldry; liquid: liq; paper towel: ppr twl, ppr towel; shampoo: shmp, shamp; tissues: tiss;
  toilet paper: tp; toothpaste: tpaste, t/paste; towel: twl; washing-up: w/up, wul`;

/** Own brands, packaging and grades, which say nothing about what is inside. */
export const ENGLISH_NOISE = `
  gv, great value, ks, kirkland, sig, sig sel, s sel, signature, kro, kroger, pub, publix, gg, good&gather,
  mktside, marketside, wfm, tj, tjs, tj's, winco, tesco, js, sainsbury's, sainsburys, ttd, sstc, asda, morrisons,
  waitrose, wr, ess, m&s, coop, co op, aldi, lidl, spar, dunnes,
  pkg, pk, pack, ea, each, loose, lse, punnet, pnnt, tub, btl, bulk, xl, xxl, np, cv, lb, oz, ct, qty,
  365, simple truth, private selection, market pantry, open nature, first street, member's mark, members mark,
  specially selected, simply nature, everyday essentials, just essentials, by sainsbury's, supervalu, meijer, heb,
  usda, msc, asc, rspca, red tractor, non gmo, cage free, pasture raised, vit, vit d, vitamin d, squeezy, squeezable,
  grinder, refill, resealable, twin pack, twinpack, family pack, fam pk, value pack, val pk, prepack`;

/** Words that a till cuts short or strips of vowels, beyond those in the names of foods. */
export const ENGLISH_DESCRIPTIONS = `boneless skinless seedless rindless unsmoked unsweetened unwaxed unbleached
  reduced sharp bunch crowns florets portion quarters trimmed washed peeled pitted ripened british scottish
  fairtrade traditional original classic essential standard medium assorted pasteurised filtered spreadable`;
