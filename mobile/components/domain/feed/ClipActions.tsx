import type { Clip } from '@keva/core';
import { useNavigation } from '@react-navigation/native';
import IconBadgeCc from '@tabler/icons-react-native/IconBadgeCc';
import IconBadgeCcFilled from '@tabler/icons-react-native/IconBadgeCcFilled';
import IconCircleArrowDownFilled from '@tabler/icons-react-native/IconCircleArrowDownFilled';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconFileText from '@tabler/icons-react-native/IconFileText';
import IconHeart from '@tabler/icons-react-native/IconHeart';
import IconHeartFilled from '@tabler/icons-react-native/IconHeartFilled';
import IconShare3 from '@tabler/icons-react-native/IconShare3';
import { memo, type ReactNode } from 'react';
import { DOWNLOAD_ACTIONS, DownloadRing } from '@/components/domain/library/DownloadMark';
import { useSaveRemoval } from '@/components/domain/library/useSaveRemoval';
import { useAccount, useLearner } from '@/lib/account';
import { useDownload } from '@/lib/downloads/hooks';
import type { Showing } from '@/lib/playback/Showing';
import { useCaptionsChoice } from '@/lib/store/captions';
import { findSave, saveClip } from '@/lib/store/saves';
import type { Moment } from '@/navigation/routes';
import { RAIL_ICON_SIZE, RailButton } from './RailButton';

/** The rail of buttons down the side of a clip. */
export const ClipActions = memo(function ClipActions({
  clip,
  showing,
}: {
  clip: Clip;
  showing: Showing;
}): ReactNode {
  const navigation = useNavigation();
  const thisMoment = (): Moment => ({ clip, positionMs: Math.round(showing.positionSec() * 1000) });

  return (
    <>
      <SaveButton clip={clip} />
      {clip.hasTranscript && <CaptionsButton />}
      {clip.hasTranscript && (
        <RailButton
          label="Transcript"
          icon={IconFileText}
          onPress={() => navigation.navigate('Transcript', thisMoment())}
        />
      )}
      <RailButton
        label="Share"
        icon={IconShare3}
        onPress={() => navigation.navigate('ShareMoment', thisMoment())}
      />
      <OfflineButton clip={clip} />
    </>
  );
});

function SaveButton({ clip }: { clip: Clip }): ReactNode {
  const { store } = useAccount();
  const isSaved = useLearner((state) => findSave(state, clip.id) !== undefined);
  const removal = useSaveRemoval(clip.id);

  return (
    <>
      <RailButton
        label={isSaved ? 'Saved. Remove from My Torah' : 'Save'}
        text={isSaved ? 'Saved' : 'Save'}
        icon={isSaved ? IconHeartFilled : IconHeart}
        isLit={isSaved}
        haptic={isSaved ? 'pressed' : 'saved'}
        onPress={isSaved ? removal.start : () => saveClip(store, clip)}
      />
      {removal.question}
    </>
  );
}

function CaptionsButton(): ReactNode {
  const { areCaptionsOn, toggleCaptions } = useCaptionsChoice();
  return (
    <RailButton
      role="switch"
      label="Captions"
      aria-checked={areCaptionsOn}
      text="CC"
      icon={areCaptionsOn ? IconBadgeCcFilled : IconBadgeCc}
      isLit={areCaptionsOn}
      onPress={toggleCaptions}
    />
  );
}

function OfflineButton({ clip }: { clip: Clip }): ReactNode {
  const { store } = useAccount();
  const download = useDownload(clip.id);
  const { status } = download;
  const isUnderWay = status === 'waiting' || status === 'running';

  return (
    <RailButton
      label={DOWNLOAD_ACTIONS[status]}
      text="Offline"
      icon={status === 'done' ? IconCircleArrowDownFilled : IconDownload}
      isLit={status === 'done'}
      onPress={() => saveClip(store, clip) && download.toggle()}
    >
      {isUnderWay ? <DownloadRing download={download} size={RAIL_ICON_SIZE} /> : null}
    </RailButton>
  );
}
