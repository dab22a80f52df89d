import { useState, type ReactNode } from 'react';
import { LineChoice } from '@/components/domain/share/LineChoice';
import { MomentWords } from '@/components/domain/share/MomentWords';
import { ShareComposer } from '@/components/domain/share/ShareComposer';
import { Button } from '@/components/ui/Button';
import { Skeleton } from '@/components/ui/Skeleton';
import { lineAt } from '@/lib/captions/speech';
import { useTranscript } from '@/lib/queries/clips';
import type { ScreenProps } from '@/navigation/routes';

export function ShareMomentScreen({ route }: ScreenProps<'ShareMoment'>): ReactNode {
  const { clip, positionMs } = route.params;
  const { data: cues, isLoading, isLoadingError, refetch } = useTranscript(clip);
  const [lineMs, setLineMs] = useState<number | undefined>(positionMs);
  const line = cues && lineMs !== undefined ? lineAt(cues, lineMs) : undefined;

  return (
    <ShareComposer title="Share a moment" words={<MomentWords clip={clip} line={line?.text} />}>
      {cues && <LineChoice cues={cues} chosen={line} onChoose={(cue) => setLineMs(cue?.startMs)} />}
      {isLoading && <Skeleton height={58} widths={['100%']} />}
      {isLoadingError && (
        <Button
          kind="secondary"
          label="The transcript didn’t load. Try again"
          onPress={() => refetch()}
        />
      )}
    </ShareComposer>
  );
}
