import {describeState} from '@/services/library/describeItem';

const ITEM = {
  kind: 'audio',
  analysisState: 'ready',
  durationMs: 222_000,
  lastPositionMs: 0,
};

it.each([
  ['Waiting', {analysisState: 'pending'}, {phase: 'waiting', percent: 0}],
  ['Copying', {analysisState: 'pending'}, {phase: 'copying', percent: 5}],
  [
    'Analysing 62%',
    {analysisState: 'analysing'},
    {phase: 'analysing', percent: 62},
  ],
  ['Ready', {}, undefined],
  ['Ready · 2:26 left', {lastPositionMs: 76_000}, undefined],
  ['Ready', {lastPositionMs: 222_000}, undefined],
  ['Too long', {analysisState: 'failed', failureReason: 'tooLong'}, undefined],
])('gives "%s" for %j', (expected, fields, progress) => {
  expect(describeState({...ITEM, ...fields}, progress)).toBe(expected);
});
