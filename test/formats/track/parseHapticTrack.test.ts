import {MAX_TRACK_SIZE_BYTES} from '@/formats/track/hapticTrack';
import {parseHapticTrack} from '@/formats/track/parseHapticTrack';

const TRACK = {
  version: 1,
  durationMs: 3000,
  rumble: [
    {t: 0, i: 0},
    {t: 1000, i: 1},
  ],
  buzz: [{t: 500, i: 0.5}],
  events: [{t: 2000, s: 0.8}],
};

function parseObject(track) {
  return parseHapticTrack(JSON.stringify(track));
}

it('reads both layers and the taps', () => {
  expect(parseObject(TRACK)).toEqual({
    durationMs: 3000,
    rumble: [
      {timeMs: 0, value: 0},
      {timeMs: 1000, value: 1},
    ],
    buzz: [{timeMs: 500, value: 0.5}],
    events: [{timeMs: 2000, strength: 0.8, sharpness: 0.6}],
  });
});

it.each([
  ['a byte-order mark', `\ufeff${JSON.stringify(TRACK)}`],
  ['CRLF line breaks', JSON.stringify(TRACK, null, 2).replaceAll('\n', '\r\n')],
  ['unknown keys', JSON.stringify({...TRACK, author: {name: 'Sam'}})],
  ['no version', JSON.stringify({...TRACK, version: undefined})],
  ['a rounding error', JSON.stringify(TRACK).replace('"i":1', '"i":1.0000001')],
])('reads a file with %s like a clean one', (_, text) => {
  expect(parseHapticTrack(text)).toEqual(parseObject(TRACK));
});

it('treats an absent list as empty', () => {
  expect(parseObject({events: TRACK.events})).toMatchObject({
    rumble: [],
    buzz: [],
  });
});

it('extends a duration that ends before the last tap', () => {
  expect(parseObject({...TRACK, durationMs: 3}).durationMs).toBe(2000);
});

it('keeps the order of a step while sorting', () => {
  const {rumble} = parseObject({
    rumble: [
      {t: 100, i: 1},
      {t: 100, i: 0},
      {t: 0, i: 0.5},
    ],
  });

  expect(rumble.map(point => point.value)).toEqual([0.5, 1, 0]);
});

it('accepts a file of exactly the size limit', () => {
  const text = JSON.stringify(TRACK).padEnd(MAX_TRACK_SIZE_BYTES);

  expect(parseHapticTrack(text)).toEqual(parseObject(TRACK));
});

it('rejects a file over the size limit', () => {
  const text = JSON.stringify(TRACK).padEnd(MAX_TRACK_SIZE_BYTES + 1);

  expect(() => parseHapticTrack(text)).toThrow('larger than 5242880 bytes');
});

it.each([
  ['<!doctype html>', 'the track is not valid JSON'],
  ['[]', 'the track must be an object, received an array'],
  ['{"error": 404}', 'must have a rumble, buzz or events list'],
  ['{"version": 2, "events": []}', 'version must be 1, received 2'],
  ['{"durationMs": -1, "events": []}', 'durationMs must be a number from 0'],
  ['{"rumble": {}}', 'rumble must be an array, received an object'],
  ['{"rumble": [[0, 1]]}', 'rumble[0] must be an object, received an array'],
  [
    '{"buzz": [{"t": 0, "i": 50}]}',
    'buzz[0].i must be a number from 0 to 1, received 50',
  ],
  ['{"buzz": [{"t": 1e999, "i": 1}]}', 'received Infinity'],
  [
    '{"events": [{"t": "0:01", "s": 1}]}',
    'events[0].t must be a number from 0 to 86400000, received "0:01"',
  ],
])('names the cause of the failure of %s', (text, expectedMessage) => {
  expect(() => parseHapticTrack(text)).toThrow(expectedMessage);
});
