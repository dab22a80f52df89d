import { clipTitled } from './support/backend';
import { expect, test } from './support/test';

const TITLES = ['Two candles', 'Who is rich?', 'Steady hands'];
let otherDevice;

test.beforeEach(async ({ backend }) => {
  otherDevice = await backend.addLearner();
});

async function signInWithThreeSaves(phone) {
  for (const title of TITLES.toReversed()) await otherDevice.save(clipTitled(title).id);
  await phone.signIn();
  await phone.openTab('My Torah');
}

/** Creates "Emunah", adds the first two saves, and drags the first below the second. */
async function buildEmunah(phone) {
  await phone.openTab('Collections');
  await phone.tap('New collection');
  await phone.page.getByLabel('Name', { exact: true }).fill('Emunah');
  await phone.tap('Create');
  await phone.tap(/^Emunah/);

  await phone.tap('Add clips');
  for (const name of TITLES.slice(0, 2)) await phone.page.getByRole('checkbox', { name }).click();
  await phone.tap('Done');

  await phone.dragRow(TITLES[0], 110);
  await expect(phone.clipRows()).toContainText([TITLES[1], TITLES[0]]);
}

test('check 2: a double-tap puts the clip at the top of My Torah, once', async ({ phone }) => {
  await otherDevice.save(clipTitled('Two candles').id);
  await phone.signIn();
  await phone.playFromProfile('Rabbi A. Lev', 'Tip the scale');

  await phone.tapVideo(2);
  await expect(phone.button(/^Saved/)).toBeVisible();
  await phone.tapVideo(2);

  await phone.goBack(3);
  await phone.openTab('My Torah');
  await expect(phone.clipRows()).toHaveText([/^Tip the scale/, /^Two candles/]);
});

test('check 10: a collection’s order persists after a relaunch', async ({ phone }) => {
  await signInWithThreeSaves(phone);
  await buildEmunah(phone);

  await phone.launch();
  await phone.openTab('My Torah');
  await phone.openTab('Collections');
  await phone.tap(/^Emunah/);

  await expect(phone.clipRows()).toContainText([TITLES[1], TITLES[0]]);
});

test('check 10: deleting a collection leaves the saves intact', async ({ phone }) => {
  await signInWithThreeSaves(phone);
  await buildEmunah(phone);
  await expect.poll(async () => (await otherDevice.sync()).collections).toHaveLength(1);

  await phone.tap('Delete collection');
  await phone.tap('Delete');
  await expect.poll(async () => (await otherDevice.sync()).collections).toEqual([]);

  await phone.openTab('Saved');
  await expect(phone.clipRows()).toContainText(TITLES);
});

test('check 11: a second phone has the follows and saves of the first', async ({
  phone,
  secondPhone,
}) => {
  await phone.signIn();
  await phone.playFromProfile('Rabbi D. Oren', 'Enough for today');
  await phone.tap('Follow Rabbi D. Oren');
  await phone.tap('Save');

  await secondPhone.signIn();

  await secondPhone.openTab('Following');
  await expect(secondPhone.button('Following Rabbi D. Oren')).toBeVisible();
  await secondPhone.openTab('My Torah');
  await expect(secondPhone.clipRows()).toHaveText([/^Enough for today/]);
});

test('a collection built offline reaches the server when it is back', async ({
  phone,
  backend,
}) => {
  await signInWithThreeSaves(phone);
  await backend.goDown();
  await buildEmunah(phone);

  await backend.comeBack();
  await phone.launch();

  const clipIds = [TITLES[1], TITLES[0]].map((title) => clipTitled(title).id);
  await expect
    .poll(async () => (await otherDevice.sync()).collections)
    .toMatchObject([{ name: 'Emunah', clipIds }]);
});

test('a tap in My Torah plays on from that clip', async ({ phone }) => {
  await signInWithThreeSaves(phone);

  await phone.tap(/^Who is rich/);
  await phone.expectPlaying();
  await phone.swipe();

  await expect(phone.heading('Steady hands')).toBeVisible();
});

test('a long press removes a save, on the server too', async ({ phone }) => {
  await signInWithThreeSaves(phone);

  await phone.button(/^Two candles/).click({ delay: 1500 });
  await phone.tap('Remove from My Torah');

  await expect.poll(async () => (await otherDevice.sync()).saves).toHaveLength(2);
});

test('a share card is handed over as a PNG image', async ({ phone }) => {
  await phone.signIn();
  await phone.tap('Share');

  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.tap('Share image'),
  ]);

  const [firstBytes] = await (await download.createReadStream()).toArray();
  expect(firstBytes.toString('ascii', 1, 4)).toBe('PNG');
});
