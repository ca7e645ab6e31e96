import {getCaptionText, getPlainText, parseCaptions} from '@/formats/captions';

const SRT = `1
00:00:01,000 --> 00:00:03,500
Café music
plays softly

2
00:01:07,250 --> 00:01:09,000
[fireworks boom]
`;

const VTT = `WEBVTT - Harbour
Kind: captions

NOTE A comment

STYLE
::cue { color: red }

intro
00:01.000 --> 00:03.500 align:start line:0
<v Ann>Café music</v>
plays softly

00:01:07.250 --> 00:01:09.000
[fireworks boom]
`;

const EXPECTED_CUES = [
  {startMs: 1000, endMs: 3500, text: 'Café music\nplays softly'},
  {startMs: 67250, endMs: 69000, text: '[fireworks boom]'},
];

describe('parseCaptions', () => {
  it.each([
    ['SubRip', SRT],
    ['WebVTT with a header, notes, styles and settings', VTT],
    ['a byte-order mark', `\uFEFF${SRT}`],
    ['CRLF line endings', SRT.replaceAll('\n', '\r\n')],
    ['CR line endings', VTT.replaceAll('\n', '\r')],
    ['trailing spaces', SRT.replaceAll('\n', '  \n')],
    ['no final newline', SRT.trimEnd()],
    ['no blank line between cues', SRT.replace('\n\n', '\n')],
    ['no cue numbers', SRT.replace(/^\d\n/gm, '')],
    ['SubRip with decimal points', SRT.replaceAll(',', '.')],
    ['an empty cue', `${SRT}\n3\n00:02:00,000 --> 00:02:01,000\n\n`],
  ])('reads %s', (_, fileText) => {
    expect(parseCaptions(fileText)).toEqual(EXPECTED_CUES);
  });

  it('shows each line of lyrics until the next timestamp', () => {
    expect(
      parseCaptions('[ti:Song]\n[00:01.00]One\n[00:02.500]Two\n[00:04]'),
    ).toEqual([
      {startMs: 1000, endMs: 2500, text: 'One'},
      {startMs: 2500, endMs: 4000, text: 'Two'},
    ]);
  });

  it('repeats a line of lyrics at each of its timestamps', () => {
    const cues = parseCaptions('[00:01.00][00:09.00]Chorus\n[00:05.00]Verse');
    expect(cues.map(cue => cue.text)).toEqual(['Chorus', 'Verse', 'Chorus']);
  });

  it('applies the offset tag of lyrics', () => {
    expect(parseCaptions('[offset:+400]\n[00:01.00]One')[0].startMs).toBe(600);
  });

  it.each([
    ['an empty file', '', 'noCues'],
    ['text without timestamps', 'Some lyrics\nwithout times', 'noCues'],
    ['UTF-16', Buffer.from(SRT, 'utf16le').toString(), 'notUtf8'],
    ['Latin-1', Buffer.from(SRT, 'latin1').toString(), 'notUtf8'],
  ])('rejects %s', (_, fileText, reason) => {
    expect(() => parseCaptions(fileText)).toThrow(
      expect.objectContaining({reason}),
    );
  });

  it('reports the line of a damaged timestamp', () => {
    expect(() => parseCaptions(SRT.replace('07,250', 'O7,250'))).toThrow(
      expect.objectContaining({reason: 'damaged', lineNumber: 7}),
    );
  });
});

describe('getPlainText', () => {
  it.each([
    ['<i>Soft</i> <font color="red">music</font>', 'Soft music'],
    ['{\\an8}Top', 'Top'],
    ['One<00:00:01.500><c> two</c>', 'One two'],
    ['One<br/>two', 'One\ntwo'],
    ['Tom &amp; Jerry &lt;i&gt;', 'Tom & Jerry <i>'],
    ['I <3 you {sighs} 2 > 1', 'I <3 you {sighs} 2 > 1'],
  ])('turns %j into %j', (cueText, expectedText) => {
    expect(getPlainText(cueText)).toBe(expectedText);
  });
});

describe('getCaptionText', () => {
  const cues = [
    {startMs: 1000, endMs: 3000, text: 'First'},
    {startMs: 2000, endMs: 4000, text: 'Second'},
  ];

  it.each([
    [999, ''],
    [1000, 'First'],
    [2500, 'First\nSecond'],
    [3000, 'Second'],
    [4000, ''],
  ])('at %i ms returns %j', (positionMs, expectedText) => {
    expect(getCaptionText(cues, positionMs)).toBe(expectedText);
  });

  it('joins lines of lyrics that share a timestamp', () => {
    const lyrics = parseCaptions('[00:01]Hola\n[00:01]Hello\n[00:03]Adiós');
    expect(getCaptionText(lyrics, 2000)).toBe('Hola\nHello');
  });
});
