import {HapticCore, type HapticCoreSource} from './HapticCore';

export interface AnalyserOptions {
  /** Audio that ends later fails with `tooLong`. */
  maxDurationMs: number;
  /** The duration that the container reports. It scales the progress. */
  expectedDurationMs?: number;
}

export interface PcmChunk {
  /** Interleaved, nominally from -1 to 1. */
  samples: Float32Array;
  sampleRateHz: number;
  channelCount: number;
  /** Media time of the first sample. It may be negative or leave a gap. */
  timestampUs: number;
}

/** Declared in analyser_bindings.cpp. */
interface AnalyserExports {
  createAnalyser(maxDurationMs: number, expectedDurationMs: number): number;
  appendPcm(
    handle: number,
    samplesAddress: number,
    sampleCount: number,
    sampleRateHz: number,
    channelCount: number,
    timestampUs: number,
  ): number;
  getProgressPercent(handle: number): number;
  finishAnalysis(handle: number): number;
  getAnalysisFileAddress(handle: number): number;
  getAnalysisFileSize(handle: number): number;
}

/** Indexed by AnalysisStatus in analyser.h. */
const STATUS_NAMES = ['ok', 'invalidArgument', 'tooLong', 'cancelled'] as const;

export type AnalyserErrorStatus = Exclude<(typeof STATUS_NAMES)[number], 'ok'>;

export class AnalyserError extends Error {
  readonly status: AnalyserErrorStatus;

  constructor(status: AnalyserErrorStatus) {
    super(`Analysis failed with status ${status}`);
    this.name = 'AnalyserError';
    this.status = status;
  }
}

function checkStatus(statusCode: number): void {
  const status = STATUS_NAMES[statusCode];
  if (status !== 'ok') {
    throw new AnalyserError(status);
  }
}

/**
 * Analyses one stream of PCM with the C++ core. It needs no disposal: to cancel,
 * stop calling it.
 */
export class WasmAnalyser {
  private readonly core: HapticCore<AnalyserExports>;
  private readonly handle: number;

  private constructor(
    core: HapticCore<AnalyserExports>,
    {maxDurationMs, expectedDurationMs = 0}: AnalyserOptions,
  ) {
    this.core = core;
    this.handle = core.exports.createAnalyser(
      maxDurationMs,
      expectedDurationMs,
    );
  }

  static async createAnalyser(
    source: HapticCoreSource,
    options: AnalyserOptions,
  ): Promise<WasmAnalyser> {
    return new WasmAnalyser(await HapticCore.createInstance(source), options);
  }

  /** @throws AnalyserError */
  appendPcm({
    samples,
    sampleRateHz,
    channelCount,
    timestampUs,
  }: PcmChunk): void {
    checkStatus(
      this.core.callWithBytes(samples, address =>
        this.core.exports.appendPcm(
          this.handle,
          address,
          samples.length,
          sampleRateHz,
          channelCount,
          timestampUs,
        ),
      ),
    );
  }

  /** 0 to 99 while chunks arrive, and 100 after `finishAnalysis`. */
  getProgressPercent(): number {
    return this.core.exports.getProgressPercent(this.handle);
  }

  /**
   * Ends the stream and returns the bytes of the analysis file.
   * @throws AnalyserError
   */
  finishAnalysis(): Uint8Array<ArrayBuffer> {
    checkStatus(this.core.exports.finishAnalysis(this.handle));
    return this.core.readBytes(
      this.core.exports.getAnalysisFileAddress(this.handle),
      this.core.exports.getAnalysisFileSize(this.handle),
    );
  }
}
