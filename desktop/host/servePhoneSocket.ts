import type {WebSocket} from 'ws';
import {
  parseSocketMessage,
  phoneMessageSchema,
  PROTOCOL_VERSION,
  SILENCE_TIMEOUT_MS,
  type HostMessage,
  type PhoneMessage,
  type RejectionReason,
} from '@/formats/desktopMessages';
import type {HostSession, PairedPhone} from './HostSession';
import type {PairingCodeVerifier} from './PairingCodeVerifier';

// Bounds the memory that a phone holds by requesting ranges without reading the replies.
const MAX_BUFFERED_BYTES = 1024 * 1024;

export interface PairingContext {
  hostName: string;
  session: HostSession;
  codeVerifier: PairingCodeVerifier;
}

/** The code is checked first, so that every other reason is revealed only to its holder. */
function findRejectionReason(
  {pairingCode, version}: PhoneMessage<'pair'>,
  remoteAddress: string,
  {session, codeVerifier}: PairingContext,
): RejectionReason | null {
  const verdict = codeVerifier.verifyCode(pairingCode, remoteAddress);
  if (verdict !== 'accepted') {
    return verdict;
  }
  if (version !== PROTOCOL_VERSION) {
    return 'versionMismatch';
  }
  return session.isFull() ? 'sessionFull' : null;
}

/** Gives `socket` one attempt to pair, then keeps it in the session until it closes or falls silent. */
export function servePhoneSocket(
  socket: WebSocket,
  remoteAddress: string,
  context: PairingContext,
): void {
  const {hostName, session} = context;
  const silenceTimer = setTimeout(() => socket.terminate(), SILENCE_TIMEOUT_MS);
  let phone: PairedPhone | null = null;

  function sendMessage(message: HostMessage): void {
    if (socket.bufferedAmount > MAX_BUFFERED_BYTES) {
      socket.terminate();
    } else {
      socket.send(JSON.stringify(message));
    }
  }

  function pairPhone(message: PhoneMessage<'pair'>): void {
    const reason = findRejectionReason(message, remoteAddress, context);
    if (reason) {
      sendMessage({type: 'rejected', reason});
      socket.close();
      return;
    }
    sendMessage({type: 'paired', hostName});
    phone = {operatingSystem: message.operatingSystem, sendMessage};
    session.addPhone(phone);
  }

  socket.on('message', data => {
    // `ws` still delivers messages while a socket is closing.
    if (socket.readyState !== socket.OPEN) {
      return;
    }
    silenceTimer.refresh();
    const message = parseSocketMessage(phoneMessageSchema, String(data));
    if (phone && message) {
      session.answerPhone(phone, message);
    } else if (message?.type === 'pair') {
      pairPhone(message);
    } else {
      socket.terminate();
    }
  });
  socket.on('error', () => socket.terminate());
  socket.on('close', () => {
    clearTimeout(silenceTimer);
    if (phone) {
      session.removePhone(phone);
    }
  });
}
