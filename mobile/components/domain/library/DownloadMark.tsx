import IconCircleArrowDownFilled from '@tabler/icons-react-native/IconCircleArrowDownFilled';
import IconClock from '@tabler/icons-react-native/IconClock';
import type { ReactNode } from 'react';
import { Ring } from '@/components/ui/Ring';
import type { Download } from '@/lib/downloads/hooks';
import { useColors } from '@/lib/theme';

/** What pressing a clip's download button does, in each state. */
export const DOWNLOAD_ACTIONS: Record<Download['status'], string> = {
  none: 'Download for offline',
  waiting: 'Cancel download',
  running: 'Cancel download',
  done: 'Remove download',
};

export const DOWNLOAD_STATES: Record<Download['status'], string> = {
  none: '',
  waiting: 'waiting to download',
  running: 'downloading',
  done: 'downloaded',
};

export function DownloadMark({ download }: { download: Download }): ReactNode {
  const colors = useColors();
  if (download.status === 'none') return null;
  if (download.status === 'done') return <IconCircleArrowDownFilled color={colors.brandInk} />;
  return <DownloadRing download={download} size={24} />;
}

export function DownloadRing({ download, size }: { download: Download; size: number }): ReactNode {
  const colors = useColors();
  if (download.status === 'waiting') return <IconClock size={size} color={colors.muted} />;
  return <Ring fraction={download.fraction} size={size} thickness={3} />;
}
