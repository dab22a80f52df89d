import { useNavigation } from '@react-navigation/native';
import IconSettings from '@tabler/icons-react-native/IconSettings';
import IconWifiOff from '@tabler/icons-react-native/IconWifiOff';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/lib/connection';

export function TabHeader({ title }: { title: string }): ReactNode {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  return (
    <>
      <View style={styles.bar}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <RoundButton
          label="Settings"
          icon={IconSettings}
          onPress={() => navigation.navigate('Settings')}
        />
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
