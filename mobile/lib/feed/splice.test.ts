import { clipNamed } from '@/testing/samples';
import { clipsAround } from './splice';

const [first, second, stored] = ['first', 'second', 'stored'].map((title) => clipNamed(title));

it('follows the clip on screen with only the cached clips, offline', () => {
  const splice = { isFromCache: true, passed: [first], cached: [stored, { ...first }] };

  expect(clipsAround(splice, [first, second])).toEqual([first, stored]);
});

it('goes on with the live clips not yet shown, back online', () => {
  const splice = { isFromCache: false, passed: [first, stored], cached: [] };

  expect(clipsAround(splice, [first, second])).toEqual([first, stored, second]);
});

it('does not show a clip twice in a row where the two meet', () => {
  const splice = { isFromCache: false, passed: [stored], cached: [] };

  expect(clipsAround(splice, [{ ...stored }, first])).toEqual([stored, first]);
});
