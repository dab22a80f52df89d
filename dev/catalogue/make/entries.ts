import type { Narration } from './speech/narrate';
import type { Cue, Lesson, Rabbi } from './types';

export interface RabbiEntry extends Pick<Rabbi, 'id' | 'name' | 'bio' | 'permissionGranted'> {
  photoUrl: string;
}

export interface ClipEntry extends Pick<
  Lesson,
  'id' | 'title' | 'topics' | 'publishedAt' | 'status'
> {
  rabbiId: string;
  durationSec: number;
  videoKey: string;
  thumbnailKey: string;
  cues: Cue[];
}

/** The contents of catalogue.json. */
export interface Catalogue {
  rabbis: RabbiEntry[];
  clips: ClipEntry[];
}

export function rabbiEntry(rabbi: Rabbi): RabbiEntry {
  return {
    id: rabbi.id,
    name: rabbi.name,
    bio: rabbi.bio,
    photoUrl: `rabbis/${rabbi.slug}.jpg`,
    permissionGranted: rabbi.permissionGranted,
  };
}

export function clipEntry(rabbi: Rabbi, lesson: Lesson, narration: Narration): ClipEntry {
  return {
    id: lesson.id,
    rabbiId: rabbi.id,
    title: lesson.title,
    topics: lesson.topics,
    durationSec: narration.durationSec,
    videoKey: `clips/${lesson.slug}.mp4`,
    thumbnailKey: `clips/${lesson.slug}.jpg`,
    publishedAt: lesson.publishedAt,
    status: lesson.status,
    cues: lesson.hasTranscript ? narration.cues : [],
  };
}
