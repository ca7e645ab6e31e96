import {getDisplayHost, parseTypedAddress} from '@/formats/webAddress';

describe('parseTypedAddress', () => {
  it.each([
    ['films.example', 'https://films.example/'],
    ['  Films.Example/Night Tide ', 'https://films.example/Night%20Tide'],
    ['HTTP://films.example', 'http://films.example/'],
    ['https:/films.example', 'https://films.example/'],
    ['“https://films.example/a?b=1#c”', 'https://films.example/a?b=1#c'],
    ['\u200e<www.films.example>\n', 'https://www.films.example/'],
    ['films.example:8443/a', 'https://films.example:8443/a'],
    ['films.example/@name/video', 'https://films.example/@name/video'],
    ['bücher.example', 'https://xn--bcher-kva.example/'],
    ['localhost:3000', 'http://localhost:3000/'],
    ['192.168.1.20:8000/film', 'http://192.168.1.20:8000/film'],
    ['[::1]:8000', 'http://[::1]:8000/'],
    ['studio.local', 'http://studio.local/'],
    ['studio:8000', 'http://studio:8000/'],
  ])('completes %j', (text, expectedUrl) => {
    expect(parseTypedAddress(text)).toEqual({url: expectedUrl});
  });

  it.each([
    '',
    'films',
    'cat videos',
    'note: buy milk.today',
    '1.5',
    'name@films.example',
    'https://',
    '.example',
  ])('rejects %j as not an address', text => {
    expect(parseTypedAddress(text)).toEqual({problem: 'notAnAddress'});
  });

  it.each([
    'file:///data/media.mp4',
    'data:text/html,hello',
    'intent://scan',
    'mailto:name@films.example',
  ])('rejects the scheme of %j', text => {
    expect(parseTypedAddress(text)).toEqual({problem: 'unsupportedScheme'});
  });
});

describe('getDisplayHost', () => {
  it.each([
    ['https://www.films.example/a', 'films.example'],
    ['https://films.example:8443/', 'films.example:8443'],
    ['https://bank.example@other.example/', 'other.example'],
    ['https://other.example\\@bank.example/', 'other.example'],
    ['https://b\u0430nk.example/', 'xn--bnk-6cd.example'],
    ['about:blank', 'Blank page'],
  ])('shows %s as %s', (url, expectedHost) => {
    expect(getDisplayHost(url)).toBe(expectedHost);
  });
});
