import { test as base, type BrowserContext, expect } from '@playwright/test';

const POSITION_STEP_DEGREES = 0.5;
const ROW_COUNT = 40;
let positionCount = 0;

export const test = base.extend({
  /** A position about 55 km from every other test's, so that no test finds another's providers or drivers. */
  position: async ({}, provide, { workerIndex }) => {
    const index = positionCount++;
    const columnIndex = workerIndex * 4 + Math.floor(index / ROW_COUNT);
    await provide({
      lat: 9 - (index % ROW_COUNT) * POSITION_STEP_DEGREES,
      lng: 39.5 + columnIndex * POSITION_STEP_DEGREES,
    });
  },

  /** Opens the app on its own phone at the test's position, signed in as account if one is given. */
  openApp: async ({ browser, position }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async (account, contextOptions = {}) => {
      const context = await browser.newContext({
        permissions: ['geolocation'],
        geolocation: { latitude: position.lat, longitude: position.lng },
        storageState: account && (await createStorageState(account)),
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error));
      await page.goto(process.env.PREVIEW_URL);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

async function createStorageState({ session: { accessToken, refreshToken }, api }) {
  const auth = JSON.stringify({ user: await api.get('/me') });
  const localStorage = [
    { name: 'tokens', value: JSON.stringify({ accessToken, refreshToken }) },
    { name: 'persist:root', value: JSON.stringify({ auth }) },
  ];
  return {
    cookies: [],
    origins: [{ origin: new URL(process.env.PREVIEW_URL).origin, localStorage }],
  };
}

export { expect };
