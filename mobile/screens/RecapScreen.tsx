import { wholeMinutes } from '@keva/core';
import IconShare3 from '@tabler/icons-react-native/IconShare3';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WeekMarks } from '@/components/domain/seder/WeekMarks';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { CardRows } from '@/components/ui/CardRow';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { nounFor } from '@/lib/format';
import { nameWeek } from '@/lib/seder/calendar';
import { space } from '@/lib/theme';
import type { ScreenProps } from '@/navigation/routes';

export function RecapScreen({ route, navigation }: ScreenProps<'Recap'>): ReactNode {
  const { recap } = route.params;
  const share = (): void => navigation.navigate('ShareRecap', { recap });

  return (
    <Screen
      header={<TopBar title="Weekly recap" />}
      footer={<Button icon={IconShare3} label="Share my week" onPress={share} />}
    >
      <Banner style={styles.banner}>
        <Text variant="small" color="softWhite">
          {nameWeek(recap.weekStart)}
        </Text>
        <Text variant="giant" color="brightGold">
          {recap.minutes}
        </Text>
        <Text variant="strong" color="white" style={styles.unit}>
          {`${nounFor(recap.minutes, 'minute')} of Torah`}
        </Text>
        <WeekMarks date={recap.weekStart} />
      </Banner>

      <View style={styles.tiles}>
        <StatTile gold value={`${recap.daysLearned}`} caption="Days learned" />
        <StatTile value={`${recap.clipsCompleted}`} caption="Clips finished" />
      </View>

      {recap.topRabbis.length > 0 && (
        <Text role="heading" variant="strong">
          Top rabbis
        </Text>
      )}
      <CardRows>
        {recap.topRabbis.map((rabbi) => (
          <View key={rabbi.id} accessible style={styles.rabbi}>
            <Avatar uri={rabbi.photoUrl} size={40} />
            <Text variant="strong" style={styles.name}>
              {rabbi.name}
            </Text>
            <Text variant="note" color="muted">{`${wholeMinutes(rabbi.watchedSec)} min`}</Text>
          </View>
        ))}
      </CardRows>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', paddingVertical: space.xl },
  unit: { marginBottom: space.lg },
  tiles: { flexDirection: 'row', gap: space.sm },
  rabbi: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  name: { flex: 1 },
});
