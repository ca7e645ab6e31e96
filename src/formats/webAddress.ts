import {URL} from 'whatwg-url-minimum';

export type AddressProblem = 'notAnAddress' | 'unsupportedScheme';

export type TypedAddress = {url: string} | {problem: AddressProblem};

// Spaces, invisible characters, quotes and brackets that surround a pasted address.
const SURROUNDING_CHARACTERS =
  /^[\s\u200b-\u200f"'“‘<]+|[\s\u200b-\u200f"'”’>]+$/g;
// A colon that digits follow starts a port instead.
const SCHEME_PREFIX = /^[a-z][a-z\d+.-]*:(?!\d{1,5}(?:[/?#]|$))\S/i;
const IPV4_PREFIX = /^\d+\.\d+\.\d+\.\d+(?:[:/?#]|$)/;
const DOMAIN_SUFFIX = /[^.]\.[a-z][a-z\d-]+\.?$/;
const LOCAL_NAME = /^localhost$|\.(?:localhost|local)$|^\[/;

/** Returns null unless `text` is an absolute http or https URL. */
export function parseWebUrl(text: string): URL | null {
  const url = URL.parse(text);
  return url?.protocol === 'https:' || url?.protocol === 'http:' ? url : null;
}

/** Completes an address as people type it: https by default, and http for a computer on the local network. */
export function parseTypedAddress(typedText: string): TypedAddress {
  const text = typedText.replace(SURROUNDING_CHARACTERS, '');
  if (/^https?:/i.test(text)) {
    const url = parseWebUrl(text);
    return url ? {url: url.href} : {problem: 'notAnAddress'};
  }
  if (SCHEME_PREFIX.test(text)) {
    return {problem: 'unsupportedScheme'};
  }

  const url = parseWebUrl(`https://${text}`);
  // Without a scheme, text with a user name is an email address.
  if (!url || url.username !== '') {
    return {problem: 'notAnAddress'};
  }
  const isComputerName = url.port !== '' && !url.hostname.includes('.');
  if (
    isComputerName ||
    IPV4_PREFIX.test(text) ||
    LOCAL_NAME.test(url.hostname)
  ) {
    return {url: new URL(`http://${text}`).href};
  }
  return DOMAIN_SUFFIX.test(url.hostname)
    ? {url: url.href}
    : {problem: 'notAnAddress'};
}

/** The host stays in Punycode, so that look-alike letters cannot imitate another site. */
export function getDisplayHost(url: string): string {
  return parseWebUrl(url)?.host.replace(/^www\.(?=.+\.)/, '') ?? 'Blank page';
}

export function getWebOrigin(url: string): string | null {
  return parseWebUrl(url)?.origin ?? null;
}
