import type { Clip } from '@keva/core';
import { createVideoPlayer, type VideoPlayerStatus } from 'expo-video';
import { createStore } from 'zustand';

const TICK_SEC = 0.25;
const PLAYING_BUFFER_SEC = 20;
const WAITING_BUFFER_SEC = 5;
/** An expired URL can show itself as a stall and nothing more. */
export const STALL_LIMIT_MS = 10_000;

export interface PlayerState {
  phase: 'loading' | 'ready' | 'ended' | 'failed';
  isPlaying: boolean;
  positionSec: number;
  /** Until a clip is in the native player, the picture and the events are the last clip's. */
  loadedClipId: string | null;
}

export interface ClipSources {
  uriOf(clip: Clip): string;
  /** Asks the server for a newly signed URL. */
  refetchUri(clip: Clip): Promise<string>;
}

interface Load {
  clip: Clip;
  hasRefetched: boolean;
}

export const EMPTY_PLAYER: PlayerState = {
  phase: 'loading',
  isPlaying: false,
  positionSec: 0,
  loadedClipId: null,
};

/** One native player, reused from clip to clip, with both platforms' quirks kept inside. */
export class ClipPlayer {
  readonly video = createVideoPlayer(null);
  readonly store = createStore<PlayerState>(() => EMPTY_PLAYER);

  private current: Load | null = null;
  private lastReplace: Promise<void> = Promise.resolve();
  private wantsToPlay = false;
  private isNativePlaying = false;
  private isReleased = false;
  private stallTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly sources: ClipSources) {
    const { video } = this;
    video.audioMixingMode = 'doNotMix';
    video.keepScreenOnWhilePlaying = false;
    video.addListener('timeUpdate', ({ currentTime }) => this.onTick(currentTime));
    video.addListener('statusChange', ({ status }) => this.onStatus(status));
    video.addListener('playingChange', ({ isPlaying }) => this.onPlayingChange(isPlaying));
    video.addListener('playToEnd', () => this.onEnd());
  }

  load(clip: Clip, startSec: number): void {
    this.store.setState({ ...EMPTY_PLAYER, positionSec: startSec });
    this.replace({ clip, hasRefetched: false }, this.sources.uriOf(clip));
  }

  unload(): void {
    this.pause();
    this.store.setState(EMPTY_PLAYER);
    this.replace(null, null);
  }

  play(): void {
    const { phase, positionSec } = this.store.getState();
    this.wantsToPlay = true;
    if (phase === 'failed' && this.current) this.load(this.current.clip, positionSec);
    else this.obeyIntent();
  }

  pause(): void {
    this.wantsToPlay = false;
    this.obeyIntent();
  }

  seek(positionSec: number): void {
    const { phase } = this.store.getState();
    this.store.setState({ positionSec, phase: phase === 'ended' ? 'ready' : phase });
    if (this.isLoaded()) this.video.currentTime = positionSec;
    this.obeyIntent();
  }

  release(): void {
    this.unload();
    this.isReleased = true;
    this.video.release();
  }

  /** One at a time, because overlapping loads can leave the earlier clip in the player. */
  private replace(load: Load | null, uri: string | null): void {
    this.current = load;
    const isWanted = (): boolean => this.current === load && !this.isReleased;

    this.lastReplace = this.lastReplace
      .then(async () => {
        if (isWanted()) await withinStallLimit(this.video.replaceAsync(uri));
        if (!load || !isWanted()) return;
        this.store.setState({ loadedClipId: load.clip.id });
        this.seek(this.store.getState().positionSec);
      })
      .catch(() => this.fail(load));
  }

  private obeyIntent(): void {
    this.reportPlaying();
    this.watchForStall();
    if (!this.isLoaded()) return;

    const { video } = this;
    const shouldPlay = this.shouldPlay();
    const bufferSec = shouldPlay ? PLAYING_BUFFER_SEC : WAITING_BUFFER_SEC;
    if (shouldPlay) video.play();
    else video.pause();
    video.bufferOptions = { preferredForwardBufferDuration: bufferSec };
    video.timeUpdateEventInterval = shouldPlay ? TICK_SEC : 0;
    // Android's idle players hold the screen awake, and each "on" adds a listener.
    if (video.keepScreenOnWhilePlaying !== shouldPlay) video.keepScreenOnWhilePlaying = shouldPlay;
  }

  private isLoaded(): boolean {
    return this.store.getState().loadedClipId !== null;
  }

  private shouldPlay(): boolean {
    const { phase } = this.store.getState();
    return this.wantsToPlay && phase !== 'ended' && phase !== 'failed';
  }

  private onTick(positionSec: number): void {
    const state = this.store.getState();
    // Android also ticks while paused or buffering, and iOS can tick NaN.
    if (!state.isPlaying || !Number.isFinite(positionSec)) return;
    if (positionSec !== state.positionSec) this.store.setState({ positionSec, phase: 'ready' });
  }

  private onPlayingChange(isPlaying: boolean): void {
    this.isNativePlaying = isPlaying;
    this.reportPlaying();
  }

  /** A pause is reported at once, without waiting for the native player to confirm it. */
  private reportPlaying(): void {
    const isPlaying = this.isNativePlaying && this.isLoaded() && this.shouldPlay();
    if (isPlaying === this.store.getState().isPlaying) return;
    // Reading the position blocks on Android, so it is read only to catch the moments before a stop.
    this.store.setState(
      isPlaying ? { isPlaying } : { isPlaying, positionSec: this.video.currentTime },
    );
  }

  private onStatus(status: VideoPlayerStatus): void {
    const { phase } = this.store.getState();
    if (!this.isLoaded() || phase === 'ended' || phase === 'failed') return;
    if (status === 'error') void this.recover();
    if (status === 'loading') this.store.setState({ phase: 'loading' });
    if (status === 'readyToPlay') this.store.setState({ phase: 'ready' });
    this.watchForStall();
  }

  private onEnd(): void {
    if (!this.isLoaded() || !this.wantsToPlay) return;
    this.onPlayingChange(false);
    this.store.setState({ phase: 'ended' });
    this.obeyIntent();
  }

  private watchForStall(): void {
    clearTimeout(this.stallTimer);
    if (!this.shouldPlay()) return;
    this.stallTimer = setTimeout(() => {
      if (this.isLoaded() && this.store.getState().phase === 'loading') void this.recover();
    }, STALL_LIMIT_MS);
  }

  /** Goes on from the same position with a new URL, once. */
  private async recover(): Promise<void> {
    const load = this.current;
    if (!load || load.hasRefetched) return this.fail(load);

    this.store.setState({ phase: 'loading', isPlaying: false, loadedClipId: null });
    this.video.pause();
    try {
      const uri = await this.sources.refetchUri(load.clip);
      if (this.current === load) this.replace({ ...load, hasRefetched: true }, uri);
    } catch {
      this.fail(load);
    }
  }

  private fail(load: Load | null): void {
    if (this.current !== load) return;
    this.store.setState({ phase: 'failed', isPlaying: false });
    this.obeyIntent();
  }
}

/** On iOS a load waits for the network, and one that hangs would hold up all those after it. */
function withinStallLimit(loading: Promise<void>): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The load stalled.')), STALL_LIMIT_MS);
    void loading.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
