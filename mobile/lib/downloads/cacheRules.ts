import { idSchema, lookedUpClipSchema, timestampSchema } from '@keva/core';
import { z } from 'zod';

export const MEGABYTE = 1_000_000;
export const DOWNLOAD_LIMIT_BYTES = 1000 * MEGABYTE;
const MIN_FREE_BYTES = 500 * MEGABYTE;
const RECENT_CLIP_LIMIT = 10;

/** A clip whose files are still to be fetched: one that the learner asked for, or has just watched. */
export const wantedClipSchema = z.object({
  clipId: idSchema,
  reason: z.enum(['offline', 'recent']),
  lastPlayedAt: timestampSchema,
});

/** A clip whose files are all on this phone. */
export const cachedClipSchema = wantedClipSchema.extend({
  /** The video's, relative to the clips' folder, since iOS moves that folder at every update. */
  filePath: z.string(),
  sizeBytes: z.number(),
  /** The hash comes with the first lookup after the download. */
  clip: lookedUpClipSchema.partial({ transcriptHash: true }),
});

export type WantedClip = z.infer<typeof wantedClipSchema>;
export type CachedClip = z.infer<typeof cachedClipSchema>;

export function pathsOf(clipId: string): { video: string; poster: string; transcript: string } {
  return { video: `${clipId}.mp4`, poster: `${clipId}.jpg`, transcript: `${clipId}.json` };
}

export function isDownload({ reason }: WantedClip): boolean {
  return reason === 'offline';
}

export function downloadedBytes(cached: CachedClip[]): number {
  return cached.filter(isDownload).reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

/** Every download, and the ten recent clips that were played last. */
export function withoutOldRecents<Entry extends WantedClip>(entries: Entry[]): Entry[] {
  const recents = entries.filter((entry) => !isDownload(entry));
  recents.sort((a, b) => b.lastPlayedAt.localeCompare(a.lastPlayedAt));
  return [...entries.filter(isDownload), ...recents.slice(0, RECENT_CLIP_LIMIT)];
}

/** Why downloads of this size in all cannot be kept, if they cannot. Free space may be unknown. */
export function whyNoRoom(totalBytes: number, freeBytes: number | null): string | undefined {
  if (totalBytes > DOWNLOAD_LIMIT_BYTES)
    return 'Downloads hold up to 1 GB. Remove some to make room.';
  if (freeBytes !== null && freeBytes < MIN_FREE_BYTES) {
    return 'This phone has under 500 MB free. Make some room to download.';
  }
  return undefined;
}
