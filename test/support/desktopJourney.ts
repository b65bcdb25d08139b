import {Computer} from '@dev/driver/Computer';
import {serveBooks} from '@dev/servedBooks';
import {test as base, expect} from './journey';
import {newNumber} from './numbers';

export const test = base.extend<{
  computer: Computer;
  show: (shop) => ReturnType<typeof serveBooks>;
}>({
  /** At the QR code. */
  async computer({browser, server}, use) {
    const page = await browser.newPage({viewport: {width: 1366, height: 768}});
    const faults = [];
    page.on('pageerror', error => faults.push(error));
    page.on(
      'console',
      line =>
        /Content Security Policy/.test(line.text()) && faults.push(line.text()),
    );
    await page.goto(server.url);
    await use(new Computer(page));
    await page.context().close();
    expect(faults).toEqual([]);
  },

  /** Puts a shop's books on the server, and links the computer as their owner. */
  async show({server, computer}, use) {
    await use(async ({books}) => {
      const served = await serveBooks(server, books, newNumber());
      await computer.link(served.api);
      return served;
    });
  },
});

export {expect};
