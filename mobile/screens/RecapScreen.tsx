import { wholeMinutes } from '@keva/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WeekMarks } from '@/components/domain/seder/WeekMarks';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Avatar } from '@/components/ui/Avatar';
import { Banner } from '@/components/ui/Banner';
import { CardRow } from '@/components/ui/CardRow';
import { StatTile } from '@/components/ui/StatTile';
import { Text } from '@/components/ui/Text';
import { nameWeek } from '@/lib/seder/calendar';
import { space } from '@/lib/theme';
import type { ScreenProps } from '@/navigation/routes';

export function RecapScreen({ route }: ScreenProps<'Recap'>): ReactNode {
  const { recap } = route.params;

  return (
    <Screen header={<TopBar title="Weekly recap" />}>
      <Banner style={styles.banner}>
        <Text variant="small" color="softWhite">
          {nameWeek(recap.weekStart)}
        </Text>
        <Text variant="giant" color="brightGold">
          {recap.minutes}
        </Text>
        <Text variant="strong" color="white" style={styles.unit}>
          {recap.minutes === 1 ? 'minute of Torah' : 'minutes of Torah'}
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
      <View>
        {recap.topRabbis.map((rabbi, index) => (
          <CardRow key={rabbi.id} index={index} count={recap.topRabbis.length}>
            <View accessible style={styles.rabbi}>
              <Avatar uri={rabbi.photoUrl} size={40} />
              <Text variant="strong" style={styles.name}>
                {rabbi.name}
              </Text>
              <Text variant="note" color="muted">{`${wholeMinutes(rabbi.watchedSec)} min`}</Text>
            </View>
          </CardRow>
        ))}
      </View>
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
