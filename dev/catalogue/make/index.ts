import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { drawBackdrop } from './drawing/backdrop';
import { drawForeground } from './drawing/foreground';
import { drawPortrait } from './drawing/portrait';
import { encodePortrait, encodePoster, encodeVideo, type Scene } from './encode';
import { clipEntry, rabbiEntry, type Catalogue, type ClipEntry, type RabbiEntry } from './entries';
import { rabbis } from './rabbis';
import { narrate } from './speech/narrate';
import type { Lesson, Rabbi } from './types';

const CATALOGUE_FILE = join(import.meta.dirname, '..', 'catalogue.json');
const MEDIA_FOLDER = join(import.meta.dirname, '..', 'media');

function makeRabbi(rabbi: Rabbi): RabbiEntry {
  const entry = rabbiEntry(rabbi);
  encodePortrait(drawPortrait(rabbi.look), join(MEDIA_FOLDER, entry.photoUrl));
  return entry;
}

function makeClip(rabbi: Rabbi, lesson: Lesson): ClipEntry {
  const narration = narrate(lesson, rabbi.voice);
  const entry = clipEntry(rabbi, lesson, narration);
  const scene: Scene = {
    backdrop: drawBackdrop(rabbi.room, lesson),
    foreground: (phase) => drawForeground(rabbi, lesson, phase),
  };
  const videoFile = join(MEDIA_FOLDER, entry.videoKey);
  encodeVideo(scene, narration, videoFile);
  encodePoster(videoFile, join(MEDIA_FOLDER, entry.thumbnailKey));
  console.log(`${rabbi.name}: ${lesson.title} (${entry.durationSec} s)`);
  return entry;
}

mkdirSync(join(MEDIA_FOLDER, 'rabbis'), { recursive: true });
mkdirSync(join(MEDIA_FOLDER, 'clips'), { recursive: true });

const catalogue: Catalogue = {
  rabbis: rabbis.map(makeRabbi),
  clips: rabbis.flatMap((rabbi) => rabbi.lessons.map((lesson) => makeClip(rabbi, lesson))),
};
writeFileSync(CATALOGUE_FILE, `${JSON.stringify(catalogue, null, 2)}\n`);
