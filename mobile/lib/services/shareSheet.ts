import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import type { ShareSheet } from './services';

export const systemShareSheet: ShareSheet = {
  async shareImageOf(view) {
    const path = await captureRef(view, { format: 'png' });
    // iOS gives a bare path, and Android a URL.
    const url = path.startsWith('file://') ? path : `file://${path}`;
    await shareAsync(url, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
