import { createStore, useStore } from 'zustand';
import { EMPTY_PLAYER, type ClipPlayer, type PlayerState } from './ClipPlayer';

const NO_PLAYER = createStore(() => EMPTY_PLAYER);

export function usePlayerState<Slice>(
  player: ClipPlayer | undefined,
  select: (state: PlayerState) => Slice,
): Slice {
  return useStore(player?.store ?? NO_PLAYER, select);
}
