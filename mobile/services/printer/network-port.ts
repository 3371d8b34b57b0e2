import type { PrinterPort } from './printer';

/** The part of a TCP socket that printing needs. */
interface Socket {
  on(event: 'error', listener: (error: Error) => void): unknown;
  write(bytes: Uint8Array, encoding: undefined, onWritten: (error?: Error | null) => void): unknown;
  end(): unknown;
}

type Connect = (target: { host: string; port: number }, onConnected: () => void) => Socket;

export function networkPort(loadConnect: () => Promise<Connect>): PrinterPort {
  return {
    async open(address) {
      const connect = await loadConnect();
      const [host = '', port] = address.split(':');
      const socket = await new Promise<Socket>((resolve, reject) => {
        const opening: Socket = connect({ host, port: Number(port) }, () => resolve(opening));
        opening.on('error', reject);
      });
      return {
        write: (bytes) =>
          new Promise<void>((resolve, reject) =>
            socket.write(bytes, undefined, (error) => (error ? reject(error) : resolve())),
          ),
        close: () => Promise.resolve(socket.end()),
      };
    },
  };
}
