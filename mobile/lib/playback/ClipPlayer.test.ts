import { CLIP_SEC, soundingUris } from '@/testing/expoVideo';
import { wait } from '@/testing/phone';
import { clipNamed } from '@/testing/samples';
import { ClipPlayer, STALL_LIMIT_MS } from './ClipPlayer';

const STALL_LIMIT_SEC = STALL_LIMIT_MS / 1000;

function playing(title, { startSec = 0, refetchedUri = 'fresh' } = {}) {
  const refetchUri = jest.fn(async () => refetchedUri);
  const player = new ClipPlayer({ uriOf: (clip) => clip.title, refetchUri });
  player.load(clipNamed(title), startSec);
  player.play();
  return { player, refetchUri, state: player.store.getState };
}

it('ends up with the last clip asked for when loads overlap', async () => {
  const { player } = playing('slow');
  await wait(0.1);

  player.load(clipNamed('second'), 0);
  await wait(2);

  expect(soundingUris()).toEqual(['second']);
});

it('is not held up for good by a load that the network never answers', async () => {
  const { player } = playing('unanswered');
  await wait(1);

  player.load(clipNamed('second'), 0);
  await wait(STALL_LIMIT_SEC);

  expect(soundingUris()).toEqual(['second']);
});

it('starts from the position that it was given', async () => {
  const { state } = playing('slow', { startSec: 42 });

  await wait(2);

  expect(state().positionSec).toBeCloseTo(43, 0);
});

it('stays silent when it is paused before its clip has loaded', async () => {
  const { player } = playing('slow');

  player.pause();
  await wait(2);

  expect(soundingUris()).toEqual([]);
});

it('rests at the end of a clip, and lets the screen sleep', async () => {
  const { player, state } = playing('clip');

  await wait(CLIP_SEC + 30);

  expect(state()).toMatchObject({ phase: 'ended', isPlaying: false, positionSec: CLIP_SEC });
  expect(player.video.keepScreenOnWhilePlaying).toBe(false);
});

it('goes on reporting its position after a pause that the native player never noticed', async () => {
  const { player, state } = playing('clip');
  await wait(2);

  player.pause();
  player.play();
  await wait(3);

  expect(state().positionSec).toBeCloseTo(5, 0);
});

it('refetches an expired URL and plays', async () => {
  playing('expired');

  await wait(1);

  expect(soundingUris()).toEqual(['fresh']);
});

it('refetches after a long stall, and goes on from where it was', async () => {
  const { player, state } = playing('clip');
  await wait(20);

  player.video.isStalled = true;
  await wait(STALL_LIMIT_SEC + 1);

  expect(soundingUris()).toEqual(['fresh']);
  expect(state().positionSec).toBeCloseTo(21, 0);
});

it.each(['expired', 'hangs'])('fails after one refetch when the new URL also %s', async (fault) => {
  const { refetchUri, state } = playing(fault, { refetchedUri: fault });

  await wait(5 * STALL_LIMIT_SEC);

  expect(state().phase).toBe('failed');
  expect(refetchUri).toHaveBeenCalledTimes(1);
});

it('tries a failed clip again when asked to play', async () => {
  const { player, refetchUri } = playing('expired', { refetchedUri: 'expired' });
  await wait(1);
  refetchUri.mockResolvedValue('fresh');

  player.play();
  await wait(1);

  expect(soundingUris()).toEqual(['fresh']);
});

it('leaves the native player alone once it is released', async () => {
  const { player } = playing('clip');
  await wait(1);

  player.release();

  expect(() => player.unload()).not.toThrow();
});
