import type { Icon } from '@tabler/icons-react-native';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconPlus from '@tabler/icons-react-native/IconPlus';
import { useIsFollowing, useSetFollowing } from '@/lib/store/follows';

interface FollowToggle {
  isFollowing: boolean;
  text: string;
  icon: Icon;
  toggle(): void;
}

export function useFollowToggle(rabbiId: string): FollowToggle {
  const isFollowing = useIsFollowing(rabbiId);
  const setFollowing = useSetFollowing();
  return {
    isFollowing,
    text: isFollowing ? 'Following' : 'Follow',
    icon: isFollowing ? IconCheck : IconPlus,
    toggle: () => setFollowing(rabbiId, !isFollowing),
  };
}
