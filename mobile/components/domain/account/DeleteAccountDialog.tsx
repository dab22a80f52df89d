import type { ReactNode } from 'react';
import { ErrorLine } from '@/components/forms/ErrorLine';
import { Confirmation } from '@/components/ui/Confirmation';
import { useAccount } from '@/lib/account';
import { messageOf } from '@/lib/api';
import { useTask } from '@/lib/hooks/useTask';
import { useSession } from '@/lib/session';

export function DeleteAccountDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const session = useSession();
  const account = useAccount();
  const deleting = useTask();

  return (
    <Confirmation
      title="Delete your account?"
      message="Your streak, saves, collections and address are removed from Keva, on every device. This cannot be undone."
      confirmLabel="Delete my account"
      busy={deleting.isRunning}
      onConfirm={() => deleting.run(() => session.deleteAccount(account))}
      onCancel={onCancel}
    >
      <ErrorLine message={messageOf(deleting.error)} />
    </Confirmation>
  );
}
