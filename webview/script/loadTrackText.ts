import {MAX_TRACK_SIZE_BYTES} from '@/formats/track/hapticTrack';

/** The URL of a track or AHAP file, or its content as an object. */
export type TrackSource = string | object;

/** Rejects with the cause as soon as `source` exceeds the size limit or cannot be fetched. */
export async function loadTrackText(
  source: TrackSource,
  signal: AbortSignal,
): Promise<string> {
  if (typeof source === 'string') {
    return readResponseText(await fetchTrack(source, signal));
  }
  const text = JSON.stringify(source);
  checkTrackSize(new Blob([text]).size);
  return text;
}

function checkTrackSize(sizeBytes: number): void {
  if (sizeBytes > MAX_TRACK_SIZE_BYTES) {
    throw new Error(`the track is larger than ${MAX_TRACK_SIZE_BYTES} bytes`);
  }
}

async function fetchTrack(url: string, signal: AbortSignal): Promise<Response> {
  const response = await fetch(url, {signal}).catch(error => {
    // Browsers do not tell a script which of these causes applies.
    throw new Error(
      `the request failed (${error}); check the network, the track's Access-Control-Allow-Origin header and the page's connect-src policy`,
    );
  });
  if (!response.ok) {
    throw new Error(`the server responded with HTTP ${response.status}`);
  }
  return response;
}

/** Counts decoded bytes, because Content-Length can be absent or describe compressed data. */
async function readResponseText(response: Response): Promise<string> {
  const reader = response.body?.getReader();
  const chunks: BlobPart[] = [];
  let sizeBytes = 0;
  while (reader) {
    const {done, value} = await reader.read();
    if (done) {
      break;
    }
    sizeBytes += value.byteLength;
    checkTrackSize(sizeBytes);
    chunks.push(value);
  }
  return new Blob(chunks).text();
}
