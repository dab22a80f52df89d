import { randomUUID } from 'node:crypto';
import { act, screen } from '@testing-library/react-native';
import { CLIP_SEC, soundingUris, videoPlayers } from '@/testing/expoVideo';
import { noNetwork, refusal } from '@/testing/fakeServer';
import { launchIntoFeed, layOutPager, pass, press, swipeTo } from '@/testing/launchApp';
import { setAppState } from '@/testing/phone';
import { clipNamed, RABBI } from '@/testing/samples';

const urlOf = (title) => `https://keva.test/${title}.mp4`;
const feedRequests = (server) => server.linesSent().filter((line) => line === 'GET /feed');
const secondsSent = (server) => server.events().reduce((sum, event) => sum + event.watchedSec, 0);

describe('the pager', () => {
  it('sounds only the clip on screen', async () => {
    await launchIntoFeed();

    await swipeTo(1);

    expect(soundingUris()).toEqual([urlOf('clip1')]);
  });

  it('holds the previous, current and next clip in its three players', async () => {
    await launchIntoFeed();

    for (const page of [1, 2, 3, 4]) await swipeTo(page);

    expect(videoPlayers.map(({ uri }) => uri).sort()).toEqual(
      ['clip3', 'clip4', 'clip5'].map(urlOf),
    );
  });

  it('fetches more when three clips remain, and no sooner', async () => {
    const server = await launchIntoFeed();

    await swipeTo(5);
    expect(feedRequests(server)).toHaveLength(1);

    await swipeTo(6);
    expect(feedRequests(server)).toHaveLength(2);
  });

  it('asks again by itself for a page that failed', async () => {
    const server = await launchIntoFeed();
    server.fault = () => refusal('internal');
    await swipeTo(6);
    server.fault = null;

    await pass(10);

    expect(feedRequests(server)).toHaveLength(3);
  });

  it('offers a retry for a clip that will not play', async () => {
    const server = await launchIntoFeed({ clips: [clipNamed('first'), clipNamed('expired')] });
    server.fault = noNetwork;

    await swipeTo(1);

    expect(screen.getByLabelText('Try again')).toBeOnTheScreen();
  });

  it('is silent behind another screen', async () => {
    await launchIntoFeed();

    await press(/Open Seder/);

    expect(soundingUris()).toEqual([]);
  });
});

describe('the time that counts', () => {
  it('stops in the background and goes on in front', async () => {
    const server = await launchIntoFeed();

    for (const [state, seconds] of [
      ['active', 5],
      ['background', 30],
      ['active', 5],
      ['background', 1],
    ]) {
      act(() => setAppState(state));
      await pass(seconds);
    }

    expect(secondsSent(server)).toBe(10);
  });

  it('is one clip’s worth for a phone left on the table', async () => {
    const server = await launchIntoFeed();

    await pass(2 * CLIP_SEC);

    expect(server.events()).toMatchObject([{ watchedSec: CLIP_SEC, completed: true }]);
  });

  it('includes a replay that the learner asks for', async () => {
    await launchIntoFeed();
    await pass(CLIP_SEC);

    await press('Replay');
    await pass(CLIP_SEC);

    expect(screen.getByText('2/10')).toBeOnTheScreen();
  });

  it('gains nothing when a finished clip comes back from behind another pager', async () => {
    await launchIntoFeed();
    await pass(CLIP_SEC);
    await press('More on Habits');
    await layOutPager();

    await press('Back');

    expect(screen.getByLabelText('Paused')).toBeOnTheScreen();
  });

  it('has no skip for a clip that never got to play', async () => {
    const server = await launchIntoFeed({ clips: [clipNamed('hangs'), clipNamed('second')] });

    await swipeTo(1);
    await pass(30);

    expect(server.events()).toEqual([]);
  });

  it('marks a quick swipe as a skip', async () => {
    const server = await launchIntoFeed();
    await pass(2);

    await swipeTo(1);
    await pass(30);

    expect(server.events()).toMatchObject([{ watchedSec: 2, skipped: true }]);
  });
});

it('invites a learner who follows nobody to the rabbis', async () => {
  await launchIntoFeed();

  await press('Following');

  expect(screen.getByText('Follow a rabbi to fill this feed')).toBeOnTheScreen();
});

it('keeps the clip on screen when its rabbi is unfollowed in Following', async () => {
  const follows = [RABBI.id, randomUUID()].map((rabbiId) => ({
    rabbiId,
    createdAt: new Date().toISOString(),
  }));
  const server = await launchIntoFeed({ snapshot: { follows } });
  await press('Following');
  await layOutPager();
  await swipeTo(2);
  server.snapshot.follows = follows.slice(1);

  await press(`Following ${RABBI.name}`);

  expect(soundingUris()).toEqual([urlOf('clip2')]);
});

it('returns to Welcome when the token is refused', async () => {
  const server = await launchIntoFeed();
  server.fault = () => refusal('unauthorized');

  await swipeTo(6);

  expect(screen.getByLabelText('Continue with email')).toBeOnTheScreen();
});
