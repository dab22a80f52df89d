import type { Clip } from '@keva/core';
import IconBadgeCc from '@tabler/icons-react-native/IconBadgeCc';
import IconBook2 from '@tabler/icons-react-native/IconBook2';
import IconUserOff from '@tabler/icons-react-native/IconUserOff';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ClipSummary } from '@/components/domain/clips/ClipSummary';
import { RabbiIntro } from '@/components/domain/rabbis/RabbiIntro';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListStatus } from '@/components/ui/ListStatus';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { isRefusal } from '@/lib/api';
import { countOf, withLength } from '@/lib/format';
import { loadMore } from '@/lib/queries/paged';
import { useRabbi, useRabbiClips } from '@/lib/queries/rabbis';
import { space, useColors } from '@/lib/theme';
import type { ScreenProps } from '@/navigation/routes';

export function RabbiScreen({ route, navigation }: ScreenProps<'Rabbi'>): ReactNode {
  const { rabbi } = route.params;
  const profile = useRabbi(rabbi.id);
  const clips = useRabbiClips(rabbi.id);
  const refetch = (): unknown => Promise.all([profile.refetch(), clips.refetch()]);

  if (isRefusal(profile.error, 'not_found')) {
    return (
      <Screen header={<TopBar />}>
        <EmptyState icon={IconUserOff} title="No longer available" detail={profile.error.message} />
      </Screen>
    );
  }
  return (
    <Screen holdsList header={<TopBar />}>
      <CardList
        data={clips.data}
        renderRow={(clip, index) => (
          <ClipRow
            clip={clip}
            onPress={() => navigation.navigate('RabbiClips', { rabbi, index })}
          />
        )}
        onEndReached={() => loadMore(clips)}
        ListHeaderComponent={
          <View style={styles.header}>
            <RabbiIntro rabbi={rabbi} bio={profile.data?.bio} />
            {profile.data && (
              <Text role="heading" variant="strong">
                {countOf(profile.data.clipCount, 'clip')}
              </Text>
            )}
          </View>
        }
        ListFooterComponent={
          <ListStatus
            query={{ data: clips.data, error: clips.error ?? profile.error, refetch }}
            skeleton={{ height: 88 }}
          >
            <EmptyState
              icon={IconBook2}
              title="No lessons yet"
              detail="Follow to get the first ones."
            />
          </ListStatus>
        }
      />
    </Screen>
  );
}

function ClipRow({ clip, onPress }: { clip: Clip; onPress: () => void }): ReactNode {
  const colors = useColors();
  const detail = withLength(clip.topics[0], clip.durationSec);
  return (
    <Touchable
      label={`${clip.title}, ${detail}${clip.hasTranscript ? ', with captions' : ''}`}
      onPress={onPress}
    >
      <ClipSummary clip={clip} detail={detail}>
        {clip.hasTranscript && <IconBadgeCc color={colors.muted} />}
      </ClipSummary>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.lg, marginBottom: space.md },
});
