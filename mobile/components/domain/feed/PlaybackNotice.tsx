import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconRotate from '@tabler/icons-react-native/IconRotate';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { PlayerState } from '@/lib/playback/ClipPlayer';
import type { Showing } from '@/lib/playback/Showing';
import { palettes, radius, space } from '@/lib/theme';

const { white, smoke } = palettes.dark;

interface Props {
  phase: PlayerState['phase'];
  isPaused: boolean;
  isLast: boolean;
  showing: Showing;
}

/** Says why the picture is still, in the middle of the screen. */
export function PlaybackNotice(props: Props): ReactNode {
  return (
    <View style={styles.middle}>
      <Reason {...props} />
    </View>
  );
}

function Reason({ phase, isPaused, isLast, showing }: Props): ReactNode {
  if (phase === 'ended' || phase === 'failed') {
    return (
      <View style={styles.panel}>
        {phase === 'ended' ? (
          <Button icon={IconRotate} label="Replay" onPress={() => showing.replay()} />
        ) : (
          <>
            <Text role="alert" variant="strong" color="white" centered>
              This clip didn’t play
            </Text>
            <Button label="Try again" onPress={() => showing.play()} />
          </>
        )}
        <Text variant="note" color="white" centered>
          {isLast ? 'That was the last one here' : 'Swipe up for the next lesson'}
        </Text>
      </View>
    );
  }
  if (!isPaused && phase === 'ready') return null;

  return (
    <View accessible role="img" aria-label={isPaused ? 'Paused' : 'Loading'} style={styles.disc}>
      {isPaused ? (
        <IconPlayerPlayFilled size={36} color={white} />
      ) : (
        <ActivityIndicator size="large" color={white} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '85%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  panel: {
    maxWidth: '54%',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.sheet,
    backgroundColor: smoke,
  },
  disc: {
    padding: space.lg,
    borderRadius: radius.round,
    backgroundColor: smoke,
    pointerEvents: 'none',
  },
});
