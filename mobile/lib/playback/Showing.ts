import type { Clip } from '@keva/core';
import { createStore } from 'zustand';
import type { ClipPlayer } from './ClipPlayer';
import type { Viewing } from './Viewing';

/** A player that stays stopped this long, and is not buffering, was stopped by a call or an alarm. */
const INTERRUPTION_MS = 1000;

/** One page of a pager: it borrows a player while it is near the screen, and counts what is watched. */
export class Showing {
  /** Whether the learner has paused it. Leaving the screen holds it still without this. */
  readonly isPaused = createStore<boolean>(() => false);

  private player: ClipPlayer | null = null;
  private viewing: Viewing | null = null;
  private resumeSec: number;
  private shouldPlay = false;
  private interruptionTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly clip: Clip,
    private readonly startSec: number,
    private readonly startViewing: () => Viewing,
  ) {
    this.resumeSec = startSec;
  }

  /** Returns the function that gives the player back. Borrowing again goes on from the same place. */
  borrow(player: ClipPlayer): () => void {
    this.player = player;
    player.load(this.clip, this.resumeSec);
    const unsubscribe = player.store.subscribe((state, previous) => {
      this.viewing?.observe(state);
      if (state.phase === 'ended') this.viewing?.flush();
      if (state.isPlaying !== previous.isPlaying) this.watchForInterruption(player);
    });
    if (this.shouldPlay) player.play();

    return () => {
      player.pause();
      this.viewing?.flush();
      this.resumeSec = this.positionSec();
      if (player.store.getState().phase === 'ended') this.restAtStart();
      unsubscribe();
      clearTimeout(this.interruptionTimer);
      player.unload();
      this.player = null;
    };
  }

  positionSec(): number {
    return this.player?.store.getState().positionSec ?? this.resumeSec;
  }

  play(): void {
    this.shouldPlay = true;
    this.viewing ??= this.startViewing();
    this.player?.play();
  }

  /** Stops and hands over the time so far. It is not a skip, and the viewing can go on. */
  hold(): void {
    this.shouldPlay = false;
    this.player?.pause();
    this.viewing?.flush();
  }

  togglePause(): void {
    this.isPaused.setState((isPaused) => !isPaused);
  }

  /** Moves to a position, from which it plays as soon as it is on screen. */
  moveTo(positionSec: number): void {
    this.resumeSec = positionSec;
    this.player?.seek(positionSec);
    this.isPaused.setState(false);
  }

  replay(): void {
    this.viewing?.startOver();
    this.moveTo(0);
  }

  swipeAway(): void {
    if (!this.viewing) return;
    this.shouldPlay = false;
    this.player?.pause();
    // Swiping past a clip that would not play says nothing about the learner's taste.
    const phase = this.player?.store.getState().phase;
    if (phase === 'failed' || phase === 'loading') this.viewing.flush();
    else this.viewing.endBySwipe();

    this.viewing = null;
    this.moveTo(this.startSec);
  }

  /** A finished clip that gets its player back must not play again unasked. */
  private restAtStart(): void {
    this.viewing?.startOver();
    this.resumeSec = 0;
    this.isPaused.setState(true);
  }

  /** The system never resumes what it has stopped, so the clip shows as paused and a tap goes on. */
  private watchForInterruption(player: ClipPlayer): void {
    clearTimeout(this.interruptionTimer);
    if (!this.shouldPlay) return;
    this.interruptionTimer = setTimeout(() => {
      const { isPlaying, phase } = player.store.getState();
      if (this.shouldPlay && !isPlaying && phase === 'ready') this.isPaused.setState(true);
    }, INTERRUPTION_MS);
  }
}
