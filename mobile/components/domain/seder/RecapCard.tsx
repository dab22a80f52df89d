import { useNavigation } from '@react-navigation/native';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import IconSparkles from '@tabler/icons-react-native/IconSparkles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { countOf } from '@/lib/format';
import { nameWeek } from '@/lib/seder/calendar';
import { useRecap } from '@/lib/store/recap';
import { space, useColors } from '@/lib/theme';

/** Leads to last week's recap, if there is one. `aside` takes the place of its arrow. */
export function RecapCard({ aside }: { aside?: ReactNode }): ReactNode {
  const colors = useColors();
  const navigation = useNavigation();
  const recap = useRecap();
  if (!recap) return null;

  const summary = `${countOf(recap.minutes, 'minute')} · ${nameWeek(recap.weekStart)}`;
  return (
    <Card style={styles.card}>
      <Touchable
        label={`Your week in Torah. ${summary}`}
        onPress={() => navigation.navigate('Recap', { recap })}
        style={styles.link}
      >
        <IconSparkles size={26} color={colors.goldInk} />
        <View style={styles.words}>
          <Text variant="strong">Your week in Torah</Text>
          <Text variant="small" color="muted">
            {summary}
          </Text>
        </View>
        {!aside && <IconChevronRight size={20} color={colors.muted} />}
      </Touchable>
      {aside}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', padding: 0 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  words: { flex: 1 },
});
