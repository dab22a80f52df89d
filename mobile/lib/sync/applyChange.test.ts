import { collectionOf, numberedClips, saveOf } from '@/testing/samples';
import { applyChange } from './applyChange';

const CLIPS = numberedClips(3);
const [first, second, third] = CLIPS.map(({ id }) => id);
const EMUNAH = collectionOf('Emunah', CLIPS);
const DATA = { saves: CLIPS.map((clip) => saveOf(clip)), collections: [EMUNAH] };

it('takes a removed save out of its collections', () => {
  const { collections } = applyChange(DATA, { type: 'unsave', save: { clipId: second } });

  expect(collections[0].clipIds).toEqual([first, third]);
});

it('leaves the saves when a collection is deleted', () => {
  const data = applyChange(DATA, { type: 'deleteCollection', collectionId: EMUNAH.id });

  expect(data).toEqual({ saves: DATA.saves, collections: [] });
});

it('numbers a waiting collection whose name another phone took', () => {
  const { collections } = applyChange(DATA, {
    type: 'createCollection',
    collection: collectionOf('emunah'),
  });

  expect(collections.map(({ name }) => name)).toEqual(['Emunah', 'emunah 2']);
});

it('does not bring a deleted collection back by renaming it', () => {
  const data = applyChange(DATA, { type: 'renameCollection', collection: collectionOf('Deleted') });

  expect(data).toEqual(DATA);
});

it('keeps a clip that a waiting reorder did not know of at the end', () => {
  const collection = { id: EMUNAH.id, clipIds: [third, second] };

  const { collections } = applyChange(DATA, { type: 'reorderCollection', collection });

  expect(collections[0].clipIds).toEqual([third, second, first]);
});
