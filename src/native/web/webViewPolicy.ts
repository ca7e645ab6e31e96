import {parseWebUrl} from '@/formats/webAddress';
import type {LoadFailureReason} from '@/platform/webBrowser';

// NSURLErrorDomain: a load that App Transport Security refused, then the TLS errors.
const IOS_CLEARTEXT_ERROR_CODE = -1022;
const IOS_TLS_ERROR_CODES = {minimum: -1206, maximum: -1200};

interface LoadRequest {
  url: string;
  /** Absent on Android. */
  isTopFrame?: boolean;
}

/** Only web pages load, apart from the frames that a page fills with its own content. */
export function isLoadAllowed({url, isTopFrame}: LoadRequest): boolean {
  const isInlineContent = /^(?:about|blob|data):/.test(url);
  return isInlineContent ? !isTopFrame : parseWebUrl(url) !== null;
}

export function getFailureReason(error: {
  code: number;
  description: string;
}): LoadFailureReason {
  const isInsecure =
    error.code === IOS_CLEARTEXT_ERROR_CODE ||
    (error.code >= IOS_TLS_ERROR_CODES.minimum &&
      error.code <= IOS_TLS_ERROR_CODES.maximum) ||
    // Android's codes overlap, but its descriptions are not localised.
    error.description.includes('SSL');
  return isInsecure ? 'insecure' : 'unreachable';
}
