import {MAX_MESSAGE_LENGTH} from '@/formats/parsePageMessage';
import {RATE_WINDOW_MS} from '@/services/web/MessageRateLimiter';
import {PageBridge} from '@/services/web/PageBridge';

const PAGE_URL = 'https://films.example/night-tide';
const TRACK_MESSAGE = {
  type: 'trackLoaded',
  trackId: 'first',
  sourceUrl: 'https://films.example/track.json',
  text: '{"durationMs": 9000, "events": []}',
};

let bridge;
let sendCommand;

function postMessage(message, senderUrl = PAGE_URL) {
  bridge.receiveMessage(JSON.stringify(message), senderUrl);
}

function reportPosition(fields = {}) {
  postMessage({
    type: 'mediaPlaying',
    positionMs: 1000,
    rate: 1,
    capturedAtEpochMs: Date.now(),
    ...fields,
  });
}

function getTrackStatus() {
  return bridge.store.getState().trackStatus;
}

function exceedRateLimit() {
  for (let index = 0; index < 1000; index++) {
    reportPosition();
  }
}

beforeEach(() => {
  jest.useFakeTimers();
  sendCommand = jest.fn();
  bridge = new PageBridge(sendCommand);
  bridge.setPageUrl(PAGE_URL);
});

describe('a track', () => {
  it('makes the page follow its media', () => {
    postMessage(TRACK_MESSAGE);

    expect(sendCommand).toHaveBeenLastCalledWith({
      type: 'followMedia',
      trackId: 'first',
      durationMs: 9000,
    });
  });

  it("that is invalid has its cause logged in the site's console", () => {
    postMessage({...TRACK_MESSAGE, text: '{"events": 3}'});

    expect(sendCommand).toHaveBeenLastCalledWith({
      type: 'logError',
      message:
        'https://films.example/track.json: events must be an array, received 3',
    });
  });

  it('that arrives twice does not interrupt playback', () => {
    postMessage(TRACK_MESSAGE);
    reportPosition();

    postMessage(TRACK_MESSAGE);

    expect(bridge.clock.isRunning()).toBe(true);
  });

  it('is checked with the page after each navigation', () => {
    postMessage(TRACK_MESSAGE);

    bridge.setPageUrl('https://films.example/next');

    expect(sendCommand).toHaveBeenLastCalledWith({
      type: 'reportState',
      knownTrackId: 'first',
    });
  });
});

describe('the clock', () => {
  it('accounts for the delivery time of a position', () => {
    reportPosition({capturedAtEpochMs: Date.now() - 80});

    expect(bridge.clock.getPositionMs()).toBe(1080);
  });

  it('runs at the playback rate', () => {
    reportPosition({rate: 2});

    jest.advanceTimersByTime(100);

    expect(bridge.clock.getPositionMs()).toBe(1200);
  });

  it('stops when the page stops reporting', () => {
    reportPosition();

    jest.advanceTimersByTime(1000);

    expect(bridge.clock.isRunning()).toBe(false);
  });
});

describe('a message is ignored', () => {
  it.each([
    'https://ads.example',
    'http://films.example',
    'https://films.example:8443',
    'null',
  ])('from the origin %s', senderUrl => {
    postMessage(TRACK_MESSAGE, senderUrl);

    expect(getTrackStatus()).toBe('none');
  });

  it('on a page without a web origin', () => {
    bridge.setPageUrl('about:blank');

    postMessage(TRACK_MESSAGE, 'about:blank');

    expect(getTrackStatus()).toBe('none');
  });

  it('when it is too long', () => {
    postMessage({...TRACK_MESSAGE, padding: ' '.repeat(MAX_MESSAGE_LENGTH)});

    expect(getTrackStatus()).toBe('none');
  });

  it('when it is not JSON', () => {
    postMessage(TRACK_MESSAGE);

    bridge.receiveMessage('ready', PAGE_URL);

    expect(getTrackStatus()).toBe('ready');
  });

  it.each([
    {rate: 0},
    {rate: 1e9},
    {positionMs: -1},
    {positionMs: '1'},
    {capturedAtEpochMs: null},
  ])('with the field %j', fields => {
    reportPosition(fields);

    expect(bridge.clock.isRunning()).toBe(false);
  });
});

describe('the rate limit', () => {
  it('admits a minute of ordinary playback', () => {
    postMessage(TRACK_MESSAGE);

    for (let positionMs = 0; positionMs < 60000; positionMs += 100) {
      reportPosition({positionMs});
      jest.advanceTimersByTime(100);
    }

    expect(getTrackStatus()).toBe('ready');
  });

  it('stops playback when a page sends too many messages', () => {
    postMessage(TRACK_MESSAGE);

    exceedRateLimit();

    expect(bridge.clock.isRunning()).toBe(false);
  });

  it('refuses a track after too much data', () => {
    const longText = 'x'.repeat(MAX_MESSAGE_LENGTH);
    bridge.receiveMessage(longText, PAGE_URL);
    bridge.receiveMessage(longText, PAGE_URL);

    postMessage(TRACK_MESSAGE);

    expect(getTrackStatus()).toBe('none');
  });

  it('requests the track again after the suspension', () => {
    postMessage(TRACK_MESSAGE);
    exceedRateLimit();

    jest.advanceTimersByTime(RATE_WINDOW_MS);

    expect(sendCommand).toHaveBeenLastCalledWith({
      type: 'reportState',
      knownTrackId: null,
    });
  });
});
