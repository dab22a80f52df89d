import IconUser from '@tabler/icons-react-native/IconUser';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, themedStyles, useColors } from '@/lib/theme';

/** A round photo, over a figure that shows while it loads or if it cannot. */
export function Avatar({ uri, size }: { uri: string; size: number }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <IconUser size={size / 2} color={colors.muted} />
      <Image source={uri} alt="" style={StyleSheet.absoluteFill} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.round,
    backgroundColor: colors.inset,
  },
}));
