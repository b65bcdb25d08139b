import net from 'node:net';
import type {FastifyInstance} from 'fastify';

import type {Connection} from '@/services/printers';
import {wifiTransport} from '@/services/wifiTransport';

export function isLoopback(address: string): boolean {
  const [host] = address.split(':');
  return net.isIPv4(host) && host.startsWith('127.');
}

interface Step {
  Params: {id: string};
  Body: {address: string; bytes: number[]};
}

/** A printer that can't be reached is no fault of the server's, so it is not answered as one. */
function outcome(step?: Promise<void>): Promise<boolean> | false {
  return (
    step?.then(
      () => true,
      () => false,
    ) ?? false
  );
}

/** A page can't open a socket, so this runs the phone's Wi-Fi transport for it, to this computer only. */
export function relayRoutes(app: FastifyInstance): void {
  const connections = new Map<string, Connection>();

  app.post<Step>('/dev/relay/:id/open', async ({params, body}) => {
    if (!isLoopback(body.address)) return false;
    const connection = wifiTransport(net).connect(body.address);
    connections.set(params.id, connection);
    return outcome(connection.opened);
  });
  app.post<Step>('/dev/relay/:id/write', async ({params, body}) =>
    outcome(connections.get(params.id)?.write(Uint8Array.from(body.bytes))),
  );
  app.post<Step>('/dev/relay/:id/close', async ({params}) => {
    const connection = connections.get(params.id);
    connections.delete(params.id);
    return outcome(connection?.close());
  });
  app.addHook('onClose', async () => {
    await Promise.allSettled(
      [...connections.values()].map(each => each.close()),
    );
  });
}
