import { registerApp } from '@/App';
import type { ScreenReader, TokenStore } from '@/lib/services/services';
import { browserClipFiles } from './browserClipFiles';
import { browserShareSheet } from './browserShareSheet';
import { mendBrowser } from './mendBrowser';
import { standInProviders } from './standInProviders';

const TOKEN_KEY = 'keva.preview.token';

// `?screenReader=on` shows the app as a screen reader's user gets it; `?apiPort=` picks a server.
const options = new URLSearchParams(location.search);
const apiPort = options.get('apiPort') ?? process.env.EXPO_PUBLIC_API_PORT;
const apiUrl = `http://${location.hostname}:${Number(apiPort)}`;

const tokenStore: TokenStore = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (token) => localStorage.setItem(TOKEN_KEY, token),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

const screenReader: ScreenReader = {
  isOn: () => options.get('screenReader') === 'on',
  subscribe: () => () => {},
};

mendBrowser();
registerApp({
  apiUrl,
  tokenStore,
  screenReader,
  clipFiles: browserClipFiles,
  shareSheet: browserShareSheet,
  signInProviders: standInProviders(apiUrl),
});
