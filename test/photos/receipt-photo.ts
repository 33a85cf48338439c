import sharp from 'sharp';

/** Text alone is centred. A pair is printed at the left and right edges. */
export type ReceiptRow = string | readonly [left: string, right: string];

const WEEKLY_SHOP: ReceiptRow[] = [
  'MARCHE DES LILAS',
  '12 RUE DES TILLEULS',
  '44000 NANTES',
  '',
  ['FILET POULET 500G', '6,00'],
  ['CREME FRAICHE 20CL', '1,45'],
  ['COURGETTE', '1,87'],
  ['  0,750 kg x 2,49 EUR/kg', ''],
  ['EMMENTAL RAPE 200G', '2,35'],
  ['RIZ BASMATI 1KG', '2,79'],
  '',
  ['TOTAL 5 ARTICLES', '14,46'],
  ['CARTE BANCAIRE EUR', '14,46'],
  '',
  'MERCI DE VOTRE VISITE',
];

const PAPER_WIDTH = 720;
const TABLE_MARGIN = 40;
const PAPER_MARGIN = 36;
const ROW_HEIGHT = 40;

function print(text: string, x: number, y: number, anchor: string): string {
  const escaped = text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');
  return `<text x="${x}" y="${y}" text-anchor="${anchor}" xml:space="preserve">${escaped}</text>`;
}

/** A till receipt lying on a table, as a JPEG. */
export function drawReceipt(rows: readonly ReceiptRow[] = WEEKLY_SHOP): Promise<Buffer> {
  const paperHeight = rows.length * ROW_HEIGHT + 2 * PAPER_MARGIN;
  const printed = rows.map((row, place) => {
    const y = PAPER_MARGIN + (place + 0.7) * ROW_HEIGHT;
    if (typeof row === 'string') return print(row, PAPER_WIDTH / 2, y, 'middle');
    return print(row[0], PAPER_MARGIN, y, 'start') + print(row[1], PAPER_WIDTH - PAPER_MARGIN, y, 'end');
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg"
      width="${PAPER_WIDTH + 2 * TABLE_MARGIN}" height="${paperHeight + 2 * TABLE_MARGIN}">
    <rect width="100%" height="100%" fill="#8a6a4c"/>
    <g transform="translate(${TABLE_MARGIN} ${TABLE_MARGIN})">
      <rect width="${PAPER_WIDTH}" height="${paperHeight}" fill="#f7f5ef"/>
      <g font-family="DejaVu Sans Mono" font-size="27" fill="#26262b">${printed.join('')}</g>
    </g>
  </svg>`;
  return sharp(Buffer.from(svg)).jpeg({ quality: 90 }).toBuffer();
}
