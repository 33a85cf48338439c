import { foldText, type Category } from '@zestover/core';

/** What a heading says about the products under it. `food` leaves the category open, `mixed` everything. */
type SectionKind = Exclude<Category, 'other'> | 'household' | 'frozen' | 'food' | 'mixed';

const SECTION_WORDS: Record<SectionKind, string> = {
  household: `entretien droguerie hygiene hyg beaute parfumerie dph bazar textile animalerie animaux maison
    papeterie librairie presse jardin bricolage parapharmacie menage nonalimentaire household cleaning laundry
    health beauty hba haba hbc cosmetics personal pharmacy pet pets merchandise home kitchen apparel clothing
    toys stationery electronics floral garden nonfood nongrocery drogerie haushalt`,
  frozen: 'surgeles surgele glaces frozen',
  dairy: 'cremerie laitiers laiterie fromages fromage fromagerie ultra laits dairy',
  meat: 'boucherie charcuterie charcut volaille volailles viandes viande meat meats poultry butcher',
  fish: 'poissonnerie maree poissons saurisserie seafood',
  bread: 'boulangerie viennoiserie patisserie bvp bakery baked bakeshop',
  fruit: 'fruits fruit',
  vegetables: 'legumes primeur primeurs vegetables veg produce',
  'dry-goods': `epicerie conserves biscuiterie confiserie liquides liquide boissons cave vins alcools eaux
    brasserie pantry cupboard canned beverages drinks liquor snacks`,
  food: 'alimentaire alimentation frais traiteur deli refrig refrigerated chilled fridge fresh food foods bulk',
  mixed: 'grocery groceries divers autres bebe baby misc miscellaneous seasonal',
};
const FILLERS =
  `et de la le les ls l s and non sans alcool rayon produits libre service coupe trad salee sucree
  sale sucre sales sucres sec derives uvci industrielle ind goods gen general care dept department`.split(
    /\s+/,
  );

const KIND_OF_WORD = new Map(
  Object.entries(SECTION_WORDS).flatMap(([kind, words]) =>
    words.split(/\s+/).map((word) => [word, kind as SectionKind] as const),
  ),
);

function wordsOf(text: string): string[] {
  return foldText(text)
    .replaceAll('0', 'o')
    .replace(/\bnon (?=alimentaire|food|grocery)/, 'non')
    .split(' ');
}

export function namesSection(text: string): boolean {
  return wordsOf(text).some((word) => KIND_OF_WORD.has(word));
}

/** A heading is marked as one, or holds nothing but the words of an aisle sign. */
export function isHeading(text: string): boolean {
  if (/^(>|[*=-]{2}).*\p{L}{3}/u.test(text)) return true;
  return (
    namesSection(text) && wordsOf(text).every((word) => KIND_OF_WORD.has(word) || FILLERS.includes(word))
  );
}

export function sectionKind(heading = ''): SectionKind {
  const kinds = new Set(wordsOf(heading).flatMap((word) => KIND_OF_WORD.get(word) ?? []));
  if (kinds.has('vegetables')) kinds.delete('fruit');
  if (kinds.has('dairy')) kinds.delete('food');
  if (kinds.size > 1) return kinds.has('household') || kinds.has('mixed') ? 'mixed' : 'food';
  return [...kinds][0] ?? 'mixed';
}
