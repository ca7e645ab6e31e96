type ByteReader = (position: number, length: number) => Promise<Uint8Array>;

const HEADER_SIZE_BYTES = 64;
const ID3_HEADER_SIZE_BYTES = 10;

// Each pattern tests the header decoded as Latin-1. The first match wins.
const SIGNATURES: [extension: string, pattern: RegExp][] = [
  ['aiff', /^FORM.{4}AIF[FC]/s],
  ['wav', /^(RIFF|RF64|BW64).{4}WAVE/s],
  ['m4a', /^.{4}ftypM4[ABP] /s],
  ['mov', /^.{4}(ftypqt {2}|moov|mdat|wide|free|skip)/s],
  ['mp4', /^.{4}ftyp/s],
  ['flac', /^fLaC/],
  ['ogg', /^OggS/],
  ['caf', /^caff/],
  ['amr', /^#!AMR/],
  ['webm', /^.E\xdf\xa3.*webm/s],
  ['mkv', /^.E\xdf\xa3/s],
  ['aac', /^\xff[\xf0\xf1\xf8\xf9]/],
  ['mp3', /^\xff[\xe2\xe3\xf2\xf3\xfa\xfb]/],
];

function matchSignature(header: string): string | null {
  return SIGNATURES.find(([, pattern]) => pattern.test(header))?.[0] ?? null;
}

/** The size is stored in the last 4 bytes of the tag's header, 7 bits in each. */
function getId3SizeBytes(header: string): number {
  const bodySizeBytes = [...header.slice(6, ID3_HEADER_SIZE_BYTES)].reduce(
    (size, character) => size * 128 + character.charCodeAt(0),
    0,
  );
  return ID3_HEADER_SIZE_BYTES + bodySizeBytes;
}

/** Returns the file extension that matches the content, or null for an unknown container. */
export async function detectContainerExtension(
  readBytes: ByteReader,
): Promise<string | null> {
  async function readHeader(position: number): Promise<string> {
    return String.fromCharCode(
      ...(await readBytes(position, HEADER_SIZE_BYTES)),
    );
  }

  const header = await readHeader(0);
  if (!header.startsWith('ID3')) {
    return matchSignature(header);
  }
  // AAC and FLAC can carry an ID3 tag too. In an MP3, padding or a second tag often follows it.
  return matchSignature(await readHeader(getId3SizeBytes(header))) ?? 'mp3';
}
