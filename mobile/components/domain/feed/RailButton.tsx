import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text, TIGHT_FONT_SCALE } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { palettes } from '@/lib/theme';

export const RAIL_ICON_SIZE = 30;

interface Props extends Omit<TouchableProps, 'style'> {
  icon: Icon;
  /** The word under the icon, where it is not the label. */
  text?: string;
  isLit?: boolean;
}

/** Its children, if it has any, take the icon's place. */
export function RailButton({ icon: Glyph, text, isLit, children, ...rest }: Props): ReactNode {
  const { ring, white } = palettes.dark;
  return (
    <Touchable style={styles.button} {...rest}>
      {children ?? <Glyph size={RAIL_ICON_SIZE} color={isLit ? ring : white} />}
      <Text variant="smallLabel" color="white" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {text ?? rest.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', minWidth: 62 },
});
