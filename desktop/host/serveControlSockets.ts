import type {WebSocket, WebSocketServer} from 'ws';
import {parseSocketMessage} from '@/formats/desktopMessages';
import type {PairingPayload} from '@/formats/pairingPayload';
import {
  pageMessageSchema,
  REPLACED_CLOSE_CODE,
  type HostStatus,
} from '../controlMessages';
import type {HostSession} from './HostSession';

/** Lets the newest page drive `session`, so that two tabs never compete for the phones. */
export function serveControlSockets(
  socketServer: WebSocketServer,
  session: HostSession,
  pairing: PairingPayload,
): void {
  let activeSocket: WebSocket | null = null;

  function sendStatus(): void {
    const status: HostStatus = {pairing, phones: session.listPhones()};
    activeSocket?.send(JSON.stringify(status));
  }

  function setActiveSocket(socket: WebSocket | null): void {
    activeSocket?.close(REPLACED_CLOSE_CODE);
    activeSocket = socket;
    session.closeMedia();
    sendStatus();
  }

  function applyMessage(data: Buffer, isBinary: boolean): void {
    if (isBinary) {
      return session.setAnalysisFile(data);
    }
    const message = parseSocketMessage(pageMessageSchema, String(data));
    switch (message?.type) {
      case 'openMedia':
        return session.openMedia(message.title);
      case 'closeMedia':
        return session.closeMedia();
      case 'playback':
        return session.publishPlayback(
          message.playback,
          Date.now() - message.unixTimeMs,
        );
      default:
        return activeSocket?.terminate();
    }
  }

  session.phoneChanges.subscribe(sendStatus);
  socketServer.on('connection', socket => {
    setActiveSocket(socket);
    socket.on('message', (data: Buffer, isBinary) => {
      if (socket === activeSocket) {
        applyMessage(data, isBinary);
      }
    });
    socket.on('error', () => socket.terminate());
    socket.on('close', () => {
      if (socket === activeSocket) {
        setActiveSocket(null);
      }
    });
  });
}
