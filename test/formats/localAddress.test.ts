import {formatLocalAddress, parseLocalAddress} from '@/formats/localAddress';

it.each([
  '10.0.0.1',
  '127.0.0.1',
  '169.254.10.20',
  '172.16.0.1',
  '172.31.255.254',
  '192.168.1.24',
])('accepts %s with the default port', ipAddress => {
  expect(parseLocalAddress(ipAddress)).toEqual({ipAddress, port: 7788});
});

it('reads an explicit port', () => {
  expect(parseLocalAddress('192.168.1.24:9000').port).toBe(9000);
});

it('ignores the spaces that a keyboard or a paste adds', () => {
  expect(parseLocalAddress(' 192.168.1.24 \n').ipAddress).toBe('192.168.1.24');
});

it.each([
  ['a public address', '203.0.113.7'],
  ['the address below 172.16/12', '172.15.255.255'],
  ['the address above 172.16/12', '172.32.0.1'],
  ['the address above 192.168/16', '192.169.0.1'],
  ['a carrier-grade NAT address', '100.64.0.1'],
  ['the unspecified address', '0.0.0.0'],
  ['a user-info prefix', '192.168.1.24@example.com'],
  ['a user-info prefix with a port', '192.168.1.24:7788@example.com'],
  ['a suffixed host name', '192.168.1.24.example.com'],
  ['a second line', '192.168.1.24\nexample.com'],
  ['a host name', 'laptop.local'],
  ['an octal octet', '010.0.0.1'],
  ['a hexadecimal octet', '0x0a.0.0.1'],
  ['an integer', '3232235800'],
  ['a shortened form', '10.1'],
  ['an octet above 255', '192.168.1.256'],
  ['full-width digits', '１０.0.0.1'],
  ['an IPv4-mapped IPv6 address', '[::ffff:192.168.1.24]'],
  ['a path', '192.168.1.24/admin'],
  ['port 0', '192.168.1.24:0'],
  ['a port above 65535', '192.168.1.24:65536'],
  ['empty text', ''],
])('rejects %s', (_, text) => {
  expect(parseLocalAddress(text)).toBeNull();
});

it.each(['192.168.1.24', '192.168.1.24:9000'])('formats %s unchanged', text => {
  expect(formatLocalAddress(parseLocalAddress(text))).toBe(text);
});
