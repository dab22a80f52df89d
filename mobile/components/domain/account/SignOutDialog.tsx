import { useState, type ReactNode } from 'react';
import { Confirmation } from '@/components/ui/Confirmation';
import { useAccount } from '@/lib/account';
import { useTask } from '@/lib/hooks/useTask';
import { useSession } from '@/lib/session';

const QUESTION = {
  title: 'Sign out?',
  message: 'Your streak and saves stay in your account. Downloads are removed from this phone.',
  confirmLabel: 'Yes, sign out',
};

const WARNING = {
  title: 'Some learning hasn’t synced',
  message:
    'Keva couldn’t send your latest minutes or changes. If you sign out now, they will be lost.',
  confirmLabel: 'Sign out anyway',
};

export function SignOutDialog({ onCancel }: { onCancel: () => void }): ReactNode {
  const session = useSession();
  const account = useAccount();
  const signingOut = useTask();
  const [hasWarned, setHasWarned] = useState(false);
  const hasUnsent = (): boolean => account.store.getState().outbox.length > 0;

  async function sendAndSignOut(): Promise<void> {
    if (hasUnsent()) await account.sync.now();
    if (hasUnsent()) setHasWarned(true);
    else await session.signOut(account);
  }

  return (
    <Confirmation
      {...(hasWarned ? WARNING : QUESTION)}
      busy={signingOut.isRunning}
      onConfirm={() => signingOut.run(hasWarned ? () => session.signOut(account) : sendAndSignOut)}
      onCancel={onCancel}
    />
  );
}
