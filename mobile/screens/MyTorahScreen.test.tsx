import { fireEvent, screen } from '@testing-library/react-native';
import { hang, noNetwork } from '@/testing/fakeServer';
import { fakeServices } from '@/testing/fakeServices';
import { launchSignedIn, pass, press } from '@/testing/launchApp';
import { collectionOf, numberedClips, saveOf } from '@/testing/samples';

const CLIPS = numberedClips(2);
const LIBRARY = {
  saves: CLIPS.map((clip) => saveOf(clip)),
  collections: [collectionOf('Emunah', CLIPS)],
};

/** After the first sync the server stops answering, so all that is shown is the phone's own doing. */
async function openMyTorah(snapshot = LIBRARY, { fault = hang, services } = {}) {
  const server = await launchSignedIn({ snapshot, services });
  server.fault = fault;
  fireEvent.press(screen.getByText('My Torah'));
  await pass(0.5);
}

async function hold(name) {
  fireEvent(screen.getByLabelText(name), 'longPress');
  await pass(0.5);
}

const listedTitles = () => screen.queryAllByText(/^clip\d$/).map((title) => title.props.children);

describe('a save', () => {
  it('is removed at once when it is in no collection', async () => {
    await openMyTorah({ saves: LIBRARY.saves });

    await hold(/^clip0/);
    await press('Remove from My Torah');

    expect(listedTitles()).toEqual(['clip1']);
  });

  it('is removed only after a question when it is in a collection', async () => {
    await openMyTorah();

    await hold(/^clip0/);
    await press('Remove from My Torah');

    expect(screen.getByText('This also takes the clip out of 1 collection.')).toBeOnTheScreen();
    expect(screen.getByText(/^2 clips/, { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('can still be removed when its clip is no longer available', async () => {
    await openMyTorah({ saves: [saveOf(CLIPS[0], { clip: null })] });

    await press(/^No longer available/);
    await press('Remove from My Torah');

    expect(screen.getByText('Double-tap any clip to keep it here')).toBeOnTheScreen();
  });

  it('says that it needs a connection when it is not on the phone', async () => {
    await openMyTorah(LIBRARY, { fault: noNetwork });

    await press(/^clip0/);

    expect(screen.getByText(/isn’t downloaded, so it needs a connection/)).toBeOnTheScreen();
  });

  it('joins the Downloaded filter when another phone’s mark is taken up', async () => {
    await openMyTorah({ saves: [saveOf(CLIPS[0]), saveOf(CLIPS[1], { offlineRequested: true })] });
    await press('Downloaded');

    await press('Download');

    expect(listedTitles()).toEqual(['clip1']);
  });
});

describe('a collection', () => {
  async function name(text, button) {
    fireEvent.changeText(screen.getByLabelText('Name'), text);
    await press(button);
  }

  async function openEmunah(services) {
    await openMyTorah(LIBRARY, { services });
    await press('Collections');
    await press(/^Emunah/);
  }

  it.each([
    ['  ', 'Give the collection a name.'],
    ['a'.repeat(41), 'A name has at most 40 characters.'],
    [' EMUNAH ', 'You already have a collection by that name.'],
  ])('named %j gets the message: %s', async (text, message) => {
    await openMyTorah();
    await press('Collections');
    await press('New collection');

    await name(text, 'Create');

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('shows its new name at once', async () => {
    await openEmunah();
    await press('Rename collection');

    await name(' אמונה ', 'Save name');

    expect(screen.getByRole('heading', { name: 'אמונה' })).toBeOnTheScreen();
  });

  it('is reordered by buttons with a screen reader on', async () => {
    await openEmunah(
      fakeServices({ screenReader: { isOn: () => true, subscribe: () => () => {} } }),
    );

    await press('Move down: clip0');

    expect(listedTitles()).toEqual(['clip1', 'clip0']);
  });
});
