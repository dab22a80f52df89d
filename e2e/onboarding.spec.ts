import { visibleSampleClips } from '@keva/dev/server/sampleCatalogue';
import { expect, test } from './support/test';

const CHOSEN = ['Rabbi A. Lev', 'Rabbi S. Brandt'];

async function chooseRabbis(phone) {
  await phone.signIn();
  for (const name of CHOSEN) await phone.page.getByRole('checkbox', { name }).click();
  await phone.tap('Continue with 2');
}

async function onboard(phone) {
  await chooseRabbis(phone);
  await phone.page.getByRole('radio', { name: '10 minutes' }).click();
  await phone.tap('Start learning');
}

async function collectWhileSwiping(phone, swipes, locator) {
  const seen = new Set();
  for (let count = 0; count < swipes; count += 1) {
    await phone.expectPlaying();
    seen.add(await locator.innerText());
    await phone.swipe();
  }
  return seen;
}

test('check 1: a new learner’s feed plays every published clip, no other, and goes on', async ({
  phone,
}) => {
  await onboard(phone);

  const titles = await collectWhileSwiping(
    phone,
    visibleSampleClips.length + 2,
    phone.clip.getByRole('heading'),
  );

  expect(titles).toEqual(new Set(visibleSampleClips.map((clip) => clip.title)));
});

test('check 1: Following shows only the two rabbis chosen', async ({ phone }) => {
  await onboard(phone);

  await phone.openTab('Following');

  const rabbiName = phone.clip.getByText(/^Rabbi \w\. \w+$/);
  expect(await collectWhileSwiping(phone, 8, rabbiName)).toEqual(new Set(CHOSEN));
});

test('the grid of rabbis can be searched', async ({ phone }) => {
  await phone.signIn();

  await phone.page.getByRole('searchbox').fill(' OREN ');

  await expect(phone.page.getByRole('checkbox')).toHaveText([/Rabbi D. Oren/]);
});

test('someone who quits halfway resumes at the goal', async ({ phone }) => {
  await chooseRabbis(phone);

  await phone.launch();

  await expect(phone.heading('Set your daily time')).toBeVisible();
});
