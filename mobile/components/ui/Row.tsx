import type { Icon } from '@tabler/icons-react-native';
import IconChevronRight from '@tabler/icons-react-native/IconChevronRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors } from '@/lib/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'label' | 'style'> {
  title: string;
  /** A second line, under the title. */
  detail?: string;
  /** What the row is set to, at its end. */
  value?: string;
  icon?: Icon;
  /** Stands in the icon's place. */
  picture?: ReactNode;
  /** It leads to another screen or a sheet. */
  opens?: boolean;
  danger?: boolean;
}

/** A line in a menu or a list. Its children go at its end. */
export function Row(props: Props): ReactNode {
  const { title, detail, value, icon: Glyph, picture, opens, danger, children, ...rest } = props;
  const colors = useColors();
  return (
    <Touchable
      label={[title, detail, value].filter(Boolean).join(', ')}
      style={styles.row}
      {...rest}
    >
      {Glyph && <Glyph size={22} color={danger ? colors.danger : colors.brandInk} />}
      {picture}
      <View style={styles.words}>
        <Text variant={detail ? 'strong' : 'label'} color={danger ? 'danger' : 'text'}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="note" color="muted">
          {value}
        </Text>
      )}
      {children}
      {opens && <IconChevronRight size={18} color={colors.muted} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
