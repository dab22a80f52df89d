import type { Voice, Word } from '../types';
import { BYTES_PER_MS, countPhonemes, synthesize } from './flite';

/** A recording of one line. Its times count from the start of its own samples. */
export interface SpokenLine {
  text: string;
  samples: Buffer;
  lengthMs: number;
  words: Word[];
}

interface Span {
  startMs: number;
  endMs: number;
}

/** flite times phonemes, not words, so each word takes as many as it has when said alone. */
export function speakLine(text: string, voice: Voice): SpokenLine {
  const { samples, phonemes } = synthesize(respell(text), voice);
  const words: Word[] = [];
  let taken = 0;
  for (const w of text.split(' ')) {
    const count = countPhonemes(respell(w));
    words.push({ w, ...spanOf(phonemes.slice(taken, taken + count)) });
    taken += count;
  }
  if (taken !== phonemes.length) {
    throw new Error(`A word sounds different alone. Add it to pronunciations.lex: ${text}`);
  }
  return { text, samples, lengthMs: Math.ceil(samples.length / BYTES_PER_MS), words };
}

export function spanOf(sounds: Span[]): Span {
  const first = sounds.at(0);
  const last = sounds.at(-1);
  if (!first || !last) throw new Error('A word or a line has no sound.');
  return { startMs: first.startMs, endMs: last.endMs };
}

/** Rewrites what the lexicon cannot hold: Hebrew letters, verses (1:15) and folios (21a). */
function respell(text: string): string {
  return text
    .replaceAll('שַׁבָּת', 'Shabbat')
    .replaceAll(/(\d+):(\d+)/g, '$1, $2')
    .replaceAll(/(\d+)a\b/g, '$1 ay')
    .replaceAll(/(\d+)b\b/g, '$1 bee');
}
