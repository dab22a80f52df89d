import { fireEvent, screen } from '@testing-library/react-native';
import { json, noNetwork, refusal, startFakeServer } from '@/testing/fakeServer';
import { launchApp, pass, press } from '@/testing/launchApp';
import { LEARNER } from '@/testing/signedIn';

const VERIFY = 'POST /auth/email/verify';
let server;

beforeEach(async () => {
  server = startFakeServer({ goalChanges: [] });
  server.routes[VERIFY] = ({ body }) =>
    body.code === '481902' ? json(LEARNER) : refusal('wrong_code', '2 tries left.');
  await launchApp();
  await press('Continue with email');
  fireEvent.changeText(screen.getByLabelText('Email address'), ' Name@Example.com ');
  await press('Send code');
});

async function enter(text) {
  fireEvent.changeText(screen.getByLabelText('6-digit code'), text);
  await pass();
}

it('takes a code pasted with the words around it', async () => {
  await enter('Your Keva sign-in code is 481902. It works once, for 10 minutes.');

  expect(screen.getByText('Choose your rabbis')).toBeOnTheScreen();
});

it('takes a code pasted after a wrong one', async () => {
  await enter('000000');

  await enter('000000481902');

  expect(screen.getByText('Choose your rabbis')).toBeOnTheScreen();
});

it('shows the server’s word on a wrong code', async () => {
  await enter('000000');

  expect(screen.getByText('2 tries left.')).toBeOnTheScreen();
});

it('requires a new code after the last wrong try', async () => {
  server.routes[VERIFY] = () => refusal('last_wrong_code');

  await enter('000000');

  expect(screen.getByLabelText('Continue')).toBeDisabled();
});

it('keeps the code for an inline retry when the network fails', async () => {
  server.fault = noNetwork;
  await enter('481902');
  server.fault = null;

  await press('Try again');

  expect(screen.getByText('Choose your rabbis')).toBeOnTheScreen();
});
