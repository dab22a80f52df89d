import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '@/App';
import { signedInLearner } from '@/lib/store/storage';
import { json, startFakeServer } from './fakeServer';
import { fakeServices } from './fakeServices';
import { wait } from './phone';
import { numberedClips } from './samples';
import { LEARNER } from './signedIn';

const PAGE = { width: 390, height: 750 };
const CONTENT = { ...PAGE, height: 100 * PAGE.height };
const STEP_SEC = 0.25;

/** Lets time pass in small steps, so that what one step renders can act in the next. */
export async function pass(seconds = 1) {
  for (let left = seconds; left > 0; left -= STEP_SEC)
    await act(() => wait(Math.min(left, STEP_SEC)));
}

export async function launchApp(services = fakeServices()) {
  render(<App services={services} />);
  await pass();
}

/** A returning learner's launch. Returns the server, which `fault` answers in place of. */
export async function launchSignedIn({
  clips = numberedClips(10),
  snapshot,
  services = fakeServices(),
  fault = null,
} = {}) {
  const server = startFakeServer(snapshot);
  server.fault = fault;
  server.routes['GET /feed'] = () => json({ clips, nextCursor: 'more' });
  for (const clip of clips) server.publish(clip);
  await services.tokenStore.write(LEARNER.token);
  await signedInLearner.write(LEARNER.learnerId);

  await launchApp(services);
  return server;
}

/** The same, as far as the first clip playing. */
export async function launchIntoFeed(options) {
  const server = await launchSignedIn(options);
  await layOutPager();
  return server;
}

export async function layOutPager() {
  fireEvent(screen.getByTestId('pager-frame'), 'layout', { nativeEvent: { layout: PAGE } });
  fireEvent(screen.getByTestId('pager'), 'layout', { nativeEvent: { layout: PAGE } });
  fireEvent(screen.getByTestId('pager'), 'contentSizeChange', CONTENT.width, CONTENT.height);
  await swipeTo(0);
}

export async function swipeTo(page) {
  fireEvent.scroll(screen.getByTestId('pager'), {
    nativeEvent: {
      contentOffset: { x: 0, y: page * PAGE.height },
      contentSize: CONTENT,
      layoutMeasurement: PAGE,
    },
  });
  await pass(0.5);
}

export async function press(name) {
  fireEvent.press(screen.getByLabelText(name));
  await pass(0.5);
}
