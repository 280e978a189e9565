import { test as baseTest, expect } from '@playwright/test';
import { createAppDriver } from './appDriver';

export { expect };

/** `app` is a fresh install on Library. An uncaught or logged error fails the test. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const errorMessages = [];
    page.on('pageerror', (error) => errorMessages.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') errorMessages.push(message.text());
    });

    const app = createAppDriver(page);
    await app.open();
    await runTest(app);
    expect(errorMessages).toEqual([]);
  },
});
