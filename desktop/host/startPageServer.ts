import {createServer, type IncomingMessage} from 'node:http';
import sirv from 'sirv';
import {WebSocketServer} from 'ws';
import {LOOPBACK_IP_ADDRESS} from '@/formats/localAddress';
import type {PairingPayload} from '@/formats/pairingPayload';
import {CONTROL_SOCKET_PATH, MAX_ANALYSIS_SIZE_BYTES} from '../controlMessages';
import type {HostSession} from './HostSession';
import {serveControlSockets} from './serveControlSockets';
import {startListening, type RunningServer} from './startListening';

// Besides blocking framing, this policy leaves the page no way to fetch from or upload to another origin.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self'",
  "script-src 'self' 'wasm-unsafe-eval'",
  "img-src 'self' blob: data:",
  'media-src blob:',
  "frame-ancestors 'none'",
].join('; ');

interface PageServerOptions {
  port: number;
  pageDirectory: string;
  pairing: PairingPayload;
  session: HostSession;
}

/** False for a site that has rebound its own name to the loopback address. */
function hasLoopbackHost({headers, socket}: IncomingMessage): boolean {
  return [LOOPBACK_IP_ADDRESS, 'localhost'].some(
    hostname => headers.host === `${hostname}:${socket.localPort}`,
  );
}

/** Browsers let any site open a WebSocket, so the server must enforce the same origin. */
function isFromOwnPage(request: IncomingMessage): boolean {
  const {origin, host} = request.headers;
  return hasLoopbackHost(request) && origin === `http://${host}`;
}

/** Serves the page and its control socket, on loopback only. */
export function startPageServer({
  port,
  pageDirectory,
  pairing,
  session,
}: PageServerOptions): Promise<RunningServer> {
  const serveFile = sirv(pageDirectory, {etag: true, maxAge: 0});
  const httpServer = createServer((request, response) => {
    if (hasLoopbackHost(request)) {
      response.setHeader('Content-Security-Policy', CONTENT_SECURITY_POLICY);
      serveFile(request, response);
    } else {
      response.writeHead(403).end();
    }
  });
  const socketServer = new WebSocketServer({
    server: httpServer,
    path: CONTROL_SOCKET_PATH,
    maxPayload: MAX_ANALYSIS_SIZE_BYTES,
    verifyClient: ({req}, sendVerdict) => sendVerdict(isFromOwnPage(req), 403),
  });
  serveControlSockets(socketServer, session, pairing);
  return startListening({
    httpServer,
    socketServer,
    address: {ipAddress: LOOPBACK_IP_ADDRESS, port},
    portOption: '--page-port',
  });
}
