import {HELD_NOTE, listPulseTimes, playFor, SILENCE} from '../createPlayback';

const WAVEFORM = {kind: 'waveform'};

function createTaps(timesMs, strength = 1) {
  return timesMs.map(timeMs => ({timeMs, strength}));
}

function listAmplitudes(event) {
  return event.points.map(point => Math.round(255 * point.intensity));
}

describe.each(['waveform', 'envelope'])('the %s engine', kind => {
  async function playEvents(durationMs, analysis) {
    const {engine} = await playFor(durationMs, {analysis, engineInfo: {kind}});
    return engine.getPlayedEvents();
  }

  it('plays a note of 4.9 s with weak beats in one call', async () => {
    const events = await playEvents(6000, {
      getFrame: timeMs => ({
        main: timeMs < 4900 ? 0.7 + 0.1 * Math.sin(timeMs / 30) : 0,
      }),
      taps: createTaps([700, 1400, 2100, 2800, 3500, 4200], 0.2),
    });
    expect(events).toHaveLength(1);
  });

  it('restarts a long passage between two notes', async () => {
    const events = await playEvents(4000, {
      getFrame: timeMs => ({main: timeMs === 3500 ? 0.1 : 0.8, bass: 0.5}),
      taps: createTaps([4200], 0.4),
    });
    expect(events[1].startMs).toBeCloseTo(3500, -2);
  });

  // Android does not report that a notification has replaced the app's vibration.
  it('calls the motor again within 5 s of any interruption of a held note', async () => {
    const events = await playEvents(16000, HELD_NOTE);
    const intervalsMs = events
      .slice(1)
      .map((event, index) => event.startMs - events[index].startMs);
    expect(intervalsMs).toHaveLength(3);
    expect(Math.max(...intervalsMs)).toBeLessThanOrEqual(5000);
  });

  it('starts a new call at a strong tap', async () => {
    const events = await playEvents(2000, {
      ...HELD_NOTE,
      taps: createTaps([2000]),
    });
    expect(events[1].startMs).toBeCloseTo(2000, -2);
  });
});

describe('the waveform engine', () => {
  async function playWaveform(content, options = {}) {
    const analysis = {...content, durationMs: 1000};
    const {engine} = await playFor(1000, {
      analysis,
      engineInfo: WAVEFORM,
      ...options,
    });
    return engine;
  }

  it('plays taps at 0, 75 and 150 ms as three pulses at full amplitude', async () => {
    const engine = await playWaveform({
      ...SILENCE,
      taps: createTaps([0, 75, 150]),
    });
    expect(engine.getPlayedEvents().map(listAmplitudes)).toEqual([
      [255, 1, 255, 1, 255, 0],
    ]);
  });

  it('shortens each step by the 1 ms that Android adds', async () => {
    const engine = await playWaveform({
      ...SILENCE,
      taps: createTaps([0, 75, 150]),
    });
    expect(listPulseTimes(engine)).toEqual([0, 73, 146]);
  });

  it('keeps a peak that is shorter than a step', async () => {
    const getFrame = timeMs => ({main: timeMs === 510 ? 1 : 0.1});
    const engine = await playWaveform(
      {...SILENCE, getFrame},
      {parameters: {mix: 100}},
    );
    expect(listAmplitudes(engine.getPlayedEvents()[0])).toEqual([
      67, 173, 67, 0,
    ]);
  });

  it('thins a drum roll to its strongest hits', async () => {
    const strengths = [0.5, 1, 0.5, 0.6, 1, 0.5, 1, 0.4];
    const taps = strengths.map((strength, index) => ({
      timeMs: 100 + 35 * index,
      strength,
    }));
    const [event] = (await playWaveform({...SILENCE, taps})).getPlayedEvents();
    expect(event.startMs).toBe(135);
    expect(listAmplitudes(event)).toEqual([255, 1, 255, 1, 255, 0]);
  });

  it('thins in real time, so half speed keeps every hit of a drum roll', async () => {
    const engine = await playWaveform(
      {...SILENCE, taps: createTaps([0, 35, 70, 105])},
      {rate: 0.5},
    );
    expect(listPulseTimes(engine)).toHaveLength(4);
  });

  it('silences the strongest rumble on both sides of a strong tap', async () => {
    const analysis = {getFrame: () => ({bass: 1}), taps: createTaps([200])};
    const engine = await playWaveform(analysis, {parameters: {mix: 0}});
    expect(listAmplitudes(engine.getPlayedEvents()[0])).toEqual([
      173, 1, 255, 1, 173, 0,
    ]);
  });

  it('raises a weak tap above the strongest rumble', async () => {
    const analysis = {
      getFrame: () => ({bass: 1}),
      taps: createTaps([200], 0.2),
    };
    const engine = await playWaveform(analysis, {parameters: {mix: 0}});
    expect(listAmplitudes(engine.getPlayedEvents()[0])).toEqual([
      173, 122, 255, 122, 173, 0,
    ]);
  });

  it('plays a higher note as a shorter tap', async () => {
    const engine = await playWaveform({
      getFrame: timeMs => ({sharpness: timeMs < 500 ? 0.4 : 1}),
      taps: createTaps([100, 600]).map(tap => ({...tap, type: 'onset'})),
    });
    const [lowMs, highMs] = engine
      .getPlayedEvents()
      .map(event => event.endMs - event.startMs);
    expect(highMs).toBeLessThan(lowMs - 10);
  });

  it('switches a motor without amplitude control off for weak levels', async () => {
    const analysis = {
      ...SILENCE,
      getFrame: timeMs => ({bass: timeMs < 500 ? 0.1 : 1}),
    };
    const engine = await playWaveform(analysis, {
      engineInfo: {...WAVEFORM, hasAmplitudeControl: false},
    });
    expect(engine.getPlayedEvents().map(listAmplitudes)).toEqual([[0, 107, 0]]);
  });
});

describe('the envelope engine', () => {
  it('plays the mean sharpness of the layers, weighted by level', async () => {
    const analysis = {
      ...SILENCE,
      getFrame: () => ({main: 0.6, bass: 0.2, sharpness: 0.9}),
    };
    const {engine} = await playFor(0, {
      analysis,
      engineInfo: {kind: 'envelope'},
    });
    expect(engine.getPlayedEvents()[0].points[1].sharpness).toBeCloseTo(0.7);
  });
});
