import type { Clip } from '@keva/core';
import { randomUUID } from 'expo-crypto';
import { useEffect, useLayoutEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useAccount, type Account } from '@/lib/account';
import { deviceDate } from '@/lib/store/deviceDate';
import type { ClipPlayer } from './ClipPlayer';
import { useDeck } from './Deck';
import { Showing } from './Showing';
import { Viewing, type ViewingClock } from './Viewing';

const PHONE_CLOCK: ViewingClock = {
  steadySec: () => performance.now() / 1000,
  now: () => new Date(),
  dateAt: deviceDate,
};

/** A search hit starts partway through. */
export type PagerClip = Clip & { startSec?: number };

/** Plays a page's clip while the page is current, can play, and is not paused. */
export function useShowing(
  clip: PagerClip,
  player: ClipPlayer | undefined,
  { isCurrent, canPlay }: { isCurrent: boolean; canPlay: boolean },
): { showing: Showing; isPaused: boolean } {
  const account = useAccount();
  const deck = useDeck();
  const [showing] = useState(
    () => new Showing(clip, clip.startSec ?? 0, () => startViewing(account, clip)),
  );
  const isPaused = useStore(showing.isPaused);

  useEffect(() => player && showing.borrow(player), [showing, player]);

  // A layout effect, so that a swipe's clip starts without waiting for the screen to be drawn.
  useLayoutEffect(() => {
    if (!isCurrent) showing.swipeAway();
    else if (canPlay && !isPaused) showing.play();
    else showing.hold();
  }, [showing, isCurrent, canPlay, isPaused]);

  useEffect(() => {
    if (isCurrent && player) deck.onScreen.setState({ showing });
  }, [deck, showing, player, isCurrent]);

  return { showing, isPaused };
}

function startViewing({ store, downloader }: Account, clip: Clip): Viewing {
  const { saveDraft, finishDraft } = store.getState();
  return new Viewing(clip, PHONE_CLOCK, {
    newId: randomUUID,
    saveDraft,
    finish(event) {
      finishDraft(event);
      downloader.noteViewing(event);
    },
  });
}
