import type { Cue } from '@keva/core';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ClipSummary } from '@/components/domain/clips/ClipSummary';
import { TranscriptLines } from '@/components/domain/clips/TranscriptLines';
import { Screen } from '@/components/layout/Screen';
import { TopBar } from '@/components/layout/TopBar';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListStatus } from '@/components/ui/ListStatus';
import { withLength } from '@/lib/format';
import { useDeck } from '@/lib/playback/Deck';
import { useTranscript } from '@/lib/queries/clips';
import { space } from '@/lib/theme';
import type { ScreenProps } from '@/navigation/routes';

export function TranscriptScreen({ route, navigation }: ScreenProps<'Transcript'>): ReactNode {
  const { clip, positionMs } = route.params;
  const deck = useDeck();
  const transcript = useTranscript(clip);
  const cues = transcript.data ?? [];

  function playFrom(cue: Cue): void {
    deck.onScreen.getState().showing?.moveTo(cue.startMs / 1000);
    navigation.goBack();
  }

  const header = (
    <>
      <TopBar title="Transcript" />
      <Card style={styles.clip}>
        <ClipSummary clip={clip} detail={withLength(clip.rabbi.name, clip.durationSec)} />
      </Card>
    </>
  );

  return (
    <Screen header={header} holdsList={cues.length > 0}>
      {cues.length > 0 ? (
        <TranscriptLines cues={cues} positionMs={positionMs} onChoose={playFrom} />
      ) : (
        <ListStatus query={transcript} skeleton={{ height: 56 }}>
          <EmptyState icon={IconFileText} title="This clip has no transcript" />
        </ListStatus>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  clip: { paddingVertical: space.xs },
});
