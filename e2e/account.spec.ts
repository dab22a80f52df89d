import { seedLoginWithHistory } from '@keva/dev/server/testLogins';
import { expect, test } from './support/test';

const storedOn = (phone) =>
  phone.page.evaluate(async () => {
    const files = await (await caches.open('keva.preview.clips')).keys();
    return [...Object.keys(localStorage), ...files.map(({ url }) => url)];
  });

async function openSettingsWithADownload(phone) {
  await phone.signIn();
  await phone.tap('Download for offline');
  await phone.button('Remove download').waitFor();
  await phone.openTab('Seder');
  await phone.tap('Settings');
}

async function signOut(phone) {
  await phone.tap('Sign out');
  await phone.tap('Yes, sign out');
  await phone.button('Continue with email').waitFor();
}

test('Apple signs a new learner in, to onboarding', async ({ phone }) => {
  await phone.launch();

  await phone.tap('Continue with Apple');

  await expect(phone.heading('Choose your rabbis')).toBeVisible();
});

test('Google opens the test login that has history', async ({ phone, backend }) => {
  await seedLoginWithHistory(backend.db, backend.now);
  await phone.launch();

  await phone.tap('Continue with Google');
  await phone.openTab('Seder');

  await expect(phone.page.getByLabel(/^Day streak: \d\d$/)).toBeVisible();
});

test('signing out leaves nothing on the phone', async ({ phone, backend }) => {
  await backend.addLearner();
  await openSettingsWithADownload(phone);

  await signOut(phone);

  await expect.poll(() => storedOn(phone)).toEqual([]);
});

test('signing out ends this phone’s token, and not the other device’s', async ({
  phone,
  backend,
}) => {
  await backend.addLearner();
  await openSettingsWithADownload(phone);

  await signOut(phone);

  await expect.poll(() => backend.query('SELECT FROM sessions')).toHaveLength(1);
});

test('deleting the account removes it from the server and the phone', async ({
  phone,
  backend,
}) => {
  await backend.addLearner();
  await openSettingsWithADownload(phone);

  await phone.tap('Delete account');
  await phone.tap('Delete my account');

  await expect.poll(() => storedOn(phone)).toEqual([]);
  expect(await backend.query('SELECT FROM users')).toEqual([]);
});
