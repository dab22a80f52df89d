import { screen } from '@testing-library/react-native';
import { Button } from '@/components/ui/Button';
import { refusal, startFakeServer } from '@/testing/fakeServer';
import { fakeServices } from '@/testing/fakeServices';
import { launchApp, press } from '@/testing/launchApp';

let server;

beforeEach(() => {
  server = startFakeServer();
});

async function signInWithApple(identify) {
  const apple = { name: 'apple', identify, Button: (props) => <Button label="Apple" {...props} /> };
  await launchApp(fakeServices({ signInProviders: [apple] }));
  await press('Apple');
}

it('shows no error when the learner cancels', async () => {
  await signInWithApple(async () => null);

  expect([screen.queryByText(/try again/i), server.requests]).toEqual([null, []]);
});

it('shows the server’s reason when it cannot confirm the sign-in', async () => {
  server.fault = () => refusal('unavailable', 'We couldn’t reach Apple. Please try again.');

  await signInWithApple(async () => ({ identityToken: 'token' }));

  expect(screen.getByText('We couldn’t reach Apple. Please try again.')).toBeOnTheScreen();
});

it('puts a library’s failure in plain words', async () => {
  await signInWithApple(() => Promise.reject(new Error('AuthorizationError error 1000')));

  expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen();
});
