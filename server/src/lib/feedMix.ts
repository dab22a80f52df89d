const SHARES = ['affinity', 'followed', 'random'] as const;
export type Share = (typeof SHARES)[number];

/** One page: 70% top affinity, 20% followed rabbis and 10% random, spread through it. */
const PAGE_SLOTS: Share[] = [
  'affinity',
  'affinity',
  'followed',
  'affinity',
  'affinity',
  'random',
  'affinity',
  'followed',
  'affinity',
  'affinity',
];

export const FEED_PAGE_SIZE = PAGE_SLOTS.length;

/** A clip that may be shown, and the share that it was drawn for. */
export type Candidate = {
  clipId: string;
  share: Share;
  /** Its rank within its share: the highest goes first. */
  score: number;
  /** When it was last watched, in milliseconds since 1970, or 0 if it never was. */
  lastWatchedMs: number;
};

/** Fills each slot from its own share. When a share runs out, the others fill it. */
export function mixPage(candidates: Candidate[]): string[] {
  let remaining = candidates.toSorted(byPreference);
  const page: Candidate[] = [];

  for (const slot of PAGE_SLOTS) {
    const pick = remaining.find((candidate) => candidate.share === slot) ?? remaining[0];
    if (!pick) break;
    page.push(pick);
    remaining = remaining.filter((candidate) => candidate.clipId !== pick.clipId);
  }

  // Clips that were watched long ago wait until the page's unseen ones have been shown.
  return page.toSorted((a, b) => a.lastWatchedMs - b.lastWatchedMs).map(({ clipId }) => clipId);
}

function byPreference(a: Candidate, b: Candidate): number {
  const unseenThenOldest = a.lastWatchedMs - b.lastWatchedMs;
  const largestShare = SHARES.indexOf(a.share) - SHARES.indexOf(b.share);
  return unseenThenOldest || largestShare || b.score - a.score;
}
