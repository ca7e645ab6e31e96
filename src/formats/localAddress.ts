export const DEFAULT_PAIRING_PORT = 7788;
export const LOOPBACK_IP_ADDRESS = '127.0.0.1';
export const MAX_PORT = 65535;

export interface LocalAddress {
  ipAddress: string;
  port: number;
}

// Canonical dotted decimal only: a resolver reads `010` as octal and `3232235777` as an integer.
const OCTET = '(?:25[0-5]|2[0-4]\\d|1\\d\\d|[1-9]?\\d)';
const ADDRESS_PATTERN = new RegExp(
  `^(${OCTET}(?:\\.${OCTET}){3})(?::([1-9]\\d{0,4}))?$`,
);

/** Whether `ipAddress` is private (RFC 1918), link-local or loopback. */
function isInLocalRange(ipAddress: string): boolean {
  const [firstOctet, secondOctet] = ipAddress.split('.').map(Number);
  return (
    firstOctet === 10 ||
    firstOctet === 127 ||
    (firstOctet === 169 && secondOctet === 254) ||
    (firstOctet === 172 && secondOctet >= 16 && secondOctet <= 31) ||
    (firstOctet === 192 && secondOctet === 168)
  );
}

/** Parses `a.b.c.d` or `a.b.c.d:port`. Returns null unless it is a local-network address. */
export function parseLocalAddress(text: string): LocalAddress | null {
  const match = ADDRESS_PATTERN.exec(text.trim());
  if (!match) {
    return null;
  }
  const ipAddress = match[1];
  const port = Number(match[2] ?? DEFAULT_PAIRING_PORT);
  return isInLocalRange(ipAddress) && port <= MAX_PORT
    ? {ipAddress, port}
    : null;
}

/** The shortest text that `parseLocalAddress` maps back to the same address. */
export function formatLocalAddress({ipAddress, port}: LocalAddress): string {
  return port === DEFAULT_PAIRING_PORT ? ipAddress : `${ipAddress}:${port}`;
}

export function formatSocketUrl({ipAddress, port}: LocalAddress): string {
  return `ws://${ipAddress}:${port}/`;
}
