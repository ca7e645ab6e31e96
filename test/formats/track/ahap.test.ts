import {
  createContinuous,
  createCurve,
  createTransient,
  parsePattern,
  readLevels,
} from './ahapEntries';

const INTENSITY = 'HapticIntensityControl';
const SHARPNESS = 'HapticSharpnessControl';

async function expectLevels(track, timeMs, {rumble = 0, buzz = 0}) {
  expect(await readLevels(track, timeMs)).toEqual({
    rumble: expect.closeTo(rumble),
    buzz: expect.closeTo(buzz),
  });
}

describe('a continuous event', () => {
  it('is split between rumble and buzz by its sharpness', async () => {
    const track = parsePattern(
      createContinuous(0, 1, {intensity: 0.8, sharpness: 0.25}),
    );

    await expectLevels(track, 500, {rumble: 0.6, buzz: 0.2});
  });

  it('leaves silence until the next one', async () => {
    const track = parsePattern(createContinuous(0, 1), createContinuous(2, 1));

    await expectLevels(track, 1010, {rumble: 0});
  });

  it('joins the next one without a gap', async () => {
    const track = parsePattern(
      createContinuous(0.1, 0.7),
      createContinuous(0.8, 1),
    );

    await expectLevels(track, 800, {rumble: 1});
  });

  it('adds to an overlapping one', async () => {
    const track = parsePattern(
      createContinuous(0, 2, {intensity: 0.5, sharpness: 0}),
      createContinuous(1, 2, {intensity: 0.3, sharpness: 1}),
    );

    await expectLevels(track, 1500, {rumble: 0.5, buzz: 0.3});
  });

  it('accepts Duration in place of EventDuration', () => {
    const track = parsePattern({
      Event: {EventType: 'HapticContinuous', Time: 1, Duration: 2},
    });

    expect(track.durationMs).toBe(3000);
  });
});

describe('a curve', () => {
  const steadyEvent = createContinuous(0, 10, {intensity: 0.8});

  it('multiplies intensity, with times relative to its start', async () => {
    const track = parsePattern(steadyEvent, createCurve(INTENSITY, 2, [0, 1]));

    await expectLevels(track, 2250, {rumble: 0.2});
  });

  it('has no effect before its start', async () => {
    const track = parsePattern(steadyEvent, createCurve(INTENSITY, 2, [0, 1]));

    await expectLevels(track, 1990, {rumble: 0.8});
  });

  it('holds its last value', async () => {
    const track = parsePattern(
      steadyEvent,
      createCurve(INTENSITY, 0, [1, 0.5]),
    );

    await expectLevels(track, 9000, {rumble: 0.4});
  });

  it('replaces the remainder of an earlier curve', async () => {
    const track = parsePattern(
      steadyEvent,
      createCurve(INTENSITY, 0, [0, 1, 0]),
      createCurve(INTENSITY, 0.5, [0.1]),
    );

    await expectLevels(track, 250, {rumble: 0.2});
    await expectLevels(track, 1000, {rumble: 0.08});
  });

  it('adds to sharpness', async () => {
    const track = parsePattern(
      createContinuous(0, 1, {sharpness: 0.5}),
      createCurve(SHARPNESS, 0, [-0.25]),
    );

    await expectLevels(track, 500, {rumble: 0.75, buzz: 0.25});
  });

  it('keeps the rumble in the middle of simultaneous intensity and sharpness ramps', async () => {
    const track = parsePattern(
      createContinuous(0, 1),
      createCurve(INTENSITY, 0, [0, 1]),
      createCurve(SHARPNESS, 0, [0, 1]),
    );

    await expectLevels(track, 500, {rumble: 0.25, buzz: 0.25});
  });
});

it('applies a Parameter from its time onwards', async () => {
  const track = parsePattern(createContinuous(0, 2), {
    Parameter: {ParameterID: INTENSITY, Time: 1, ParameterValue: 0.3},
  });

  await expectLevels(track, 990, {rumble: 1});
  await expectLevels(track, 1000, {rumble: 0.3});
});

describe('a transient', () => {
  it('follows the intensity control and keeps its own sharpness', () => {
    const {events} = parsePattern(
      createTransient(1.5, {intensity: 0.8, sharpness: 0.2}),
      createCurve(INTENSITY, 0, [0.5]),
      createCurve(SHARPNESS, 0, [0.5]),
    );

    expect(events).toEqual([{timeMs: 1500, strength: 0.4, sharpness: 0.2}]);
  });

  it('has defaults for absent values', () => {
    const {events} = parsePattern({Event: {EventType: 'HapticTransient'}});

    expect(events).toEqual([{timeMs: 0, strength: 1, sharpness: 0.5}]);
  });

  it('has out-of-range values clamped', () => {
    const {events} = parsePattern(
      createTransient(-1, {intensity: 3, sharpness: -2}),
    );

    expect(events).toEqual([{timeMs: 0, strength: 1, sharpness: 0}]);
  });
});

it('ignores audio and unknown entries', () => {
  const track = parsePattern(
    {Event: {EventType: 'AudioCustom', Time: 5, EventWaveformPath: 'a.wav'}},
    createCurve('AudioVolumeControl', 0, [0]),
    {Comment: 'intro'},
    createTransient(1),
  );

  expect(track).toEqual(parsePattern(createTransient(1)));
});

it.each([
  [
    {Comment: 'empty'},
    'Pattern must contain a HapticTransient or HapticContinuous event',
  ],
  [
    createTransient('1'),
    'Pattern[0].Event.Time must be a number, received "1"',
  ],
  [
    createContinuous(0, undefined),
    'Pattern[0].Event.EventDuration must be a number',
  ],
  [
    createCurve(INTENSITY, 0, [1, null]),
    'ParameterCurveControlPoints[1].ParameterValue must be a number',
  ],
])('names the cause of failure %#', (entry, expectedMessage) => {
  expect(() => parsePattern(entry)).toThrow(expectedMessage);
});
