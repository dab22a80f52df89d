import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  GOOGLE_SIGN_IN_BUTTON_WIDTH,
  GoogleOneTapSignIn,
  GoogleSignInButton,
  type OneTapConfigureParams,
} from 'react-native-nitro-google-signin';
import { space } from '@/lib/theme';
import type { SignInProvider } from './services';

export function createGoogleSignIn(clientIds: OneTapConfigureParams): SignInProvider {
  return {
    name: 'google',
    Button: GoogleButton,

    async identify() {
      GoogleOneTapSignIn.configure(clientIds);
      await GoogleOneTapSignIn.checkPlayServices();
      const { type, data } = await GoogleOneTapSignIn.presentExplicitSignIn();
      if (type === 'cancelled') return null;
      if (!data) throw new Error('Google gave no identity token.');

      // Keva has a token of its own, so Google's library need remember nobody on this phone.
      await GoogleOneTapSignIn.signOut();
      return { identityToken: data.idToken, displayName: data.user.name ?? undefined };
    },
  };
}

function GoogleButton({ onPress }: { onPress: () => void }): ReactNode {
  const roomForButton = useWindowDimensions().width - 2 * space.xl;
  return (
    <GoogleSignInButton
      signInBehavior="none"
      colorScheme="light"
      disabled={false}
      size={roomForButton >= GOOGLE_SIGN_IN_BUTTON_WIDTH.wide ? 'wide' : 'standard'}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center' },
});
