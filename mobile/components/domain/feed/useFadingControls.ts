import { useState } from 'react';
import { useHasLasted } from '@/lib/hooks/useHasLasted';
import { useIsScreenReaderOn } from '@/lib/hooks/useIsScreenReaderOn';

const FADE_AFTER_MS = 4000;

export interface FadingControls {
  areShown: boolean;
  /** Brings the controls back, or keeps them for a while longer. */
  wake(): void;
}

/** The controls fade while a clip plays, and never while a screen reader is on. */
export function useFadingControls(isPlaying: boolean): FadingControls {
  const mayFade = !useIsScreenReaderOn() && isPlaying;
  const [wakeCount, setWakeCount] = useState(0);
  const hasTimedOut = useHasLasted(mayFade, FADE_AFTER_MS, wakeCount);

  return { areShown: !hasTimedOut, wake: () => setWakeCount((count) => count + 1) };
}
