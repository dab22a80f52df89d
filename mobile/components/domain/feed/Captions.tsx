import type { Clip, Cue } from '@keva/core';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TIGHT_FONT_SCALE } from '@/components/ui/Text';
import type { Speech } from '@/lib/captions/speech';
import { useSpeech } from '@/lib/captions/useSpeech';
import { directionOf } from '@/lib/direction';
import { useLiveText } from '@/lib/hooks/useLiveText';
import type { ClipPlayer } from '@/lib/playback/ClipPlayer';
import { useTranscript } from '@/lib/queries/clips';
import { palettes, radius, space } from '@/lib/theme';

/** Pages off screen have no player, and only fetch their cues to have them ready. */
export function Captions({ clip, player }: { clip: Clip; player?: ClipPlayer }): ReactNode {
  const { data: cues, isError } = useTranscript(clip);
  if (!player) return null;
  if (cues) return <CaptionStrip player={player} cues={cues} />;
  if (!isError) return null;

  return (
    <View style={styles.strip}>
      <Text variant="small" color="white">
        The captions didn’t load.
      </Text>
    </View>
  );
}

function CaptionStrip({ player, cues }: { player: ClipPlayer; cues: Cue[] }): ReactNode {
  const { cue, ...spoken } = useSpeech(player, cues);
  const live = useLiveText(cue?.text);

  return (
    <View style={styles.untouchable}>
      {cue && <TwoLines cue={cue} {...spoken} />}
      {/* Apart from the words, so that a screen reader hears each cue once and not at every word. */}
      <View
        accessible={cue !== undefined}
        role="status"
        aria-label={cue?.text}
        {...live}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

const CAPTION = {
  variant: 'caption',
  color: 'white',
  maxFontSizeMultiplier: TIGHT_FONT_SCALE,
  // Android's default balances a paragraph, so the start of a cue would not wrap as the whole does.
  textBreakStrategy: 'simple',
} as const;

/** A two-line window on the cue. Unseen copies measure the window and how far down the speech is. */
function TwoLines({ cue, wordIndex, isMidWord }: Speech & { cue: Cue }): ReactNode {
  const [windowHeight, setWindowHeight] = useState(0);
  const [spokenHeight, setSpokenHeight] = useState(0);
  const top = Math.min(windowHeight - spokenHeight, 0);

  const words = cue.words.length > 0 ? cue.words.map(({ w }) => w) : [cue.text];
  const direction = directionOf(cue.text);

  return (
    <View aria-hidden style={styles.strip}>
      <View testID="caption-window" style={styles.window}>
        <Text
          {...CAPTION}
          numberOfLines={2}
          onLayout={({ nativeEvent }) => setWindowHeight(nativeEvent.layout.height)}
          style={[direction, styles.unseen]}
        >
          {words.join(' ')}
        </Text>
        <Text
          {...CAPTION}
          onLayout={({ nativeEvent }) => setSpokenHeight(nativeEvent.layout.height)}
          style={[direction, styles.layer, styles.unseen]}
        >
          {words.slice(0, wordIndex + 1).join(' ')}
        </Text>
        <Text {...CAPTION} style={[direction, styles.layer, { top }]}>
          {words.map((word, index) => {
            const isSpoken = isMidWord && index === wordIndex;
            return isSpoken ? (
              <Text
                key={index}
                testID="spoken-word"
                {...CAPTION}
                color="brightGold"
              >{`${word} `}</Text>
            ) : (
              `${word} `
            );
          })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  untouchable: { pointerEvents: 'none' },
  strip: {
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: palettes.dark.smoke,
  },
  window: { overflow: 'hidden' },
  layer: { position: 'absolute', left: 0, right: 0 },
  unseen: { opacity: 0 },
});
