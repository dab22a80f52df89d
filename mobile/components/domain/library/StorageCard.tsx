import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Confirmation } from '@/components/ui/Confirmation';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/lib/account';
import { DOWNLOAD_LIMIT_BYTES, downloadedBytes, MEGABYTE } from '@/lib/downloads/cacheRules';
import { useCachedClips, useDownloadIds } from '@/lib/downloads/hooks';
import { countOf } from '@/lib/format';
import { space } from '@/lib/theme';

export function StorageCard(): ReactNode {
  const { downloader } = useAccount();
  const usedBytes = downloadedBytes(useCachedClips());
  const count = useDownloadIds().size;
  const [isAsking, setIsAsking] = useState(false);

  function clear(): void {
    downloader.removeDownloads(() => true);
    setIsAsking(false);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <View accessible>
          <Text variant="strong">{`${Math.ceil(usedBytes / MEGABYTE)} MB of 1 GB`}</Text>
          <Text variant="small" color="muted">
            {countOf(count, 'download')}
          </Text>
        </View>
        <Button
          compact
          kind="secondary"
          label="Clear downloads"
          disabled={count === 0}
          onPress={() => setIsAsking(true)}
        />
      </View>
      <Meter
        label="Offline storage used"
        fraction={usedBytes / DOWNLOAD_LIMIT_BYTES}
        height={8}
        fill="brandFill"
        track="inset"
      />
      {isAsking && (
        <Confirmation
          title="Clear downloads?"
          message="The clips stay in My Torah, and on your other devices."
          confirmLabel="Clear"
          onConfirm={clear}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
