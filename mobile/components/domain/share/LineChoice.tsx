import type { Cue } from '@keva/core';
import IconQuote from '@tabler/icons-react-native/IconQuote';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TranscriptLine } from '@/components/domain/clips/TranscriptLines';
import { Button } from '@/components/ui/Button';
import { CardRows } from '@/components/ui/CardRow';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { clockTime } from '@/lib/format';

interface Props {
  cues: Cue[];
  chosen: Cue | undefined;
  onChoose: (cue: Cue | undefined) => void;
}

/** Which of a transcript's lines goes on the card, if any does. */
export function LineChoice({ cues, chosen, onChoose }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);

  function choose(cue: Cue | undefined): void {
    onChoose(cue);
    setIsOpen(false);
  }

  return (
    <>
      <CardRows>
        <Row
          opens
          icon={IconQuote}
          title="Transcript line"
          value={chosen ? clockTime(chosen.startMs / 1000) : 'None'}
          onPress={() => setIsOpen(true)}
        />
      </CardRows>
      {isOpen && (
        <Sheet title="Transcript line" onClose={() => setIsOpen(false)}>
          <Button
            compact
            kind="secondary"
            label="Leave the line out"
            onPress={() => choose(undefined)}
          />
          <View>
            {cues.map((cue) => (
              <TranscriptLine
                key={cue.index}
                cue={cue}
                isCurrent={cue === chosen}
                onPress={() => choose(cue)}
              />
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}
