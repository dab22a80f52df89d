import type { Clip } from '@keva/core';
import { LinearGradient } from 'expo-linear-gradient';
import { VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Poster } from '@/components/domain/clips/Poster';
import type { ClipPlayer } from '@/lib/playback/ClipPlayer';
import { usePlayerState } from '@/lib/playback/usePlayerState';

/** Darkens the top and the bottom, so that white controls can be read over any video. */
const SCRIM = {
  colors: ['rgba(0,0,0,0.7)', 'rgba(0,0,0,0)', 'rgba(0,0,0,0)', 'rgba(0,0,0,0.9)'],
  locations: [0, 0.24, 0.46, 1],
} as const;

export function ClipPicture({ clip, player }: { clip: Clip; player?: ClipPlayer }): ReactNode {
  // A reused player shows its last clip until the new one is in, so the poster stands in till then.
  const isInPlayer = usePlayerState(player, (state) => state.loadedClipId === clip.id);

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.picture]}>
      <Poster clipId={clip.id} url={clip.thumbnailUrl} />
      {player && (
        <VideoView
          player={player.video}
          contentFit="cover"
          nativeControls={false}
          allowsVideoFrameAnalysis={false}
          // On Android, neighbouring views of the default kind draw over one another.
          surfaceType="textureView"
          useExoShutter={false}
          style={[styles.video, !isInPlayer && styles.hidden]}
        />
      )}
      <LinearGradient {...SCRIM} style={StyleSheet.absoluteFill} />
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  video: { position: 'absolute', width: '100%', height: '100%' },
  hidden: { opacity: 0 },
});
