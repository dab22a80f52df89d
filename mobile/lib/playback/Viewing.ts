import { SKIP_WINDOW_SEC, type LocalDate, type WatchEvent } from '@keva/core';

const COMPLETION_SHARE = 0.9;
/** A position that outruns the clock by more than this was reached by seeking. */
const SEEK_THRESHOLD_SEC = 1;
/** A player reports its start a moment late. This keeps a 40-second clip from counting as 39. */
const REPORTING_LAG_SEC = 0.25;
const HALF_SECOND_MS = 500;

export interface ViewingClock {
  /** Seconds on a clock that the learner cannot set and that never goes back. */
  steadySec(): number;
  now(): Date;
  dateAt(instant: Date): LocalDate;
}

export interface ViewingLog {
  newId(): string;
  /** The event so far, each time that it gains a second. */
  saveDraft(event: WatchEvent): void;
  finish(event: WatchEvent): void;
}

/** A run of unbroken play. */
interface Stretch {
  fromSec: number;
  startedAt: number;
  playedSec: number;
  lastSec: number;
  lastAt: number;
}

/** Turns what a player reports during one viewing of a clip into watch events. */
export class Viewing {
  private stretches: Stretch[] = [];
  private stretch: Stretch | null = null;
  private event: WatchEvent | null = null;
  private playedSec = 0;
  private countedSec = 0;
  private isCompleted = false;

  constructor(
    private readonly clip: { id: string; durationSec: number },
    private readonly clock: ViewingClock,
    private readonly log: ViewingLog,
  ) {}

  observe({ positionSec, isPlaying }: { positionSec: number; isPlaying: boolean }): void {
    const now = this.clock.steadySec();
    if (this.stretch && wasSeek(this.stretch, positionSec, now)) this.stretch = null;
    if (this.stretch) this.extend(this.stretch, positionSec, now);

    if (!isPlaying) this.stretch = null;
    else if (!this.stretch) this.startStretch(positionSec, now);
  }

  /** Hands over what has been counted. The viewing may go on, in a new event. */
  flush(): void {
    if (this.event) this.log.finish(this.event);
    this.event = null;
  }

  /** A replay earns its own completion. */
  startOver(): void {
    this.flush();
    this.stretches = [];
    this.stretch = null;
    this.isCompleted = false;
  }

  endBySwipe(): void {
    const isSkip = this.countedSec < SKIP_WINDOW_SEC && !this.isCompleted;
    if (isSkip) this.log.finish({ ...(this.event ?? this.newEvent()), skipped: true });
    else this.flush();
  }

  private startStretch(fromSec: number, now: number): void {
    this.stretch = { fromSec, startedAt: now, playedSec: 0, lastSec: fromSec, lastAt: now };
    this.stretches.push(this.stretch);
  }

  private extend(stretch: Stretch, positionSec: number, now: number): void {
    // A stall passes time without position, and so adds nothing.
    const playedSec = Math.min(positionSec - stretch.fromSec, now - stretch.startedAt);
    this.playedSec += playedSec - stretch.playedSec;
    Object.assign(stretch, { playedSec, lastSec: positionSec, lastAt: now });
    this.count();
  }

  private count(): void {
    const newSec = Math.floor(this.playedSec + REPORTING_LAG_SEC) - this.countedSec;
    const completesNow =
      !this.isCompleted && coveredSec(this.stretches) >= this.clip.durationSec * COMPLETION_SHARE;
    if (newSec === 0 && !completesNow) return;

    this.countedSec += newSec;
    this.isCompleted ||= completesNow;
    if (this.event?.localDate !== this.dateOfLastSecond()) this.flush();
    const event = this.event ?? this.newEvent();
    this.event = {
      ...event,
      watchedSec: event.watchedSec + newSec,
      completed: event.completed || completesNow,
    };
    this.log.saveDraft(this.event);
  }

  /** A second belongs to the day that holds its middle. */
  private dateOfLastSecond(): LocalDate {
    return this.clock.dateAt(new Date(this.clock.now().getTime() - HALF_SECOND_MS));
  }

  private newEvent(): WatchEvent {
    return {
      id: this.log.newId(),
      clipId: this.clip.id,
      watchedSec: 0,
      completed: false,
      skipped: false,
      localDate: this.dateOfLastSecond(),
      createdAt: this.clock.now().toISOString(),
    };
  }
}

function wasSeek({ lastSec, lastAt }: Stretch, positionSec: number, now: number): boolean {
  return positionSec < lastSec || positionSec - lastSec > now - lastAt + SEEK_THRESHOLD_SEC;
}

/** How much of the clip the stretches cover between them. A part played twice counts once. */
function coveredSec(stretches: Stretch[]): number {
  let covered = 0;
  let reachedSec = 0;
  for (const { fromSec, playedSec } of [...stretches].sort((a, b) => a.fromSec - b.fromSec)) {
    const toSec = Math.max(fromSec + playedSec, reachedSec);
    covered += toSec - Math.max(fromSec, reachedSec);
    reachedSec = toSec;
  }
  return covered;
}
