import { SECONDS_PER_MINUTE, wholeMinutes } from '@keva/core';

export function nounFor(count: number, noun: string): string {
  return count === 1 ? noun : `${noun}s`;
}

/** "1 clip", "3 clips". */
export function countOf(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${nounFor(count, noun)}`;
}

/** "0:42". */
export function clockTime(seconds: number): string {
  const spareSeconds = Math.floor(seconds % SECONDS_PER_MINUTE);
  return `${wholeMinutes(seconds)}:${String(spareSeconds).padStart(2, '0')}`;
}

/** "Rabbi A. Lev · 0:58". */
export function withLength(words: string | undefined, durationSec: number): string {
  return [words, clockTime(durationSec)].filter(Boolean).join(' · ');
}
