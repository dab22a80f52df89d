import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/lib/connection';

export function TabHeader({ title }: { title: string }): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      <View style={styles.bar}>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </View>
      {!isOnline && (
        <Notice icon={IconWifiOff} text="You’re offline. Your learning still counts." />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
