import type { RabbiSummary } from '@keva/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { space } from '@/lib/theme';
import { useFollowToggle } from './useFollowToggle';

export function RabbiIntro({ rabbi, bio }: { rabbi: RabbiSummary; bio?: string }): ReactNode {
  const follow = useFollowToggle(rabbi.id);
  return (
    <View style={styles.intro}>
      <Avatar uri={rabbi.photoUrl} size={112} />
      <Text role="heading" variant="title" centered>
        {rabbi.name}
      </Text>
      {Boolean(bio) && (
        <Text variant="note" color="muted" centered>
          {bio}
        </Text>
      )}
      <Button
        compact
        kind={follow.isFollowing ? 'secondary' : 'primary'}
        icon={follow.icon}
        label={follow.text}
        onPress={follow.toggle}
        style={styles.follow}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: space.sm, paddingHorizontal: space.md },
  follow: { minWidth: 180, marginTop: space.xs },
});
