import { test as base, expect } from '@playwright/test';
import { startBackend } from './backend';
import { Phone } from './Phone';

export { expect };

async function providePhone({ browser, backend }, provide) {
  const phone = await Phone.open(browser, backend);
  const crashes = [];
  phone.page.on('pageerror', (error) => crashes.push(error));
  await provide(phone);
  await phone.page.context().close();
  expect(crashes).toEqual([]);
}

export const test = base.extend({
  async backend({}, provide) {
    const backend = await startBackend();
    await provide(backend);
    await backend.stop();
  },
  phone: providePhone,
  secondPhone: providePhone,
});
