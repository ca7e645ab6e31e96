import {on, once} from 'node:events';
import path from 'node:path';
import {WebSocket} from 'ws';
import {formatSocketUrl} from '@/formats/localAddress';
import {startDesktopHost} from '../../../desktop/host/startDesktopHost';

export function startLoopbackHost({port = 0, pagePort = 0} = {}) {
  return startDesktopHost(
    {
      pairingAddress: {ipAddress: '127.0.0.1', port},
      pagePort,
      hostName: 'Living room laptop',
    },
    path.join(__dirname, '../../../desktop/page'),
  );
}

async function openClient(url, options) {
  const socket = new WebSocket(url, options);
  const messageEvents = on(socket, 'message');
  const receivedMessages = [];
  socket.on('message', data => receivedMessages.push(JSON.parse(data)));
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    socket,
    receivedMessages,
    /** Resolves with the close code. */
    closed,
    sendMessage: message => socket.send(JSON.stringify(message)),
    readMessage: async () => JSON.parse((await messageEvents.next()).value[0]),
  };
}

/** Starts the real host on loopback for each test, with raw clients for both of its sockets. */
export function setUpHost() {
  let host;
  beforeEach(async () => {
    host = await startLoopbackHost();
  });
  afterEach(() => host.stop());

  const openPairingSocket = () =>
    openClient(formatSocketUrl(host.pairing.address));

  const createPairMessage = (overrides = {}) => ({
    type: 'pair',
    version: 1,
    pairingCode: host.pairing.pairingCode,
    operatingSystem: 'ios',
    ...overrides,
  });

  return {
    getHost: () => host,
    getWrongCode: () =>
      host.pairing.pairingCode === '000000' ? '111111' : '000000',
    createPairMessage,
    openPairingSocket,
    /** The host's answer is in `reply`. */
    pairPhone: async overrides => {
      const phone = await openPairingSocket();
      phone.sendMessage(createPairMessage(overrides));
      return {...phone, reply: await phone.readMessage()};
    },
    openControlSocket: (options = {origin: new URL(host.pageUrl).origin}) =>
      openClient(`${host.pageUrl}control`, options),
  };
}
