import type { Cue } from '@keva/core';
import type { StoreApi } from 'zustand';
import type { PlayerState } from '@/lib/playback/ClipPlayer';
import { nextChangeAfter, speechAt, type Speech } from './speech';

/** How far captions may run on past the player's last report. A stall stops the reports. */
const COAST_MS = 400;
/** A report takes a moment to arrive. One that is only this far behind is not a seek. */
const REPORT_LAG_MS = 150;

/**
 * Shows each word as it is spoken. The player reports only four times a second, so one timer carries
 * the captions from word to word in between. Returns its stop.
 */
export function followSpeech(
  player: StoreApi<PlayerState>,
  cues: Cue[],
  show: (speech: Speech) => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let shownMs = 0;

  function onReport({ positionSec, isPlaying, phase }: PlayerState): void {
    const reportedMs = Math.round(positionSec * 1000);
    const reportedAt = performance.now();
    const isMoving = isPlaying && phase === 'ready';

    function stepTo(positionMs: number): void {
      shownMs = positionMs;
      show(speechAt(cues, positionMs));
      const nextMs = nextChangeAfter(cues, positionMs);
      if (!isMoving || nextMs - reportedMs > COAST_MS) return;
      const playerMs = reportedMs + (performance.now() - reportedAt);
      timer = setTimeout(() => stepTo(nextMs), nextMs - playerMs);
    }

    const isLateReport = isMoving && reportedMs < shownMs && shownMs - reportedMs < REPORT_LAG_MS;
    clearTimeout(timer);
    stepTo(isLateReport ? shownMs : reportedMs);
  }

  onReport(player.getState());
  const unsubscribe = player.subscribe(onReport);
  return () => {
    clearTimeout(timer);
    unsubscribe();
  };
}
