import type { SignInReply } from '@keva/core';
import { createContext } from 'react';
import { createStore } from 'zustand';
import { openAccount, type Account } from './account';
import { useRequiredContext } from './hooks/useRequiredContext';
import type { Services } from './services/services';
import { signedInLearner } from './store/storage';
import { showToast } from './store/toasts';

interface SessionState {
  status: 'opening' | 'unreadable' | 'open';
  account: Account | null;
}

/** Who is signed in on this phone. */
export class Session {
  readonly store = createStore<SessionState>(() => ({ status: 'opening', account: null }));

  constructor(private readonly services: Services) {}

  async restore(): Promise<void> {
    try {
      const learnerId = await signedInLearner.read();
      // iOS keeps the token through an uninstall, so one with no stored learner is left unused.
      const token = learnerId && (await this.services.tokenStore.read());
      if (learnerId && token) await this.open({ learnerId, token });
      this.store.setState({ status: 'open' });
    } catch {
      this.store.setState({ status: 'unreadable' });
    }
  }

  async signIn(reply: SignInReply): Promise<void> {
    // In this order, an interruption can never pair one learner's id with another's token.
    await this.services.tokenStore.clear();
    await signedInLearner.write(reply.learnerId);
    await this.services.tokenStore.write(reply.token);
    await this.open(reply);
  }

  /** Android can mount the app anew in the same process, and two accounts must never run at once. */
  close(): void {
    this.store.getState().account?.close();
  }

  private async open(reply: SignInReply): Promise<void> {
    const account = await openAccount(this.services, reply, () => void this.expire(account));
    this.store.setState({ account });
  }

  /** The learner's unsent changes stay under their id, and go up when they sign in again. */
  private async expire(account: Account): Promise<void> {
    if (this.store.getState().account !== account) return;
    showToast('Please sign in again.');
    await this.leave(account);
  }

  private async leave(account: Account): Promise<void> {
    account.close();
    this.store.setState({ account: null });
    await Promise.all([this.services.tokenStore.clear(), signedInLearner.clear()]);
  }
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext);
}
