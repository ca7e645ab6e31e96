import {hapticEngineModule} from 'haptic-engine';
import {createNativeHapticEngine} from '@/native/createNativeHapticEngine';
import {MediaError} from '@/types/MediaError';
import {createEmitter} from '@/utils/createEmitter';

jest.mock('haptic-engine', () => ({
  hapticEngineModule: {
    probeMedia: jest.fn(),
    analyse: jest.fn(),
    onAnalysisProgress: jest.fn(),
  },
}));

const TARGET = {analysisId: 'first', outputUri: 'file:///analysis.tfha'};

const engine = createNativeHapticEngine();
const progressEmitter = createEmitter();
hapticEngineModule.onAnalysisProgress.mockImplementation(listener => ({
  remove: progressEmitter.subscribe(listener),
}));

function createRejection(code) {
  return Object.assign(new Error('Native message'), {code});
}

it.each([
  ['protected', 'protected'],
  ['noAudio', 'noAudio'],
  ['tooLong', 'tooLong'],
  ['storage', 'storage'],
  ['cancelled', 'cancelled'],
  ['interrupted', 'interrupted'],
  ['EUNSPECIFIED', 'unsupported'],
])('converts the rejection code %s to the reason %s', async (code, reason) => {
  hapticEngineModule.probeMedia.mockRejectedValue(createRejection(code));

  const probe = engine.probeMedia('file:///song.mp3', 'file:///cover.jpg');

  await expect(probe).rejects.toBeInstanceOf(MediaError);
  await expect(probe).rejects.toMatchObject({reason});
});

it('reports the progress of its own analysis only', async () => {
  const onProgress = jest.fn();
  hapticEngineModule.analyse.mockImplementation(async () => {
    progressEmitter.emit({analysisId: 'first', percent: 40});
    progressEmitter.emit({analysisId: 'second', percent: 90});
    return 1500;
  });

  const result = await engine.analyse('file:///song.mp3', onProgress, TARGET);

  expect(onProgress.mock.calls).toEqual([[40]]);
  expect(result).toEqual({durationMs: 1500});
});

it('unsubscribes from progress when the analysis fails', async () => {
  const onProgress = jest.fn();
  hapticEngineModule.analyse.mockRejectedValue(createRejection('cancelled'));

  await expect(
    engine.analyse('file:///song.mp3', onProgress, TARGET),
  ).rejects.toMatchObject({reason: 'cancelled'});
  progressEmitter.emit({analysisId: 'first', percent: 40});

  expect(onProgress).not.toHaveBeenCalled();
});
