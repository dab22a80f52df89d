import { signInReplySchema } from '@keva/core';
import { Api } from '@/lib/api';
import { useServices, type SignInProvider } from '@/lib/services/services';
import { useSession } from '@/lib/session';
import { deviceTimeZone } from '@/lib/store/deviceDate';

interface SignInCalls {
  sendCode(address: string): Promise<void>;
  signInWithCode(address: string, code: string): Promise<void>;
  signInWith(provider: SignInProvider): Promise<void>;
}

export function useSignIn(): SignInCalls {
  const api = new Api(useServices().apiUrl);
  const session = useSession();

  async function signIn(path: string, proof: object): Promise<void> {
    const body = { ...proof, timezone: deviceTimeZone() };
    await session.signIn(await api.request({ method: 'POST', path, body }, signInReplySchema));
  }

  return {
    sendCode: (address) =>
      api.send({ method: 'POST', path: '/auth/email/start', body: { address } }),
    signInWithCode: (address, code) => signIn('/auth/email/verify', { address, code }),
    async signInWith(provider) {
      const proof = await provider.identify();
      if (proof) await signIn(`/auth/${provider.name}`, proof);
    },
  };
}
