import IconCheck from '@tabler/icons-react-native/IconCheck';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, useColors } from '@/lib/theme';

/** The round mark on something that can be chosen. */
export function Tick({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={[styles.tick, isOn && styles.on]}>
      {isOn && <IconCheck size={14} strokeWidth={3} color={colors.white} />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tick: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.muted,
  },
  on: { backgroundColor: colors.brandFill, borderColor: colors.brandFill },
}));
