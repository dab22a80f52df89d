import { Platform } from 'react-native';

// Required, not imported: the phone's own libraries must never be loaded in a browser.
/* eslint-disable @typescript-eslint/no-require-imports */
if (Platform.OS === 'web') require('./preview/inBrowser');
else require('./preview/onPhone');
