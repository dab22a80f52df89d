import {
  addDays,
  COLLECTED_CLIP_LIMIT,
  COLLECTION_LIMIT,
  datesThrough,
  SAVE_LIMIT,
} from '@keva/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { startFakeServer } from '@/testing/fakeServer';
import { clipNamed, collectionOf, dayOf, MONDAY, saveOf } from '@/testing/samples';
import { openTestAccount } from '@/testing/signedIn';
import { moveInCollection, nameSchemaBeside, setInCollection } from './collections';
import { saveClip } from './saves';
import { useToast } from './toasts';

const ANDROID_ENTRY_LIMIT_BYTES = 2_000_000;
const LONG_HEBREW_TITLE = 'ש'.repeat(80);

const clips = Array.from({ length: SAVE_LIMIT }, () => clipNamed(LONG_HEBREW_TITLE));
const AT_EVERY_LIMIT = {
  saves: clips.map((clip) => saveOf(clip)),
  collections: Array.from({ length: COLLECTION_LIMIT }, (_, place) =>
    collectionOf(`Collection ${place}`, clips.slice(0, COLLECTED_CLIP_LIMIT / COLLECTION_LIMIT)),
  ),
  dayTotals: datesThrough(addDays(MONDAY, -5 * 365), MONDAY).map((date) => dayOf(date, 1200, 20)),
};
let store;

beforeEach(async () => {
  startFakeServer(AT_EVERY_LIMIT);
  ({ store } = await openTestAccount());
});

it('stores a full library and five years of days in less than Android reads as one entry', async () => {
  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  const stored = entries.map(([, value]) => value).join('');

  expect(stored).toContain(clips.at(-1).id);
  expect(Buffer.byteLength(stored)).toBeLessThan(ANDROID_ENTRY_LIMIT_BYTES);
});

it('keeps only the last of a collection’s waiting reorders', () => {
  const collection = () => store.getState().data.collections[0];

  for (let from = 0; from < 20; from += 1) moveInCollection(store, collection(), from, from + 1);

  expect(store.getState().outbox).toMatchObject([
    { change: { collection: { clipIds: collection().clipIds } } },
  ]);
});

it('says why one more clip cannot be saved', () => {
  expect(saveClip(store, clipNamed('One more'))).toBe(false);
  expect(useToast.getState().message).toContain('up to 4000 clips');
});

it('says why one more collection cannot be made', () => {
  const { error } = nameSchemaBeside(store.getState().data.collections).safeParse('One more');

  expect(error.message).toContain('up to 200 collections');
});

it('says why one more clip cannot be collected', () => {
  setInCollection(
    store,
    { collectionId: AT_EVERY_LIMIT.collections[0].id, clipId: clips.at(-1).id },
    true,
  );

  expect(store.getState().outbox).toEqual([]);
  expect(useToast.getState().message).toContain('up to 10000 clips');
});
