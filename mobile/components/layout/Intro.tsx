import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { space } from '@/lib/theme';

/** A screen's title, and the sentence under it. */
export function Intro({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.intro}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text variant="note" color="muted">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.sm, paddingTop: space.md, paddingBottom: space.xs },
});
