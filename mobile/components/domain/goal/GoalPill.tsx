import { goalFraction, wholeMinutes } from '@keva/core';
import IconFlameFilled from '@tabler/icons-react-native/IconFlameFilled';
import type { ReactNode } from 'react';
import { Ring } from '@/components/ui/Ring';
import { Text, TIGHT_FONT_SCALE } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { describeStanding } from '@/lib/seder/goalWording';
import { useTodayStanding } from '@/lib/store/progress';
import { radius, space, themedStyles, useColors } from '@/lib/theme';
import { useOpenTab } from '@/navigation/routes';

/** Today's ring, live, over the video. */
export function GoalPill(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const openTab = useOpenTab();
  const today = useTodayStanding();
  const minutes = wholeMinutes(today.watchedSec);

  return (
    <Touchable
      label={`Today: ${describeStanding(today)}. Open Seder`}
      onPress={() => openTab('Seder')}
      style={styles.pill}
    >
      <Ring fraction={goalFraction(today, today.goal)} size={28} thickness={3} track="glass">
        <IconFlameFilled size={14} color={colors.ring} />
      </Ring>
      <Text variant="smallStrong" color="white" maxFontSizeMultiplier={TIGHT_FONT_SCALE}>
        {today.goal === null ? `${minutes} min` : `${minutes}/${today.goal}`}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.glass,
  },
}));
