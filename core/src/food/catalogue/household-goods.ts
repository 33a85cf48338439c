// A phrase here marks a whole receipt line as not food, so none may also be said of a food:
// "carrier bag" but not "bag", "shaving foam" but not "shaving", and not Persil, Dove or Bounty.

const CLEANING = `bleach, cleaner, cleaning, cleanser, disinfectant, antibacterial, antibac,
  descaler, limescale, degreaser, detergent, washing-up, dish soap, dish liquid, dishwashing,
  dishwasher, rinse aid, scourer, scouring pad, kitchen sponge, sponge cloth, steel wool, dishcloth,
  dish cloth, microfibre, microfiber, duster, mop, broom, dustpan, rubber gloves, furniture polish,
  shoe polish, air freshener, reed diffuser, drain unblocker, mould remover, white spirit,
  soda crystals, insecticide, fly spray, ant killer, mothballs, mousetrap, javel, nettoyant,
  nettoyante, désinfectant, détartrant, anticalcaire, dégraissant, déboucheur, vaisselle,
  liquide de rinçage, sel régénérant, éponge, grattoir, récurer, serpillière, balai, balayette,
  gants de ménage, lave-vitres, lave-glace, dépoussiérant, désodorisant, cirage, vinaigre ménager,
  cristaux de soude, produit d'entretien, droguerie, anti-mites, anti-moustiques`;

const LAUNDRY = `laundry, washing powder, washing liquid, washing capsules, washing pods, non-bio,
  fabric softener, softener, stain remover, dryer sheets, colour catcher, clothes pegs, coat hanger,
  lint roller, ironing, lessive, adoucissant, assouplissant, détachant, linge, cintre,
  eau déminéralisée`;

const PAPER_AND_WRAPPING = `toilet, loo roll, bath tissue, tissues, kitchen roll, kitchen towel,
  kitchen paper, paper towel, napkin, serviette, paper plate, paper cup, plastic cup,
  plastic cutlery, drinking straws, paper straws, aluminium foil, aluminum foil, kitchen foil,
  tin foil, tinfoil, cling film, clingfilm, cling wrap, plastic wrap, baking paper, parchment,
  greaseproof, wax paper, coffee filter, water filter, toothpick, cocktail sticks, bamboo skewers,
  wooden skewers, kitchen twine, kitchen string, cheesecloth, cake cases, muffin cases, wc,
  toilette, papier hygiénique, essuie-tout, mouchoir, papier aluminium, papier alu, film étirable,
  film alimentaire, papier cuisson, papier sulfurisé, filtre à café, cure-dents, jetable,
  assiette en carton, nappe en papier`;

const BAGS = `carrier bag, carrier, bag for life, shopping bag, plastic bag, paper bag,
  reusable bag, checkout bag, tote bag, bag charge, bag fee, cool bag, bin bag, bin liner,
  refuse sack, rubbish bag, trash bag, garbage bag, caddy liner, freezer bag, sandwich bag,
  food bag, storage bag, zip bag, vacuum bag, cabas, sac de caisse, sac plastique, sac papier,
  sac kraft, sac réutilisable, sac isotherme, sac de courses, sac congélation, sac de congélation,
  sac aspirateur, poubelle`;

const TOILETRIES = `soap, handwash, hand wash, hand gel, sanitiser, sanitizer, shower, body wash,
  bubble bath, bath salts, bath bomb, bath oil, epsom salts, shampoo, conditioner, hairspray,
  hair spray, hair gel, hair oil, hair mask, hair mousse, hair dye, hair colour, hair color,
  hairbrush, hair bands, deodorant, deo, antiperspirant, toothpaste, toothbrush, mouthwash, dental,
  denture, razor blades, disposable razor, shaving foam, shaving gel, shaving cream, shave gel,
  aftershave, lotion, moisturiser, moisturizer, moisturising, hand cream, face cream, foot cream,
  eye cream, night cream, day cream, body cream, body butter, body milk, body oil, body spray,
  body scrub, face wash, face mask, facial, cleansing, micellar, essential oil, massage oil,
  shea butter, sun cream, suncream, sunscreen, aftersun, spf, lip balm, lipstick, lip gloss,
  mascara, eyeliner, eyeshadow, concealer, make-up, makeup, nail polish, nail varnish, nail file,
  perfume, cotton wool, cotton pads, cotton buds, cotton swabs, wipes, tampon, sanitary,
  panty liner, pantyliner, maxi pads, incontinence, condom, savon, savonnette, douche,
  bain moussant, sels de bain, hydroalcoolique, shampooing, shampoing, shamp, démêlant, capillaire,
  laque cheveux, gel coiffant, coloration, dentifrice, brosse, bain de bouche, dentaire, rasoir,
  raser, rasage, dépilatoire, crème mains, crème visage, crème de jour, crème de nuit, hydratant,
  hydratante, lait corps, lait corporel, gommage, démaquillant, démaquiller, micellaire,
  huile essentielle, karité, solaire, lèvres, maquillage, fond de teint, ongles, dissolvant,
  eau de parfum, eau de Cologne, coton, lingette, hygiénique, protège-slip, préservatif`;

const BABY_CARE = `nappy, diaper, pull-ups, baby oil, baby powder, baby bath, talc, talcum, soother,
  pacifier, teether, changing mat, couches, liniment, tétine, sérum physiologique`;

const MEDICINE = `paracetamol, acetaminophen, ibuprofen, aspirin, antihistamine, antacid,
  antiseptic, painkiller, pain relief, cough syrup, cough drops, cold and flu, hayfever, hay fever,
  nasal spray, eye drops, laxative, ointment, plasters, bandage, first aid, thermometer,
  multivitamin tablets, vitamin tablets, prescription, pharmacy, medicine, contact lens,
  pregnancy test, insect repellent, ibuprofène, aspirine, médicament, pansement, compresse,
  sparadrap, antiseptique, pour la toux, thermomètre, pharmacie, parapharmacie, gélule,
  lentilles de contact`;

const PETS = `cat food, dog food, pet food, kitten, puppy food, kibble, cat treats, dog treats,
  cat biscuits, dog biscuits, dog chews, cat milk, cat pouches, litter, catnip, poop bags,
  bird seed, birdseed, bird food, fat balls, fish food, rabbit food, hamster, flea, pour chat,
  pour chien, chaton, chiot, croquettes chat, croquettes chien, pâtée, terrine chat, terrine chien,
  friandises chat, friandises chien, litière, pour oiseaux, rongeur, animalerie`;

const HOME_AND_GARDEN = `battery, light bulb, lightbulb, led bulb, candle, tealight, tea light,
  safety matches, firelighter, lighter fluid, cigarette lighter, lumpwood, charcoal briquettes,
  barbecue charcoal, bbq charcoal, kindling, firewood, charger, usb, hdmi, headphones, earphones,
  extension lead, ink cartridge, superglue, duct tape, screwdriver, frying pan, saucepan,
  baking tray, chopping board, cutting board, spatula, tin opener, can opener, corkscrew,
  food container, lunch box, lunchbox, oven glove, towel, tablecloth, pillow, pillowcase, duvet,
  cushion cover, doormat, vase, compost, potting soil, fertiliser, fertilizer, plant food,
  weedkiller, grass seed, screenwash, antifreeze, de-icer, motor oil, engine oil, unleaded, petrol,
  gasoline, diesel, piles aa, piles aaa, piles lr, pile bouton, alcaline, ampoule, bougie,
  chauffe-plat, briquet, allume-feu, boîte d'allumettes, charbon, chargeur, écouteurs, cartouche,
  rallonge, tournevis, tire-bouchon, spatule, torchon de cuisine, oreiller, couette, coussin, drap,
  terreau, engrais, désherbant, huile moteur, carburant, gazole, sans plomb`;

const FLOWERS = `cut flowers, fresh flowers, bunch of flowers, flower bouquet, mixed bouquet,
  rose bouquet, bunch of roses, dozen roses, tulips, daffodils, lilies, peonies, orchid, hyacinth,
  geranium, poinsettia, houseplant, house plant, pot plant, bouquet de fleurs, bouquet de roses,
  fleurs coupées, plante verte, tulipes, jonquilles, pivoines, orchidée, jacinthe, muguet,
  chrysanthème, sapin de Noël`;

const STATIONERY_AND_LEISURE = `stationery, ballpoint, biro, gel pen, marker pen, felt tips,
  colouring pencils, pencil case, crayon, highlighter, eraser, notebook, notepad, white envelopes,
  printer paper, copy paper, sticky tape, glue, stapler, scissors, postage, stamps, birthday card,
  greeting card, greetings card, christmas card, gift card, gift bag, gift wrap, wrapping paper,
  balloons, magazine, newspaper, paperback, hardback, dvd, toy, jigsaw, lottery, lotto, scratchcard,
  cigarettes, tobacco, vape, papeterie, stylo, feutre, surligneur, cahier, classeur, enveloppe,
  ramette, bâton de colle, ruban adhésif, ciseaux, timbre, carte cadeau, carte de vœux,
  papier cadeau, journal, revue, livre de poche, jouet, peluche, puzzle, tabac`;

const CLOTHES = `clothing, socks, tights, leggings, underwear, knickers, briefs, boxers, shirt,
  tshirt, sweatshirt, jumper, sweater, hoodie, jeans, trousers, pyjamas, pajamas, slippers, shoes,
  sandals, flip-flops, scarf, gloves, umbrella, sunglasses, vêtement, textile, chaussettes,
  collants, caleçon, soutien-gorge, pantalon, chemisier, gilet, chaussures, pantoufles, écharpe,
  gants, parapluie, lunettes de soleil`;

const BRANDS = `Ariel, Lenor, Daz, Vanish, Calgon, Woolite, Downy, OxiClean, Tide pods,
  Persil bio liquid, Persil capsules, Soupline, Cajoline, Omo, Fairy liquid, Fairy Platinum,
  Finish Quantum, Finish Powerball, Dawn Ultra, Palmolive, Paic, Mir, Ecover, Cif, Ajax, Domestos,
  Harpic, Dettol, Zoflora, Cillit Bang, Mr Muscle, Mr Clean, Mr Propre, Viakal, Antikal, Destop,
  Sanytol, Clorox, Lysol, Windex, Swiffer, Febreze, Air Wick, Airwick, Glade, Spontex, Vileda,
  Brillo, Scotch-Brite, Scotch tape, Sellotape, Post-it, Bic, Sharpie, Andrex, Cushelle, Charmin,
  Cottonelle, Kleenex, Sopalin, Moltonel, Albal, Alfapac, Handy Bag, Bacofoil, Reynolds Wrap,
  Ziploc, Tupperware, Brita, Nivea, Garnier, L'Oréal, Loreal, Elsève, Elvive, Fructis, Ultra Doux,
  Pantene, Tresemmé, Head and Shoulders, Herbal Essences, Schwarzkopf, Petit Marseillais, Ushuaïa,
  Sanex, Radox, Carex, Mixa, Labello, Vaseline, Neutrogena, Aveeno, Olay, Rexona, Narta, Lynx,
  Old Spice, Gillette, Wilkinson Sword, Veet, Colgate, Sensodyne, Aquafresh, Oral-B, Elmex,
  Listerine, Tampax, Kotex, Bodyform, Always Ultra, Vania, Tena, Durex, Q-tips, Pampers, Huggies,
  Sudocrem, Mustela, Doliprane, Dafalgan, Efferalgan, Nurofen, Calpol, Lemsip, Gaviscon, Rennie,
  Strepsils, Tylenol, Advil, Band-Aid, Elastoplast, Whiskas, Sheba, Purina, Friskies, Pedigree,
  Iams, Royal Canin, Fancy Feast, Meow Mix, Dreamies, Dentastix, Frolic, Catsan, Duracell,
  Energizer, Varta, Lego, Playmobil, Marlboro`;

/** What supermarkets sell beside food, in English and French. */
export const HOUSEHOLD_GOODS: readonly string[] = [
  CLEANING,
  LAUNDRY,
  PAPER_AND_WRAPPING,
  BAGS,
  TOILETRIES,
  BABY_CARE,
  MEDICINE,
  PETS,
  HOME_AND_GARDEN,
  FLOWERS,
  STATIONERY_AND_LEISURE,
  CLOTHES,
  BRANDS,
].flatMap((phrases) => phrases.split(/,\s+/));
