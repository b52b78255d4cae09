import { ApiError } from '@cardfold/core/protocol';
import type { Allowance } from '@cardfold/core/sync';

export class MemoryLimits {
  private readonly windows = new Map<string, { left: number; endsAt: number }>();

  constructor(private readonly now: () => number) {}

  /** Takes one use from every allowance, or from none. What it returns gives them back. */
  spend(allowances: Allowance[]): () => void {
    const windows = allowances.map((allowance) => this.windowOf(allowance));
    if (windows.some(({ left }) => left === 0)) throw new ApiError('tooManyRequests');
    for (const window of windows) window.left--;
    return () => {
      for (const window of windows) window.left++;
    };
  }

  private windowOf({ key, most, windowMs }: Allowance) {
    const open = this.windows.get(key);
    if (open && open.endsAt > this.now()) return open;
    const window = { left: most, endsAt: this.now() + windowMs };
    this.windows.set(key, window);
    return window;
  }
}
