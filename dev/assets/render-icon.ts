// Renders the app's icons, a wedge of lime: npx tsx dev/assets/render-icon.ts
import path from 'node:path';
import sharp from 'sharp';

const ASSETS_FOLDER = path.join(import.meta.dirname, '../../app/assets');
const MINT = '#00C896';
const SEGMENT_COUNT = 4;
const PEEL_RADIUS = 348;
const FLESH_RADIUS = 272;

const IN_COLOUR = { rind: '#06503C', pith: '#FFFFFF', flesh: '#D4F500', pulp: '#F7FFB8' };
/** As a mask: white shows and black is cut out. */
const AS_STENCIL = { rind: '#FFF', pith: '#000', flesh: '#FFF', pulp: '#FFF' };
type Colours = typeof IN_COLOUR;

function peel({ rind, pith }: Colours): string {
  const arc = `M${-PEEL_RADIUS} -18V0A${PEEL_RADIUS} ${PEEL_RADIUS} 0 0 0 ${PEEL_RADIUS} 0V-18`;
  return `<path d="${arc}" fill="${pith}" stroke="${rind}" stroke-width="52"/>`;
}

function segment(index: number, { flesh, pulp }: Colours): string {
  const halfAngle = Math.PI / SEGMENT_COUNT / 2;
  const tip = 74;
  const side = FLESH_RADIUS - tip + 4;
  const x = tip + side * Math.cos(halfAngle);
  const y = side * Math.sin(halfAngle);
  return `<g transform="translate(0 4) rotate(${((index + 0.5) * 180) / SEGMENT_COUNT})">
    <path d="M${tip} 0L${x} ${-y}A${FLESH_RADIUS} ${FLESH_RADIUS} 0 0 1 ${x} ${y}Z" fill="${flesh}"
      stroke="${flesh}" stroke-width="36" stroke-linejoin="round"/>
    <path d="M190 -20L240 -30M214 24L240 29" stroke="${pulp}" stroke-width="17"
      stroke-linecap="round"/>
  </g>`;
}

function drop(angle: number, distance: number, scale: number): string {
  return `<path d="M0 62C-14 30 -36 4 -36 -22A36 36 0 0 1 36 -22C36 4 14 30 0 62Z" fill="#FFF"
    transform="translate(0 70) rotate(${angle}) translate(0 ${-distance}) scale(${scale})"/>`;
}

function wedge(scale: number, colours: Colours): string {
  const segments = Array.from({ length: SEGMENT_COUNT }, (_, index) => segment(index, colours));
  return `<g transform="scale(${scale}) rotate(-32) translate(0 -84)">
    ${peel(colours)}
    ${segments.join('')}
    ${drop(-34, 245, 0.8)}${drop(0, 235, 1.1)}${drop(34, 245, 0.8)}
  </g>`;
}

function ground(cornerRadius: number): string {
  return `<rect x="-512" y="-512" width="1024" height="1024" rx="${cornerRadius}" fill="${MINT}"/>`;
}

function render(sizePx: number, body: string) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}"
    viewBox="-512 -512 1024 1024">${body}</svg>`;
  return sharp(Buffer.from(svg)).png({ compressionLevel: 9 });
}

const silhouette = `<mask id="wedge">${wedge(1.3, AS_STENCIL)}</mask>
  <rect x="-512" y="-512" width="1024" height="1024" fill="#FFF" mask="url(#wedge)"/>`;

const icons = {
  // The App Store refuses an icon with an alpha channel.
  'icon.png': render(1024, ground(0) + wedge(1, IN_COLOUR)).removeAlpha(),
  // Android may crop everything outside the middle 61%.
  'adaptive-icon.png': render(1024, wedge(0.72, IN_COLOUR)),
  'notification-icon.png': render(96, silhouette),
  'mark.png': render(256, ground(260) + wedge(1, IN_COLOUR)),
};
for (const [file, icon] of Object.entries(icons)) await icon.toFile(path.join(ASSETS_FOLDER, file));
