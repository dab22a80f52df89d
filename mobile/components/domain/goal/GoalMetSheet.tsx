import IconFlameFilled from '@tabler/icons-react-native/IconFlameFilled';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WeekMarks } from '@/components/domain/seder/WeekMarks';
import { Button } from '@/components/ui/Button';
import { Ring } from '@/components/ui/Ring';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { countOf } from '@/lib/format';
import { useProgress, useTodayStanding } from '@/lib/store/progress';
import { space, useColors } from '@/lib/theme';
import { useOpenTab } from '@/navigation/routes';

const TITLE = 'Today’s seder is done';

export function GoalMetSheet({ onClose }: { onClose: () => void }): ReactNode {
  const colors = useColors();
  const openTab = useOpenTab();
  const { goal, localDate } = useTodayStanding();
  const { current } = useProgress().streak;
  const learned = goal === null ? 'A whole lesson' : countOf(goal, 'minute');

  function openSeder(): void {
    openTab('Seder');
    onClose();
  }

  const header = (
    <View style={styles.header}>
      <Ring fraction={1} size={120} thickness={9} sweepsIn>
        <IconFlameFilled size={28} color={colors.ring} />
        <Text aria-hidden variant="figure" allowFontScaling={false}>
          {current}
        </Text>
      </Ring>
      <Text role="heading" variant="title" centered>
        {TITLE}
      </Text>
    </View>
  );

  return (
    <Sheet title={TITLE} header={header} onClose={onClose}>
      <Text variant="note" color="muted" centered>
        {`${learned} of Torah. Your streak is ${countOf(current, 'day')}.`}
      </Text>
      <WeekMarks date={localDate} />
      <Button label="Keep learning" onPress={onClose} />
      <Button kind="secondary" label="See my Seder" onPress={openSeder} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: space.md },
});
