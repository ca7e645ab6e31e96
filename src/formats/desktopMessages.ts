import {z} from 'zod';
import {MAX_TITLE_LENGTH} from '@/types/media';
import {hostNameSchema, pairingCodeSchema} from './pairingPayload';

export const PROTOCOL_VERSION = 1;
export const HEARTBEAT_INTERVAL_MS = 2000;
/** Either side drops a connection that has delivered no message for this long. */
export const SILENCE_TIMEOUT_MS = 6000;
export const MAX_PHONE_COUNT = 8;
const MAX_READ_BYTES = 64 * 1024;

export const mediaTitleSchema = z.string().min(1).max(MAX_TITLE_LENGTH);

export const operatingSystemSchema = z.enum(['ios', 'android']);

export const playbackSchema = z.object({
  isPlaying: z.boolean(),
  positionMs: z.number().nonnegative(),
  rate: z.number().positive().max(16),
});

const hostMediaSchema = z.object({
  /** Unique within one run of the host. */
  id: z.int(),
  title: mediaTitleSchema,
  /** Null while the desktop page is still analysing. */
  analysisSizeBytes: z.int().positive().nullable(),
});

const rejectionReasonSchema = z.enum([
  'wrongCode',
  'rateLimited',
  'versionMismatch',
  'sessionFull',
]);

export const phoneMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('pair'),
    version: z.int(),
    pairingCode: pairingCodeSchema,
    operatingSystem: operatingSystemSchema,
  }),
  z.object({type: z.literal('heartbeat'), phoneTimeMs: z.number()}),
  z.object({
    type: z.literal('readAnalysis'),
    requestId: z.int(),
    mediaId: z.int(),
    position: z.int().nonnegative(),
    length: z.int().nonnegative().max(MAX_READ_BYTES),
  }),
]);

export const hostMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('paired'), hostName: hostNameSchema}),
  z.object({type: z.literal('rejected'), reason: rejectionReasonSchema}),
  z.object({
    type: z.literal('heartbeat'),
    phoneTimeMs: z.number(),
    hostTimeMs: z.number(),
  }),
  z.object({type: z.literal('media'), media: hostMediaSchema.nullable()}),
  playbackSchema.extend({type: z.literal('playback'), hostTimeMs: z.number()}),
  z.object({
    type: z.literal('analysisBytes'),
    requestId: z.int(),
    base64: z.base64().max(Math.ceil(MAX_READ_BYTES / 3) * 4),
  }),
]);

export type OperatingSystem = z.infer<typeof operatingSystemSchema>;
export type Playback = z.infer<typeof playbackSchema>;
export type HostMedia = z.infer<typeof hostMediaSchema>;
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

type AnyPhoneMessage = z.infer<typeof phoneMessageSchema>;
type AnyHostMessage = z.infer<typeof hostMessageSchema>;

/** A message from the phone to the host, optionally narrowed to one `Type`. */
export type PhoneMessage<Type = AnyPhoneMessage['type']> = Extract<
  AnyPhoneMessage,
  {type: Type}
>;

/** A message from the host to the phone, optionally narrowed to one `Type`. */
export type HostMessage<Type = AnyHostMessage['type']> = Extract<
  AnyHostMessage,
  {type: Type}
>;

/** Returns null when `text` is not JSON that matches `schema`. */
export function parseSocketMessage<Message>(
  schema: z.ZodType<Message>,
  text: string,
): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}
