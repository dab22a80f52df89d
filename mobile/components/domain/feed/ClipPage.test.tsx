import { fireEvent, screen } from '@testing-library/react-native';
import { haptics } from '@/lib/haptics';
import { soundingUris, videoPlayers } from '@/testing/expoVideo';
import { hang } from '@/testing/fakeServer';
import { launchIntoFeed, pass, press } from '@/testing/launchApp';
import { setConnected } from '@/testing/phone';
import { numberedClips, saveOf } from '@/testing/samples';

const CLIPS = numberedClips(10);
let server;

beforeEach(async () => {
  server = await launchIntoFeed({ clips: CLIPS });
});

async function tap(times) {
  const [surface] = screen.getAllByTestId('tap-surface', { includeHiddenElements: true });
  for (let count = 0; count < times; count += 1) fireEvent.press(surface);
  await pass(0.5);
}

const changesSent = () => server.linesSent().filter((line) => line.includes('/saves/'));

describe('a double-tap', () => {
  it('saves the clip at once, with a haptic', async () => {
    const haptic = jest.spyOn(haptics, 'saved');
    server.fault = hang;

    await tap(2);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
    expect(haptic).toHaveBeenCalled();
  });

  it('does not pause the clip', async () => {
    await tap(2);

    expect(soundingUris()).toHaveLength(1);
  });
});

it('saves a clip that is marked for offline', async () => {
  await press('Download for offline');

  expect(changesSent()).toEqual([
    expect.stringMatching(/^PUT \/saves\/[^/]+$/),
    expect.stringMatching(/\/offline$/),
  ]);
});

it('stops a saved clip once a sync says that it was withdrawn', async () => {
  server.snapshot.saves = [saveOf(CLIPS[0], { clip: null })];

  setConnected(true);
  await pass(1);

  expect(soundingUris()).toEqual([]);
  expect(screen.getByText('No longer available')).toBeOnTheScreen();
});

it('shows as paused when the system stops it for a call', async () => {
  videoPlayers[0].pause();

  await pass(2);

  expect(screen.getByLabelText('Paused')).toBeOnTheScreen();
});

it('plays on by itself after a stall', async () => {
  videoPlayers[0].isStalled = true;
  await pass(3);

  videoPlayers[0].isStalled = false;
  await pass(1);

  expect(soundingUris()).toHaveLength(1);
});
