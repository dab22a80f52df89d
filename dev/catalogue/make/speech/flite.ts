import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { withScratchFolder } from '../scratch';
import type { Voice } from '../types';

/** Both voices give 16-bit mono samples at this rate. */
export const SAMPLE_RATE = 16_000;
export const BYTES_PER_MS = (SAMPLE_RATE * 2) / 1000;

const WAV_HEADER_BYTES = 44;
const PAUSE = 'pau';
const LEXICON = join(import.meta.dirname, 'pronunciations.lex');

export interface Phoneme {
  name: string;
  startMs: number;
  endMs: number;
}

export interface Speech {
  samples: Buffer;
  phonemes: Phoneme[];
}

export function synthesize(text: string, voice: Voice): Speech {
  return withScratchFolder((folder) => {
    const wavFile = join(folder, 'speech.wav');
    const phonemes = flite([
      ['-voice', voice.name],
      ['--setf', `int_f0_target_mean=${voice.pitchHz}`],
      ['--setf', `duration_stretch=${voice.stretch}`],
      ['-t', text],
      ['-o', wavFile],
    ]);
    return { samples: readFileSync(wavFile).subarray(WAV_HEADER_BYTES), phonemes };
  });
}

const phonemeCounts = new Map<string, number>();

export function countPhonemes(text: string): number {
  const count = phonemeCounts.get(text) ?? flite([['-t', text, '-o', 'none']]).length;
  phonemeCounts.set(text, count);
  return count;
}

function flite(options: string[][]): Phoneme[] {
  const args = ['-add_lex', LEXICON, '-psdur', ...options.flat()];
  return parsePhonemes(execFileSync('flite', args, { encoding: 'utf8' }));
}

/** Reads "pau:0.136 sh:0.298 ...", where each number is the second at which that sound ends. */
function parsePhonemes(output: string): Phoneme[] {
  const phonemes: Phoneme[] = [];
  let startMs = 0;
  for (const segment of output.trim().split(/\s+/)) {
    const [name, endSec] = segment.split(':');
    if (!name || !endSec) throw new Error(`Unexpected output from flite: ${output}`);
    const endMs = Math.round(Number(endSec) * 1000);
    if (name !== PAUSE) phonemes.push({ name, startMs, endMs });
    startMs = endMs;
  }
  return phonemes;
}
