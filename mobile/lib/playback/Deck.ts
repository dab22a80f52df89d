import { useFocusEffect } from '@react-navigation/native';
import { createContext, useCallback, useId } from 'react';
import { createStore, useStore } from 'zustand';
import { useRequiredContext } from '@/lib/hooks/useRequiredContext';
import { ClipPlayer, type ClipSources } from './ClipPlayer';
import type { Showing } from './Showing';

/** Previous, current and next. A phone runs out of decoders and memory with many more. */
const PLAYER_COUNT = 3;

/** Owns the app's only players, and lends them to one pager at a time. */
export class Deck {
  /** The id of the pager that was last in front. */
  readonly borrower = createStore<string | null>(() => null);
  /** That pager's current page, for the screens that open over it. */
  readonly onScreen = createStore<{ showing?: Showing }>(() => ({}));
  private readonly players: ClipPlayer[];

  constructor(sources: ClipSources) {
    this.players = Array.from({ length: PLAYER_COUNT }, () => new ClipPlayer(sources));
  }

  /** A page keeps its player as the pager moves, so the one preloaded is the one that plays. */
  playerFor(pageIndex: number, currentIndex: number): ClipPlayer | undefined {
    const isNear = Math.abs(pageIndex - currentIndex) <= 1;
    return isNear ? this.players[pageIndex % PLAYER_COUNT] : undefined;
  }

  release(): void {
    for (const player of this.players) player.release();
  }
}

export const DeckContext = createContext<Deck | null>(null);

export function useDeck(): Deck {
  return useRequiredContext(DeckContext);
}

/** Takes the deck when this screen is focused, and keeps it until another screen's pager takes it. */
export function useBorrowedDeck(): Deck | undefined {
  const deck = useDeck();
  const pagerId = useId();
  useFocusEffect(useCallback(() => deck.borrower.setState(pagerId), [deck, pagerId]));
  return useStore(deck.borrower) === pagerId ? deck : undefined;
}
