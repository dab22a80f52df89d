import { expect, test } from './support/test';

let otherDevice;

test.beforeEach(async ({ phone, backend }) => {
  otherDevice = await backend.addLearner();
  await phone.signIn();
});

async function secondsOnServer() {
  const { dayTotals } = await otherDevice.sync();
  return dayTotals.reduce((sum, day) => sum + day.watchedSec, 0);
}

test('an app killed eight seconds into a clip loses at most five of them', async ({ phone }) => {
  await phone.watchUntil(8);
  // A kill gives no warning, as leaving a page would.
  await phone.page.evaluate(() =>
    addEventListener('visibilitychange', (event) => event.stopPropagation(), { capture: true }),
  );

  await phone.launch();

  await expect.poll(secondsOnServer).toBeGreaterThanOrEqual(3);
});

test('what is saved behind a captive portal goes up by itself afterward', async ({
  phone,
  backend,
}) => {
  await phone.expectPlaying();
  await phone.page.route(`${backend.url}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' }),
  );
  await phone.tapVideo(2);
  await phone.text('You’re offline.').waitFor();

  await phone.page.unrouteAll();

  await expect.poll(async () => (await otherDevice.sync()).saves).toHaveLength(1);
});
