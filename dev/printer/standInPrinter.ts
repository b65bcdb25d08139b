import {once} from 'node:events';
import {createServer, type AddressInfo} from 'node:net';

export interface StandInPrinter {
  /** "127.0.0.1:40123" */
  address: string;
  /** What each finished connection sent, oldest first. */
  jobs: Buffer[];
  close(): void;
}

/** A network printer on a free loopback port. */
export async function startStandInPrinter(): Promise<StandInPrinter> {
  const jobs: Buffer[] = [];
  const server = createServer(socket => {
    const pieces: Buffer[] = [];
    socket.on('data', piece => pieces.push(piece));
    // A broken connection still leaves on the paper whatever had arrived.
    socket.on('error', () => {});
    socket.on('close', () => {
      if (pieces.length > 0) jobs.push(Buffer.concat(pieces));
    });
  });
  await once(server.listen(0, '127.0.0.1').unref(), 'listening');
  const {address, port} = server.address() as AddressInfo;
  return {
    address: `${address}:${port}`,
    jobs,
    close: () => void server.close(),
  };
}

/** Where a printer was until a moment ago. */
export async function closedAddress(): Promise<string> {
  const {address, close} = await startStandInPrinter();
  close();
  return address;
}
