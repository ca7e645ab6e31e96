import {HELD_NOTE, listLayerEvents, playFor, SILENCE} from '../createPlayback';

function listRanges(engine) {
  return listLayerEvents(engine).map(event => [event.startMs, event.endMs]);
}

function createNoteWithGap(gapMs) {
  const isSounding = timeMs =>
    timeMs < 500 || (timeMs >= 500 + gapMs && timeMs < 1000);
  return {...SILENCE, getFrame: timeMs => ({main: isSounding(timeMs) ? 1 : 0})};
}

it('gives the main layer its pitch and the bass layer sharpness 0.1', async () => {
  const analysis = {
    ...SILENCE,
    getFrame: () => ({main: 1, bass: 1, sharpness: 0.8}),
  };
  const {engine} = await playFor(0, {analysis});
  expect(listLayerEvents(engine, 'main')[0].points[0].sharpness).toBeCloseTo(
    0.8,
  );
  expect(listLayerEvents(engine, 'bass')[0].points[0].sharpness).toBe(0.1);
});

it('ends an event at a silence', async () => {
  const {engine} = await playFor(1000, {analysis: createNoteWithGap(200)});
  expect(listRanges(engine)).toEqual([
    [0, 500],
    [700, 1000],
  ]);
});

it('keeps a short gap inside one event', async () => {
  const {engine} = await playFor(1000, {analysis: createNoteWithGap(40)});
  expect(listRanges(engine)).toEqual([[0, 1000]]);
});

it('chains a long note in events of 5 s without a gap', async () => {
  const {engine} = await playFor(6000, {analysis: HELD_NOTE});
  expect(listRanges(engine)).toEqual([
    [0, 5000],
    [5000, 10000],
  ]);
});

it('splits at a strong tap but not at a weak one', async () => {
  const taps = [
    {timeMs: 1000, strength: 0.3},
    {timeMs: 2000, strength: 0.9},
  ];
  const {engine} = await playFor(0, {analysis: {...HELD_NOTE, taps}});
  expect(listRanges(engine)).toEqual([[0, 2000]]);
});
