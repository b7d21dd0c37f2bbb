import { MINUTE_MS, SECOND_MS } from '../records/time';
import type { Outcome } from './problems';

export const AFTER_EDIT_MS = SECOND_MS;
/** The server can't call a device, so an open app asks this often for what other devices did. */
export const POLL_MS = 30 * SECOND_MS;
const FIRST_RETRY_MS = 4 * SECOND_MS;
const LONGEST_RETRY_MS = 10 * MINUTE_MS;

/** Decides when to sync: soon after an edit, at once when woken, at intervals, and ever less often while it fails. */
export class Schedule {
  private timer?: ReturnType<typeof setTimeout>;
  private awake = false;
  private running = false;
  /** The running round began before the last call to wake or sleep, and may be waiting on a dead connection. */
  private askedAgain = false;
  private editWaiting = false;
  private failures = 0;

  constructor(
    private readonly sync: () => Promise<Outcome>,
    private readonly random: () => number,
  ) {}

  /** The app has come to the front, the network is back, or the owner has signed in. */
  wake(): void {
    this.awake = true;
    this.failures = 0;
    void this.run();
  }

  /** The app has left the front, and may be stopped at any moment: an edit that was waiting goes now. */
  sleep(): void {
    this.awake = false;
    clearTimeout(this.timer);
    if (this.editWaiting) void this.run();
  }

  /** Edits that follow share this one's round. While sync is failing, they wait for its next try. */
  edited(): void {
    if (this.awake && !this.running && !this.editWaiting && this.failures === 0) this.runIn(AFTER_EDIT_MS);
    this.editWaiting = true;
  }

  /** Plans the next round after one has ended, also one that the owner asked for. */
  finished(outcome: Outcome): void {
    this.failures = outcome.ok ? 0 : this.failures + 1;
    clearTimeout(this.timer);
    if (!this.awake) return;
    if (outcome.ok) return this.runIn(this.editWaiting ? AFTER_EDIT_MS : POLL_MS);
    if (outcome.problem === 'unauthorized') return;
    const backoff = Math.min(FIRST_RETRY_MS * 2 ** (this.failures - 1), LONGEST_RETRY_MS);
    // The spread keeps devices from all returning at once to a server that has just restarted.
    this.runIn(Math.max(outcome.retryAfterMs, backoff * (0.5 + this.random() / 2)));
  }

  private runIn(delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => void this.run(), delayMs);
  }

  private async run(): Promise<void> {
    this.askedAgain = this.running;
    if (this.running) return;
    clearTimeout(this.timer);
    this.running = true;
    this.editWaiting = false;
    const outcome = await this.sync();
    this.running = false;
    if (this.askedAgain) void this.run();
    else this.finished(outcome);
  }
}
