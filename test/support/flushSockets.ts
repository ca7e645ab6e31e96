function waitForEvent(socket, eventName) {
  return new Promise(resolve => {
    const finish = () => {
      socket.off(eventName, finish).off('close', finish);
      resolve();
    };
    socket.on(eventName, finish).on('close', finish);
  });
}

async function completeRoundTrip(socket) {
  if (socket.readyState === socket.CONNECTING) {
    await waitForEvent(socket, 'open');
  }
  if (socket.readyState === socket.OPEN) {
    socket.ping();
    await waitForEvent(socket, 'pong');
  }
}

/** Resolves once the phone's `sockets` and `host` have nothing left to exchange. Fake time stands still. */
export async function flushSockets(sockets, host) {
  let messageCount;
  do {
    messageCount = host.receivedMessages.length;
    // The first round trip delivers the host's messages, and the second the phone's reactions.
    await Promise.all(sockets.map(completeRoundTrip));
    await Promise.all(sockets.map(completeRoundTrip));
  } while (host.receivedMessages.length > messageCount);
}
