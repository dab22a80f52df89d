import { goalFraction, wholeMinutes, type Progress } from '@keva/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChangeGoalSheet } from '@/components/domain/goal/ChangeGoalSheet';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Ring } from '@/components/ui/Ring';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/lib/format';
import { describeStanding, headlineFor, ringFigure } from '@/lib/seder/goalWording';
import { describeStreak } from '@/lib/seder/streakWording';
import { useTodayStanding } from '@/lib/store/progress';
import { space } from '@/lib/theme';

const RING_SHARE_OF_WIDTH = 0.32;

export function TodayBanner({ progress }: { progress: Progress }): ReactNode {
  const today = useTodayStanding();
  const [isChangingGoal, setIsChangingGoal] = useState(false);
  const ringSize = Math.round(useWindowDimensions().width * RING_SHARE_OF_WIDTH);

  return (
    <>
      <Banner style={styles.banner}>
        <View accessible role="img" aria-label={`Today: ${describeStanding(today)}`}>
          <Ring
            fraction={goalFraction(today, today.goal)}
            size={ringSize}
            thickness={10}
            track="glass"
            sweepsIn
          >
            <Text variant="figure" color="white" allowFontScaling={false}>
              {ringFigure(today)}
            </Text>
            <Text variant="small" color="softWhite" allowFontScaling={false}>
              {today.goal === null ? 'of 1 clip' : `of ${today.goal} min`}
            </Text>
          </Ring>
        </View>

        <View style={styles.words}>
          <Text role="heading" variant="heading" color="white">
            {headlineFor(today)}
          </Text>
          {today.goal === null && (
            <Text variant="smallStrong" color="brightGold">
              {`${countOf(wholeMinutes(today.watchedSec), 'minute')} today`}
            </Text>
          )}
          <Text variant="small" color="softWhite">
            {describeStreak(progress, today.localDate)}
          </Text>
          <Button
            compact
            kind="glass"
            label="Change goal"
            onPress={() => setIsChangingGoal(true)}
            style={styles.button}
          />
        </View>
      </Banner>
      {isChangingGoal && <ChangeGoalSheet onClose={() => setIsChangingGoal(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
  words: { flex: 1, gap: space.xs },
  button: { alignSelf: 'flex-start', marginTop: space.xs },
});
