import IconChevronDown from '@tabler/icons-react-native/IconChevronDown';
import IconChevronUp from '@tabler/icons-react-native/IconChevronUp';
import IconGripVertical from '@tabler/icons-react-native/IconGripVertical';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RoundButton } from '@/components/ui/RoundButton';
import { useIsScreenReaderOn } from '@/lib/hooks/useIsScreenReaderOn';
import { showToast } from '@/lib/store/toasts';

interface Props {
  title: string;
  index: number;
  count: number;
  onDrag: () => void;
  onMove: (to: number) => void;
}

/** A handle to drag a row by, or buttons where a screen reader takes the drag for itself. */
export function MoveControls({ title, index, count, onDrag, onMove }: Props): ReactNode {
  if (!useIsScreenReaderOn()) {
    return (
      <RoundButton
        bare
        testID="drag-handle"
        label={`Reorder ${title}`}
        icon={IconGripVertical}
        onPressIn={onDrag}
        onPress={() => showToast('Drag up or down to move this clip.')}
      />
    );
  }

  function move(to: number): void {
    onMove(to);
    showToast(`${title} is now ${to + 1} of ${count}.`);
  }

  return (
    <View>
      <RoundButton
        bare
        label={`Move up: ${title}`}
        icon={IconChevronUp}
        disabled={index === 0}
        onPress={() => move(index - 1)}
      />
      <RoundButton
        bare
        label={`Move down: ${title}`}
        icon={IconChevronDown}
        disabled={index === count - 1}
        onPress={() => move(index + 1)}
      />
    </View>
  );
}
