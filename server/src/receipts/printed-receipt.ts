/** One product as the till printed it. Money is in the receipt's currency. */
export interface PrintedLine {
  /** Abbreviations and pack size included: `FILET POULET 500G`. */
  label: string;
  /** For the whole line, before any discount that is printed on a row of its own. */
  price: number | null;
  /** What such rows take off this line, as a positive amount. */
  discount?: number;
  /** How many packs or pieces were bought. */
  count?: number;
  /** What the scales showed, for food sold by weight. */
  grams?: number;
  /** The heading that the line stands under: `CREMERIE`, `HOUSEHOLD`. */
  section?: string;
  /** What its tax code suggests. Sweets and drinks are often taxed like other goods. */
  taxedAs?: 'food' | 'other';
  /** A model's plain English for the label. */
  name?: string;
  /** A model's opinion. */
  isFood?: boolean;
}

/** What is on the paper, before anything is named, weighed or dated. */
export interface PrintedReceipt {
  store: string | null;
  /** As printed: `03/04`, `18.03.25`, `2025-03-18`, `3 avril 2025`. */
  date: string | null;
  /** An ISO 4217 code. */
  currency: string | null;
  /** What was paid for the goods in the end. */
  total: number | null;
  /** What the total holds beyond the lines: added tax and deposits, less discounts on the whole basket. */
  extras?: number;
  lines: PrintedLine[];
}
