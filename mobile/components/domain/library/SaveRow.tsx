import type { Save } from '@keva/core';
import IconVideoOff from '@tabler/icons-react-native/IconVideoOff';
import type { ReactNode } from 'react';
import { ClipSummary } from '@/components/domain/clips/ClipSummary';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useDownload } from '@/lib/downloads/hooks';
import { withLength } from '@/lib/format';
import { useClip } from '@/lib/queries/clips';
import { DOWNLOAD_STATES, DownloadMark } from './DownloadMark';

const OPTIONS_ACTION = [{ name: 'longpress', label: 'More options' }];

interface Props extends Omit<TouchableProps, 'label' | 'onLongPress'> {
  save: Save;
  onLongPress?: () => void;
}

export function SaveRow({ save, onLongPress, children, ...rest }: Props): ReactNode {
  const download = useDownload(save.clipId);
  const { title, detail } = describeSave(save);
  return (
    <Touchable
      label={[title, detail, DOWNLOAD_STATES[download.status]].filter(Boolean).join(', ')}
      onLongPress={onLongPress}
      accessibilityActions={onLongPress && OPTIONS_ACTION}
      onAccessibilityAction={onLongPress}
      {...rest}
    >
      <SaveSummary save={save}>
        <DownloadMark download={download} />
        {children}
      </SaveSummary>
    </Touchable>
  );
}

export function SaveSummary({ save, children }: { save: Save; children?: ReactNode }): ReactNode {
  // A save holds no signed URL, so a row asks for its poster's as it comes into view.
  const { data } = useClip(save.clipId, { enabled: save.clip !== null });
  const { title, detail } = describeSave(save);
  const thumbnailUrl = save.clip ? data?.thumbnailUrl : undefined;
  return (
    <ClipSummary
      clip={{ id: save.clipId, title, thumbnailUrl }}
      detail={detail}
      icon={save.clip ? undefined : IconVideoOff}
    >
      {children}
    </ClipSummary>
  );
}

export function describeSave({ clip }: Save): { title: string; detail: string } {
  if (!clip) return { title: 'No longer available', detail: 'This lesson was withdrawn' };
  return { title: clip.title, detail: withLength(clip.rabbiName, clip.durationSec) };
}
