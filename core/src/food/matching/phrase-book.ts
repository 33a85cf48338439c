import { keyOf, splitWords, type Word } from './words';

/** Word positions: `from` is the first word and `to` the one after the last. */
export interface Span {
  from: number;
  to: number;
}

export function covers(outer: Span, inner: Span): boolean {
  return outer.from <= inner.from && inner.to <= outer.to;
}

/** A quick test of whether one of the spans covers another. */
export function within(spans: readonly Span[]): (inner: Span) => boolean {
  const ends = new Map<number, number>();
  for (const { from, to } of spans) {
    for (let place = from; place < to; place++) ends.set(place, Math.max(to, ends.get(place) ?? 0));
  }
  return ({ from, to }) => to <= (ends.get(from) ?? 0);
}

/** Phrases and their meanings, found in a text in one pass. */
export class PhraseBook<Meaning> {
  private readonly meanings = new Map<string, Meaning>();
  private readonly openings = new Set<string>();

  static of<Meaning>(entries: Iterable<readonly [phrase: string, meaning: Meaning]>): PhraseBook<Meaning> {
    const book = new PhraseBook<Meaning>();
    for (const [phrase, meaning] of entries) book.set(keyOf(splitWords(phrase)), meaning);
    return book;
  }

  static listing(phrases: readonly string[]): PhraseBook<true> {
    return PhraseBook.of(phrases.map((phrase) => [phrase, true] as const));
  }

  get(key: string): Meaning | undefined {
    return this.meanings.get(key);
  }

  set(key: string, meaning: Meaning): void {
    this.meanings.set(key, meaning);
    for (let space = key.indexOf(' '); space > 0; space = key.indexOf(' ', space + 1)) {
      this.openings.add(key.slice(0, space));
    }
  }

  keys(): string[] {
    return [...this.meanings.keys()];
  }

  /** Every phrase that no longer one contains, in reading order. Two may overlap. */
  findIn(words: readonly Word[]): (Span & { meaning: Meaning })[] {
    const found = [];
    let reached = 0;
    for (let from = 0; from < words.length; from++) {
      const phrase = this.longestAt(words, from);
      if (phrase && phrase.to > reached) {
        found.push(phrase);
        reached = phrase.to;
      }
    }
    return found;
  }

  private longestAt(words: readonly Word[], from: number) {
    let longest: (Span & { meaning: Meaning }) | undefined;
    let key = words[from]?.stem ?? '';
    for (let to = from + 1; ; to++) {
      const meaning = this.meanings.get(key);
      if (meaning !== undefined) longest = { from, to, meaning };
      const next = words[to];
      if (!next || next.afterBreak || !this.openings.has(key)) return longest;
      key += ` ${next.stem}`;
    }
  }
}
