import { DAILY_GOALS, type DailyGoal } from '@keva/core';
import IconInfinity from '@tabler/icons-react-native/IconInfinity';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Choice } from '@/components/ui/Choice';
import { Ring } from '@/components/ui/Ring';
import { Text, TIGHT_FONT_SCALE } from '@/components/ui/Text';
import { Tick } from '@/components/ui/Tick';
import { nameGoal } from '@/lib/seder/goalWording';
import { space, useColors } from '@/lib/theme';

const HINTS = {
  10: 'A few lessons over coffee',
  20: 'Time to settle in',
  none: 'Finish one clip and the day counts',
};

interface Props {
  chosen: DailyGoal;
  onChoose: (goal: DailyGoal) => void;
}

export function GoalChoices({ chosen, onChoose }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label="Daily goal" style={styles.choices}>
      {DAILY_GOALS.map((goal) => (
        <Choice
          key={nameGoal(goal)}
          role="radio"
          label={`${nameGoal(goal)}. ${HINTS[goal ?? 'none']}`}
          isChosen={goal === chosen}
          onPress={() => onChoose(goal)}
          style={styles.choice}
        >
          <GoalEmblem goal={goal} />
          <View style={styles.words}>
            <Text variant="strong">{nameGoal(goal)}</Text>
            <Text variant="small" color="muted">
              {HINTS[goal ?? 'none']}
            </Text>
          </View>
          <Tick isOn={goal === chosen} />
        </Choice>
      ))}
    </View>
  );
}

function GoalEmblem({ goal }: { goal: DailyGoal }): ReactNode {
  const colors = useColors();
  return (
    <Ring fraction={goal === 10 ? 0.5 : 1} size={52} thickness={5}>
      {goal === null ? (
        <IconInfinity size={26} color={colors.text} />
      ) : (
        <Text variant="strong" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
          {goal}
        </Text>
      )}
    </Ring>
  );
}

const styles = StyleSheet.create({
  choices: { gap: space.md },
  choice: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
  words: { flex: 1 },
});
