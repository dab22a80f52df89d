import { expect, test } from './support/test';

const TITLE = 'Make it a fixed time';

// One clip is downloaded, and then Keva is launched again with its server out of reach.
test.beforeEach(async ({ phone, backend }) => {
  await backend.addLearner();
  await phone.signIn();
  await phone.playFromProfile('Rabbi A. Lev', TITLE);
  await phone.tap('Download for offline');
  await phone.button('Remove download').waitFor();

  await backend.goDown();
  await phone.launch();
});

test('check 9: the app opens to the downloaded clip, and plays its stored bytes', async ({
  phone,
}) => {
  const { src } = await phone.expectPlaying();

  expect(src).toMatch(/^blob:/);
  await expect(phone.heading(TITLE)).toBeVisible();
  await expect(phone.text('You’re offline.')).toBeVisible();
});

test('a downloaded clip has its captions offline', async ({ phone }) => {
  await phone.turnOnCaptions();

  await expect(phone.spokenWord).toBeVisible();
});

test('the feed goes live by itself, and the clip plays on', async ({ phone, backend }) => {
  const offline = await phone.expectPlaying();

  await backend.comeBack();
  await expect(phone.text(/on this phone/)).toBeHidden();

  const live = await phone.expectPlaying();
  expect(live.src).toBe(offline.src);
  expect(live.currentTime).toBeGreaterThan(offline.currentTime);
});
