import { readJson, writeJson, type KeyValueStore } from '../services/storage';

const OFFSET_KEY = 'clock-offset';
const TOLERATED_DRIFT_MS = 1000;

/** Gives edits their `updatedAt` on the server's clock, so that a device set wrong settles no conflict wrongly. */
export class Stamper {
  private offset = 0;
  private last = 0;
  private readonly store: KeyValueStore;
  private readonly now: () => number;

  constructor(store: KeyValueStore, now: () => number) {
    this.store = store;
    this.now = now;
  }

  async open(): Promise<void> {
    this.offset = (await readJson<number>(this.store, OFFSET_KEY)) ?? 0;
  }

  /** Later than the given stamps, and than any this device has given since it started. */
  after(stamps: readonly string[]): string {
    const latest = stamps.reduce((most, stamp) => Math.max(most, Date.parse(stamp)), this.last);
    this.last = Math.max(this.now() + this.offset, latest + 1);
    return new Date(this.last).toISOString();
  }

  /** Forgets the stamps given so far, once they have proved to be in the future. */
  rewind(): void {
    this.last = 0;
  }

  /** Makes a request, and sets the offset by its answer. */
  async timed<Answer extends { serverTime: string }>(request: () => Promise<Answer>): Promise<Answer> {
    const sent = this.now();
    const answer = await request();
    const halfTrip = Math.abs(this.now() - sent) / 2;
    const offset = Math.round(Date.parse(answer.serverTime) - sent - halfTrip);
    // A slow answer says little about the clock, and an idle sync should write nothing.
    if (Math.abs(offset - this.offset) > halfTrip + TOLERATED_DRIFT_MS) {
      this.offset = offset;
      await writeJson(this.store, OFFSET_KEY, offset);
    }
    return answer;
  }
}
