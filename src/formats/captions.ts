import {decodeHTMLStrict} from 'entities';
import {Lrc} from 'lrc-kit';
import {parse as parseSubtitles} from 'subsrt-ts';

export interface Cue {
  startMs: number;
  endMs: number;
  text: string;
}

type CaptionErrorReason = 'tooLarge' | 'notUtf8' | 'noCues' | 'damaged';

export class CaptionError extends Error {
  readonly reason: CaptionErrorReason;
  /** Counted from 1. Present when `reason` is `damaged`. */
  readonly lineNumber?: number;

  constructor(reason: CaptionErrorReason, lineNumber?: number) {
    super(`Caption file rejected with reason ${reason}`);
    this.name = 'CaptionError';
    this.reason = reason;
    this.lineNumber = lineNumber;
  }
}

// An hour of captions with a timestamp on every word takes about 0.6 MB.
export const MAX_CAPTION_FILE_MB = 2;
// More than a screen can show. The library's time is quadratic in the length of a cue.
const MAX_CUE_LENGTH = 2000;
// A UTF-8 decoder produces these characters from other encodings and from binary files.
const UNDECODED_CHARACTER = /[\0\uFFFD]/;
const TIMING_LINE = /^\d+:.*-->/;
// HTML and WebVTT tags, word timestamps, and SubStation overrides such as {\an8}.
const STYLING_TAG = /<\/?[a-z][^<>]*>|<[\d:.]+>|\{\\[^{}]*\}|\{\/?[biu]\}/gi;

export function checkCaptionFileSize(sizeBytes: number | null): void {
  if (sizeBytes !== null && sizeBytes > MAX_CAPTION_FILE_MB * 1_000_000) {
    throw new CaptionError('tooLarge');
  }
}

/** Removes styling tags, decodes character references and collapses spaces. */
export function getPlainText(cueText: string): string {
  const text = cueText.replace(/<br ?\/?>/gi, '\n').replace(STYLING_TAG, '');
  return decodeHTMLStrict(text)
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/** `lines` runs from a timing line up to the next one. */
function parseSubtitleCue(lines: string[], lineNumber: number): Cue {
  const cueSource = lines.join('\n').slice(0, MAX_CUE_LENGTH);
  // The library's WebVTT grammar is a superset of its SubRip grammar.
  const [caption] = parseSubtitles(cueSource, {format: 'vtt'});
  if (caption?.type !== 'caption') {
    throw new CaptionError('damaged', lineNumber);
  }
  return {startMs: caption.start, endMs: caption.end, text: caption.content};
}

// Each cue is parsed alone, because the library skips a damaged cue without reporting it.
function parseSubtitleCues(lines: string[]): Cue[] {
  const timingIndices = [...lines.keys()].filter(index =>
    TIMING_LINE.test(lines[index]),
  );
  return timingIndices.flatMap((lineIndex, cueIndex) => {
    const endIndex = timingIndices[cueIndex + 1] ?? Infinity;
    const hasNextCueNumber = /^\d+$/.test(lines[endIndex - 1] ?? '');
    const cueLines = lines.slice(
      lineIndex,
      hasNextCueNumber ? endIndex - 1 : endIndex,
    );
    return cueLines[1] ? [parseSubtitleCue(cueLines, lineIndex + 1)] : [];
  });
}

/** A line of lyrics lasts until the next timestamp. Lines with the same timestamp are shown together. */
function parseLyricCues(lines: string[]): Cue[] {
  const {lyrics, info} = Lrc.parse(lines.join('\n'));
  // A positive offset tag shows the lyrics earlier.
  const offsetMs = Number(info.offset) || 0;
  const cues = lyrics
    .map(({timestamp, content}) => ({
      startMs: Math.round(timestamp * 1000) - offsetMs,
      endMs: Infinity,
      text: content,
    }))
    .sort((first, second) => first.startMs - second.startMs);
  for (let index = cues.length - 2; index >= 0; index--) {
    const nextCue = cues[index + 1];
    cues[index].endMs =
      nextCue.startMs > cues[index].startMs ? nextCue.startMs : nextCue.endMs;
  }
  return cues;
}

/** Parses SubRip, WebVTT or LRC, recognised by content. Throws a `CaptionError`. */
export function parseCaptions(fileText: string): Cue[] {
  if (UNDECODED_CHARACTER.test(fileText)) {
    throw new CaptionError('notUtf8');
  }
  // Trimming also removes a byte-order mark.
  const lines = fileText.split(/\r{0,2}\n|\r/).map(line => line.trim());
  const parseCues = lines.some(line => TIMING_LINE.test(line))
    ? parseSubtitleCues
    : parseLyricCues;
  const cues = parseCues(lines)
    .map(cue => ({...cue, text: getPlainText(cue.text)}))
    .filter(cue => cue.text !== '');
  if (cues.length === 0) {
    throw new CaptionError('noCues');
  }
  return cues;
}

/** Overlapping cues are joined, one under the other. */
export function getCaptionText(cues: Cue[], positionMs: number): string {
  return cues
    .filter(cue => cue.startMs <= positionMs && positionMs < cue.endMs)
    .map(cue => cue.text)
    .join('\n');
}
