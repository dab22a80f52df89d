import type { TranscriptHit } from '@keva/core';
import IconPlayerPlayFilled from '@tabler/icons-react-native/IconPlayerPlayFilled';
import type { ReactNode } from 'react';
import { ClipSummary } from '@/components/domain/clips/ClipSummary';
import { raised } from '@/components/ui/Card';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { directionOf } from '@/lib/direction';
import { fonts } from '@/lib/fonts';
import { clockTime } from '@/lib/format';
import { space, themedStyles } from '@/lib/theme';

export function TranscriptHitCard({
  hit,
  onPress,
}: {
  hit: TranscriptHit;
  onPress: () => void;
}): ReactNode {
  const styles = useStyles();
  const { clip, snippet } = hit;
  const line = snippet.map((run) => run.text).join('');
  const time = clockTime(hit.startMs / 1000);

  return (
    <Touchable
      label={`${clip.title}, ${clip.rabbi.name}, from ${time}: ${line}`}
      onPress={onPress}
      style={styles.card}
    >
      <ClipSummary clip={clip} detail={clip.rabbi.name}>
        <Pill tone="brand" icon={IconPlayerPlayFilled} text={time} />
      </ClipSummary>
      <Text variant="note" style={directionOf(line)}>
        {snippet.map(({ text, isMatch }, index) =>
          isMatch ? (
            <Text key={index} variant="note" color="goldInk" style={styles.match}>
              {text}
            </Text>
          ) : (
            text
          ),
        )}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    ...raised(colors),
    marginBottom: space.md,
    padding: space.lg,
    paddingTop: space.xs,
  },
  match: { fontFamily: fonts.bold, backgroundColor: colors.goldTint },
}));
