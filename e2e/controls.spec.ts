import { expect, test } from './support/test';

test.beforeEach(({ backend }) => backend.addLearner());

const followButton = (phone) => phone.button(/^Follow Rabbi/);
/** Playwright's own "visible" takes no notice of opacity. */
const isShown = (control) =>
  control.evaluate((element) => element.checkVisibility({ opacityProperty: true }));

async function watchUntilControlsFade(phone) {
  await phone.signIn();
  await expect.poll(() => isShown(followButton(phone))).toBe(false);
}

test('check 12: with a screen reader on, the controls are visible and focusable after 10 s', async ({
  phone,
}) => {
  await phone.signIn({ screenReader: 'on' });

  await phone.watchUntil(10);

  const controls = await phone.clip.getByRole('button').all();
  expect(controls.length).toBeGreaterThan(4);
  for (const control of controls) {
    await control.focus();
    await expect(control).toBeFocused();
    expect(await isShown(control)).toBe(true);
  }
});

test('a screen reader’s user moves on with the Next button', async ({ phone }) => {
  await phone.signIn({ screenReader: 'on' });
  const firstTitle = await phone.clip.getByRole('heading').innerText();

  await phone.tap('Next clip');

  await expect(phone.clip.getByRole('heading')).not.toHaveText(firstTitle);
});

test('the rabbi’s name and the goal ring stay when the controls fade', async ({ phone }) => {
  await watchUntilControlsFade(phone);

  expect(await isShown(phone.button(/Open profile$/))).toBe(true);
  expect(await isShown(phone.button(/Open Seder$/))).toBe(true);
});

test('a tap on a faded control only brings the controls back', async ({ phone }) => {
  await watchUntilControlsFade(phone);

  await followButton(phone).tap({ force: true });

  await expect.poll(() => isShown(followButton(phone))).toBe(true);
  expect(await phone.playing()).toHaveLength(1);
});

test('a tap pauses the clip', async ({ phone }) => {
  await phone.signIn();
  await phone.expectPlaying();

  await phone.tapVideo();

  await expect.poll(() => phone.playing()).toEqual([]);
});
