import { useToast } from '@/lib/store/toasts';
import { phoneWithSaves } from '@/testing/downloading';
import { DOWNLOAD_SEC } from '@/testing/fakeClipFiles';
import { captivePortal } from '@/testing/fakeServer';
import { setConnected, wait } from '@/testing/phone';
import { watchEvent } from '@/testing/samples';
import { MEGABYTE } from './cacheRules';

const HALFWAY = DOWNLOAD_SEC / 2;
let phone, clip, others;

beforeEach(async () => {
  phone = await phoneWithSaves();
  [clip, ...others] = phone.clips;
});

describe('a download', () => {
  it('brings the poster and the transcript with the video', async () => {
    await phone.download(clip);

    expect((await phone.files.list()).sort()).toEqual(
      ['jpg', 'json', 'mp4'].map((ending) => `${clip.id}.${ending}`),
    );
  });

  it('reports its progress', async () => {
    await phone.download(clip, HALFWAY);

    expect(phone.account.downloader.store.getState().running).toEqual({
      clipId: clip.id,
      fraction: 0.5,
    });
  });

  it('is refused with a message under 500 MB free', async () => {
    phone.files.free = 499 * MEGABYTE;

    await phone.download(clip);

    expect(phone.cachedTitles()).toEqual([]);
    expect(useToast.getState().message).toContain('under 500 MB free');
  });

  it('is refused with a message when it would pass 1 GB', async () => {
    phone.files.videoBytes = 600 * MEGABYTE;
    await phone.download(clip);

    await phone.download(others[0]);

    expect(phone.cachedTitles()).toEqual([clip.title]);
    expect(useToast.getState().message).toContain('up to 1 GB');
  });

  it('that does not fit ends those waiting behind it', async () => {
    phone.files.videoBytes = 1001 * MEGABYTE;
    await phone.download(clip, 0);

    await phone.download(others[0]);

    expect(phone.server.linesSent()).not.toContain(`GET /clips/${others[0].id}`);
  });

  it('leaves no file when it is cancelled', async () => {
    await phone.download(clip, HALFWAY);

    phone.account.downloader.removeDownloads(() => true);
    await wait(DOWNLOAD_SEC);

    expect(await phone.files.list()).toEqual([]);
  });

  it('arrives when it is cancelled and at once asked for again', async () => {
    await phone.download(clip, HALFWAY);

    phone.account.downloader.removeDownloads(() => true);
    await phone.download(clip, 2 * DOWNLOAD_SEC);

    expect(phone.cachedTitles()).toEqual([clip.title]);
  });

  it('needs no connection for a clip that is already kept as recent', async () => {
    await phone.watch(clip);
    phone.files.isCutOff = true;

    await phone.download(clip, 0);

    expect(phone.account.cache.find(clip.id).reason).toBe('offline');
  });
});

describe('an interrupted download', () => {
  it('is not listed as done', async () => {
    phone.files.isCutOff = true;

    await phone.download(clip);

    expect(phone.cachedTitles()).toEqual([]);
  });

  it('is not listed as done when a captive portal cut in', async () => {
    await phone.download(clip, HALFWAY);

    phone.server.fault = captivePortal;
    await wait(DOWNLOAD_SEC);

    expect(phone.cachedTitles()).toEqual([]);
  });

  it('is tried again on reconnect', async () => {
    phone.files.isCutOff = true;
    await phone.download(clip);

    phone.files.isCutOff = false;
    setConnected(true);
    await wait(DOWNLOAD_SEC);

    expect(phone.cachedTitles()).toEqual([clip.title]);
  });

  it('is tried again after the app was killed', async () => {
    await phone.download(clip, HALFWAY);

    await phone.relaunch();
    await wait(DOWNLOAD_SEC);

    expect(phone.cachedTitles()).toEqual([clip.title]);
    expect(await phone.files.list()).toHaveLength(3);
  });
});

describe('recent clips', () => {
  it('are the last ten watched', async () => {
    await phone.watch(...others);

    expect(new Set(phone.cachedTitles())).toEqual(
      new Set(others.slice(-10).map(({ title }) => title)),
    );
  });

  it('go least recently played first', async () => {
    await phone.watch(clip, ...others.slice(0, 9));

    await phone.watch(clip, others[9]);

    expect(phone.cachedTitles()).toContain(clip.title);
    expect(phone.cachedTitles()).not.toContain(others[0].title);
  });

  it('take their files with them', async () => {
    await phone.watch(clip, ...others);

    expect(await phone.files.list()).not.toContain(`${clip.id}.mp4`);
  });

  it('never evict a download', async () => {
    await phone.download(clip);

    await phone.watch(clip, ...others);

    expect(phone.cachedTitles()).toContain(clip.title);
  });

  it('do not include a clip that was skipped', async () => {
    phone.account.downloader.noteViewing(watchEvent(4, { clipId: clip.id, skipped: true }));
    await wait(DOWNLOAD_SEC);

    expect(await phone.files.list()).toEqual([]);
  });

  it('are passed over without a word when the phone is short of room', async () => {
    phone.files.free = 499 * MEGABYTE;

    await phone.watch(clip);

    expect([phone.cachedTitles(), useToast.getState().message]).toEqual([[], null]);
  });
});
