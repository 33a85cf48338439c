import { createHash } from 'node:crypto';

/** Random choices that come out the same for the same seed. */
export class Chance {
  private state: number;

  constructor(seed: string) {
    this.state = createHash('sha256').update(seed).digest().readUInt32BE();
  }

  between(low: number, high: number): number {
    this.state = (Math.imul(this.state, 1664525) + 1013904223) >>> 0;
    return low + (this.state / 2 ** 32) * (high - low);
  }

  /** Up to this far either side of zero. */
  wobble(reach: number): number {
    return this.between(-reach, reach);
  }

  angle(): number {
    return this.between(0, 360);
  }

  pick<Option>(options: readonly [Option, ...Option[]]): Option {
    return options[Math.floor(this.between(0, options.length))] ?? options[0];
  }
}
