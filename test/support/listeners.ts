/** Loopback listeners that go wrong in the ways that a network printer does. */
import {once} from 'node:events';
import net from 'node:net';
import {Worker} from 'node:worker_threads';

export async function listenerThat(onSocket) {
  const sockets = [];
  const server = net.createServer(socket => {
    sockets.push(socket.on('error', () => {}));
    onSocket(socket);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    address: `127.0.0.1:${server.address().port}`,
    sockets,
    close() {
      sockets.forEach(socket => socket.destroy());
      server.close();
    },
  };
}

const FROZEN_LISTENER = `
  const server = require('node:net').createServer();
  server.listen({host: '127.0.0.1', port: 0, backlog: 1}, () => {
    require('node:worker_threads').parentPort.postMessage(server.address().port);
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
  });`;

/** It neither accepts nor refuses: its thread is frozen and its waiting line is full. */
export async function silentListener() {
  const worker = new Worker(FROZEN_LISTENER, {eval: true});
  const [port] = await once(worker, 'message');
  const waiting = [1, 2, 3].map(() =>
    net.connect(port, '127.0.0.1').on('error', () => {}),
  );
  await once(waiting[0], 'connect');
  return {
    address: `127.0.0.1:${port}`,
    close() {
      waiting.forEach(socket => socket.destroy());
      return worker.terminate();
    },
  };
}
