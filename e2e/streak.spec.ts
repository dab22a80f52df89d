import { clipTitled } from './support/backend';
import { expect, test } from './support/test';

const CLIP_ID = clipTitled('Make it a fixed time').id;
const THURSDAY_TO_MONDAY = ['2027-01-07', '2027-01-08', '2027-01-09', '2027-01-10', '2027-01-11'];
const [WEDNESDAY, FRIDAY] = ['2027-01-13', '2027-01-15'];

/** A streak of five up to Monday, nothing on Tuesday, and some seconds on Wednesday. */
async function learnAndSkipTuesday(backend, wednesdaySec) {
  backend.setTime(`${THURSDAY_TO_MONDAY[0]}T08:00:00Z`);
  const device = await backend.addLearner();
  backend.setTime(`${WEDNESDAY}T08:00:00Z`);
  for (const localDate of THURSDAY_TO_MONDAY)
    await device.watch(CLIP_ID, { localDate, watchedSec: 600 });
  await device.watch(CLIP_ID, { watchedSec: wednesdaySec });
}

async function signInOn(date, phone) {
  phone.backend.setTime(`${date}T12:00:00Z`);
  await phone.page.clock.setSystemTime(`${date}T12:00:00Z`);
  await phone.signIn();
}

async function finishWednesday(phone) {
  await learnAndSkipTuesday(phone.backend, 596);
  await signInOn(WEDNESDAY, phone);
  await expect(phone.button(/^Today: 10 of 10 minutes/)).toBeVisible();
}

test('check 7: skipping Tuesday and learning Wednesday makes 6, with Tuesday as Shmita', async ({
  phone,
}) => {
  await finishWednesday(phone);

  await phone.openTab('Seder');

  await expect(phone.page.getByLabel('Day streak: 6')).toBeVisible();
  await expect(phone.button(/^Tuesday, 12 January. Shmita/).locator('> div')).toHaveCSS(
    'border-top-width',
    '2px',
  );
});

test('check 8: after also missing Thursday, Friday shows a streak of 0', async ({
  phone,
  backend,
}) => {
  await learnAndSkipTuesday(backend, 600);
  await signInOn(FRIDAY, phone);

  await phone.openTab('Seder');

  await expect(phone.page.getByLabel('Day streak: 0')).toBeVisible();
  await expect(phone.page.getByLabel('Longest: 6')).toBeVisible();
});

test('check 11: a second phone shows the streak earned on the first', async ({
  phone,
  secondPhone,
}) => {
  await finishWednesday(phone);
  await phone.openTab('Seder');

  await signInOn(WEDNESDAY, secondPhone);
  await secondPhone.openTab('Seder');

  await expect(secondPhone.page.getByLabel('Day streak: 6')).toBeVisible();
});

test('meeting the goal shows the new streak at the next swipe', async ({ phone }) => {
  await finishWednesday(phone);

  await phone.swipe();

  await expect(phone.page.getByRole('dialog')).toContainText('Your streak is 6 days.');
});
