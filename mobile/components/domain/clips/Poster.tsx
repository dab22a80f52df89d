import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useClipOnPhone } from '@/lib/downloads/hooks';

/** A clip's still picture, filling its parent. */
export function Poster({ clipId, url }: { clipId: string; url: string | undefined }): ReactNode {
  const uri = useClipOnPhone(clipId)?.thumbnailUrl ?? url;
  if (!uri) return null;

  // Cached by clip, because its signed URL changes from hour to hour.
  const source = { uri, cacheKey: clipId };
  return <Image source={source} alt="" recyclingKey={clipId} style={StyleSheet.absoluteFill} />;
}
