import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToast } from '@/lib/store/toasts';
import { radius, space, themedStyles, TOUCH_TARGET } from '@/lib/theme';
import { Text } from './Text';

/** Shows the current toast below the top bar, where neither a sheet nor the keyboard reaches. */
export function Toaster(): ReactNode {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + TOUCH_TARGET + space.lg;
  const { message } = useToast();
  if (message === null) return null;

  return (
    <Animated.View role="alert" entering={FadeIn} style={[styles.toast, { top }]}>
      <Text variant="label" color="page" centered>
        {message}
      </Text>
    </Animated.View>
  );
}

const useStyles = themedStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
