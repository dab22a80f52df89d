import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { systemShareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

it('hands the share sheet a PNG by its file URL, in whichever form the capture came', async () => {
  captureRef.mockResolvedValue(
    Platform.select({ ios: '/cards/1.png', android: 'file:///cards/1.png' }),
  );

  await systemShareSheet.shareImageOf({ current: null });

  expect(shareAsync).toHaveBeenCalledWith(
    'file:///cards/1.png',
    expect.objectContaining({ mimeType: 'image/png' }),
  );
});
