import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/lib/theme';
import { Text } from './Text';

/** The quiet line over a list, with one control at its end. */
export function ListCaption({ text, children }: { text: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.line}>
      <Text variant="small" color="muted" style={styles.text}>
        {text}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginTop: -space.xs,
    marginBottom: space.xs,
  },
  text: { flex: 1 },
});
