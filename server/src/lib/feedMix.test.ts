import { expect, it } from 'vitest';
import { mixPage } from './feedMix';

/** Candidates named `affinity0`, `affinity1`…, the lowest number scoring highest. */
function drawn(counts) {
  return Object.entries(counts).flatMap(([share, count]) =>
    Array.from({ length: count }, (_, rank) => ({
      clipId: `${share}${rank}`,
      share,
      score: -rank,
      lastWatchedMs: 0,
    })).reverse(),
  );
}

function sharesOf(page) {
  const count = (share) => page.filter((id) => id.startsWith(share)).length;
  return [count('affinity'), count('followed'), count('random')];
}

it('mixes 70% affinity, 20% followed and 10% random', () => {
  expect(sharesOf(mixPage(drawn({ affinity: 10, followed: 10, random: 10 })))).toEqual([7, 2, 1]);
});

it.each([
  ['affinity', { affinity: 2, followed: 4, random: 10 }, [2, 4, 4]],
  ['followed', { affinity: 10, followed: 0, random: 10 }, [9, 0, 1]],
  ['random', { affinity: 10, followed: 10, random: 0 }, [8, 2, 0]],
])('fills a short %s share from the others', (_share, counts, expected) => {
  expect(sharesOf(mixPage(drawn(counts)))).toEqual(expected);
});

it('takes the highest affinity first', () => {
  expect(mixPage(drawn({ affinity: 3 }))).toEqual(['affinity0', 'affinity1', 'affinity2']);
});

it('shows a clip once when two shares drew it', () => {
  const [candidate] = drawn({ affinity: 1 });

  expect(mixPage([candidate, { ...candidate, share: 'followed' }])).toEqual(['affinity0']);
});
