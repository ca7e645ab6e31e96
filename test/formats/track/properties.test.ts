import fc from 'fast-check';
import {createTrackSource} from '@/formats/track/createTrackSource';
import {HapticTrackError} from '@/formats/track/hapticTrack';
import {parseHapticTrack} from '@/formats/track/parseHapticTrack';
import {
  createContinuous,
  createCurve,
  createTransient,
  parsePattern,
  readLevels,
} from './ahapEntries';

fc.configureGlobal({seed: 20270109, numRuns: 300});

const level = fc.nat(100).map(percent => percent / 100);
const anyNumber = fc.oneof(
  level,
  fc.nat(5),
  fc.double({noNaN: true, noDefaultInfinity: true}),
);
const damagedNumber = fc.oneof(
  {arbitrary: level, weight: 20},
  {arbitrary: fc.jsonValue(), weight: 1},
);

function generatePattern(number) {
  const levels = fc.record({intensity: number, sharpness: number});
  const controlId = fc.constantFrom(
    'HapticIntensityControl',
    'HapticSharpnessControl',
  );
  return fc.array(
    fc.oneof(
      fc.tuple(number, levels).map(values => createTransient(...values)),
      fc
        .tuple(number, number, levels)
        .map(values => createContinuous(...values)),
      fc
        .tuple(controlId, number, fc.array(number))
        .map(values => createCurve(...values)),
    ),
  );
}

/** Pairs each generated list with a shuffled copy. */
function addShuffledCopy(lists) {
  return lists.chain(list =>
    fc.tuple(
      fc.constant(list),
      fc.shuffledSubarray(list, {minLength: list.length}),
    ),
  );
}

/** Lists the levels of the first 6 s that are NaN or out of range. */
async function listInvalidLevels(track) {
  const {bassIntensity, mainIntensity, taps} = await createTrackSource(
    track,
  ).readFrames(0, 600);
  const tapLevels = taps.flatMap(tap => [tap.strength, tap.sharpness]);
  return [...bassIntensity, ...mainIntensity, ...tapLevels].filter(
    value => !(value >= 0 && value <= 1),
  );
}

async function isValidOrRejected(content) {
  try {
    const track = parseHapticTrack(JSON.stringify(content));
    return (await listInvalidLevels(track)).length === 0;
  } catch (error) {
    return error instanceof HapticTrackError;
  }
}

describe('a track', () => {
  it('gives the same result in any point order', () => {
    const points = fc.uniqueArray(
      fc.record({t: fc.nat(200).map(tenths => tenths / 10), i: level}),
      {
        selector: point => point.t,
      },
    );

    fc.assert(
      fc.property(addShuffledCopy(points), ([rumble, shuffledRumble]) => {
        expect(
          parseHapticTrack(JSON.stringify({rumble: shuffledRumble})),
        ).toEqual(parseHapticTrack(JSON.stringify({rumble})));
      }),
    );
  });

  it('with damaged values is either valid or rejected with a HapticTrackError', async () => {
    const entries = fc.array(
      fc.record({t: damagedNumber, i: damagedNumber, s: damagedNumber}),
    );
    const track = fc.record({
      durationMs: damagedNumber,
      rumble: entries,
      events: entries,
    });

    await fc.assert(
      fc.asyncProperty(fc.oneof(track, fc.jsonValue()), isValidOrRejected),
    );
  });
});

describe('an AHAP file', () => {
  it('gives levels within range for any numbers', async () => {
    await fc.assert(
      fc.asyncProperty(generatePattern(anyNumber), async entries => {
        const track = parsePattern(createTransient(0), ...entries);

        expect(await listInvalidLevels(track)).toEqual([]);
      }),
    );
  });

  it('with damaged values is either valid or rejected with a HapticTrackError', async () => {
    const Pattern = fc.oneof(generatePattern(damagedNumber), fc.jsonValue());

    await fc.assert(fc.asyncProperty(fc.record({Pattern}), isValidOrRejected));
  });

  it('has layers that sum to the intensity of the active events, in any event order', async () => {
    const events = fc.array(
      fc.record({
        start: fc.nat(9),
        duration: fc.nat(4),
        intensity: level,
        sharpness: level,
      }),
      {minLength: 1},
    );

    await fc.assert(
      fc.asyncProperty(events, fc.nat(12), async (list, seconds) => {
        const track = parsePattern(
          ...list.map(event =>
            createContinuous(event.start, event.duration, event),
          ),
        );
        const expectedSum = list
          .filter(
            ({start, duration}) =>
              start <= seconds && seconds < start + duration,
          )
          .reduce((sum, event) => sum + event.intensity, 0);

        const {rumble, buzz} = await readLevels(track, seconds * 1000);

        expect(rumble + buzz).toBeCloseTo(Math.min(expectedSum, 1));
      }),
    );
  });
});
