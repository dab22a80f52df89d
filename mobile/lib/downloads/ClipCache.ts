import { transcriptSchema, type Clip, type Cue } from '@keva/core';
import { createStore, type StoreApi } from 'zustand';
import type { ClipFiles } from '@/lib/services/services';
import { pathsOf, withoutOldRecents, type CachedClip } from './cacheRules';

/** The clips that are on this phone. A clip's files go when its entry does. */
export class ClipCache {
  readonly store: StoreApi<{ cached: CachedClip[] }>;

  constructor(
    private readonly files: ClipFiles,
    cached: CachedClip[],
  ) {
    this.store = createStore(() => ({ cached }));
  }

  all(): CachedClip[] {
    return this.store.getState().cached;
  }

  find(clipId: string): CachedClip | undefined {
    return this.all().find((entry) => entry.clipId === clipId);
  }

  /** The clip, with its files in place of its URLs. */
  playable({ clip, filePath }: CachedClip): Clip {
    const thumbnailUrl = this.files.uriOf(pathsOf(clip.id).poster);
    return { ...clip, videoUrl: this.files.uriOf(filePath), thumbnailUrl };
  }

  /** Gives nothing for a clip that is not here, and forgets one whose file cannot be read. */
  async readCues(clipId: string): Promise<Cue[] | undefined> {
    if (!this.find(clipId)) return undefined;
    try {
      const text = await this.files.readText(pathsOf(clipId).transcript);
      return transcriptSchema.parse(JSON.parse(text)).cues;
    } catch {
      this.removeWhere((entry) => entry.clipId === clipId);
      return undefined;
    }
  }

  /** Adds the entry, or replaces the clip's last one. */
  put(entry: CachedClip): void {
    const entries = [entry, ...this.all().filter(({ clipId }) => clipId !== entry.clipId)];
    const kept = new Set(withoutOldRecents(entries));
    this.store.setState({ cached: entries });
    this.removeWhere((each) => !kept.has(each));
  }

  removeWhere(shouldGo: (entry: CachedClip) => boolean): void {
    const going = this.all().filter(shouldGo);
    if (going.length === 0) return;
    this.store.setState({ cached: this.all().filter((entry) => !shouldGo(entry)) });
    for (const { clipId } of going) void this.deleteFiles(clipId);
  }

  /** A file that will not go now is a stray, and goes at the next launch. */
  async deleteFiles(clipId: string): Promise<void> {
    await Promise.allSettled(filesOf(clipId).map((path) => this.files.remove(path)));
  }

  async empty(): Promise<void> {
    this.store.setState({ cached: [] });
    await this.deleteStrays();
  }

  async forgetVanished(): Promise<void> {
    const onDisk = new Set(await this.files.list());
    this.removeWhere(({ clipId }) => !filesOf(clipId).every((path) => onDisk.has(path)));
  }

  /** Deletes what an interrupted download or another learner left. Not for while one is running. */
  async deleteStrays(): Promise<void> {
    const known = new Set(this.all().flatMap(({ clipId }) => filesOf(clipId)));
    const strays = (await this.files.list()).filter((path) => !known.has(path));
    await Promise.allSettled(strays.map((path) => this.files.remove(path)));
  }
}

function filesOf(clipId: string): string[] {
  return Object.values(pathsOf(clipId));
}
