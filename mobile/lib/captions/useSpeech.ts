import type { Cue } from '@keva/core';
import { useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';
import type { ClipPlayer } from '@/lib/playback/ClipPlayer';
import { followSpeech } from './followSpeech';
import { SILENCE, type Speech } from './speech';

/** Renders its component again for each word, so only the caption strip should call it. */
export function useSpeech(player: ClipPlayer, cues: Cue[]): Speech {
  const [speech, setSpeech] = useState(SILENCE);

  useEffect(() => {
    const show = (next: Speech): void => setSpeech((last) => (shallow(last, next) ? last : next));
    return followSpeech(player.store, cues, show);
  }, [player, cues]);

  return speech;
}
