import { clipSourcesOf } from '@/lib/playback/clipSources';
import { removeSave } from '@/lib/store/saves';
import { phoneWithSaves } from '@/testing/downloading';
import { DOWNLOAD_SEC } from '@/testing/fakeClipFiles';
import { wait } from '@/testing/phone';
import { cueSaying, saveOf } from '@/testing/samples';

let phone, clip, otherClip;

beforeEach(async () => {
  phone = await phoneWithSaves();
  [clip, otherClip] = phone.clips;
  await phone.download(clip);
});

it('plays a clip on disk from disk, online too', () => {
  expect(clipSourcesOf(phone.account).uriOf(clip)).toBe(`file:///clips/${clip.id}.mp4`);
});

it('finds its files after an update has moved the app’s folder', async () => {
  phone.files.uriOf = (path) => `file:///moved/${path}`;

  await phone.relaunch();

  expect(clipSourcesOf(phone.account).uriOf(clip)).toBe(`file:///moved/${clip.id}.mp4`);
});

it('deletes the files of withdrawn clips, downloaded or recent, at the next sync', async () => {
  await phone.watch(otherClip);
  phone.server.withdraw(clip);
  phone.server.withdraw(otherClip);

  await phone.account.sync.now();

  expect(await phone.files.list()).toEqual([]);
});

it('fetches a transcript that has changed since the download', async () => {
  const cues = [cueSaying('Start today', 0)];
  phone.server.publish(clip, cues);

  await phone.account.sync.now();

  expect(await phone.account.cache.readCues(clip.id)).toEqual(cues);
});

it('removes a download with its save', () => {
  removeSave(phone.account.store, clip.id);

  expect(phone.cachedTitles()).toEqual([]);
});

it('never downloads a clip that another phone marked, unasked', async () => {
  phone.server.snapshot.saves[1] = saveOf(otherClip, { offlineRequested: true });

  await phone.account.sync.now();
  await wait(DOWNLOAD_SEC);

  expect(phone.cachedTitles()).toEqual([clip.title]);
});

it('deletes at launch a file that belongs to no clip', async () => {
  phone.files.disk.set('left.mp4.partial', '');

  await phone.relaunch();

  expect(await phone.files.list()).not.toContain('left.mp4.partial');
});

describe('a clip whose file has vanished', () => {
  it.each([
    ['at launch', () => phone.relaunch()],
    ['when the player fails on it', () => clipSourcesOf(phone.account).refetchUri(clip)],
    ['when its transcript is read', () => phone.account.cache.readCues(clip.id)],
  ])('is forgotten %s', async (_moment, meetIt) => {
    phone.files.disk.clear();

    await meetIt();

    expect(phone.cachedTitles()).toEqual([]);
  });
});
