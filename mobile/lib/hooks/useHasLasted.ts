import { useEffect, useState } from 'react';

/** Whether the condition has held for this long. A new `restartKey` starts the wait again. */
export function useHasLasted(condition: boolean, durationMs: number, restartKey?: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);

  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), durationMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, durationMs, restartKey]);

  return condition && hasLasted;
}
