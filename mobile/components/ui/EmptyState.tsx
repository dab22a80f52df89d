import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, useColors } from '@/lib/theme';
import { Button } from './Button';
import { Text } from './Text';

interface Props {
  icon: Icon;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function EmptyState({ icon: Glyph, title, detail, action }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Glyph size={44} color={colors.gold} />
      </View>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="note" color="muted" centered>
          {detail}
        </Text>
      )}
      {action && <Button kind="secondary" style={styles.action} {...action} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.xxl,
    paddingVertical: space.lg,
  },
  disc: { padding: 28, borderRadius: radius.round, backgroundColor: colors.goldTint },
  action: { paddingHorizontal: space.xl },
}));
