// Words that say nothing about what is in a food. Those that may hide an ingredient (marinated, stuffed,
// seasoned, glazed, coated, mix, farci) are left out on purpose, so that the check does not vouch for them.

const GRAMMAR = `s a an the of and or with without in into on off at to for from by as if is are be it its
  their your my our you we any some few several all each every other another more less most about around
  approx approximately roughly plus such like eg etc not no non only very too well just preferably ideally
  optional optionally either both that this these when then also up down out over per needed desired
  required possible available using use used choice favourite favorite similar similarly kind type variety
  sort style brand combination taste serve serving including garnish garnishing decorate decoration dusting
  greasing frying brushing drizzling sprinkling rolling dredging le la les l un une de à en et ou avec sans
  pour sur par sa son ses très peu bien plus environ quelques facultatif choix goût servir`;

const AMOUNTS = `g gr gram gramme kg kilo kilogram mg ml cl dl litre liter ltr lt oz ounce fl lb lbs pound
  pint pt quart gallon gal cup tbsp tbs tablespoon tsp teaspoon spoon spoonful dessertspoon cm mm inch x pc
  pcs pk ct count percent one two three four five six seven eight nine ten twelve dozen half quarter third
  double triple single couple pinch dash splash drizzle drop knob pat dollop glug squeeze sprinkle handful
  scoop portion heaped heaping level scant generous bit little lot size sized large lge lrg big small sml
  medium med mini baby tiny petite jumbo giant extra xl king queen long short thick thin wide narrow slender
  bite family cuillère cuillerée cuil cs cc c pincée poignée trait goutte verre tasse bol demi demie moitié
  deux trois quatre cinq douzaine gros grosse grand grande petit moyen moyenne fin épais épaisse géant
  géante calibre`;

const PACKS = `pack packet package packaged prepacked multipack bag bagged box boxed tin tinned can jar
  jarred bottle bottled carton tub pot punnet tray pouch sachet tube block brick slab log loose net
  container envelope bunch bundle bowl glass vacuum packed paquet boîte bocal bouteille brique barquette
  botte bouquet lot vrac conserve plaquette tablette préemballé préemballée vide sous`;

const PARTS = `leaf sprig stalk stem stick head bulb root tip top floret spear frond pod kernel seed grain
  berry husk blade needle thread strand flower blossom petal bud shoot cap crown heart core flesh pulp peel
  zest rind skin shell juice liquid brine slice piece chunk cube dice strip wedge ring round ribbon baton
  matchstick sliver shaving curl flake shred segment section sheet square ball pearl granule crystal powder
  meal purée concentrate extract essence end trimming scrap fillet loin leg shoulder neck belly back saddle
  rack joint cheek tail claw tentacle body bone carcass fat side part cut center centre lump twist feuille
  brin branche tige tête gousse bulbe racine fane fleur fleurette graine pépin noyau cœur chair pulpe écorce
  zeste peau jus tranche morceau dés lamelle lanière rondelle quartier bâton bâtonnet copeau éclat flocon
  miette boule bille poudre extrait julienne brunoise tronçon pavé darne dos cuisse aile aiguillette épaule
  poitrine jarret côte joue langue queue pince os carré partie corail bûche`;

const PREPARATION = `chopped sliced diced minced grated shredded crushed ground milled cracked mashed puréed
  blended peeled unpeeled cored seeded deseeded pitted stoned hulled husked shelled shucked podded trimmed
  stemmed cleaned washed unwashed rinsed drained undrained soaked scrubbed halved quartered cubed torn
  broken crumbled flaked shaved slivered snipped julienned spiralized spiralised sifted sieved strained
  squeezed juiced zested pressed beaten whisked whipped melted softened separated divided reserved removed
  discarded picked bruised smashed pounded scored split rolled boned deboned skinned gutted scaled filleted
  deveined butterflied rendered dissolved diluted finely coarsely thinly thickly freshly lightly slightly
  firmly loosely cooked uncooked precooked pre boiled boiling parboiled blanched unblanched steamed poached
  roast roasted roasting baked unbaked baking grilled chargrilled charred broiled fried sautéed seared
  toasted untoasted braised stewed stewing wilted caramelised caramelized microwaved microwave cooking
  mashing chipping eating grating oven pan deep stir fire sun air freeze smoked unsmoked cured uncured dried
  dry dehydrated rehydrated powdered granulated concentrated condensed distilled filtered refined unrefined
  frozen thawed defrosted chilled cooled refrigerated warmed heated pasteurised pasteurized unpasteurised
  unpasteurized sterilised homogenized uht instant quick fast rapid easy ready eat cook prepared made
  homemade home leftover left opened open unopened remaining spare haché hachée émincé émincée coupé coupée
  tranché tranchée râpé râpée moulu moulue concassé concassée écrasé écrasée ciselé ciselée pelé pelée
  épluché épluchée épépiné épépinée dénoyauté dénoyautée décortiqué décortiquée lavé lavée égoutté égouttée
  rincé rincée battu battue fondu fondue ramolli mou pressé pressée émietté émiettée finement grossièrement
  fraîchement cuit cuite précuit précuite cru crue bouilli bouillant bouillante poché pochée vapeur rôtie
  grillé grillée poêlé poêlée braisé braisée torréfié torréfiée fumé fumée séché séchée sec sèche déshydraté
  déshydratée surgelé surgelée congelé congelée décongelé décongelée pasteurisé pasteurisée stérilisé
  soluble maison reste entamé entamée ouvert ouverte cuire cuisson four micro ondes`;

const QUALITIES = `fresh raw ripe unripe overripe ripened stale old day new young aged mature matured
  vintage mild sharp strong hot warm lukewarm tepid cool cold iced room temperature soft semisoft firm hard
  tender crisp crispy crunchy crusty smooth chunky runny solid clear fine superfine coarse flaky floury waxy
  starchy juicy plump fruity meaty leafy hearty rich heavy light lite dark pale bodied brut sweet sweetened
  unsweetened sour bitter salted unsalted unseasoned unflavoured unflavored flavourless flavorless flavour
  flavor flavoured flavored neutral plain natural pure real regular standard ordinary basic classic original
  traditional simple everyday common good best great quality premium virgin whole wholegrain full semi skim
  skimmed low lowfat nonfat high reduced added free lean fatty oily streaky sodium boneless skinless
  rindless seedless unwaxed unbleached bleached organic range wild farmed farm cultivated line caught hand
  dived grass fed reared outdoor barn sustainable fairtrade local seasonal season garden field vine heirloom
  heritage country rustic spring summer autumn winter sea river freshwater rock mixed assorted edible active
  acting action rise purpose fashioned grained flat curly stone spreadable store shop bought wonky red green
  yellow white black brown blue pink purple golden gold silver grey gray ruby blond blonde rainbow coloured
  colored spotted striped live nonstick processed sprouted rising mineral granular moisture tasting grind
  delicious frais fraîche mûr rassis jeune vieux vieille nouveau nouvelle affiné affinée doux douce fort
  forte chaud chaude tiède froid froide ferme dur dure tendre moelleux liquide léger légère allégé allégée
  entier entière écrémé écrémée complet complète nature naturel naturelle pur vierge salé salée sucré sucrée
  amer amère maigre gras grasse matière bio biologique fermier fermière sauvage élevage plein plat plate
  commun commune brute supérieur supérieure label saison rayon rouge vert verte jaune blanc blanche noir
  noire brun brune gris grise violet violette doré dorée brassé brassée fluide étuvé étuvée tradition
  traditionnel traditionnelle classique couenne découenné dégraissé`;

const ORIGINS = `british english scottish irish welsh cornish french italian spanish greek turkish dutch
  danish german swiss swedish norwegian polish hungarian portuguese european mediterranean sicilian tuscan
  moroccan lebanese persian middle eastern african indian asian oriental chinese japanese korean thai
  vietnamese mexican jamaican caribbean american canadian california idaho louisiana alaskan peruvian
  australian zealand tahitian madagascan madagascar atlantic pacific north south aop aoc igp pdo pgi dop
  france français française italien italienne espagnol espagnole grec grecque breton bretonne bretagne
  normand normande normandie provence savoie alsace espagne italie maroc norvège écosse atlantique pacifique
  méditerranée méditerranéenne nord origine`;

/** What people note beside a food in their own fridge. */
const FRIDGE_NOTES = `last rest going gone nearly almost wilting limp soggy wrinkly wrinkled bendy tired
  squishy mushy shrivelled sprouting expires expiring expired before soon today tomorrow yesterday
  night week monday tuesday wednesday thursday friday saturday sunday fridge freezer cupboard pantry shelf
  drawer door plant allotment market butcher fishmonger deli counter kids children jardin potager marché
  frigo congélateur placard hier demain finir flétri flétrie fatigué fatiguée abîmé abîmée enfant boucher
  poissonnier molle longue sad v nub heel bout fond clamshell tri color colour couleur nitrite
  slimy month mois`;

const SHOPS_AND_BRANDS = `tesco sainsbury asda morrisons waitrose aldi lidl coop co op iceland ocado m marks
  spencer walmart kroger costco kirkland safeway publix wegmans trader joe finest essential value select
  signature carrefour auchan leclerc intermarché monoprix franprix casino picard u repère marque heinz kraft
  danone yoplait président lactel candia elle vire galbani arla müller fage yeo valley anchor herta fleury
  michon bonduelle cassegrain panzani barilla lustucru cecco mutti napolina tilda amora knorr ducros
  schwartz mccormick morton diamond kosher quaker kellogg alpro bjorg coles woolworths woolies iga difference specially
  selected special irresistible deluxe organics richmond birds eye birdseye tillamook sargento cabot oscar mayer
  land o lakes driscoll tyson perdue butterball hormel hillshire dole del monte hunt goya daisy horizon
  eggland amul bega devondale cravendale pilgrims onken entremont bridel loué charal gaulois paysan soignon
  société florette aucy findus labeyrie aoste madrange laitière nestlé smart price duchy fairlife`;

export const DESCRIBING_WORDS = [
  GRAMMAR,
  AMOUNTS,
  PACKS,
  PARTS,
  PREPARATION,
  QUALITIES,
  ORIGINS,
  FRIDGE_NOTES,
  SHOPS_AND_BRANDS,
].join(' ');
