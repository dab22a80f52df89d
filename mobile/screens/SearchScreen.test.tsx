import { fireEvent, screen } from '@testing-library/react-native';
import { json, noNetwork } from '@/testing/fakeServer';
import { launchIntoFeed, pass, press } from '@/testing/launchApp';

let server;

beforeEach(async () => {
  server = await launchIntoFeed();
  server.routes['GET /search'] = () => json({ results: [] });
  await press('Search');
});

const searchesSent = () =>
  server.requests.filter(({ line }) => line === 'GET /search').map(({ query }) => query.q);

async function type(...texts) {
  for (const text of texts) {
    fireEvent.changeText(screen.getByLabelText('Search Keva'), text);
    await pass(0.1);
  }
  await pass(1);
}

it('sends nothing under two characters', async () => {
  await type(' s ');

  expect(searchesSent()).toEqual([]);
});

it('sends one search, once typing pauses', async () => {
  await type('sh', 'sha', 'shab');

  expect(searchesSent()).toEqual(['shab']);
});

it('says that it needs a connection when there is none', async () => {
  server.fault = noNetwork;

  await type('shabbat');

  expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
});

it('searches for what was typed when the connection is back', async () => {
  server.fault = noNetwork;
  await type('shabbat');

  server.fault = null;
  await pass(3);

  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});
