import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import IconPlayerPauseFilled from '@tabler/icons-react-native/IconPlayerPauseFilled';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { RoundButton } from '@/components/ui/RoundButton';
import { useDeck } from '@/lib/playback/Deck';
import type { Showing } from '@/lib/playback/Showing';
import { space } from '@/lib/theme';

interface Props {
  index: number;
  count: number;
  onGoTo: (index: number) => void;
}

/**
 * A screen reader takes the swipe and the tap for itself, so they are offered as buttons. These stand
 * outside the pages, so that its focus stays on Next from clip to clip.
 */
export function ReaderControls({ index, count, onGoTo }: Props): ReactNode {
  const { showing } = useStore(useDeck().onScreen);
  return (
    <View style={styles.controls}>
      <RoundButton
        label="Previous clip"
        icon={IconChevronUp}
        disabled={index === 0}
        onPress={() => onGoTo(index - 1)}
      />
      {showing && <PauseButton showing={showing} />}
      <RoundButton
        label="Next clip"
        icon={IconChevronDown}
        disabled={index === count - 1}
        onPress={() => onGoTo(index + 1)}
      />
    </View>
  );
}

function PauseButton({ showing }: { showing: Showing }): ReactNode {
  const isPaused = useStore(showing.isPaused);
  return (
    <RoundButton
      label={isPaused ? 'Play' : 'Pause'}
      icon={isPaused ? IconPlayerPlayFilled : IconPlayerPauseFilled}
      onPress={() => showing.togglePause()}
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', gap: space.lg, padding: space.xs },
});
