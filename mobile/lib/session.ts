import type { SignInReply } from '@keva/core';
import { Image } from 'expo-image';
import { createContext } from 'react';
import { createStore } from 'zustand';
import { openAccount, type Account } from './account';
import { useRequiredContext } from './hooks/useRequiredContext';
import type { Services } from './services/services';
import { eraseStored, signedInLearner, type StoredName } from './store/storage';
import { showToast } from './store/toasts';

interface SessionState {
  status: 'opening' | 'unreadable' | 'open';
  account: Account | null;
}

/** Who is signed in on this phone. */
export class Session {
  readonly store = createStore<SessionState>(() => ({ status: 'opening', account: null }));
  private isClosed = false;

  constructor(private readonly services: Services) {}

  async restore(): Promise<void> {
    this.isClosed = false;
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

  /** Does not wait for the server, so that a learner can always hand the phone over. */
  async signOut(account: Account): Promise<void> {
    await this.leave(account);
    await account.api
      .send({ method: 'DELETE', path: '/auth/token' })
      .catch(() => showToast('You’re signed out on this phone, though Keva was out of reach.'));
  }

  async deleteAccount(account: Account): Promise<void> {
    await account.api.send({ method: 'DELETE', path: '/account' });
    showToast('Your account was deleted.');
    await this.leave(account);
  }

  /** Android can mount the app anew in the same process, and two accounts must never run at once. */
  close(): void {
    this.isClosed = true;
    this.store.getState().account?.close();
  }

  private async open(reply: SignInReply): Promise<void> {
    const account = await openAccount(this.services, reply, () => void this.expire(account));
    if (this.isClosed) account.close();
    else this.store.setState({ account });
  }

  /** The learner's unsent changes stay under their id, and go up when they sign in again. */
  private async expire(account: Account): Promise<void> {
    if (this.store.getState().account !== account) return;
    showToast('Please sign in again.');
    await this.leave(account, ['outbox', 'draft']);
  }

  private async leave(account: Account, kept: StoredName[] = []): Promise<void> {
    account.close();
    this.store.setState({ account: null });
    const erasures = await Promise.allSettled([
      this.services.tokenStore.clear(),
      signedInLearner.clear(),
      eraseStored(account.learnerId, kept),
      account.cache.empty(),
      // The cached posters would show what was watched.
      Image.clearDiskCache(),
    ]);
    if (erasures.some(({ status }) => status === 'rejected')) {
      showToast('Keva couldn’t clear everything from this phone.');
    }
  }
}

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useRequiredContext(SessionContext);
}
