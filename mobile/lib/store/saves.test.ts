import { startFakeServer } from '@/testing/fakeServer';
import { wait } from '@/testing/phone';
import { numberedClips, saveOf } from '@/testing/samples';
import { openTestAccount } from '@/testing/signedIn';
import { removeSave, saveClip } from './saves';

const [syncedClip, newClip] = numberedClips(2);
let server, store;

beforeEach(async () => {
  server = startFakeServer({ saves: [saveOf(syncedClip)] });
  ({ store } = await openTestAccount());
});

async function removalSent() {
  await wait(0);
  return server.requests.find(({ line }) => line.startsWith('DELETE')).query;
}

it('changes nothing when a saved clip is saved again', () => {
  saveClip(store, syncedClip);

  expect(store.getState().outbox).toEqual([]);
});

it('names the save that it knew of when it removes one', async () => {
  removeSave(store, syncedClip.id);

  expect(await removalSent()).toEqual({ savedAt: saveOf(syncedClip).savedAt, undo: 'false' });
});

it('calls it an undo when the save had not yet synced', async () => {
  saveClip(store, newClip);

  removeSave(store, newClip.id);

  expect(await removalSent()).toMatchObject({ undo: 'true' });
});
