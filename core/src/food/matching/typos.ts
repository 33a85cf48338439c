const LETTERS_FOR_ONE_TYPO = 4;
const LETTERS_FOR_TWO_TYPOS = 8;

export function typosAllowed(typed: string): number {
  if (typed.length >= LETTERS_FOR_TWO_TYPOS) return 2;
  return typed.length >= LETTERS_FOR_ONE_TYPO ? 1 : 0;
}

/**
 * Whether so many wrong, missing, extra or swapped letters turn `typed` into the word, or into its start.
 * `t` and `w` are how far the two have been compared.
 */
export function isTypoOf(
  typed: string,
  word: string,
  typos: number,
  part: 'whole' | 'start',
  t = 0,
  w = 0,
): boolean {
  if (word.length - w < typed.length - t - typos) return false;
  while (t < typed.length && typed[t] === word[w]) {
    t++;
    w++;
  }
  if (t >= typed.length) return part === 'start' || word.length - w <= typos;
  if (typos === 0) return false;
  const isSwap = typed[t] === word[w + 1] && typed[t + 1] === word[w];
  return (
    isTypoOf(typed, word, typos - 1, part, t + 1, w + 1) ||
    isTypoOf(typed, word, typos - 1, part, t + 1, w) ||
    isTypoOf(typed, word, typos - 1, part, t, w + 1) ||
    (isSwap && isTypoOf(typed, word, typos - 1, part, t + 2, w + 2))
  );
}
