import type { Clip } from '@keva/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Meter } from '@/components/ui/Meter';
import type { ClipPlayer } from '@/lib/playback/ClipPlayer';
import type { Showing } from '@/lib/playback/Showing';
import { usePlayerState } from '@/lib/playback/usePlayerState';
import { useCaptionsChoice } from '@/lib/store/captions';
import { space } from '@/lib/theme';
import { Captions } from './Captions';
import { ClipActions } from './ClipActions';
import { ClipDetails } from './ClipDetails';
import { Fading } from './Fading';
import type { FadingControls } from './useFadingControls';

interface Props {
  clip: Clip;
  /** Given only while this is the current page. */
  player: ClipPlayer | undefined;
  showing: Showing;
  controls: FadingControls;
}

export function ClipOverlay({ clip, player, showing, controls }: Props): ReactNode {
  const { areCaptionsOn } = useCaptionsChoice();
  return (
    <View style={styles.overlay}>
      <View style={styles.columns}>
        <View style={styles.words}>
          {areCaptionsOn && <Captions clip={clip} player={player} />}
          <ClipDetails clip={clip} controls={controls} />
        </View>
        <Fading controls={controls} style={styles.rail}>
          <ClipActions clip={clip} showing={showing} />
        </Fading>
      </View>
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
  rail: { gap: space.sm, marginRight: -space.sm, marginBottom: space.xs },
  words: { flex: 1, pointerEvents: 'box-none' },
});
