import type { Clip } from '@keva/core';
import { useNavigation } from '@react-navigation/native';
import IconBadgeCc from '@tabler/icons-react-native/IconBadgeCc';
import IconBadgeCcFilled from '@tabler/icons-react-native/IconBadgeCcFilled';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import type { ReactNode } from 'react';
import type { Showing } from '@/lib/playback/Showing';
import { useCaptionsChoice } from '@/lib/store/captions';
import type { Moment } from '@/navigation/routes';
import { RailButton } from './RailButton';

/** The rail of buttons down the side of a clip. */
export function ClipActions({ clip, showing }: { clip: Clip; showing: Showing }): ReactNode {
  const navigation = useNavigation();
  const { areCaptionsOn, toggleCaptions } = useCaptionsChoice();
  const thisMoment = (): Moment => ({ clip, positionMs: Math.round(showing.positionSec() * 1000) });

  return (
    <>
      {clip.hasTranscript && (
        <>
          <RailButton
            role="switch"
            label="Captions"
            aria-checked={areCaptionsOn}
            text="CC"
            icon={areCaptionsOn ? IconBadgeCcFilled : IconBadgeCc}
            isLit={areCaptionsOn}
            onPress={toggleCaptions}
          />
          <RailButton
            label="Transcript"
            icon={IconFileText}
            onPress={() => navigation.navigate('Transcript', thisMoment())}
          />
        </>
      )}
    </>
  );
}
