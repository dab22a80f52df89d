import { screen } from '@testing-library/react-native';
import { fakeServices } from '@/testing/fakeServices';
import { launchIntoFeed, pass, press } from '@/testing/launchApp';
import { clipNamed, cueSaying } from '@/testing/samples';

const CLIP = clipNamed('captioned', { hasTranscript: true });
let shareImageOf;

// The composer, opened while the second of two lines is being said.
beforeEach(async () => {
  const services = fakeServices();
  ({ shareImageOf } = services.shareSheet);
  const server = await launchIntoFeed({ clips: [CLIP], services });
  server.publish(CLIP, [cueSaying('Things do not quiet down', 0), cueSaying('Start today', 2000)]);
  await pass(2);
  await press('Share');
});

it('starts with the line that was being said', () => {
  expect(screen.getByText('Start today')).toBeOnTheScreen();
});

it('can leave the line out', async () => {
  await press(/^Transcript line/);

  await press('Leave the line out');

  expect(screen.queryByText('Start today')).toBeNull();
});

it('opens no second share sheet while one is open', async () => {
  shareImageOf.mockReturnValue(new Promise(() => {}));

  await press('Share image');
  await press('Share image');

  expect(shareImageOf).toHaveBeenCalledTimes(1);
});

it('says so when sharing fails', async () => {
  shareImageOf.mockRejectedValue(new Error('No activity found'));

  await press('Share image');

  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
});
