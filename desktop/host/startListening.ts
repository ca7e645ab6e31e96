import {once} from 'node:events';
import type {Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import type {WebSocketServer} from 'ws';
import type {LocalAddress} from '@/formats/localAddress';
import {StartupError} from './StartupError';

export interface RunningServer {
  /** Holds the assigned port when port 0 was requested. */
  address: LocalAddress;
  stop(): Promise<void>;
}

interface ListenOptions {
  httpServer: Server;
  /** Must be attached to `httpServer`, whose events it forwards. */
  socketServer: WebSocketServer;
  address: LocalAddress;
  /** The command-line option that selects this server's port. */
  portOption: string;
}

function explainListenError(
  error: NodeJS.ErrnoException,
  {address, portOption}: ListenOptions,
): Error {
  const hint = `choose another port: npm run desktop -- ${portOption} <number>`;
  switch (error.code) {
    case 'EADDRINUSE':
      return new StartupError(
        `Port ${address.port} is in use. Stop the other Tunefelt Desktop, or ${hint}`,
      );
    case 'EACCES':
      return new StartupError(
        `The system does not allow port ${address.port}, so ${hint}`,
      );
    case 'EADDRNOTAVAIL':
      return new StartupError(
        `${address.ipAddress} is not an address of this computer. Omit --address to detect one.`,
      );
    default:
      return error;
  }
}

export async function startListening(
  options: ListenOptions,
): Promise<RunningServer> {
  const {httpServer, socketServer, address} = options;
  httpServer.listen(address.port, address.ipAddress);
  try {
    await once(socketServer, 'listening');
  } catch (error) {
    throw explainListenError(error as NodeJS.ErrnoException, options);
  }
  return {
    address: {...address, port: (httpServer.address() as AddressInfo).port},
    stop: async () => {
      socketServer.clients.forEach(socket => socket.terminate());
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}
