import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/EmptyState';
import { TapSurface, type Point } from '@/components/ui/TapSurface';
import { useAccount, useLearner } from '@/lib/account';
import { haptics } from '@/lib/haptics';
import type { ClipPlayer } from '@/lib/playback/ClipPlayer';
import { usePlayerState } from '@/lib/playback/usePlayerState';
import { useShowing, type PagerClip } from '@/lib/playback/useShowing';
import { findSave, saveClip } from '@/lib/store/saves';
import { ClipOverlay } from './ClipOverlay';
import { ClipPicture } from './ClipPicture';
import { Heart } from './Heart';
import { PlaybackNotice } from './PlaybackNotice';
import { useFadingControls } from './useFadingControls';

interface Props {
  clip: PagerClip;
  isLast: boolean;
  height: number;
  /** Only the current page and its two neighbours have one. */
  player: ClipPlayer | undefined;
  isCurrent: boolean;
  canPlay: boolean;
}

export const ClipPage = memo(function ClipPage(props: Props): ReactNode {
  const isWithdrawn = useLearner((state) => findSave(state, props.clip.id)?.clip === null);
  if (!isWithdrawn) return <PlayablePage {...props} />;

  return (
    <View aria-hidden={!props.isCurrent} style={{ height: props.height }}>
      <EmptyState icon={IconVideoOff} title="No longer available" />
    </View>
  );
});

function PlayablePage(props: Props): ReactNode {
  const { clip, isLast, height, player, isCurrent, canPlay } = props;
  const { showing, isPaused } = useShowing(clip, player, { isCurrent, canPlay });
  const phase = usePlayerState(player, (state) => state.phase);
  const isResting = phase === 'ended' || phase === 'failed';
  const controls = useFadingControls(isCurrent && canPlay && !isPaused && !isResting);
  const { store } = useAccount();
  const [heart, setHeart] = useState({ count: 0, x: 0, y: 0 });

  function tap(): void {
    if (!controls.areShown) controls.wake();
    else if (!isResting) showing.togglePause();
  }

  function doubleTap({ x, y }: Point): void {
    if (!saveClip(store, clip)) return;
    haptics.saved();
    setHeart(({ count }) => ({ count: count + 1, x, y }));
    controls.wake();
  }

  return (
    <View
      aria-hidden={!isCurrent}
      testID={isCurrent ? 'current-clip' : undefined}
      style={[styles.page, { height }]}
    >
      <ClipPicture clip={clip} player={player} />
      <TapSurface onTap={tap} onDoubleTap={doubleTap} />
      <ClipOverlay
        clip={clip}
        player={isCurrent ? player : undefined}
        showing={showing}
        controls={controls}
      />
      {isCurrent && (
        <PlaybackNotice phase={phase} isPaused={isPaused} isLast={isLast} showing={showing} />
      )}
      {heart.count > 0 && <Heart key={heart.count} x={heart.x} y={heart.y} />}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { overflow: 'hidden' },
});
