import { useNavigation } from '@react-navigation/native';
import IconChevronLeft from '@tabler/icons-react-native/IconChevronLeft';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { space, TOUCH_TARGET } from '@/lib/theme';

interface Props {
  title?: string;
  /** The back button, unless something else or `null` is given. */
  left?: ReactNode;
  right?: ReactNode;
}

export function TopBar({ title, left = <BackButton />, right }: Props): ReactNode {
  return (
    <View style={styles.bar}>
      <View style={styles.side}>{left}</View>
      {title !== undefined && (
        <Text role="heading" variant="strong" centered numberOfLines={2} style={styles.title}>
          {title}
        </Text>
      )}
      <View style={styles.side}>{right}</View>
    </View>
  );
}

export function BackButton({ onPress, bare }: { onPress?: () => void; bare?: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <RoundButton
      label="Back"
      icon={IconChevronLeft}
      bare={bare}
      onPress={onPress ?? navigation.goBack}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  side: { flexDirection: 'row', gap: space.sm, minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  title: { flex: 1 },
});
