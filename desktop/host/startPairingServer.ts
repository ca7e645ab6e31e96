import {createServer} from 'node:http';
import {WebSocketServer} from 'ws';
import {SILENCE_TIMEOUT_MS} from '@/formats/desktopMessages';
import type {LocalAddress} from '@/formats/localAddress';
import {servePhoneSocket, type PairingContext} from './servePhoneSocket';
import {startListening, type RunningServer} from './startListening';

const MAX_PHONE_MESSAGE_BYTES = 1024;
const MAX_CONNECTION_COUNT = 64;

/** Starts the only server that the network can reach. It serves no pages. */
export function startPairingServer(
  address: LocalAddress,
  context: PairingContext,
): Promise<RunningServer> {
  const httpServer = createServer((_, response) =>
    response.writeHead(404).end(),
  );
  httpServer.maxConnections = MAX_CONNECTION_COUNT;
  httpServer.setTimeout(SILENCE_TIMEOUT_MS);
  const socketServer = new WebSocketServer({
    server: httpServer,
    maxPayload: MAX_PHONE_MESSAGE_BYTES,
  });
  socketServer.on('connection', (socket, request) =>
    servePhoneSocket(socket, request.socket.remoteAddress ?? '', context),
  );
  return startListening({
    httpServer,
    socketServer,
    address,
    portOption: '--port',
  });
}
