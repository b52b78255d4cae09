import type { Minor } from '../money/index.ts';

export interface Part {
  readonly key: string;
  sum: Minor;
}

/** Amounts added up by key. */
export class Sums {
  /** In the order in which the keys were first met. */
  readonly parts: Part[] = [];
  private readonly byKey = new Map<string, Part>();
  /** Rows come in runs of one author, so many additions need no look-up. */
  private latest: Part | undefined;

  add(key: string, amount: Minor): void {
    let part = this.latest?.key === key ? this.latest : this.byKey.get(key);
    if (!part) {
      part = { key, sum: 0 };
      this.parts.push(part);
      this.byKey.set(key, part);
    }
    part.sum += amount;
    this.latest = part;
  }

  has(key: string): boolean {
    return this.byKey.has(key);
  }

  of(key: string): Minor {
    return this.byKey.get(key)?.sum ?? 0;
  }

  /** The keys of both. */
  keysWith(other: Sums): string[] {
    return [...new Set([...this.byKey.keys(), ...other.byKey.keys()])];
  }
}
