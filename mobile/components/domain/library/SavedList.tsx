import type { Save } from '@keva/core';
import IconCheck from '@tabler/icons-react-native/IconCheck';
import IconDownload from '@tabler/icons-react-native/IconDownload';
import IconHeartFilled from '@tabler/icons-react-native/IconHeartFilled';
import { useState, type ReactNode } from 'react';
import { usePullToSync } from '@/components/layout/usePullToSync';
import { CardList } from '@/components/ui/CardList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCaption } from '@/components/ui/ListCaption';
import { PillButton } from '@/components/ui/PillButton';
import { useLearner } from '@/lib/account';
import { useDownloadIds } from '@/lib/downloads/hooks';
import { countOf } from '@/lib/format';
import { useOpenTab } from '@/navigation/routes';
import { DownloadOffer } from './DownloadOffer';
import { SaveRow } from './SaveRow';
import { SaveSheet } from './SaveSheet';
import { usePlaySaves } from './usePlaySaves';

export function SavedList(): ReactNode {
  const saves = useLearner((state) => state.data.saves);
  const downloadIds = useDownloadIds();
  const refreshControl = usePullToSync();
  const [isFiltered, setIsFiltered] = useState(false);
  const [heldSave, setHeldSave] = useState<Save | null>(null);
  const shown = isFiltered ? saves.filter(({ clipId }) => downloadIds.has(clipId)) : saves;
  const play = usePlaySaves('My Torah', shown);

  const header = (
    <>
      <ListCaption text={`${countOf(shown.length, 'clip')}, newest first`}>
        <PillButton
          role="switch"
          label="Downloaded"
          aria-checked={isFiltered}
          text="Downloaded"
          icon={isFiltered ? IconCheck : IconDownload}
          tone={isFiltered ? 'solid' : 'brand'}
          onPress={() => setIsFiltered(!isFiltered)}
        />
      </ListCaption>
      <DownloadOffer />
    </>
  );

  return (
    <>
      <CardList
        testID="saved-list"
        data={shown}
        keyExtractor={({ clipId }) => clipId}
        renderRow={(save) => (
          <SaveRow
            save={save}
            onPress={() => (save.clip ? play(save) : setHeldSave(save))}
            onLongPress={() => setHeldSave(save)}
          />
        )}
        refreshControl={refreshControl}
        ListHeaderComponent={saves.length > 0 ? header : null}
        ListEmptyComponent={saves.length > 0 ? NoDownloads : NoSaves}
      />
      {heldSave && <SaveSheet save={heldSave} onClose={() => setHeldSave(null)} />}
    </>
  );
}

export function NoSaves(): ReactNode {
  const openTab = useOpenTab();
  return (
    <EmptyState
      icon={IconHeartFilled}
      title="Double-tap any clip to keep it here"
      action={{ label: 'Go to the feed', onPress: () => openTab('Feed') }}
    />
  );
}

function NoDownloads(): ReactNode {
  return (
    <EmptyState
      icon={IconDownload}
      title="Nothing downloaded yet"
      detail="Tap Offline on a clip, and it will play without a connection."
    />
  );
}
