import AsyncStorage from '@react-native-async-storage/async-storage';
import { watchEvent } from '@/testing/samples';
import format1 from '@/testing/stored/format1.json';
import { readStored, signedInLearner, writeStored } from './storage';

// Each sample is what a release left on a phone. Add one for a new format, and never edit one.
describe('format 1', () => {
  const learnerId = format1['keva/signedIn'].value;

  beforeEach(() =>
    AsyncStorage.multiSet(
      Object.entries(format1).map(([key, stored]) => [key, JSON.stringify(stored)]),
    ),
  );

  it('still says who is signed in', async () => {
    expect(await signedInLearner.read()).toBe(learnerId);
  });

  it.each(['synced', 'outbox', 'draft', 'preferences', 'cached', 'wanted'])(
    'opens %s whole',
    async (name) => {
      expect(await readStored(learnerId, name)).toMatchObject(
        format1[`keva/${learnerId}/${name}`].value,
      );
    },
  );
});

it('refuses to write what Android could not read back', async () => {
  const outbox = Array(10_000).fill({ change: { type: 'watch', event: watchEvent(60) } });

  await expect(writeStored('learner', { outbox })).rejects.toThrow('too large');
});
