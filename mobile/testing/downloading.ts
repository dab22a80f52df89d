import { DOWNLOAD_SEC } from './fakeClipFiles';
import { startFakeServer } from './fakeServer';
import { fakeServices } from './fakeServices';
import { wait } from './phone';
import { numberedClips, saveOf, watchEvent } from './samples';
import { openTestAccount, relaunch } from './signedIn';

/** A signed-in phone, without screens, whose learner has saved a dozen clips. */
export async function phoneWithSaves() {
  const clips = numberedClips(12);
  const server = startFakeServer({ saves: clips.map((clip) => saveOf(clip)) });
  for (const clip of clips) server.publish(clip);
  const services = fakeServices();

  const phone = {
    clips,
    server,
    files: services.clipFiles,
    account: await openTestAccount(services),
    cachedTitles: () => phone.account.cache.all().map(({ clip }) => clip.title),
    async download(clip, seconds = DOWNLOAD_SEC) {
      phone.account.downloader.download(clip.id);
      await wait(seconds);
    },
    async watch(...watched) {
      for (const clip of watched) {
        phone.account.downloader.noteViewing(watchEvent(30, { clipId: clip.id }));
        await wait(DOWNLOAD_SEC);
      }
    },
    async relaunch() {
      phone.account = await relaunch(phone.account, services);
    },
  };
  return phone;
}
