import {z} from 'zod';
import type {PageMessage} from './pageProtocol';
import {MAX_TRACK_DURATION_MS, MAX_TRACK_SIZE_BYTES} from './track/hapticTrack';

const MAX_ENVELOPE_LENGTH = 8192;
// The range that Chromium accepts for `playbackRate`.
const MIN_PLAYBACK_RATE = 1 / 16;
const MAX_PLAYBACK_RATE = 16;

/** Escaping a track's quotes and line breaks can at most double its length. */
export const MAX_MESSAGE_LENGTH =
  2 * MAX_TRACK_SIZE_BYTES + MAX_ENVELOPE_LENGTH;

const trackIdSchema = z.string().max(64);

const pageMessageSchema: z.ZodType<PageMessage> = z.discriminatedUnion('type', [
  z.object({type: z.literal('noTrack')}),
  z.object({type: z.literal('trackLoading')}),
  z.object({type: z.literal('trackFailed'), trackId: trackIdSchema}),
  z.object({
    type: z.literal('trackLoaded'),
    trackId: trackIdSchema,
    sourceUrl: z.string(),
    text: z.string(),
  }),
  z.object({
    type: z.literal('documentState'),
    title: z.string(),
    isFullScreen: z.boolean(),
  }),
  z.object({type: z.literal('mediaStopped')}),
  z.object({
    type: z.literal('mediaPlaying'),
    positionMs: z.number().min(0).max(MAX_TRACK_DURATION_MS),
    rate: z.number().min(MIN_PLAYBACK_RATE).max(MAX_PLAYBACK_RATE),
    capturedAtEpochMs: z.number(),
  }),
]);

/** Returns null for any other text: some sites post their own messages to every React Native app. */
export function parsePageMessage(text: string): PageMessage | null {
  if (text.length > MAX_MESSAGE_LENGTH) {
    return null;
  }
  try {
    return pageMessageSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
