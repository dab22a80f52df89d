import { captureRef } from 'react-native-view-shot';
import type { ShareSheet } from '@/lib/services/services';

/** Stands in for the share sheet: the image goes to the browser's downloads. */
export const browserShareSheet: ShareSheet = {
  async shareImageOf(view) {
    const href = await captureRef(view, { format: 'png', result: 'data-uri' });
    Object.assign(document.createElement('a'), { href, download: 'keva.png' }).click();
  },
};
