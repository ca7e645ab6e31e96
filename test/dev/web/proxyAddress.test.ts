import {
  getProxyUrl,
  getSiteOrigin,
  getSiteUrl,
} from '../../../dev/web/proxyAddress';

const OPTIONS = {previewPort: '8090', profileNumber: 0};

it.each(['http://127.0.0.1:8000/film?a=1#b', 'http://localhost/'])(
  'maps %s to the proxy and back',
  siteUrl => {
    expect(getSiteUrl(getProxyUrl(siteUrl, OPTIONS))).toBe(siteUrl);
  },
);

it.each([
  'http://films.example/',
  'http://192.168.1.20/',
  'http://127.0.0.1.films.example/',
  'https://localhost/',
])('has no proxy URL for %s', siteUrl => {
  expect(getProxyUrl(siteUrl, OPTIONS)).toBeNull();
});

it.each([
  '127.0.0.1:8090',
  'site-films-80-0.localhost',
  'site-ipv4-80-0.localhost.films.example',
  'site-ipv4-99999-0.localhost',
])('finds no site to proxy in the Host header %s', host => {
  expect(getSiteOrigin(host)).toBeNull();
});
