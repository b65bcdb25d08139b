import {randomUUID} from 'node:crypto';

import {connectPostgres} from '@backend/postgres';
import {SHOP} from '@dev/sample/cast';
import {scratchDatabase} from '@dev/scratchDatabase';
import {startDevServer} from '@dev/server/devServer';
import {newNumber} from './numbers';

export const STORES = ['PostgreSQL', 'memory'];

/** Calls a server over HTTP, and gives `{status, body}`. */
export function clientOf(url, token?) {
  async function call(method, path, body?) {
    const headers = {
      ...(token && {authorization: `Bearer ${token}`}),
      ...(body && {'content-type': 'application/json'}),
    };
    const answer = await fetch(url + path, {
      method,
      headers,
      body: typeof body === 'object' ? JSON.stringify(body) : body,
    });
    return {
      status: answer.status,
      body: JSON.parse((await answer.text()) || 'null'),
    };
  }
  return {
    token,
    get: path => call('GET', path),
    post: (path, body?) => call('POST', path, body),
    patch: (path, body) => call('PATCH', path, body),
    delete: path => call('DELETE', path),
  };
}

export const shopDetails = (fields = {}) => ({
  ...SHOP,
  id: randomUUID(),
  phone: '+923001234567',
  ...fields,
});

/** Runs the real routes on one of `STORES` for the tests around it. The result is filled in before they start. */
export function serverOn(store) {
  let ahead = 0;
  let database;
  const server = {
    passMinutes: minutes => (ahead += minutes * 60_000),
    signedIn: async (phone = newNumber()) => ({
      ...clientOf(server.url, await server.signIn(phone)),
      phone,
    }),
    /** A client for the owner of a new shop, with the answer to `/me` as `me`. */
    async newOwner() {
      const owner = await server.signedIn();
      return {...owner, me: (await owner.post('/shops', shopDetails())).body};
    },
  };

  beforeAll(async () => {
    database = store === 'PostgreSQL' ? await scratchDatabase() : null;
    const started = await startDevServer({
      now: () => new Date(Date.now() + ahead),
      ...(database && {db: connectPostgres(database.url)}),
    });
    Object.assign(server, started, {stranger: clientOf(started.url)});
  });
  afterAll(async () => {
    await server.close();
    await database?.drop();
  });
  return server;
}
