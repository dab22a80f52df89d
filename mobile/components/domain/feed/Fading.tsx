import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { Touchable } from '@/components/ui/Touchable';
import type { FadingControls } from './useFadingControls';

interface Props extends Pick<ViewProps, 'style' | 'children'> {
  controls: FadingControls;
}

/** Fades with the controls. While it is faded, a tap on it only brings the controls back. */
export function Fading({ controls: { areShown, wake }, style, children }: Props): ReactNode {
  const fade = useAnimatedStyle(() => ({ opacity: withTiming(areShown ? 1 : 0) }));
  return (
    <Animated.View onTouchEnd={areShown ? wake : undefined} style={[style, fade]}>
      {children}
      {!areShown && (
        <Touchable
          label="Show controls"
          haptic={null}
          onPress={wake}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Animated.View>
  );
}
