import IconAlertCircle from '@tabler/icons-react-native/IconAlertCircle';
import type { ReactNode } from 'react';
import { Screen } from '@/components/layout/Screen';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSession } from '@/lib/session';

/** Shown in place of starting afresh, which would write over minutes that were never sent. */
export function UnreadableScreen(): ReactNode {
  const session = useSession();
  return (
    <Screen>
      <EmptyState
        icon={IconAlertCircle}
        title="Keva couldn’t read this phone’s storage"
        detail="Nothing has been changed. If this keeps happening, restart your phone."
        action={{ label: 'Try again', onPress: () => session.restore() }}
      />
    </Screen>
  );
}
