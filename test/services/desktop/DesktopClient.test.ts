import {DesktopClient} from '@/services/desktop/DesktopClient';
import {createFakeDesktopPairing} from '../../fakes/createFakeDesktopPairing';
import {startFakeDesktopHost} from '../../fakes/startFakeDesktopHost';
import {flushSockets} from '../../support/flushSockets';

const HOUR_MS = 60 * 60 * 1000;

let host;
let desktopPairing;
let client;

beforeEach(async () => {
  jest.useFakeTimers();
  host = await startFakeDesktopHost();
  desktopPairing = createFakeDesktopPairing();
  client = new DesktopClient({operatingSystem: 'ios', desktopPairing});
});

afterEach(() => {
  client.reset();
  host.stop();
});

const getSession = () => client.session.getState();
const getPlayback = () => client.playback.store.getState();

async function advanceSession(durationMs = 0) {
  await flushSockets(desktopPairing.sockets, host);
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 500) {
    await jest.advanceTimersByTimeAsync(Math.min(500, durationMs - elapsedMs));
    await flushSockets(desktopPairing.sockets, host);
  }
}

async function connectToHost(overrides = {}) {
  await client.connect({...host.pairing, ...overrides});
  await advanceSession();
}

describe('pairing', () => {
  it('learns the host name of a typed address', async () => {
    await connectToHost({hostName: null});

    expect(getSession()).toEqual({state: 'connected', target: host.pairing});
  });

  it('reports a wrong code and does not repeat it', async () => {
    await connectToHost({pairingCode: '000000'});
    await advanceSession(10000);

    expect(getSession()).toMatchObject({state: 'failed', failure: 'wrongCode'});
    expect(host.listMessages('pair')).toHaveLength(1);
  });

  it('times out when the host never answers', async () => {
    host.goQuiet();

    await connectToHost();
    await advanceSession(6000);

    expect(getSession().failure).toBe('noResponse');
  });

  it('opens no socket without the local-network permission', async () => {
    desktopPairing.requestLocalNetworkPermission.mockResolvedValue(false);

    await connectToHost();

    expect(getSession().failure).toBe('localNetworkDenied');
    expect(desktopPairing.sockets).toEqual([]);
  });

  it('opens no socket when cancelled during the permission prompt', async () => {
    const connecting = client.connect(host.pairing);
    client.reset();
    await connecting;

    expect(desktopPairing.sockets).toEqual([]);
  });

  it.each([
    ['text that is not JSON', '<html>'],
    ['an unknown type', '{"type":"reboot"}'],
    ['a missing field', '{"type":"playback","isPlaying":true}'],
  ])('ends the session on %s', async (_, text) => {
    await connectToHost();

    host.sendText(text);
    await advanceSession();

    expect(getSession().failure).toBe('versionMismatch');
  });
});

describe('a connected session', () => {
  beforeEach(() => connectToHost());

  it('sends a heartbeat every 2 s', async () => {
    const initialCount = host.listMessages('heartbeat').length;

    await advanceSession(10000);

    expect(host.listMessages('heartbeat')).toHaveLength(initialCount + 5);
  });

  it('is lost after exactly 6 s of silence', async () => {
    host.goQuiet();

    await advanceSession(5999);
    expect(getSession().state).toBe('connected');
    await advanceSession(1);
    expect(getSession().state).toBe('lost');
  });

  it('is lost at once when the socket closes', async () => {
    host.closeSockets();
    await advanceSession();

    expect(getSession()).toMatchObject({state: 'lost', reconnectNumber: 1});
  });

  it.each(['goQuiet', 'closeSockets'])(
    'reconnects 3 times after %s',
    async action => {
      host[action]();
      await advanceSession(40000);

      expect(host.listMessages('pair')).toHaveLength(1 + 3);
      expect(getSession()).toMatchObject({
        state: 'lost',
        reconnectNumber: null,
      });
    },
  );

  it('rejoins at the current position when the host recovers', async () => {
    host.loadMedia();
    host.play(30000);
    host.closeSockets();
    await advanceSession(3000);

    host.recover();
    await advanceSession(2000);

    expect(client.playback.clock.getPositionMs()).toBeCloseTo(35000);
  });

  it('has 3 reconnects again after a successful one', async () => {
    host.closeSockets();
    await advanceSession(5000);
    host.recover();
    await advanceSession(1000);

    host.closeSockets();
    await advanceSession();

    expect(getSession().reconnectNumber).toBe(1);
  });

  it('stops reconnecting after Disconnect', async () => {
    host.closeSockets();
    await advanceSession();

    client.disconnect();
    await advanceSession(10000);

    expect(getSession().state).toBe('closed');
    expect(host.listMessages('pair')).toHaveLength(1);
  });

  it('follows the playback rate', async () => {
    host.loadMedia();
    host.play(10000, 1.5);

    await advanceSession(2000);

    expect(client.playback.clock.getPositionMs()).toBeCloseTo(13000);
  });

  it('reads only the needed range of a 3-hour film', async () => {
    const taps = [{timeMs: 2.5 * HOUR_MS, strength: 1}];
    host.loadMedia({durationMs: 3 * HOUR_MS, taps});
    await advanceSession();

    const {timeline} = getPlayback().media;
    const pendingFrames = timeline.loadRange(
      2.5 * HOUR_MS,
      2.5 * HOUR_MS + 5000,
    );
    await advanceSession();

    expect((await pendingFrames).taps).toMatchObject(taps);
    const lengths = host.listMessages('readAnalysis').map(({length}) => length);
    expect(lengths.reduce((sum, length) => sum + length)).toBeLessThan(10000);
  });

  it('reports an analysis file of another version', async () => {
    host.loadMedia({version: 2});
    await advanceSession();

    expect(getSession().failure).toBe('versionMismatch');
  });

  it('stops the clock when the page closes', async () => {
    host.loadMedia();
    host.play();
    await advanceSession(1000);

    host.session.closeMedia();
    await advanceSession();

    expect(client.playback.clock.isRunning()).toBe(false);
  });
});

describe('returning to the foreground', () => {
  it('reconnects a suspended session', async () => {
    await connectToHost();
    client.suspend();
    await advanceSession(60000);

    client.resume();
    await advanceSession();

    expect(getSession().state).toBe('connected');
  });

  it('keeps vibration paused when the app was left during a reconnect', async () => {
    host.loadMedia();
    host.play();
    await connectToHost();
    host.closeSockets();
    await advanceSession();
    client.suspend();
    host.recover();

    client.resume();
    await advanceSession();

    expect(getPlayback()).toMatchObject({
      isPlaying: true,
      isVibrationPaused: true,
    });
  });

  it("does not pause vibration for iOS's prompt before pairing", async () => {
    host.loadMedia();
    host.play();
    await client.connect(host.pairing);
    client.suspend();

    client.resume();
    await advanceSession();

    expect(getPlayback()).toMatchObject({
      isPlaying: true,
      isVibrationPaused: false,
    });
  });

  it("retries a connection that failed during iOS's prompt", async () => {
    host.closeSockets();
    await connectToHost();
    host.recover();

    client.resume();
    await advanceSession();

    expect(getSession().state).toBe('connected');
  });

  it('leaves a closed session closed', async () => {
    await connectToHost();
    client.disconnect();

    client.suspend();
    client.resume();

    expect(getSession().state).toBe('closed');
  });
});
