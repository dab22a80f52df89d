import type { Clip } from '@keva/core';

/** The point at which a feed last went offline, came back or began a new edition. */
export interface Splice {
  isFromCache: boolean;
  edition: string;
  /** The clips up to the one that was on screen. They stay, so that it plays on undisturbed. */
  passed: Clip[];
  /** The clips that were on the phone at that point. */
  cached: Clip[];
}

/** What was passed, and then the cached clips or the live ones. */
export function clipsAround({ isFromCache, passed, cached }: Splice, live: Clip[]): Clip[] {
  const lastId = passed.at(-1)?.id;
  if (isFromCache) return [...passed, ...cached.filter(({ id }) => id !== lastId)];

  // By identity and not by id, since a feed that has run out of unseen clips repeats them.
  const shown = new Set(passed);
  const coming = live.filter((clip) => !shown.has(clip));
  return [...passed, ...(coming[0]?.id === lastId ? coming.slice(1) : coming)];
}
