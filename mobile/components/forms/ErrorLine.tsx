import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLiveText } from '@/lib/hooks/useLiveText';
import { space, useColors } from '@/lib/theme';

export function ErrorLine({ message }: { message: string | undefined }): ReactNode {
  const colors = useColors();
  const live = useLiveText(message);
  if (!message) return null;

  return (
    <View role="alert" {...live} style={styles.line}>
      <IconAlertCircle size={20} color={colors.danger} />
      <Text variant="note" color="danger" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  message: { flex: 1 },
});
