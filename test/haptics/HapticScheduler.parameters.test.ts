import {
  HELD_NOTE,
  listLayerEvents,
  listStopTimes,
  listTapTimes,
  playFor,
  SILENCE,
} from './createPlayback';

function getLatestIntensity(engine, layer) {
  return listLayerEvents(engine, layer).at(-1).points[0].intensity;
}

describe('mix and intensity', () => {
  it.each([
    [0, 'main'],
    [100, 'bass'],
  ])('at mix %i omits the %s layer and keeps the taps', async (mix, layer) => {
    const {engine} = await playFor(600, {parameters: {mix}});
    expect(listLayerEvents(engine, layer)).toEqual([]);
    expect(listTapTimes(engine)).toEqual([0, 500]);
  });

  it.each([{mix: 10}, {intensity: 0.2}])(
    'resubmits a long note at once for the change %j',
    async changes => {
      const {engine, scheduler} = await playFor(1020, {analysis: HELD_NOTE});
      scheduler.setParameters(changes);
      expect(listLayerEvents(engine).at(-1).startMs).toBe(1020);
      expect(getLatestIntensity(engine, 'main')).toBeCloseTo(
        Math.sqrt(0.1 * 0.8),
      );
    },
  );

  it('resubmits at most every 250 ms during a drag', async () => {
    const {engine, scheduler} = await playFor(1000, {analysis: HELD_NOTE});
    for (let mix = 51; mix <= 100; mix++) {
      scheduler.setParameters({mix});
      await jest.advanceTimersByTimeAsync(16);
    }
    await jest.advanceTimersByTimeAsync(1000);
    expect(listStopTimes(engine)).toEqual([1000, 1250, 1500, 1750, 2000]);
  });

  it('applies the last step of a drag on release', async () => {
    const {engine, scheduler} = await playFor(1000, {analysis: HELD_NOTE});
    scheduler.setParameters({mix: 60});
    scheduler.setParameters({mix: 100});
    scheduler.flushParameters();
    expect(getLatestIntensity(engine, 'main')).toBeCloseTo(Math.sqrt(0.8));
  });

  it('does not resubmit for an unchanged value', async () => {
    const {engine, scheduler} = await playFor(1000);
    scheduler.setParameters({mix: 50});
    scheduler.flushParameters();
    expect(listStopTimes(engine)).toEqual([]);
  });

  it('does not apply a throttled change after a pause', async () => {
    const {engine, clock, scheduler} = await playFor(1000);
    scheduler.setParameters({mix: 60});
    scheduler.setParameters({mix: 70});
    clock.stop();
    await jest.advanceTimersByTimeAsync(300);
    expect(engine.isVibrating()).toBe(false);
  });
});

describe('tap filter', () => {
  const analysis = {
    ...SILENCE,
    taps: [
      {timeMs: 100, strength: 0.3},
      {timeMs: 600, strength: 0.9},
    ],
  };

  it.each([
    ['all', [100, 600]],
    ['strong', [600]],
    ['off', []],
  ])('%s plays the taps %j', async (tapFilter, expectedTimes) => {
    const {engine} = await playFor(1000, {analysis, parameters: {tapFilter}});
    expect(listTapTimes(engine)).toEqual(expectedTimes);
  });

  it('plays only future taps after taps are switched on', async () => {
    const {engine, scheduler} = await playFor(550, {
      analysis,
      parameters: {tapFilter: 'off'},
    });
    scheduler.setParameters({tapFilter: 'all'});
    expect(listTapTimes(engine)).toEqual([600]);
  });
});

describe('output offset', () => {
  it('keeps playing the right content while a large change is throttled', async () => {
    const getFrame = timeMs => ({main: timeMs >= 4000 ? 1 : 0});
    const {engine, scheduler} = await playFor(3000, {
      analysis: {...SILENCE, getFrame},
    });
    scheduler.setParameters({outputOffsetMs: 2000});
    scheduler.setParameters({outputOffsetMs: 0});
    await jest.advanceTimersByTimeAsync(1000);
    expect(listLayerEvents(engine).map(event => event.startMs)).toEqual([4000]);
  });
});
