const LETTERS_FOR_ONE_TYPO = 4;
const LETTERS_FOR_TWO_TYPOS = 8;

export function typosAllowed(typed: string): number {
  if (typed.length >= LETTERS_FOR_TWO_TYPOS) return 2;
  return typed.length >= LETTERS_FOR_ONE_TYPO ? 1 : 0;
}

/** Whether so many wrong, missing, extra or swapped letters turn `typed` into the word, or into its start. */
export function isTypoOf(typed: string, word: string, typos: number, part: 'whole' | 'start'): boolean {
  function fits(t: number, w: number, left: number): boolean {
    while (t < typed.length && typed[t] === word[w]) {
      t++;
      w++;
    }
    if (t >= typed.length) return part === 'start' || word.length - w <= left;
    if (left === 0) return false;
    const isSwap = typed[t] === word[w + 1] && typed[t + 1] === word[w];
    return (
      fits(t + 1, w + 1, left - 1) ||
      fits(t + 1, w, left - 1) ||
      fits(t, w + 1, left - 1) ||
      (isSwap && fits(t + 2, w + 2, left - 1))
    );
  }
  return word.length >= typed.length - typos && fits(0, 0, typos);
}
