import { useEffect, useState } from 'react';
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
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const [wakeCount, setWakeCount] = useState(0);

  useEffect(() => {
    if (!mayFade) return;
    const timer = setTimeout(() => setHasTimedOut(true), FADE_AFTER_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [mayFade, wakeCount]);

  return { areShown: !hasTimedOut, wake: () => setWakeCount((count) => count + 1) };
}
