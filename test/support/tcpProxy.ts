import {once} from 'node:events';
import {connect, createServer} from 'node:net';
import {pipeline} from 'node:stream';

/** Stands in front of a database, on loopback, so that a test can take it away and bring it back. */
export async function proxyTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const {hostname, port} = url;
  const sockets = new Set();
  let isUp = true;
  let trap;

  const server = createServer({noDelay: true}, client => {
    if (!isUp) return client.destroy();
    const database = connect({
      port: Number(port || 5432),
      host: hostname,
      noDelay: true,
    });
    sockets.add(client);
    client.on('data', sent => {
      if (!trap || !sent.includes(trap.text)) return database.write(sent);
      if (trap.deliver) database.end(sent);
      database.unpipe(client).resume();
      trap.spring();
      trap = undefined;
    });
    client.on('close', () => database.end());
    pipeline(database, client, () => sockets.delete(client));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  function goDown() {
    isUp = false;
    sockets.forEach(socket => socket.destroy());
  }
  return {
    url: url.href,
    goDown,
    comeBack: () => (isUp = true),
    /** Settles at the next statement that has this text. Its answer never comes, and unless told nor does it arrive. */
    freezeAt: (text, {deliver = false} = {}) =>
      new Promise(spring => (trap = {text, deliver, spring})),
    close() {
      goDown();
      server.close();
    },
  };
}
