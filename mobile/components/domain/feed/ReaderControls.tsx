import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import IconPlayerPauseFilled from '@tabler/icons-react-native/IconPlayerPauseFilled';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/ui/RoundButton';
import { useIsScreenReaderOn } from '@/lib/hooks/useIsScreenReaderOn';
import { space } from '@/lib/theme';

interface Props {
  isPaused: boolean;
  onTogglePause: () => void;
  onPrevious?: () => void;
  onNext?: () => void;
}

/** A screen reader takes the swipe and the tap for itself, so they are offered as buttons. */
export function ReaderControls({ isPaused, onTogglePause, onPrevious, onNext }: Props): ReactNode {
  if (!useIsScreenReaderOn()) return null;

  return (
    <View style={styles.controls}>
      {onPrevious && (
        <RoundButton label="Previous clip" icon={IconChevronUp} onPress={onPrevious} />
      )}
      <RoundButton
        label={isPaused ? 'Play' : 'Pause'}
        icon={isPaused ? IconPlayerPlayFilled : IconPlayerPauseFilled}
        onPress={onTogglePause}
      />
      {onNext && <RoundButton label="Next clip" icon={IconChevronDown} onPress={onNext} />}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', justifyContent: 'center', gap: space.lg },
});
