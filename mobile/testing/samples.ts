import { randomUUID } from 'node:crypto';
import { CLIP_SEC } from './expoVideo';

export const MONDAY = '2027-01-11';
const LONG_AGO = '2027-01-01T12:00:00.000Z';
export const RABBI = { id: randomUUID(), name: 'Rabbi A. Lev', photoUrl: 'https://keva.test/lev' };

export function clipNamed(title, fields) {
  return {
    id: randomUUID(),
    title,
    topics: ['Habits'],
    durationSec: CLIP_SEC,
    hasTranscript: false,
    rabbi: RABBI,
    videoUrl: `https://keva.test/${title}.mp4`,
    thumbnailUrl: `https://keva.test/${title}.jpg`,
    ...fields,
  };
}

export function numberedClips(count) {
  return Array.from({ length: count }, (_, place) => clipNamed(`clip${place}`));
}

export function watchEvent(watchedSec, fields) {
  return {
    id: randomUUID(),
    clipId: randomUUID(),
    watchedSec,
    completed: false,
    skipped: false,
    localDate: MONDAY,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

export function goalOf(dailyGoalMinutes) {
  return { dailyGoalMinutes, localDate: '2027-01-01', changedAt: LONG_AGO };
}

export function dayOf(localDate, watchedSec, clipsCompleted = 0) {
  return { localDate, watchedSec, clipsCompleted };
}

/** A cue whose words follow one another, each `wordMs` long. */
export function cueSaying(text, startMs, wordMs = 300) {
  const words = text.split(' ').map((w, place) => ({
    w,
    startMs: startMs + place * wordMs,
    endMs: startMs + (place + 1) * wordMs,
  }));
  return { index: startMs, startMs, endMs: words.at(-1).endMs, text, words };
}

export function saveOf({ id, title, rabbi, durationSec }, fields) {
  const clip = { title, rabbiName: rabbi.name, durationSec };
  return { clipId: id, savedAt: LONG_AGO, offlineRequested: false, clip, ...fields };
}

export function collectionOf(name, clips = []) {
  const times = { createdAt: LONG_AGO, updatedAt: LONG_AGO, reorderedAt: LONG_AGO };
  return { id: randomUUID(), name, clipIds: clips.map(({ id }) => id), ...times };
}
