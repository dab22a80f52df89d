import { screen } from '@testing-library/react-native';
import { noNetwork } from '@/testing/fakeServer';
import { launchIntoFeed, pass, press } from '@/testing/launchApp';
import { numberedClips, saveOf } from '@/testing/samples';

const CLIPS = numberedClips(10);
let server;

beforeEach(async () => {
  server = await launchIntoFeed({ clips: CLIPS, snapshot: { saves: [saveOf(CLIPS[0])] } });
});

async function openSettings() {
  await press(/Open Seder/);
  await press('Settings');
}

async function openSettingsWithUnsentSeconds() {
  await pass(3);
  server.fault = noNetwork;
  await openSettings();
}

async function askToSignOut() {
  await press('Sign out');
  await press('Yes, sign out');
}

it('sends what is waiting before it ends the token', async () => {
  await openSettingsWithUnsentSeconds();
  server.fault = null;
  server.requests.length = 0;

  await askToSignOut();

  expect(server.linesSent()).toEqual(['POST /watch-events', 'GET /sync', 'DELETE /auth/token']);
});

it('warns before signing out when it cannot send what is waiting', async () => {
  await openSettingsWithUnsentSeconds();

  await askToSignOut();

  expect(screen.getByText('Some learning hasn’t synced')).toBeOnTheScreen();
});

it('signs out offline once the learner has been warned', async () => {
  await openSettingsWithUnsentSeconds();
  await askToSignOut();

  await press('Sign out anyway');

  expect(screen.getByLabelText('Continue with email')).toBeOnTheScreen();
});

it('keeps the account, and says why, when deleting cannot reach the server', async () => {
  await openSettingsWithUnsentSeconds();

  await press('Delete account');
  await press('Delete my account');

  expect(screen.getByText(/couldn’t reach Keva/)).toBeOnTheScreen();
});

it('clears this phone’s downloads without a word to the others', async () => {
  await press('Download for offline');
  await pass(3);
  await openSettings();
  server.requests.length = 0;

  await press('Clear downloads');
  await press('Clear');

  expect(screen.getByText('0 downloads')).toBeOnTheScreen();
  expect(server.linesSent()).toEqual([]);
});
