import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { haptics } from '@/lib/haptics';
import { TOUCH_TARGET } from '@/lib/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  /** What a screen reader says. Nothing can be tapped without one. */
  label: string;
  onPress: () => void;
  haptic?: keyof typeof haptics | null;
  style?: ViewProps['style'];
  children?: ReactNode;
}

/** The base of everything that can be tapped: large enough for a thumb, felt and seen when pressed. */
export function Touchable({
  label,
  onPress,
  haptic = 'pressed',
  role = 'button',
  style,
  ...rest
}: TouchableProps): ReactNode {
  function press(): void {
    if (haptic) haptics[haptic]();
    onPress();
  }

  return (
    <Pressable
      // VoiceOver has no word for a tab, and would not say that it can be tapped.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      onPress={press}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
