import {createPointTimelineSource} from '@/haptics/createPointTimelineSource';
import {HapticTimeline} from '@/haptics/HapticTimeline';
import {
  createPlayback,
  HELD_NOTE,
  listLayerEvents,
  listTapTimes,
  playFor,
} from './createPlayback';

describe('an engine that refuses events', () => {
  it('receives the note in progress within 50 ms of recovering', async () => {
    const {engine, clock} = await createPlayback({analysis: HELD_NOTE});
    engine.setRefusing(true);
    clock.start();
    await jest.advanceTimersByTimeAsync(1001);
    engine.setRefusing(false);
    await jest.advanceTimersByTimeAsync(50);
    expect(listLayerEvents(engine)[0].startMs).toBeLessThanOrEqual(1051);
  });

  it('loses no tap to a short refusal', async () => {
    const {engine} = await playFor(300);
    engine.setRefusing(true);
    await jest.advanceTimersByTimeAsync(120);
    engine.setRefusing(false);
    await jest.advanceTimersByTimeAsync(200);
    expect(listTapTimes(engine)).toEqual([0, 500]);
  });

  it('receives a tap that a reschedule skipped when the first retry succeeds', async () => {
    const {engine, scheduler} = await playFor(600, {
      parameters: {outputOffsetMs: 172},
    });
    engine.setRefusing(true);
    scheduler.setParameters({outputOffsetMs: 0});
    engine.setRefusing(false);
    await jest.advanceTimersByTimeAsync(50);
    expect(listTapTimes(engine)).toEqual([172, 615]);
  });

  it('does not receive the taps that became late', async () => {
    const {engine, scheduler} = await playFor(100);
    engine.setRefusing(true);
    await jest.advanceTimersByTimeAsync(1100);
    engine.setRefusing(false);
    await jest.advanceTimersByTimeAsync(400);
    expect(listTapTimes(engine)).toEqual([0, 1500]);
    expect(scheduler.getStatistics().droppedEventCount).toBe(2);
  });

  it('is reported as a failure after 3 s', async () => {
    const {engine, clock, onFailure} = await createPlayback();
    engine.setRefusing(true);
    clock.start();
    await jest.advanceTimersByTimeAsync(2950);
    expect(onFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(50);
    expect(onFailure).toHaveBeenCalledWith('engineUnavailable');
  });

  it('is reported as a failure when silences separate the events', async () => {
    const {engine, clock, onFailure} = await createPlayback({
      analysis: {getFrame: () => ({})},
    });
    engine.setRefusing(true);
    clock.start();
    await jest.advanceTimersByTimeAsync(3500);
    expect(onFailure).toHaveBeenCalledWith('engineUnavailable');
  });
});

describe('a timeline that cannot be read', () => {
  function createUnreliableTimeline() {
    const source = createPointTimelineSource({
      durationMs: 5000,
      taps: [{timeMs: 1000, strength: 1, sharpness: 0.5}],
    });
    const readFrames = jest.fn().mockRejectedValue(new Error('EIO'));
    return {
      timeline: new HapticTimeline({durationMs: 5000, readFrames}),
      repairSource: () => readFrames.mockImplementation(source.readFrames),
    };
  }

  it('is reported as a failure', async () => {
    const {onFailure} = await playFor(100, {
      timeline: createUnreliableTimeline().timeline,
    });
    expect(onFailure).toHaveBeenCalledWith('timelineUnreadable');
  });

  it('plays once a later read succeeds', async () => {
    const {timeline, repairSource} = createUnreliableTimeline();
    const {engine} = await playFor(500, {timeline});
    repairSource();
    await jest.advanceTimersByTimeAsync(600);
    expect(listTapTimes(engine)).toEqual([1000]);
  });
});
