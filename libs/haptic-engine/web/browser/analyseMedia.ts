import {MediaError} from '@/types/MediaError';
import type {HapticCoreSource} from '../wasm/HapticCore';
import {WasmAnalyser} from '../wasm/WasmAnalyser';
import {decodeAudio} from './decodeAudio';
import {openMediaInput} from './mediaInput';

export interface AnalysisOptions {
  maxDurationMs: number;
  onProgress(percent: number): void;
}

/** Streams the decoded audio of `file` through the core and returns the analysis file. */
export async function analyseMedia(
  file: Blob,
  hapticCore: HapticCoreSource,
  {maxDurationMs, onProgress}: AnalysisOptions,
): Promise<Uint8Array<ArrayBuffer>> {
  const {audioTrack, durationMs} = await openMediaInput(file);
  const analyser = await WasmAnalyser.createAnalyser(hapticCore, {
    maxDurationMs,
    expectedDurationMs: durationMs,
  });
  let reportedPercent = -1;

  for await (const chunk of await decodeAudio(audioTrack)) {
    analyser.appendPcm(chunk);
    if (analyser.getProgressPercent() > reportedPercent) {
      reportedPercent = analyser.getProgressPercent();
      onProgress(reportedPercent);
    }
  }
  if (reportedPercent < 0) {
    throw new MediaError('protected', 'The audio track yielded no samples');
  }

  const analysisFile = analyser.finishAnalysis();
  onProgress(analyser.getProgressPercent());
  return analysisFile;
}
