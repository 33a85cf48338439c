import { Tensor } from 'onnxruntime-node';
import type { Image } from 'paddleocr';
import { alphabet, textReader } from './networks';
import { lengthOf, median, pointIn, type TextBox } from './text-box';

const STRIP_HEIGHT = 48;
const WIDEST_STRIP = 1600;
const SPACE = alphabet.length - 1;
/** The network also knows thousands of Chinese characters, which must never win over a smudged letter. */
const CHOICES = [...alphabet.keys()].filter((place) => /^[!-~À-ÿ€£]?$/.test(alphabet[place] ?? ' '));

interface Letter {
  character: string;
  step: number;
  chance: number;
  /** The best chance that the network gave to a space since the letter before. */
  spaceChance: number;
}

function cutStrip(picture: Image, box: TextBox, lineHeight: number): Image {
  const length = Math.max(lengthOf(box) + box.height / 4, box.height);
  const corner = (along: number, down: number) => pointIn(box, (along * length) / 2, (down * box.height) / 2);
  // The box of a bent line is tall. Shrunk in proportion, its letters would be too narrow to read.
  const letterHeight = Math.min(box.height, 1.1 * lineHeight);
  const width = Math.min(WIDEST_STRIP, Math.ceil((STRIP_HEIGHT * length) / letterHeight));
  return picture
    .cropRotated([corner(-1, -1), corner(1, -1), corner(1, 1), corner(-1, 1)])
    .resize({ width, height: STRIP_HEIGHT });
}

function pickLetters(chances: Float32Array): Letter[] {
  const letters: Letter[] = [];
  let previous = 0;
  let spaceChance = 0;
  for (let step = 0; step < chances.length / alphabet.length; step++) {
    const chanceOf = (place: number) => chances[step * alphabet.length + place] ?? 0;
    const best = CHOICES.reduce((a, b) => (chanceOf(b) > chanceOf(a) ? b : a), SPACE);
    const character = alphabet[best]?.trim();
    if (!character) spaceChance = Math.max(spaceChance, chanceOf(SPACE));
    else if (best !== previous) {
      letters.push({ character, step, chance: chanceOf(best), spaceChance });
      spaceChance = 0;
    }
    previous = best;
  }
  return letters;
}

/** The network drops many spaces, but they still show as gaps between its letters. */
function spell(letters: readonly Letter[]): string {
  const gaps = letters.map(({ step }, place) => step - (letters[place - 1]?.step ?? step));
  const usual = gaps.filter((gap) => gap > 0 && gap <= median(gaps) + 1);
  const pitch = usual.reduce((sum, gap) => sum + gap, 0) / usual.length;
  return letters
    .map(({ character, spaceChance }, place) => {
      const gap = (gaps[place] ?? 0) / pitch;
      const followsSpace = spaceChance > 0.4 || gap > 2.2 || (gap > 1.45 && spaceChance > 0.01);
      return followsSpace ? ` ${character}` : character;
    })
    .join('')
    .trim();
}

export async function readText(picture: Image, box: TextBox, lineHeight = box.height) {
  const strip = cutStrip(picture, box, lineHeight);
  const grey = Float32Array.from(strip.data, (shade) => shade / 127.5 - 1);
  const colours = new Float32Array(3 * grey.length);
  for (const channel of [0, 1, 2]) colours.set(grey, channel * grey.length);

  const outputs = await textReader.run({ x: new Tensor(colours, [1, 3, strip.height, strip.width]) });
  const letters = pickLetters(Object.values(outputs)[0]?.data as Float32Array);
  const confidence = letters.reduce((sum, { chance }) => sum + chance, 0) / (letters.length || 1);
  return { text: spell(letters), confidence };
}
