import {test as base, expect} from '@playwright/test';

import {connectPostgres} from '@backend/postgres';
import {servePreview} from '@dev/driver/builtPreview';
import {Phone} from '@dev/driver/Phone';
import {scratchDatabase} from '@dev/scratchDatabase';
import {startDevServer, type DevServer} from '@dev/server/devServer';
import {newNumber} from './numbers';

interface Fixtures {
  /** Opens the app on another phone, at its first screen. */
  newPhone: () => Promise<Phone>;
  /** The phone of the owner of a new, empty shop, on Home. */
  phone: Phone;
}

export const test = base.extend<
  Fixtures,
  {server: DevServer; previewUrl: string}
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const database = await scratchDatabase();
      const server = await startDevServer({db: connectPostgres(database.url)});
      await use(server);
      await server.close();
      await database.drop();
    },
    {scope: 'worker'},
  ],

  previewUrl: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
    async ({}, use) => {
      const preview = await servePreview();
      await use(preview.url);
      await preview.close();
    },
    {scope: 'worker'},
  ],

  async newPhone({browser, server, previewUrl}, use) {
    const pages = [];
    const uncaught = [];
    await use(async () => {
      const page = await browser.newPage();
      pages.push(page);
      page.on('pageerror', error => uncaught.push(error));
      const phone = new Phone(page, server);
      await phone.launch(previewUrl);
      return phone;
    });
    for (const page of pages) await page.context().close();
    expect(uncaught).toEqual([]);
  },

  async phone({newPhone}, use) {
    const phone = await newPhone();
    await phone.signIn(newNumber());
    await phone.setUpShop('Noor General Store');
    await use(phone);
  },
});

export {expect};
