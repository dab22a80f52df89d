import type { Clip } from '@keva/core';
import IconQuoteFilled from '@tabler/icons-react-native/IconQuoteFilled';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardText, sizeToFit, useCardLook } from './CardFrame';

/** A clip's card. Without a transcript line, the title takes the line's place. */
export function MomentWords({
  clip: { title, rabbi },
  line,
}: {
  clip: Clip;
  line?: string;
}): ReactNode {
  const { style, unit } = useCardLook();

  if (line === undefined) {
    return (
      <>
        <CardText variant="title" size={sizeToFit(title, 60, 11)} ink="ink" text={title} />
        <CardText
          variant="strong"
          size={sizeToFit(rabbi.name, 16, 5)}
          ink="accent"
          text={rabbi.name}
        />
      </>
    );
  }
  return (
    <>
      <View style={styles.quote}>
        <IconQuoteFilled size={9 * unit} color={style.accent} />
      </View>
      <CardText variant="title" size={sizeToFit(line, 56, 8)} ink="ink" text={line} />
      <View>
        <CardText variant="strong" size={sizeToFit(title, 14, 4.5)} ink="accent" text={title} />
        <CardText
          variant="small"
          size={sizeToFit(rabbi.name, 8, 3.7)}
          ink="softInk"
          text={rabbi.name}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  quote: { alignItems: 'center' },
});
