import { FONT_FACES } from './artwork';
import { Markup } from './html';

const fonts = FONT_FACES.map((face) => {
  const [weight, style] = face.split('-');
  return `@font-face { font-family: Rubik; font-weight: ${weight}; font-style: ${style}; font-display: swap;
    src: url(../fonts/${face}.woff2); }`;
});

export const STYLES = new Markup(`<style>
${fonts.join('\n')}
:root { --mint: #00C896; --mint-text: #007A5C; --ink: #1A1A1A; --body: #57606F; --hairline: #E2E7EA; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body { background: #F5F7FA; color: var(--ink); font: 1rem/1.5 Rubik, system-ui, sans-serif; overflow-wrap: anywhere; }
header, main { max-width: 40rem; margin: auto; padding: 20px; }
main { padding-block: 0 120px; }
.eyebrow { color: var(--mint-text); font-size: .75rem; font-weight: 800; letter-spacing: .14em; text-transform: uppercase; }
.brand, h2, .button { font-weight: 800; font-style: italic; }
.brand, h1 { font-size: 1.75rem; line-height: 1.2; }
.cover { display: block; width: 100%; aspect-ratio: 3/2; object-fit: cover; border-radius: 24px; }
h1 { margin: 24px 0 12px; font-weight: 800; }
h2 { display: flex; align-items: center; gap: 10px; margin: 28px 0 12px; font-size: 1.125rem; }
h2::before { content: ''; width: 5px; height: 1em; background: var(--mint); transform: skewX(-10deg); }
ul, ol { list-style: none; }
.facts { display: flex; flex-wrap: wrap; gap: 8px; }
.facts li { padding: 6px 14px; border: 1px solid var(--hairline); border-radius: 99px; background: #FFF; font-size: .875rem; }
.card { padding: 6px 18px; border-radius: 20px; background: #FFF; box-shadow: 0 6px 20px #1A1A1A0D; }
.card li { display: flex; gap: 14px; padding: 12px 0; }
.card li + li { border-top: 1px solid var(--hairline); }
ol li { counter-increment: step; }
ol li::before { content: counter(step); flex: none; width: 1.75rem; height: 1.75rem; border-radius: 50%;
  background: var(--ink); color: #FFF; font-size: .875rem; font-weight: 800; line-height: 1.75rem; text-align: center; }
.note { margin-top: 12px; color: var(--body); font-size: .875rem; }
footer { position: fixed; inset: auto 0 0; padding: 14px 20px; background: #FFF; box-shadow: 0 -4px 20px #1A1A1A14; }
.button { display: block; max-width: 37.5rem; margin: auto; padding: 15px; border-radius: 16px; background: var(--mint);
  box-shadow: 0 6px 18px #00C89666; color: var(--ink); text-align: center; text-decoration: none; }
.button:active { background: #00A87E; }
@media print { footer { display: none; } }
</style>`);
