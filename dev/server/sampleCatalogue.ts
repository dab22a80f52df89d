import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import type { Cue } from '@keva/core';
import type { Sql } from '@keva/server/config/database';
import { clips, rabbis, transcriptCues } from '@keva/server/models/tables';

export type SampleClip = typeof clips.$inferSelect & { cues: Cue[] };

interface SampleCatalogue {
  rabbis: Omit<typeof rabbis.$inferSelect, 'clipCount'>[];
  clips: SampleClip[];
}

const FOLDER = new URL('../catalogue/', import.meta.url);

export const SAMPLE_MEDIA_DIR = fileURLToPath(new URL('media', FOLDER));

export const sampleCatalogue: SampleCatalogue = JSON.parse(
  readFileSync(new URL('catalogue.json', FOLDER), 'utf8'),
);

export const visibleSampleClips = sampleCatalogue.clips.filter(
  (clip) =>
    clip.status === 'published' &&
    sampleCatalogue.rabbis.some((rabbi) => rabbi.id === clip.rabbiId && rabbi.permissionGranted),
);

/** Adds whatever is missing, and changes nothing that is there. */
export async function publishSampleCatalogue(db: Sql): Promise<void> {
  const cues = sampleCatalogue.clips.flatMap((clip) =>
    clip.cues.map((cue) => ({ clipId: clip.id, ...cue })),
  );
  await db.insert(rabbis).values(sampleCatalogue.rabbis).onConflictDoNothing();
  await db.insert(clips).values(sampleCatalogue.clips).onConflictDoNothing();
  await db.insert(transcriptCues).values(cues).onConflictDoNothing();
}
