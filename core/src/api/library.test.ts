import { expect, it } from 'vitest';
import { collectionNameSchema } from './library';

const problemWith = (name) => collectionNameSchema.safeParse(name).error?.issues[0].message;

it('tidies the spaces and invisible marks in a name', () => {
  expect(collectionNameSchema.parse('\u200f  Pirkei \n Avot\0')).toBe('Pirkei Avot');
});

it('asks for a name when there are only spaces', () => {
  expect(problemWith('   ')).toBe('Give the collection a name.');
});

it('counts a name in characters, not UTF-16 units', () => {
  expect(problemWith('🕯'.repeat(40))).toBeUndefined();
});

it('refuses 41 characters, and names the limit', () => {
  expect(problemWith('a'.repeat(41))).toBe('A name has at most 40 characters.');
});
