import { screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { json } from '@/testing/fakeServer';
import { fakeServices } from '@/testing/fakeServices';
import { launchIntoFeed, pass, press } from '@/testing/launchApp';
import { clipNamed, cueSaying } from '@/testing/samples';
import * as details from './ClipDetails';

const CLIP = clipNamed('captioned', { hasTranscript: true });
const HIDDEN_TOO = { includeHiddenElements: true };

/** Ends about 1.5 seconds into the clip, where the cue's first word is being said. */
async function playWithCaptions(text, services) {
  const server = await launchIntoFeed({ clips: [CLIP], services });
  server.routes[`GET /clips/${CLIP.id}/transcript`] = () =>
    json({ cues: [cueSaying(text, 1000, 1000)] });
  await press('Captions');
  await pass(0.5);
}

it('shows the spoken word in gold', async () => {
  await playWithCaptions('Make it a fixed time');

  await pass(3);

  const word = screen.getByTestId('spoken-word', HIDDEN_TOO);
  expect(word).toHaveTextContent('fixed');
  expect(word).toHaveStyle({ color: '#FFD166' });
});

it('renders only the strip again for a new word', async () => {
  const renderDetails = jest.spyOn(details, 'ClipDetails');
  await playWithCaptions('Make it a fixed time');
  expect(renderDetails).toHaveBeenCalled();
  renderDetails.mockClear();

  await pass(2);

  expect(renderDetails).not.toHaveBeenCalled();
});

it('sets a Hebrew cue from the right', async () => {
  await playWithCaptions('עֲשֵׂה תוֹרָתְךָ קֶבַע');

  expect(screen.getAllByText(/קֶבַע/, HIDDEN_TOO).at(-1)).toHaveStyle({ writingDirection: 'rtl' });
});

it('gives a screen reader the cue once, and not word by word', async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  await playWithCaptions('Make it a fixed time');

  await pass(3);

  expect(screen.getByLabelText('Make it a fixed time')).toHaveProp('aria-live', 'polite');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 1 : 0,
  );
});

it('remembers the choice after a relaunch', async () => {
  const services = fakeServices();
  await playWithCaptions('Start today', services);
  screen.unmount();

  await launchIntoFeed({ clips: [CLIP], services });

  expect(screen.getByLabelText('Captions')).toBeChecked();
});
