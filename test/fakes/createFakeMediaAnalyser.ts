import {MediaError} from '@/types/MediaError';
import {buildAnalysisBytes} from '../support/buildAnalysisBytes';

const DEFAULT_DURATION_MS = 120000;
const THUMBNAIL_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function throwIfFailing(reason, uri) {
  if (reason) {
    throw new MediaError(reason, `Fake failure ${reason} for uri ${uri}`);
  }
}

/** The media methods of the fake engine. */
export function createFakeMediaAnalyser(fileSystem) {
  const mediaRules = [];
  const heldAnalyses = [];
  const analysedUris = [];
  let isHolding = false;

  function describeMedia(uri) {
    return Object.assign(
      {
        kind: /\.(mp4|mov)$/i.test(uri) ? 'video' : 'audio',
        durationMs: DEFAULT_DURATION_MS,
        hasThumbnail: false,
      },
      ...mediaRules
        .filter(rule => uri.includes(rule.uriPart))
        .map(rule => rule.media),
    );
  }

  function waitForRelease(uri, analysisId, reportProgress) {
    return new Promise(resolve => {
      const release = failureReason => {
        heldAnalyses.splice(heldAnalyses.indexOf(analysis), 1);
        resolve(failureReason);
      };
      const analysis = {
        uri,
        analysisId,
        reportProgress,
        finish: () => release(undefined),
        fail: release,
      };
      heldAnalyses.push(analysis);
    });
  }

  return {
    probeMedia: async (uri, thumbnailUri) => {
      const {kind, durationMs, title, hasThumbnail, probeFailure} =
        describeMedia(uri);
      throwIfFailing(probeFailure, uri);
      if (hasThumbnail) {
        await fileSystem.writeBytes(thumbnailUri, THUMBNAIL_BYTES);
      }
      return {kind, durationMs, title, hasThumbnail};
    },
    convertAiffToWav: async (uri, outputUri) => {
      throwIfFailing(describeMedia(uri).conversionFailure, uri);
      await fileSystem.writeBytes(
        outputUri,
        new Uint8Array(Buffer.from('RIFF\0\0\0\0WAVE')),
      );
    },
    analyse: async (uri, onProgress, {analysisId, outputUri}) => {
      analysedUris.push(uri);
      if (isHolding) {
        throwIfFailing(await waitForRelease(uri, analysisId, onProgress), uri);
      }
      const media = describeMedia(uri);
      throwIfFailing(media.analysisFailure, uri);
      const durationMs = media.decodedDurationMs ?? media.durationMs;
      await fileSystem.writeBytes(
        outputUri,
        media.analysisBytes ?? buildAnalysisBytes({durationMs}),
      );
      onProgress(100);
      return {durationMs};
    },
    cancel: analysisId => {
      heldAnalyses
        .find(analysis => analysis.analysisId === analysisId)
        ?.fail('cancelled');
    },

    analysedUris,
    /**
     * Describes every file whose URI contains `uriPart`; later calls override earlier ones. `media` takes
     * the fields of `MediaProbe`, `decodedDurationMs`, `analysisBytes`, and a `MediaError` reason
     * as `probeFailure`, `conversionFailure` or `analysisFailure`.
     */
    setMedia: (media, uriPart = '') => {
      mediaRules.push({media, uriPart});
    },
    /** Makes later analyses wait in `heldAnalyses`. */
    holdAnalyses: (shouldHold = true) => {
      isHolding = shouldHold;
    },
    /** Each has `uri`, `reportProgress(percent)`, `finish()` and `fail(reason)`. */
    heldAnalyses,
  };
}
