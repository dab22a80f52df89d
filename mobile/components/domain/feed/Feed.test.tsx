import { screen } from '@testing-library/react-native';
import { phoneWithSaves } from '@/testing/downloading';
import { soundingUris, videoPlayers } from '@/testing/expoVideo';
import { hang, noNetwork } from '@/testing/fakeServer';
import { fakeServices } from '@/testing/fakeServices';
import { launchSignedIn, layOutPager, pass, press, swipeTo } from '@/testing/launchApp';

/** Returns the server, and the file of the one clip that was downloaded before this launch. */
async function launchWithDownload(fault) {
  const phone = await phoneWithSaves();
  await phone.download(phone.clips[0]);
  phone.account.close();

  const server = await launchSignedIn({
    fault,
    services: fakeServices({ clipFiles: phone.files }),
  });
  await pass(0.5);
  await layOutPager();
  return { server, fileUri: phone.files.uriOf(`${phone.clips[0].id}.mp4`) };
}

async function launchWithNothingCached() {
  (await phoneWithSaves()).account.close();
  await launchSignedIn({ fault: noNetwork });
}

it.each([
  ['no connection', noNetwork],
  ['a connection that hangs', hang],
])('plays the cached clips under a banner at a launch with %s', async (_situation, fault) => {
  const { fileUri } = await launchWithDownload(fault);

  expect(soundingUris()).toEqual([fileUri]);
  expect(screen.getByText(/on this phone/)).toBeOnTheScreen();
});

it('goes live without interrupting the clip that is playing', async () => {
  const { server, fileUri } = await launchWithDownload(noNetwork);
  await pass(5);

  server.fault = null;
  await pass(10);

  expect(screen.queryByText(/on this phone/)).toBeNull();
  expect(videoPlayers.find(({ uri }) => uri === fileUri).currentTime).toBeGreaterThan(15);
});

it('has live clips next, once it has gone live', async () => {
  const { server } = await launchWithDownload(noNetwork);
  server.fault = null;
  await pass(5);

  await swipeTo(1);

  expect(soundingUris()).toEqual(['https://keva.test/clip0.mp4']);
});

it('says so when nothing is cached', async () => {
  await launchWithNothingCached();

  expect(screen.getByText('Nothing here to play offline')).toBeOnTheScreen();
});

it('leaves the tabs working when nothing is cached', async () => {
  await launchWithNothingCached();

  await press(/Open Seder/);

  expect(screen.getByLabelText('Change goal')).toBeOnTheScreen();
});

it('keeps a clip on the phone once it has been watched', async () => {
  const services = fakeServices();
  await launchSignedIn({ services });
  await layOutPager();
  await pass(6);

  await swipeTo(1);
  await pass(3);

  expect([...services.clipFiles.disk.values()]).toContain('https://keva.test/clip0.mp4');
});
