import {detectContainerExtension} from '@/formats/mediaContainer';

// The size field 0x01 0x02 means 130 bytes.
const ID3_TAG = `ID3\x04\0\0\0\0\x01\x02${'\0'.repeat(130)}`;

it.each([
  ['AIFF', 'FORM\0\n\0\0AIFF', 'aiff'],
  ['AIFF-C', 'FORM\0\0\0\0AIFC', 'aiff'],
  ['WAV', 'RIFF\0\0\0\0WAVE', 'wav'],
  ['RF64', 'RF64\xff\xff\xff\xffWAVE', 'wav'],
  ['M4A', '\0\0\0\x18ftypM4A ', 'm4a'],
  ['MP4', '\0\0\0\x18ftypisom', 'mp4'],
  ['QuickTime', '\0\0\0\x14ftypqt  ', 'mov'],
  ['QuickTime without ftyp', '\0\0\0\x08wide', 'mov'],
  ['FLAC', 'fLaC', 'flac'],
  ['Ogg', 'OggS', 'ogg'],
  ['CAF', 'caff', 'caf'],
  ['WebM', '\x1aE\xdf\xa3\x9fB\x82\x84webm', 'webm'],
  ['Matroska', '\x1aE\xdf\xa3\x9fB\x82\x88matroska', 'mkv'],
  ['ADTS', '\xff\xf1', 'aac'],
  ['MP3', '\xff\xfb', 'mp3'],
  ['tagged MP3 with padding', `${ID3_TAG}\0\0\xff\xfb`, 'mp3'],
  ['tagged ADTS', `${ID3_TAG}\xff\xf1`, 'aac'],
  ['AVI', 'RIFF\0\0\0\0AVI ', null],
  ['an empty file', '', null],
])('detects %s', async (_, content, expected) => {
  const bytes = Buffer.from(content, 'latin1');

  const extension = await detectContainerExtension(async (position, length) =>
    bytes.subarray(position, position + length),
  );

  expect(extension).toBe(expected);
});
