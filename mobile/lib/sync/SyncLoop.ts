import { retryDelayMs } from '@/lib/connection';

/** Runs one sync at a time, and retries a failed one with a growing delay. */
export class SyncLoop {
  private timer: ReturnType<typeof setTimeout> | undefined;
  private retries = 0;
  private isStopped = false;
  private latestRound: Promise<boolean> = Promise.resolve(true);
  private isRoundWaiting = false;

  constructor(private readonly sync: () => Promise<void>) {}

  /** Resolves to whether a round that began after this call succeeded. */
  now(): Promise<boolean> {
    if (!this.isRoundWaiting) {
      this.isRoundWaiting = true;
      this.latestRound = this.latestRound.then(() => this.runRound());
    }
    return this.latestRound;
  }

  /** Does nothing if a sync is already planned. */
  after(delayMs: number): void {
    if (this.isStopped) return;
    this.timer ??= setTimeout(() => void this.now(), delayMs);
  }

  /** Starts the retries, in place of any sync that was planned for later. */
  retrySoon(): void {
    if (this.retries > 0) return;
    this.cancelTimer();
    this.after(retryDelayMs(0));
  }

  stop(): void {
    this.isStopped = true;
    this.cancelTimer();
  }

  private async runRound(): Promise<boolean> {
    this.isRoundWaiting = false;
    this.cancelTimer();
    if (this.isStopped) return false;

    try {
      await this.sync();
      this.retries = 0;
      return true;
    } catch {
      this.cancelTimer();
      this.after(retryDelayMs(this.retries));
      this.retries += 1;
      return false;
    }
  }

  private cancelTimer(): void {
    clearTimeout(this.timer);
    this.timer = undefined;
  }
}
