import { shmitaThisWeek, type Progress } from '@keva/core';
import IconFlameFilled from '@tabler/icons-react-native/IconFlameFilled';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { StatTile } from '@/components/ui/StatTile';
import { nameDate } from '@/lib/seder/calendar';
import { useToday } from '@/lib/store/progress';
import { space } from '@/lib/theme';
import { StreakRulesSheet } from './StreakRulesSheet';

export function StreakTiles({ progress }: { progress: Progress }): ReactNode {
  const shmita = shmitaThisWeek(progress, useToday());
  const [isExplaining, setIsExplaining] = useState(false);

  return (
    <View style={styles.tiles}>
      <StatTile
        gold
        icon={IconFlameFilled}
        value={`${progress.streak.current}`}
        caption="Day streak"
      />
      <StatTile value={`${progress.streak.longest}`} caption="Longest" />
      <StatTile
        value={shmita ? 'Used' : 'Unused'}
        caption={shmita ? `Shmita · ${nameDate(shmita.localDate, 'shortWeekday')}` : 'Shmita'}
        action={{ label: 'How the streak works', onPress: () => setIsExplaining(true) }}
      />
      {isExplaining && <StreakRulesSheet onClose={() => setIsExplaining(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.sm },
});
