import { signInAsync } from 'expo-apple-authentication';
import { Platform } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';
import { appleSignIn } from './appleSignIn';
import { createGoogleSignIn } from './googleSignIn';
import { phoneSignInProviders } from './signInProviders';

jest.mock('expo-apple-authentication', () => ({
  AppleAuthenticationScope: {},
  signInAsync: jest.fn(),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const CLIENT_IDS = { webClientId: 'web', iosClientId: 'ios' };
const namesOffered = (clientIds) => phoneSignInProviders(clientIds).map(({ name }) => name);

it('offers Apple only on iOS', () => {
  expect(namesOffered(CLIENT_IDS)).toEqual(
    Platform.select({ ios: ['apple', 'google'], android: ['google'] }),
  );
});

it('does not offer Google in a build without its client ids', () => {
  expect(namesOffered({})).not.toContain('google');
});

describe('Apple', () => {
  it('gives its token and the name', async () => {
    signInAsync.mockResolvedValue({
      identityToken: 'token',
      fullName: { givenName: 'Miriam', familyName: null },
    });

    expect(await appleSignIn.identify()).toEqual({ identityToken: 'token', displayName: 'Miriam' });
  });

  it('takes cancelling for no error', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_CANCELED' });

    expect(await appleSignIn.identify()).toBeNull();
  });

  it('passes any other failure on', async () => {
    signInAsync.mockRejectedValue({ code: 'ERR_REQUEST_FAILED' });

    await expect(appleSignIn.identify()).rejects.toEqual({ code: 'ERR_REQUEST_FAILED' });
  });
});

describe('Google', () => {
  function identifyWith(response) {
    GoogleOneTapSignIn.presentExplicitSignIn.mockResolvedValue(response);
    return createGoogleSignIn(CLIENT_IDS).identify();
  }

  it('gives its token and the name', async () => {
    const proof = await identifyWith({
      type: 'success',
      data: { idToken: 'token', user: { name: 'Miriam' } },
    });

    expect(proof).toEqual({ identityToken: 'token', displayName: 'Miriam' });
  });

  it('takes cancelling for no error', async () => {
    expect(await identifyWith({ type: 'cancelled', data: null })).toBeNull();
  });

  it('fails when the phone has no account to offer', async () => {
    await expect(identifyWith({ type: 'noSavedCredentialFound', data: null })).rejects.toThrow();
  });
});
