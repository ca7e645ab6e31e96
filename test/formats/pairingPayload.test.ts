import {
  formatPairingPayload,
  parsePairingPayload,
} from '@/formats/pairingPayload';

const PAYLOAD = {
  address: {ipAddress: '192.168.1.24', port: 7788},
  pairingCode: '048213',
  hostName: 'Living room laptop',
};

it('parses the documented form', () => {
  const text =
    'tunefelt:pair?address=192.168.1.24&code=048213&name=Living+room+laptop';

  expect(parsePairingPayload(text)).toEqual(PAYLOAD);
});

it.each(['Zoë’s Mac', 'R&D = 100% + more', '客厅 💻'])(
  'carries the host name %s as ASCII',
  hostName => {
    const text = formatPairingPayload({...PAYLOAD, hostName});

    expect(text).toMatch(/^[!-~]+$/);
    expect(parsePairingPayload(text).hostName).toBe(hostName);
  },
);

it.each([
  ['a public address', 'address=203.0.113.7&code=048213&name=PC'],
  ['a look-alike address', 'address=10.0.0.1@example.com&code=048213&name=PC'],
  ['a second address', 'address=10.0.0.1&address=10.0.0.2&code=048213&name=PC'],
  ['a five-digit code', 'address=10.0.0.1&code=04821&name=PC'],
  ['a seven-digit code', 'address=10.0.0.1&code=0482130&name=PC'],
  ['a letter in the code', 'address=10.0.0.1&code=04821a&name=PC'],
  ['no name', 'address=10.0.0.1&code=048213'],
  ['a blank name', 'address=10.0.0.1&code=048213&name=+'],
  ['a two-line name', 'address=10.0.0.1&code=048213&name=A%0AB'],
  ['a long name', `address=10.0.0.1&code=048213&name=${'x'.repeat(65)}`],
  ['an extra field', 'address=10.0.0.1&code=048213&name=PC&path=x'],
])('rejects a payload with %s', (_, query) => {
  expect(parsePairingPayload(`tunefelt:pair?${query}`)).toBeNull();
});

it.each(['https://example.com/', 'WIFI:S:Home;T:WPA;P:secret;;', ''])(
  'rejects the unrelated QR code "%s"',
  text => {
    expect(parsePairingPayload(text)).toBeNull();
  },
);
