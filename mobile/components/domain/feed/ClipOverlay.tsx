import type { Clip } from '@keva/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Meter } from '@/components/ui/Meter';
import type { ClipPlayer } from '@/lib/playback/ClipPlayer';
import { usePlayerState } from '@/lib/playback/usePlayerState';
import { space } from '@/lib/theme';
import { ClipDetails } from './ClipDetails';
import { Fading } from './Fading';
import type { FadingControls } from './useFadingControls';

interface Props {
  clip: Clip;
  /** Given only while this is the current page. */
  player: ClipPlayer | undefined;
  controls: FadingControls;
  children: ReactNode;
}

export function ClipOverlay({ clip, player, controls, children }: Props): ReactNode {
  return (
    <View style={styles.overlay}>
      <View style={styles.columns}>
        <View style={styles.words}>
          <ClipDetails clip={clip} controls={controls} />
        </View>
      </View>
      {children}
      <Fading controls={controls}>
        <ClipProgress clip={clip} player={player} />
      </Fading>
    </View>
  );
}

function ClipProgress({ clip, player }: Pick<Props, 'clip' | 'player'>): ReactNode {
  const fraction = usePlayerState(player, ({ positionSec }) => positionSec / clip.durationSec);
  return <Meter label="Clip progress" fraction={fraction} height={3} fill="ring" track="glass" />;
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    bottom: space.md,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  columns: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.sm,
    pointerEvents: 'box-none',
  },
  words: { flex: 1, pointerEvents: 'box-none' },
});
