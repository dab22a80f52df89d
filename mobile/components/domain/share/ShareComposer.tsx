import IconShare3 from '@tabler/icons-react-native/IconShare3';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ErrorLine } from '@/components/forms/ErrorLine';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Button } from '@/components/ui/Button';
import { useTask } from '@/lib/hooks/useTask';
import { useServices } from '@/lib/services/services';
import { radius, space } from '@/lib/theme';
import { CardFrame } from './CardFrame';
import { CARD_STYLES } from './cardStyles';
import { StyleChoices } from './StyleChoices';

/** A card this wide, for the screen's height, leaves the styles in view under it. */
const WIDTH_PER_HEIGHT = 0.43;

interface Props {
  title: string;
  /** What the card says. */
  words: ReactNode;
  /** More choices, under the styles. */
  children?: ReactNode;
}

/** The screen behind all sharing: it draws a card and hands its image to the share sheet. */
export function ShareComposer({ title, words, children }: Props): ReactNode {
  const { shareSheet } = useServices();
  const card = useRef<View>(null);
  const [style, setStyle] = useState(CARD_STYLES[0]);
  // Android refuses a second share while one is open, and a task runs only one at a time.
  const sharing = useTask();
  const { width, height } = useWindowDimensions();
  const unit = Math.floor(Math.min(width - 2 * space.lg, height * WIDTH_PER_HEIGHT)) / 100;

  const footer = (
    <>
      <ErrorLine
        message={sharing.error ? 'The image couldn’t be shared. Please try again.' : undefined}
      />
      <Button
        icon={IconShare3}
        label="Share image"
        busy={sharing.isRunning}
        onPress={() => sharing.run(() => shareSheet.shareImageOf(card))}
      />
    </>
  );

  return (
    <Screen header={<TopBar title={title} />} footer={footer}>
      <View style={styles.rounded}>
        <CardFrame ref={card} look={{ style, unit }}>
          {words}
        </CardFrame>
      </View>
      <StyleChoices chosen={style} onChoose={setStyle} />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  rounded: { alignSelf: 'center', overflow: 'hidden', borderRadius: radius.card },
});
