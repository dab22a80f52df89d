import type { Cue } from '@keva/core';
import { useRef, type ReactNode } from 'react';
import { ScrollView, type LayoutChangeEvent } from 'react-native';
import { LIST_PADDING } from '@/components/layout/Screen';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { lineAt } from '@/lib/captions/speech';
import { directionOf } from '@/lib/direction';
import { clockTime } from '@/lib/format';
import { radius, space, themedStyles } from '@/lib/theme';

/** Leaves the line or two before the current one in view. */
const ROOM_ABOVE_CURRENT = 120;

interface Props {
  cues: Cue[];
  positionMs: number;
  onChoose: (cue: Cue) => void;
}

/** A transcript, scrolled to the line that its clip is at. */
export function TranscriptLines({ cues, positionMs, onChoose }: Props): ReactNode {
  const list = useRef<ScrollView>(null);
  const current = lineAt(cues, positionMs);

  function bringIntoView({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    list.current?.scrollTo({ y: Math.max(layout.y - ROOM_ABOVE_CURRENT, 0), animated: false });
  }

  return (
    <ScrollView ref={list} contentContainerStyle={LIST_PADDING}>
      {cues.map((cue) => (
        <TranscriptLine
          key={cue.index}
          cue={cue}
          isCurrent={cue === current}
          onLayout={cue === current ? bringIntoView : undefined}
          onPress={() => onChoose(cue)}
        />
      ))}
    </ScrollView>
  );
}

interface LineProps {
  cue: Cue;
  isCurrent: boolean;
  onPress: () => void;
  onLayout?: (event: LayoutChangeEvent) => void;
}

export function TranscriptLine({ cue, isCurrent, ...events }: LineProps): ReactNode {
  const styles = useStyles();
  const time = clockTime(cue.startMs / 1000);
  return (
    <Touchable
      label={`${time} ${cue.text}`}
      aria-selected={isCurrent}
      style={[styles.line, isCurrent && styles.current]}
      {...events}
    >
      <Text
        variant={isCurrent ? 'smallStrong' : 'small'}
        color={isCurrent ? 'goldInk' : 'muted'}
        style={styles.time}
      >
        {time}
      </Text>
      <Text variant={isCurrent ? 'strong' : 'body'} style={[styles.text, directionOf(cue.text)]}>
        {cue.text}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.goldTint },
  time: { minWidth: 34 },
  text: { flex: 1 },
}));
