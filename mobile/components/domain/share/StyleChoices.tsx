import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { radius, space, themedStyles } from '@/lib/theme';
import { CARD_STYLES, type CardStyle } from './cardStyles';

export function StyleChoices({
  chosen,
  onChoose,
}: {
  chosen: CardStyle;
  onChoose: (style: CardStyle) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Style" style={styles.choices}>
      {CARD_STYLES.map((style) => (
        <Touchable
          key={style.name}
          role="radio"
          label={style.name}
          aria-checked={style === chosen}
          haptic="chose"
          onPress={() => onChoose(style)}
          style={styles.choice}
        >
          <View style={[styles.rim, style === chosen && styles.chosenRim]}>
            <LinearGradient colors={style.gradient} style={styles.swatch} />
          </View>
          <Text variant={style === chosen ? 'smallStrong' : 'small'} color="muted">
            {style.name}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  choices: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
  choice: { alignItems: 'center', minWidth: 72 },
  rim: { padding: 2, borderRadius: radius.round, borderWidth: 2, borderColor: colors.line },
  chosenRim: { borderColor: colors.brandInk },
  swatch: { width: 44, height: 44, borderRadius: radius.round },
}));
