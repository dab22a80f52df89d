import type { Cue, Lesson, Pin, Voice } from '../types';
import { BYTES_PER_MS } from './flite';
import { spanOf, speakLine, type SpokenLine } from './speakLine';

const LEAD_IN_MS = 200;
const USUAL_GAP_MS = 600;
const SHORTEST_SEC = 45;
const LONGEST_SEC = 60;

export interface Narration {
  samples: Buffer;
  durationSec: number;
  cues: Cue[];
}

/** Speaks the lesson line by line, with an even gap, and pads it to a whole second. */
export function narrate(lesson: Lesson, voice: Voice): Narration {
  const lines = lesson.lines.map((text) => speakLine(text, voice));
  const gapMs = lesson.pin ? gapThatMeets(lesson.pin, lines) : USUAL_GAP_MS;
  const durationSec = Math.ceil(offsetAfter(lines, gapMs) / 1000);
  if (durationSec < SHORTEST_SEC || durationSec > LONGEST_SEC) {
    throw new Error(`"${lesson.title}" runs ${durationSec} s, not ${SHORTEST_SEC}–${LONGEST_SEC}.`);
  }

  const samples = Buffer.alloc(durationSec * 1000 * BYTES_PER_MS);
  const cues: Cue[] = [];
  for (const [index, line] of lines.entries()) {
    const offsetMs = offsetAfter(lines.slice(0, index), gapMs);
    line.samples.copy(samples, offsetMs * BYTES_PER_MS);
    cues.push(toCue(line, index, offsetMs));
  }
  return { samples, durationSec, cues };
}

function offsetAfter(lines: SpokenLine[], gapMs: number): number {
  return Math.round(lines.reduce((total, line) => total + line.lengthMs + gapMs, LEAD_IN_MS));
}

function gapThatMeets(pin: Pin, lines: SpokenLine[]): number {
  const pinned = lines[pin.line];
  if (!pinned || pin.line === 0) throw new Error(`Line ${pin.line} cannot be pinned.`);
  const earlier = lines.slice(0, pin.line);
  const spareMs = pin.startMs - offsetAfter(earlier, 0) - spanOf(pinned.words).startMs;
  if (spareMs < 0) throw new Error(`The lines before "${pinned.text}" run ${-spareMs} ms over.`);
  return spareMs / earlier.length;
}

function toCue(line: SpokenLine, index: number, offsetMs: number): Cue {
  const words = line.words.map(({ w, startMs, endMs }) => ({
    w,
    startMs: startMs + offsetMs,
    endMs: endMs + offsetMs,
  }));
  return { index, ...spanOf(words), text: line.text, words };
}
