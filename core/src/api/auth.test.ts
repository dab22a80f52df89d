import { expect, it } from 'vitest';
import { emailAddressSchema, emailVerifySchema } from './auth';

it.each([
  ['capitals and spaces', ' Name@Example.com ', 'name@example.com'],
  ['direction marks', '\u200fname@example.com\u200e', 'name@example.com'],
  ['a curly apostrophe', 'o’neil@example.com', "o'neil@example.com"],
])('cleans an address typed with %s', (_kind, typed, address) => {
  expect(emailAddressSchema.parse(typed)).toBe(address);
});

it('shows what an address looks like when given something else', () => {
  expect(emailAddressSchema.safeParse('name').error.issues[0].message).toMatch(/name@example.com/);
});

it('takes a code pasted with a space in it', () => {
  const request = { address: 'name@example.com', code: ' 481 902\n', timezone: 'UTC' };

  expect(emailVerifySchema.parse(request).code).toBe('481902');
});
