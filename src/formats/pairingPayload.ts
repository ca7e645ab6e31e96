import {URLSearchParams} from 'whatwg-url-minimum';
import {z} from 'zod';
import {
  formatLocalAddress,
  parseLocalAddress,
  type LocalAddress,
} from './localAddress';

export const PAIRING_CODE_LENGTH = 6;
export const MAX_HOST_NAME_LENGTH = 64;

const PAYLOAD_PREFIX = 'tunefelt:pair?';

export const pairingCodeSchema = z
  .string()
  .length(PAIRING_CODE_LENGTH)
  .regex(/^\d+$/);

export const hostNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_HOST_NAME_LENGTH)
  .regex(/^.*$/, 'Expected a single line');

/** The content of the QR code on the desktop page. */
export interface PairingPayload {
  address: LocalAddress;
  pairingCode: string;
  hostName: string;
}

/** The result is ASCII, so a scanner needs no character set detection. */
export function formatPairingPayload(payload: PairingPayload): string {
  const query = new URLSearchParams({
    address: formatLocalAddress(payload.address),
    code: payload.pairingCode,
    name: payload.hostName,
  });
  return PAYLOAD_PREFIX + query.toString();
}

/** Returns null unless `text` holds exactly a local address, a pairing code and a host name. */
export function parsePairingPayload(text: string): PairingPayload | null {
  if (!text.startsWith(PAYLOAD_PREFIX)) {
    return null;
  }
  const query = new URLSearchParams(text.slice(PAYLOAD_PREFIX.length));
  const hasExactKeys = [...query.keys()].sort().join() === 'address,code,name';
  const address = parseLocalAddress(query.get('address') ?? '');
  const pairingCode = pairingCodeSchema.safeParse(query.get('code')).data;
  const hostName = hostNameSchema.safeParse(query.get('name')).data;
  return hasExactKeys && address && pairingCode && hostName
    ? {address, pairingCode, hostName}
    : null;
}
