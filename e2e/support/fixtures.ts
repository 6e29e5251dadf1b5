import {test as base, expect} from '@playwright/test';
import {createCampus} from '../../server/test/support/campus';
import {startProductionStack} from '../../server/test/support/productionStack';

// Chromium itself logs each refused or failed request, which many tests cause on purpose.
const NETWORK_LOG_PATTERN = /^Failed to load resource|^WebSocket connection to/;

export const test = base.extend({
  /** The production build on its own database, shared by the tests of one worker. */
  stack: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      const stack = await startProductionStack();
      await provide(stack);
      await stack.stop();
    },
    {scope: 'worker'},
  ],

  /** A new school for each test. */
  campus: async ({stack}, provide) => provide(await createCampus(stack)),

  /** `openApp(user, path)` opens a new device, signed in as `user` or, given null, signed out. */
  openApp: async ({browser, stack}, provide) => {
    const contexts = [];
    const errors = [];

    await provide(
      async (user, path = '/', {beforeLoad = async _page => undefined, ...contextOptions} = {}) => {
        const localStorage = user ? [{name: 'sessionToken', value: user.token}] : [];
        const context = await browser.newContext({
          baseURL: stack.origin,
          storageState: {cookies: [], origins: [{origin: stack.origin, localStorage}]},
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', error => errors.push(error.message));
        page.on('console', message => {
          if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
            errors.push(message.text());
          }
        });
        await beforeLoad(page);
        await page.goto(path);
        return page;
      },
    );

    await Promise.all(contexts.map(context => context.close()));
    expect(errors, 'console errors').toEqual([]);
  },
});

export {expect};
