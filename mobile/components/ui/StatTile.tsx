import type { Icon } from '@tabler/icons-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles, useColors } from '@/lib/theme';
import { raised } from './Card';
import { Text, TIGHT_FONT_SCALE } from './Text';
import { Touchable } from './Touchable';

interface Props {
  value: string;
  caption: string;
  icon?: Icon;
  gold?: boolean;
  action?: { label: string; onPress: () => void };
}

export function StatTile({ value, caption, icon: Glyph, gold, action }: Props): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const accent = gold ? colors.gold : colors.brandInk;
  const style = [styles.tile, { borderTopColor: accent }];
  const label = `${caption}: ${value}`;

  const content = (
    <>
      <View style={styles.value}>
        {Glyph && <Glyph size={20} color={accent} />}
        <Text
          variant="heading"
          color={gold ? 'goldInk' : 'brandInk'}
          maxFontSizeMultiplier={TIGHT_FONT_SCALE}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.figure}
        >
          {value}
        </Text>
      </View>
      <Text variant="small" color="muted" centered maxFontSizeMultiplier={1.5}>
        {caption}
      </Text>
    </>
  );

  if (action) {
    return (
      <Touchable label={`${label}. ${action.label}`} onPress={action.onPress} style={style}>
        {content}
      </Touchable>
    );
  }
  return (
    <View accessible role="group" aria-label={label} style={style}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    ...raised(colors),
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderTopWidth: 3,
  },
  figure: { flexShrink: 1 },
  value: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
