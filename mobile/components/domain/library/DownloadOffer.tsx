import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAccount, useLearner } from '@/lib/account';
import { useDownloadIds } from '@/lib/downloads/hooks';
import { countOf } from '@/lib/format';
import { space } from '@/lib/theme';

/** Offline marks come from any of the learner's phones, but this one downloads only when asked. */
export function DownloadOffer(): ReactNode {
  const { downloader } = useAccount();
  const saves = useLearner((state) => state.data.saves);
  const downloadIds = useDownloadIds();
  const missing = saves.filter(
    (save) => save.offlineRequested && save.clip && !downloadIds.has(save.clipId),
  );
  if (missing.length === 0) return null;

  function downloadAll(): void {
    for (const { clipId } of missing) {
      const hasRoom = downloader.download(clipId);
      if (!hasRoom) return;
    }
  }

  return (
    <Card style={styles.offer}>
      <Text variant="small" style={styles.words}>
        {`${countOf(missing.length, 'clip')} marked for offline, but not on this phone`}
      </Text>
      <Button compact label="Download" onPress={downloadAll} />
    </Card>
  );
}

const styles = StyleSheet.create({
  offer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.md,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
