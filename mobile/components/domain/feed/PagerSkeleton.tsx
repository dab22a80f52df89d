import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '@/components/ui/Skeleton';
import { space } from '@/lib/theme';

/** The outline of a clip's details, while the first clips are on their way. */
export function PagerSkeleton(): ReactNode {
  return (
    <View style={styles.page}>
      <Skeleton height={30} widths={['52%', '78%', '60%']} />
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'flex-end', padding: space.lg, paddingBottom: space.xxl },
});
