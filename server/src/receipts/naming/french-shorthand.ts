// Each entry is a phrase, then the ways in which tills shorten it. Shorthand with two meanings is left
// out, so that the allergy check treats it as unknown: TOM is tomate or tomme, and HAR haricot or hareng.

export const FRENCH_SHORTHAND = `
  abricot: abr, abri; agneau: agn, agne; aiguillettes: aig, aigu, aiguil; allégé: alleg;
  amande: amd, amde, aman, amand; ananas: anan; arachide: arach; assortiment: assort; aubergine: aub, auber;
  baguette: bagu, baguet; banane: ban, bana; beurre: beur, beurr, brr; biscuits: bisc, biscu;
  blanc: blc, blan; blanche: blche; bœuf: bf, boeu, beuf, bceuf, buf; boisson: boiss, bsn;
  bolognaise: bolo, bolog; brioche: brio, brioch; cabillaud: cabi, cabil; cacahuètes: cacah, cacahu, cacahuet;
  camembert: cam, camemb; caramel: caram; carottes: carot, caro, carott; céréales: cere, cereal;
  champignons: champi, champig, champign, chpg; chèvre: chev, chevr, chv; chipolatas: chipo, chipos;
  chocolat: choc, choco, chocol; chou-fleur: chx fleur, ch fleur; citron: cit, citr;
  compote: compot, cpote, cpte; complet: cplt, compl, cpl; confiture: conf, confitu; courgette: courg, courget;
  crème: crm, crem; crème fraîche: cr fr, crem fr, creme fr, creme fra, creme frai, cr fraiche;
  crème dessert: cr dess, cr dessert; crevettes: crev, crevet; cuisse: cuiss, cse;
  demi-écrémé: 1/2 ecr, 1/2 ec, 1/2 e, 1/2 ecrem, 1/2 ecreme, demi ecr, demi ecrem, demi ecreme, dem ecr;
  demi-sel: 1/2 sel, 1/2 s, demi sel; dessert: dess; dinde: dde, dind; doux: dx; écrémé: ecr, ecrem;
  emmental: emm, emmen, emment; épaisse: ep, epais, epaiss; épinards: epin; escalope: escal;
  escalope de dinde: esc dinde, esc dde; escalope de poulet: esc poulet, esc plt; farine: fari;
  farine de blé: far ble; feuilletée: feuil, feuill, feuillet; filet: fil, flt, filt; fraîche: fraich, frch;
  framboise: framb, fram, frb; fromage: from, frm, fromag, frge, fge; fromage blanc: fr blanc, fr blc, from bl;
  fromage frais: fr frais; fruits: frt, frts, frui; fumé: fum; gâteau: gat, gato; gazeuse: gaz;
  grillé: gril, grill; haché: hach, hac; haricots: haric;
  haricots verts: hv, h vert, h verts, har v, har vert, har verts; huile: hle, huil;
  jambon: jb, jbn, jbon, jamb, jambo; jaune: jne; lardons: lardo; légumes: leg, legu, legum, lgm;
  mayonnaise: mayo, mayon; minérale: miner; moutarde: mout, moutar; mozzarella: mozza, mozz;
  nature: nat, natu, natur; noir: nr; noisette: nois, noiset, noisett, nsette, nstte; noix: nx;
  œufs: oeuf, oeufs, euf, eufs, ceuf, ceufs, ufs, oeu; oignon: oign, oig; olive: oliv; orange: oran, orang;
  pain de mie: pdm, p mie, pain mie; petit: pt, ptit, pti, peti; petits: pts, ptits;
  petits pois: p pois, pt pois, pts pois; pistache: pist, pistach; plein air: ppa, pl air, p air;
  poireau: poirx; poisson: poiss; pomme: pom, pomm, pme;
  pommes de terre: pdt, pdt conso, p de t, pom terre, pomme terre, p terre; porc: prc; poulet: plt, poul, plet;
  pur beurre: pb, p beurre; pur jus: pj; râpé: rap, rape; rillettes: rill, rillet; rouge: rge, rges, roug;
  saint: st; sainte: ste; salade: salad, sld; sandwich: sdw, sandw; sans: ss; sans gluten: ss glut, sans glut;
  sans sucres ajoutés: ssa; sauce: sce, sauc; sauce tomate: sce tom, sauce tom;
  saucisse: sciss, saucis, sauciss, scisse; saucisson: sson, scisson; saumon: saum, smn; sésame: ses, sesam;
  spaghetti: spag, spagh; steak haché: st hache, stk hache, steak h; sucre: suc, sucr; supérieur: sup;
  surgelé: surg, surgel; tablette: tabl; tablette chocolat: tab choc, tab choco; thon au naturel: thon nat;
  tomate: toma, tomat; tomates cerises: tom cerise, tom cerises; tomates grappe: tom grappe;
  tournesol: tourn, tournes; tranches: tr, trch, tranch; vanille: van, vani, vanil; viande: vde, viand;
  vierge extra: ve, v e, vierg ext; vinaigre: vinaig; vert: vrt; volaille: volail;
  yaourt: y, yt, yrt, yao, yaou, yaour, yog;

  champignons de Paris: champ paris, champ de paris; extra fins: xf, ext fins, ex fins; fermier: ferm;
  œufs plein air: oeufs pa, oeuf pa, ceufs pa; œufs: oeufs sol, ceufs sol; pasteurisé: pasteu;

  adoucissant: adouc; assouplissant: assoup; dentifrice: dent, dentif; déodorant: deod; douche: dche, dch;
  essuie-tout: ess tout, essuie t, essuie tout, essuie; lessive: less, lessiv; lingettes: linget; liquide: liq;
  mouchoirs: mouch; nettoyant: nett, nettoy; papier hygiénique: ph, pq, pap hyg, papier hyg, pap toil;
  poubelle: poub; shampooing: shp, shamp, shampo; toilette: toil; vaisselle: vais, vaiss, vsl`;

/** Own brands, packaging and grades, which say nothing about what is inside. */
export const FRENCH_NOISE = `
  crf, crfm, carrefour, carf, crf cl, crf classic, crf extra, simpl, reflets de france, fqc, auchan, auc, pouce,
  u, bien vu, prix mini, eco+, marque repere, monoprix, mpx, monop, franprix, fpx, casino, leader price, lp,
  cora, picard, lidl, aldi, netto, top budget, tb, bq, bqt, barq, barquette, sht, sachet, sach, pqt, paquet, bte, btl, blle, bouteille, brk, pet,
  vrac, pce, piece, la piece, kg, le kg, ls, uvc, uvci, mg, france, origine, lot, pack, promo,
  vbf, vpf, vvf, vaf, msc, asc, hve, stg, lr, label rouge, label rge, bbc, bleu blanc coeur, sogm, ss ogm, sans ogm,
  ss antibio, sans antibiotique, filiere, filiere qualite, orig fr, orig france, ue, trad, tradi, qs, qualite,
  nos regions, itineraire des saveurs, bio village, format familial, fam, offre, offert, gratuit`;

/** Words that a till cuts short, beyond those in the names of foods. */
export const FRENCH_DESCRIPTIONS = `biologique pasteurisé stérilisé décortiqué dénoyauté épluché déshydraté
  préemballé barquette bouteille plaquette moyen calibre origine`;
