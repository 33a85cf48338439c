/**
 * The wording of titles and steps.
 *
 *   {a+b}       the foods in slots a and b. A sentence is dropped when they are all empty.
 *   {fry a+b}   a verb's wording for those foods
 *   [x|y]       the first choice whose slots are filled, or nothing
 */
const PLACEHOLDER = /\{(?:([a-z-]+) )?([\w+]+)\}/g;
const CHOICE = /\[([^\]]*)\]/g;
const SENTENCE_END = /(?<=\.) /;

/** The words for a placeholder, or nothing if it has none. */
export type Speak = (slotNames: string[], verb: string | undefined) => string | undefined;

export function slotNamesIn(template: string): string[] {
  return [...template.matchAll(PLACEHOLDER)].flatMap(([, , names = '']) => names.split('+'));
}

const capitalise = (text: string) => text.replace(/(?<=^|\. )\p{Ll}/gu, (letter) => letter.toUpperCase());

/** `onSpoken` hears of each placeholder that made it into the text, in order. */
export function fillTemplate(
  template: string,
  speak: Speak,
  onSpoken?: (...spoken: Parameters<Speak>) => void,
) {
  const isSpeakable = (text: string) =>
    [...text.matchAll(PLACEHOLDER)].every(
      ([, verb, names = '']) => speak(names.split('+'), verb) !== undefined,
    );
  const text = template
    .replace(CHOICE, (_, choices: string) => choices.split('|').find(isSpeakable) ?? '')
    .split(SENTENCE_END)
    .filter(isSpeakable)
    .join(' ')
    .replace(PLACEHOLDER, (_, verb: string | undefined, names: string) => {
      const words = speak(names.split('+'), verb) ?? '';
      onSpoken?.(names.split('+'), verb);
      return words;
    });
  return capitalise(text.replace(/ +/g, ' ').trim());
}
