import type { Clip } from '@keva/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useFollowToggle } from '@/components/domain/rabbis/useFollowToggle';
import { Avatar } from '@/components/ui/Avatar';
import { PillButton } from '@/components/ui/PillButton';
import { Text, TIGHT_FONT_SCALE } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { space } from '@/lib/theme';
import { Fading } from './Fading';
import type { FadingControls } from './useFadingControls';

/** On a narrower screen, the name needs the photo's room. */
const WIDTH_FOR_PHOTO = 360;

export function ClipDetails({
  clip,
  controls,
}: {
  clip: Clip;
  controls: FadingControls;
}): ReactNode {
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const { rabbi } = clip;
  const follow = useFollowToggle(rabbi.id);

  return (
    <>
      <View style={styles.teacher}>
        <Touchable
          label={`${rabbi.name}. Open profile`}
          onPress={() => navigation.navigate('Rabbi', { rabbi })}
          style={styles.rabbi}
        >
          {width >= WIDTH_FOR_PHOTO && <Avatar uri={rabbi.photoUrl} size={36} />}
          <Text
            variant="strong"
            color="white"
            numberOfLines={3}
            maxFontSizeMultiplier={TIGHT_FONT_SCALE}
            style={styles.name}
          >
            {rabbi.name}
          </Text>
        </Touchable>
        <Fading controls={controls}>
          <PillButton
            tone="glass"
            icon={follow.icon}
            text={follow.text}
            label={`${follow.text} ${rabbi.name}`}
            onPress={follow.toggle}
          />
        </Fading>
      </View>
      <Fading controls={controls}>
        <Text role="heading" variant="heading" color="white" numberOfLines={2}>
          {clip.title}
        </Text>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.topics}
        >
          {[...new Set(clip.topics)].map((topic) => (
            <PillButton
              key={topic}
              tone="glass"
              text={topic}
              label={`More on ${topic}`}
              onPress={() => navigation.dispatch(StackActions.push('Topic', { topic }))}
            />
          ))}
        </ScrollView>
      </Fading>
    </>
  );
}

const styles = StyleSheet.create({
  teacher: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.xs,
    pointerEvents: 'box-none',
  },
  rabbi: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: space.sm },
  name: { flexShrink: 1 },
  topics: { gap: space.sm },
});
