import { describe, expect, it } from 'vitest';
import { freeName, isNameTaken, reorder } from './library';

describe('a collection’s name', () => {
  it.each([
    ['EMUNAH', 'Emunah'],
    ['Ma’aser', "ma'aser"],
    ['רמב״ם', 'רמב"ם'],
  ])('%s is the same as %s', (name, takenName) => {
    expect(isNameTaken(name, [takenName])).toBe(true);
  });

  it('is kept when it is free', () => {
    expect(freeName('Emunah', ['Shabbat'])).toBe('Emunah');
  });

  it('gets the lowest free number when it is taken', () => {
    expect(freeName('Emunah', ['emunah', 'Emunah 2'])).toBe('Emunah 3');
  });

  it('gives up whole characters to make room for its number', () => {
    const longest = '🕯'.repeat(40);

    expect(freeName(longest, [longest])).toBe(`${'🕯'.repeat(38)} 2`);
  });
});

describe('a reorder', () => {
  it('keeps the clips that it did not know of at the end', () => {
    expect(reorder(['a', 'new', 'b'], ['b', 'a'])).toEqual(['b', 'a', 'new']);
  });

  it('does not bring back a clip that was removed', () => {
    expect(reorder(['a', 'b'], ['b', 'removed', 'a'])).toEqual(['b', 'a']);
  });
});
