import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from 'expo-apple-authentication';
import { StyleSheet } from 'react-native';
import { BUTTON_HEIGHT, radius } from '@/lib/theme';
import type { SignInProvider } from './services';

export const appleSignIn: SignInProvider = {
  name: 'apple',

  Button: ({ onPress }) => (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.CONTINUE}
      buttonStyle={AppleAuthenticationButtonStyle.WHITE}
      cornerRadius={radius.control}
      onPress={onPress}
      style={styles.button}
    />
  ),

  async identify() {
    const requestedScopes = [AppleAuthenticationScope.FULL_NAME, AppleAuthenticationScope.EMAIL];
    const credential = await signInAsync({ requestedScopes }).catch(nullIfCancelled);
    if (!credential) return null;

    const { identityToken, fullName } = credential;
    if (!identityToken) throw new Error('Apple gave no identity token.');
    const displayName = [fullName?.givenName, fullName?.familyName].filter(Boolean).join(' ');
    return { identityToken, displayName };
  },
};

function nullIfCancelled(error: Error & { code?: string }): null {
  if (error.code !== 'ERR_REQUEST_CANCELED') throw error;
  return null;
}

const styles = StyleSheet.create({
  // Apple's rule: no smaller than any other way to sign in.
  button: { width: '100%', height: BUTTON_HEIGHT },
});
