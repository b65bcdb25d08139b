import {scratchDatabase} from '@dev/scratchDatabase';
import {serverOn} from '@test/support/server';
import {settingsFor, startServerProcess} from '@test/support/serverProcess';

const server = serverOn('memory');

test('the page may load nothing from another address', async () => {
  const policy = (await fetch(server.url)).headers.get(
    'content-security-policy',
  );
  expect(policy).toContain("default-src 'none'");
  expect(policy).not.toMatch(/unsafe|\*|http/);
});

test('a browser that has the script is not sent it again', async () => {
  const script = `${server.url}/page/main.js`;
  const etag = (await fetch(script, {method: 'HEAD'})).headers.get('etag');
  expect((await fetch(script, {headers: {'if-none-match': etag}})).status).toBe(
    304,
  );
});

test("only the page's bundled files are served", async () => {
  expect((await fetch(`${server.url}/page/main.tsx`)).status).toBe(404);
});

test('`npm run server` serves the page with no build step', async () => {
  const database = await scratchDatabase();
  const real = await startServerProcess(
    settingsFor(database.url, new URL(server.url).port),
  );
  try {
    expect(await (await fetch(`${real.url}/page/main.js`)).text()).toContain(
      'Open your books on this computer',
    );
  } finally {
    await real.kill();
    await database.drop();
  }
});
