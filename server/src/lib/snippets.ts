import type { TranscriptHit } from '@keva/core';

/** A word with its vowel points, and any apostrophe or gershayim inside it. "G-d" is one too. */
const WORD = /((?:[Gg]-(?=[Dd]))?[\p{L}\p{M}\p{N}]+(?:['"`´‘’“”׳״][\p{L}\p{M}\p{N}]+)*)/gu;

export function wordsOf(text: string): string[] {
  return text.match(WORD) ?? [];
}

/** Cuts the text into runs that join up to exactly the original. */
export function snippetOf(text: string, matchedWords: Set<string>): TranscriptHit['snippet'] {
  const runs: TranscriptHit['snippet'] = [];
  for (const piece of text.split(WORD).filter(Boolean)) {
    const isMatch = matchedWords.has(piece);
    const lastRun = runs.at(-1);
    if (lastRun?.isMatch === isMatch) lastRun.text += piece;
    else runs.push({ text: piece, isMatch });
  }
  return runs;
}
