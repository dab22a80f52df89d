import { fakeClipFiles } from './fakeClipFiles';

export function fakeServices(overrides) {
  let token = null;
  return {
    apiUrl: 'https://keva.test',
    tokenStore: {
      read: async () => token,
      write: async (value) => void (token = value),
      clear: async () => void (token = null),
    },
    screenReader: { isOn: () => false, subscribe: () => () => {} },
    clipFiles: fakeClipFiles(),
    shareSheet: { shareImageOf: jest.fn(async () => {}) },
    signInProviders: [],
    ...overrides,
  };
}
