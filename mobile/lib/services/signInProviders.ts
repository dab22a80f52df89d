import { Platform } from 'react-native';
import { appleSignIn } from './appleSignIn';
import { createGoogleSignIn } from './googleSignIn';
import type { SignInProvider } from './services';

/** Apple wherever it exists, and Google when the build was given its client ids. */
export function phoneSignInProviders({
  webClientId,
  iosClientId,
}: {
  webClientId?: string;
  iosClientId?: string;
}): SignInProvider[] {
  const providers = Platform.OS === 'ios' ? [appleSignIn] : [];
  const hasOwnClientId = Platform.OS !== 'ios' || Boolean(iosClientId);
  if (webClientId && hasOwnClientId)
    providers.push(createGoogleSignIn({ webClientId, iosClientId }));
  return providers;
}
