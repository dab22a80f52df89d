import type { Save } from '@keva/core';
import { useNavigation } from '@react-navigation/native';
import { useAccount } from '@/lib/account';
import { useIsOnline } from '@/lib/connection';
import { showToast } from '@/lib/store/toasts';

/** Returns the function that plays a list of saves: all that can play now, or from one of them on. */
export function usePlaySaves(title: string, saves: Save[]): (from?: Save) => void {
  const navigation = useNavigation();
  const { cache } = useAccount();
  const isOnline = useIsOnline();

  return (from) => {
    const cachedIds = new Set(cache.all().map(({ clipId }) => clipId));
    const canPlay = ({ clip, clipId }: Save): boolean =>
      clip !== null && (isOnline || cachedIds.has(clipId));
    const playable = saves.slice(from ? saves.indexOf(from) : 0).filter(canPlay);

    if (from && !canPlay(from)) showToast('This clip isn’t downloaded, so it needs a connection.');
    else if (playable.length === 0) showToast('None of these clips can play right now.');
    else
      navigation.navigate('SavedClips', { title, clipIds: playable.map(({ clipId }) => clipId) });
  };
}
