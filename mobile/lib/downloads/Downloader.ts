import { SKIP_WINDOW_SEC, type WatchEvent } from '@keva/core';
import { createStore, type StoreApi } from 'zustand';
import { isRefusal, type Api } from '@/lib/api';
import type { ClipFiles } from '@/lib/services/services';
import { showToast } from '@/lib/store/toasts';
import {
  downloadedBytes,
  isDownload,
  whyNoRoom,
  withoutOldRecents,
  type WantedClip,
} from './cacheRules';
import type { ClipCache } from './ClipCache';
import { fetchClipFiles } from './fetchClipFiles';

interface DownloaderState {
  wanted: WantedClip[];
  running: { clipId: string; fraction: number } | null;
}

/** Brings wanted clips into the cache, one at a time. A clip stays wanted until it is all there. */
export class Downloader {
  readonly store: StoreApi<DownloaderState>;
  /** These wait for `resume`, so that a failure is not tried over and over. */
  private readonly failedIds = new Set<string>();
  private transfer: AbortController | null = null;
  private isStopped = false;

  constructor(
    private readonly api: Api,
    private readonly files: ClipFiles,
    private readonly cache: ClipCache,
    wanted: WantedClip[],
  ) {
    this.store = createStore<DownloaderState>(() => ({ wanted, running: null }));
  }

  /** Returns whether there is room to try. If there is not, the learner has been told why. */
  download(clipId: string): boolean {
    const want: WantedClip = { clipId, reason: 'offline', lastPlayedAt: new Date().toISOString() };
    const cached = this.cache.find(clipId);
    if (!this.hasRoomFor(want, cached?.sizeBytes ?? 0)) return false;

    if (cached) this.cache.put({ ...cached, reason: 'offline' });
    else this.enqueue(want);
    return true;
  }

  /** Keeps a clip that was watched among the recent ones. A skipped clip is not worth its bytes. */
  noteViewing({ clipId, watchedSec, completed }: WatchEvent): void {
    if (watchedSec < SKIP_WINDOW_SEC && !completed) return;
    const lastPlayedAt = new Date().toISOString();
    const cached = this.cache.find(clipId);

    if (cached) this.cache.put({ ...cached, lastPlayedAt });
    else if (!this.findWant(clipId)) this.enqueue({ clipId, reason: 'recent', lastPlayedAt });
  }

  /** Removes the downloads that match, whether they are done, running or waiting. */
  removeDownloads(matches: (clipId: string) => boolean): void {
    const shouldGo = (entry: WantedClip): boolean => isDownload(entry) && matches(entry.clipId);
    this.cache.removeWhere(shouldGo);
    this.dropWants(shouldGo);

    const { running } = this.store.getState();
    if (running && !this.findWant(running.clipId)) this.transfer?.abort();
  }

  resume(): void {
    this.failedIds.clear();
    void this.runNext();
  }

  stop(): void {
    this.isStopped = true;
    this.transfer?.abort();
  }

  private enqueue(want: WantedClip): void {
    this.dropWant(want.clipId);
    this.store.setState(({ wanted }) => ({ wanted: withoutOldRecents([...wanted, want]) }));
    this.failedIds.delete(want.clipId);
    void this.runNext();
  }

  private async runNext(): Promise<void> {
    const { wanted, running } = this.store.getState();
    const next = wanted.find(({ clipId }) => !this.failedIds.has(clipId));
    if (!next || running || this.isStopped) return;

    const { clipId } = next;
    this.store.setState({ running: { clipId, fraction: 0 } });
    this.transfer = new AbortController();
    const { signal } = this.transfer;
    try {
      if (this.hasRoomFor(next, 0)) await this.fetchIntoCache(clipId, signal);
      this.dropWant(clipId);
    } catch (error) {
      if (isRefusal(error, 'not_found')) {
        if (isDownload(next)) showToast(error.message);
        this.dropWant(clipId);
      } else if (!signal.aborted) {
        this.failedIds.add(clipId);
      }
    }

    // Once stopped, the folder may be the next account's.
    if (this.isStopped) return;
    if (!this.cache.find(clipId)) await this.cache.deleteFiles(clipId);
    this.store.setState({ running: null });
    void this.runNext();
  }

  private async fetchIntoCache(clipId: string, signal: AbortSignal): Promise<void> {
    const fetched = await fetchClipFiles(this.api, this.files, clipId, {
      signal,
      onProgress: (fraction) => this.store.setState({ running: { clipId, fraction } }),
    });
    // Looked up afresh: the learner may since have asked to keep a clip that was only recent.
    const want = this.findWant(clipId);
    if (!want || this.isStopped) return;

    if (this.hasRoomFor(want, fetched.sizeBytes)) this.cache.put({ ...want, ...fetched });
    // Those that are waiting would each be fetched only to be refused as well.
    else this.dropWants(({ reason }) => reason === want.reason);
  }

  /** Says why not for a download. A recent clip is passed over quietly, as nobody asked for it. */
  private hasRoomFor(want: WantedClip, sizeBytes: number): boolean {
    const totalBytes = isDownload(want) ? downloadedBytes(this.cache.all()) + sizeBytes : 0;
    const refusal = whyNoRoom(totalBytes, this.files.freeBytes());
    if (refusal && isDownload(want)) showToast(refusal);
    return !refusal;
  }

  private findWant(clipId: string): WantedClip | undefined {
    return this.store.getState().wanted.find((want) => want.clipId === clipId);
  }

  private dropWant(clipId: string): void {
    this.dropWants((want) => want.clipId === clipId);
  }

  private dropWants(shouldGo: (want: WantedClip) => boolean): void {
    this.store.setState(({ wanted }) => ({ wanted: wanted.filter((want) => !shouldGo(want)) }));
  }
}
