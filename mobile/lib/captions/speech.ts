import type { Cue } from '@keva/core';

/** A cue stays through the breath before the next one, so that the strip does not blink. */
const CUE_LINGER_MS = 1200;

/** What is being said at one moment. */
export interface Speech {
  cue: Cue | undefined;
  /** The last of the cue's words to have begun, or -1. */
  wordIndex: number;
  isMidWord: boolean;
}

export const SILENCE: Speech = { cue: undefined, wordIndex: -1, isMidWord: false };

/** The line that a transcript is at: the last to have begun, or else the first. */
export function lineAt(cues: Cue[], positionMs: number): Cue | undefined {
  return cues.findLast((cue) => cue.startMs <= positionMs) ?? cues[0];
}

export function speechAt(cues: Cue[], positionMs: number): Speech {
  const cue = lineAt(cues, positionMs);
  if (!cue || positionMs < cue.startMs || positionMs >= cue.endMs + CUE_LINGER_MS) return SILENCE;

  const wordIndex = cue.words.findLastIndex((word) => word.startMs <= positionMs);
  return { cue, wordIndex, isMidWord: positionMs < (cue.words[wordIndex]?.endMs ?? 0) };
}

/** When the next word or cue starts, or the word being said ends. Infinity after the last. */
export function nextChangeAfter(cues: Cue[], positionMs: number): number {
  const words = lineAt(cues, positionMs)?.words ?? [];
  const changes = [
    ...cues.map((cue) => cue.startMs),
    ...words.flatMap((word) => [word.startMs, word.endMs]),
  ];
  return Math.min(...changes.filter((changeMs) => changeMs > positionMs));
}
