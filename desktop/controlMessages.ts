import {z} from 'zod';
import {
  mediaTitleSchema,
  operatingSystemSchema,
  playbackSchema,
} from '@/formats/desktopMessages';
import {hostNameSchema, pairingCodeSchema} from '@/formats/pairingPayload';

export const CONTROL_SOCKET_PATH = '/control';

/** Close code for a page whose role a newer tab has taken. */
export const REPLACED_CLOSE_CODE = 4000;

export const MAX_DESKTOP_MEDIA_HOURS = 6;

/** Holds the analysis of `MAX_DESKTOP_MEDIA_HOURS`, at 2.2 MB an hour. */
export const MAX_ANALYSIS_SIZE_BYTES = 16 * 1024 * 1024;

/** Text messages from the page to the host. A binary message is the open media's analysis file. */
export const pageMessageSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('openMedia'), title: mediaTitleSchema}),
  z.object({type: z.literal('closeMedia')}),
  z.object({
    type: z.literal('playback'),
    playback: playbackSchema,
    /** `Date.now()`, which the page and the host share. */
    unixTimeMs: z.number(),
  }),
]);

/** The only message from the host to the page. */
export const hostStatusSchema = z.object({
  pairing: z.object({
    address: z.object({ipAddress: z.ipv4(), port: z.int()}),
    pairingCode: pairingCodeSchema,
    hostName: hostNameSchema,
  }),
  phones: z.array(operatingSystemSchema),
});

export type PageMessage = z.infer<typeof pageMessageSchema>;
export type HostStatus = z.infer<typeof hostStatusSchema>;
