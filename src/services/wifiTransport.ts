import type {Transport} from './printers';

interface Socket {
  on(event: 'error', listener: (error: Error) => void): unknown;
  write(
    bytes: Uint8Array,
    encoding: undefined,
    done: (error?: Error | null) => void,
  ): unknown;
  destroy(): unknown;
}

/** What react-native-tcp-socket and Node's `net` have in common. */
export interface Sockets {
  createConnection(
    to: {host: string; port: number},
    onConnect: () => void,
  ): Socket;
}

export function wifiTransport(sockets: Sockets): Transport {
  return {
    connect(address) {
      const [host, port] = address.split(':');
      let socket: Socket;
      let fault: Error | undefined;
      return {
        opened: new Promise((resolve, reject) => {
          socket = sockets.createConnection(
            {host, port: Number(port)},
            resolve,
          );
          socket.on('error', error => {
            fault = error;
            reject(error);
          });
        }),
        write: bytes =>
          new Promise((resolve, reject) => {
            socket.write(bytes, undefined, error =>
              error ? reject(error) : resolve(),
            );
          }),
        async close() {
          socket.destroy();
          if (fault) throw fault;
        },
      };
    },
  };
}
