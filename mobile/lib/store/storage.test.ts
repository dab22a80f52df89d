import AsyncStorage from '@react-native-async-storage/async-storage';
import format1 from '@/testing/stored/format1.json';
import { readStored, signedInLearner } from './storage';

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
