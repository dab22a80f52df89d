import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import IconRotate from '@tabler/icons-react-native/IconRotate';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsScreenReaderOn } from '@/lib/hooks/useIsScreenReaderOn';
import type { PlayerState } from '@/lib/playback/ClipPlayer';
import type { Showing } from '@/lib/playback/Showing';
import { palettes, radius, space } from '@/lib/theme';

const { white, smoke } = palettes.dark;
const FAILURE = 'This clip didn’t play';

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
  if (phase === 'ended') {
    return (
      <Rest spoken="The clip has ended" isLast={isLast}>
        <Button icon={IconRotate} label="Replay" onPress={() => showing.replay()} />
      </Rest>
    );
  }
  if (phase === 'failed') {
    return (
      <Rest spoken={FAILURE} isLast={isLast}>
        <Text variant="strong" color="white" centered>
          {FAILURE}
        </Text>
        <Button label="Try again" onPress={() => showing.play()} />
      </Rest>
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

/** What a clip that has stopped for good offers, and the way on from it. */
function Rest({
  spoken,
  isLast,
  children,
}: {
  spoken: string;
  isLast: boolean;
  children: ReactNode;
}): ReactNode {
  const wayOn = useIsScreenReaderOn()
    ? 'Or go on to the next clip'
    : 'Swipe up for the next lesson';
  useEffect(() => AccessibilityInfo.announceForAccessibility(spoken), [spoken]);

  return (
    <View style={styles.panel}>
      {children}
      <Text variant="note" color="white" centered>
        {isLast ? 'That was the last one here' : wayOn}
      </Text>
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
