// The native modules translate events without checking them, so these rules must hold for any content.
import fc from 'fast-check';
import {createPlayback} from '../createPlayback';

const DURATION_MS = 9000;
const ANDROID_MINIMUM_LIMITS = {
  maxPointCount: 16,
  minPointDurationMs: 20,
  maxPointDurationMs: 1000,
  maxDurationMs: 3000,
};

const fraction = fc.nat(100).map(percent => percent / 100);
const intervalMs = fc.oneof(
  fc.integer({min: 10, max: 160}),
  fc.integer({min: 10, max: 160}),
  fc.integer({min: 10, max: 2500}),
);
const level = fc.oneof(fc.constant(0), fraction, fraction, fraction);
const scenario = fc.record({
  spans: fc.array(
    fc.record({intervalMs, main: level, bass: level, sharpness: fraction}),
    {maxLength: 40, size: 'max'},
  ),
  taps: fc.array(fc.record({intervalMs, strength: fraction}), {
    maxLength: 60,
    size: 'max',
  }),
  tapGain: fc.constantFrom(0.5, 1),
  rate: fc.constantFrom(0.5, 0.75, 1, 1.25, 1.5),
  mix: fc.nat(100),
  startMs: fc.nat(3000).map(tenths => tenths / 10),
});

function addTimes(items) {
  let timeMs = 0;
  return items.map(item => ({...item, timeMs: (timeMs += item.intervalMs)}));
}

async function playScenario(
  {spans, taps, tapGain, rate, mix, startMs},
  engineInfo,
) {
  const timedSpans = addTimes(spans);
  const analysis = {
    durationMs: DURATION_MS,
    getFrame: timeMs =>
      timedSpans.find(span => span.timeMs > timeMs) ?? {main: 0.5, bass: 0.5},
    taps: addTimes(taps)
      .filter(tap => tap.timeMs < DURATION_MS)
      .map(tap => ({...tap, strength: tap.strength * tapGain})),
  };
  const {engine, clock} = await createPlayback({
    analysis,
    engineInfo,
    parameters: {mix},
  });
  clock.seek(startMs);
  clock.setRate(rate);
  clock.start();
  jest.advanceTimersByTime(DURATION_MS / rate);
  return engine.getPlayedEvents().filter(event => event.type === 'continuous');
}

function listGapsMs({points}) {
  return points
    .slice(1)
    .map((point, index) => point.offsetMs - points[index].offsetMs);
}

function isFraction(value) {
  return value >= 0 && value <= 1;
}

function isWellFormed(event) {
  return (
    event.delayMs >= 0 &&
    event.points.length >= 2 &&
    event.points[0].offsetMs === 0 &&
    event.points.at(-1).offsetMs <= 5000 &&
    listGapsMs(event).every(gapMs => Number.isInteger(gapMs) && gapMs > 0) &&
    event.points.every(
      point => isFraction(point.intensity) && isFraction(point.sharpness),
    )
  );
}

function isValidWaveform(event) {
  return (
    listGapsMs(event).every(gapMs => gapMs >= 23) &&
    event.points.every(
      ({intensity}) => Math.round(255 * intensity) / 255 === intensity,
    )
  );
}

function isValidEnvelope(event, {envelopeLimits: limits}) {
  return (
    event.points.length <= limits.maxPointCount &&
    event.points.at(-1).offsetMs <= limits.maxDurationMs &&
    event.points[0].intensity === 0 &&
    event.points.at(-1).intensity === 0 &&
    listGapsMs(event).every(
      gapMs =>
        gapMs >= limits.minPointDurationMs &&
        gapMs <= limits.maxPointDurationMs,
    )
  );
}

function listOverlappingEvents(events) {
  const mainEvents = events.filter(event => event.layer === 'main');
  // Offsets are rounded to whole milliseconds.
  return mainEvents.filter(
    (event, index) => event.startMs < mainEvents[index - 1]?.endMs - 1,
  );
}

it.each([
  ['layered events', {kind: 'layered', startLatencyMs: 10}, isWellFormed],
  ['waveforms', {kind: 'waveform', startLatencyMs: 62}, isValidWaveform],
  [
    'envelopes of 16 points',
    {kind: 'envelope', envelopeLimits: ANDROID_MINIMUM_LIMITS},
    isValidEnvelope,
  ],
  [
    'envelopes of 64 points',
    {
      kind: 'envelope',
      envelopeLimits: {
        ...ANDROID_MINIMUM_LIMITS,
        maxPointCount: 64,
        maxDurationMs: 64000,
      },
    },
    isValidEnvelope,
  ],
])(
  '%s are valid and never overlap',
  async (_name, engineInfo, isValidForEngine) => {
    await fc.assert(
      fc.asyncProperty(scenario, async values => {
        const events = await playScenario(values, engineInfo);
        expect(
          events.filter(
            event =>
              !isWellFormed(event) || !isValidForEngine(event, engineInfo),
          ),
        ).toEqual([]);
        expect(listOverlappingEvents(events)).toEqual([]);
      }),
      {seed: 1, numRuns: 50},
    );
  },
);
