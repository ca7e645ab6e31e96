import {once} from 'node:events';
import {WebSocketServer} from 'ws';
import {HostSession} from '../../desktop/host/HostSession';
import {buildAnalysisBytes} from '../support/buildAnalysisBytes';

const POSITION_INTERVAL_MS = 250;

/** A host on a real loopback socket. A test plays the part of the page, and can make it go quiet or close. */
export async function startFakeDesktopHost() {
  const server = new WebSocketServer({host: '127.0.0.1', port: 0});
  await once(server, 'listening');
  const pairing = {
    address: {ipAddress: '127.0.0.1', port: server.address().port},
    pairingCode: '482193',
    hostName: 'Living room laptop',
  };
  const session = new HostSession();
  const receivedMessages = [];
  let mode = 'running';
  let rejectionReason = null;
  let positionTimer;

  function answerPairing(phone, {pairingCode}) {
    const reason =
      pairingCode === pairing.pairingCode ? rejectionReason : 'wrongCode';
    if (reason) {
      phone.sendMessage({type: 'rejected', reason});
    } else {
      phone.sendMessage({type: 'paired', hostName: pairing.hostName});
      session.addPhone(phone);
    }
  }

  server.on('connection', socket => {
    const phone = {
      sendMessage: message => {
        if (mode === 'running') {
          socket.send(JSON.stringify(message));
        }
      },
    };
    socket.on('close', () => session.removePhone(phone));
    socket.on('message', data => {
      const message = JSON.parse(data);
      receivedMessages.push(message);
      if (mode === 'closed') {
        socket.terminate();
      } else if (message.type === 'pair') {
        answerPairing(phone, message);
      } else {
        session.answerPhone(phone, message);
      }
    });
  });

  function closeSockets() {
    mode = 'closed';
    server.clients.forEach(socket => socket.terminate());
  }

  function pause(positionMs = 0) {
    clearInterval(positionTimer);
    session.publishPlayback({isPlaying: false, positionMs, rate: 1}, 0);
  }

  function play(startPositionMs = 0, rate = 1) {
    const startTimeMs = performance.now();
    const publishPosition = () => {
      const positionMs =
        startPositionMs + (performance.now() - startTimeMs) * rate;
      session.publishPlayback({isPlaying: true, positionMs, rate}, 0);
    };
    pause(startPositionMs);
    publishPosition();
    positionTimer = setInterval(publishPosition, POSITION_INTERVAL_MS);
  }

  return {
    pairing,
    session,
    receivedMessages,
    listMessages: type =>
      receivedMessages.filter(message => message.type === type),
    loadMedia: (analysisOptions = {}) => {
      session.openMedia('Night tide');
      session.setAnalysisFile(Buffer.from(buildAnalysisBytes(analysisOptions)));
    },
    play,
    pause,
    sendText: text => server.clients.forEach(socket => socket.send(text)),
    rejectPairing: reason => {
      rejectionReason = reason;
    },
    /** Keeps every socket open and sends nothing. */
    goQuiet: () => {
      mode = 'quiet';
    },
    /** Also closes each later connection. */
    closeSockets,
    recover: () => {
      mode = 'running';
    },
    stop: () => {
      clearInterval(positionTimer);
      closeSockets();
      server.close();
    },
  };
}
