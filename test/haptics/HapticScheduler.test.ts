import {CLOCK_FEEDS} from '@/haptics/clockFeeds';
import {createRegularTaps} from '../support/buildAnalysisBytes';
import {
  createPlayback,
  ENGINE_KINDS,
  HELD_NOTE,
  listLayerEvents,
  listStopTimes,
  listTapTimes,
  playFor,
  reportPositions,
  SILENCE,
} from './createPlayback';

describe('submission', () => {
  it('submits nothing while the clock is stopped', async () => {
    const {engine} = await createPlayback();
    await jest.advanceTimersByTimeAsync(1000);
    expect(engine.calls).toEqual([]);
  });

  it('plays each tap once, at its media time', async () => {
    const {engine} = await playFor(1700);
    expect(listTapTimes(engine)).toEqual([0, 500, 1000, 1500]);
  });

  it.each(ENGINE_KINDS)(
    'submits %s events at most 200 ms ahead',
    async kind => {
      const {engine} = await playFor(12000, {engineInfo: {kind}});
      const delays = engine.calls.flatMap(call =>
        call.events.map(event => event.delayMs),
      );
      expect(Math.min(...delays)).toBe(0);
      expect(Math.max(...delays)).toBeLessThanOrEqual(200);
    },
  );

  it('starts events early by the start latency of the motor', async () => {
    const {engine} = await playFor(1100, {engineInfo: {startLatencyMs: 10}});
    expect(listTapTimes(engine)).toEqual([0, 490, 990]);
  });

  it.each([
    [172, [172, 672, 1172]],
    [-300, [200, 700, 1200]],
  ])(
    'shifts events by an output offset of %i ms',
    async (outputOffsetMs, expectedTimes) => {
      const {engine} = await playFor(1200, {parameters: {outputOffsetMs}});
      expect(listTapTimes(engine)).toEqual(expectedTimes);
    },
  );

  it.each(ENGINE_KINDS)(
    'plays 90 s of 10 taps a second over a tone to the end on the %s engine',
    async kind => {
      const analysis = {
        durationMs: 90000,
        getFrame: () => ({bass: 1}),
        taps: createRegularTaps(90000, 100, 1),
      };
      const {engine} = await playFor(91000, {analysis, engineInfo: {kind}});

      const lastRumble = engine
        .getPlayedEvents()
        .findLast(event => event.type === 'continuous');
      expect(listTapTimes(engine)).toHaveLength(900);
      expect(lastRumble.endMs).toBeGreaterThan(89950);
      expect(lastRumble.points.at(-2).intensity).toBeGreaterThan(0.4);
      expect(engine.isVibrating()).toBe(false);
    },
  );
});

describe('transport', () => {
  it.each([
    ['pause', clock => clock.stop()],
    ['seek', clock => clock.seek(60000)],
  ])(
    'calls stop in the same task as a %s',
    async (_name, interruptPlayback) => {
      const {engine, clock} = await playFor(1020);
      interruptPlayback(clock);
      expect(engine.calls.at(-1)).toMatchObject({method: 'stop', timeMs: 1020});
    },
  );

  it('stays silent after a pause', async () => {
    const {engine, clock} = await playFor(1020);
    clock.stop();
    await jest.advanceTimersByTimeAsync(6000);
    expect(engine.calls.at(-1).method).toBe('stop');
  });

  it('resumes after a seek with the content of the target', async () => {
    const analysis = {
      getFrame: timeMs => (timeMs < 59000 ? {bass: 1} : {main: 1}),
      taps: [{timeMs: 60123, strength: 1}],
    };
    const {engine, clock} = await playFor(1000, {analysis});
    clock.seek(60000);
    clock.start();
    await jest.advanceTimersByTimeAsync(0);
    expect(engine.calls.at(-1).events).toMatchObject([
      {type: 'transient', delayMs: 123},
      {layer: 'main', delayMs: 0},
    ]);
  });

  it('plays only the last target of consecutive seeks', async () => {
    const taps = [30100, 60200, 90300].map(timeMs => ({timeMs, strength: 1}));
    const {engine, clock} = await createPlayback({
      analysis: {...SILENCE, taps},
    });
    for (const positionMs of [30000, 60000, 90000]) {
      clock.seek(positionMs);
      clock.start();
    }
    await jest.advanceTimersByTimeAsync(1000);
    expect(listTapTimes(engine)).toEqual([300]);
  });

  it.each(ENGINE_KINDS)(
    'starts a note in progress at once on the %s engine',
    async kind => {
      const {engine, clock} = await createPlayback({
        analysis: HELD_NOTE,
        engineInfo: {kind, startLatencyMs: 30},
      });
      clock.seek(1234);
      clock.start();
      expect(engine.calls[0].events[0]).toMatchObject({
        type: 'continuous',
        delayMs: 0,
      });
    },
  );

  it.each(ENGINE_KINDS)(
    'replays an ended item with the same %s events',
    async kind => {
      const {engine, clock} = await playFor(3000, {
        analysis: {durationMs: 3000},
        engineInfo: {kind},
      });
      clock.stop();
      const firstEvents = engine.calls.splice(0).flatMap(call => call.events);

      clock.seek(0);
      clock.start();
      await jest.advanceTimersByTimeAsync(3000);

      expect(firstEvents).not.toEqual([]);
      expect(engine.calls.flatMap(call => call.events)).toEqual(firstEvents);
    },
  );

  it('stops when position reports stall', async () => {
    const {engine, clock} = await playFor(0, {feed: CLOCK_FEEDS.ios});
    await reportPositions(clock, 1000, nowMs => nowMs);
    await jest.advanceTimersByTimeAsync(CLOCK_FEEDS.ios.stallTimeoutMs);
    expect(engine.isVibrating()).toBe(false);
  });

  it('stops the engine and its timers when disposed', async () => {
    const {engine, scheduler} = await playFor(1000);
    scheduler.dispose();
    expect(engine.isVibrating()).toBe(false);
    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('playback rate', () => {
  it.each([
    [0.5, [0, 1000]],
    [0.75, [0, 667]],
    [1.25, [0, 400, 800]],
    [1.5, [0, 333, 667, 1000]],
  ])('keeps taps in sync at rate %d', async (rate, expectedTimes) => {
    const {engine} = await playFor(1000, {rate});
    expect(listTapTimes(engine)).toEqual(expectedTimes);
  });

  it.each(ENGINE_KINDS)(
    'stretches a note at half speed on the %s engine',
    async kind => {
      const getFrame = timeMs => ({
        main: timeMs >= 500 && timeMs < 1500 ? 1 : 0,
      });
      const {engine} = await playFor(4000, {
        analysis: {...SILENCE, getFrame},
        engineInfo: {kind},
        rate: 0.5,
      });
      const [{startMs, endMs}] = listLayerEvents(engine);
      expect(Math.abs(startMs - 1000)).toBeLessThanOrEqual(10);
      expect(Math.abs(endMs - 3000)).toBeLessThanOrEqual(10);
    },
  );

  it('follows a rate change without repeating a tap', async () => {
    const {engine, clock} = await playFor(510);
    clock.setRate(0.5);
    await jest.advanceTimersByTimeAsync(1000);
    expect(listTapTimes(engine)).toEqual([0, 500, 1490]);
  });
});

describe('drift', () => {
  it('does not reschedule for jitter of 30 ms', async () => {
    const jittersMs = [30, -12, 4, -30, 25, -21, 9, 28, -27, -6];
    const {engine, clock} = await playFor(0, {analysis: HELD_NOTE});
    await reportPositions(
      clock,
      20000,
      nowMs => nowMs + jittersMs[(nowMs / 50) % jittersMs.length],
    );
    expect(listStopTimes(engine)).toEqual([]);
  });

  it('follows a clock that runs 0.1% fast without rescheduling', async () => {
    const {engine, clock} = await playFor(0);
    await reportPositions(clock, 60000, nowMs => nowMs * 1.001);
    expect(listStopTimes(engine)).toEqual([]);
    expect(listTapTimes(engine).at(-1)).toBeCloseTo(60000 / 1.001, -1);
  });

  it.each([
    [-40, [0, 500, 1000, 1540, 2040]],
    [40, [0, 500, 1000, 1460, 1960]],
  ])(
    'reschedules once when the position jumps by %i ms',
    async (jumpMs, expectedTimes) => {
      const {engine, clock} = await playFor(0);
      await reportPositions(
        clock,
        2100,
        nowMs => nowMs + (nowMs > 1000 ? jumpMs : 0),
      );
      expect(listStopTimes(engine)).toHaveLength(1);
      expect(listTapTimes(engine)).toEqual(expectedTimes);
    },
  );

  it.each(ENGINE_KINDS)(
    'does not repeat a %s tap when the position jumps back over it',
    async kind => {
      const analysis = {...HELD_NOTE, taps: [{timeMs: 1100, strength: 1}]};
      const {engine, clock} = await playFor(0, {analysis, engineInfo: {kind}});
      await reportPositions(
        clock,
        2000,
        nowMs => nowMs - (nowMs > 1000 ? 220 : 0),
      );
      expect(listStopTimes(engine)).toEqual([1200]);
      expect(listTapTimes(engine)).toHaveLength(1);
    },
  );

  it('plays the taps again when the media loops without a seek', async () => {
    const analysis = {
      ...SILENCE,
      durationMs: 2000,
      taps: [{timeMs: 1000, strength: 1}],
    };
    const {engine, clock} = await playFor(0, {analysis});
    await reportPositions(clock, 4000, nowMs => nowMs % 2000);
    expect(listTapTimes(engine)).toEqual([1000, 3000]);
  });
});
