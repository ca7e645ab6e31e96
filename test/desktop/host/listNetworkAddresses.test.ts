import {listNetworkAddresses} from '../../../desktop/host/listNetworkAddresses';

it('omits loopback, public and IPv6 addresses', () => {
  const addresses = listNetworkAddresses({
    lo: [{address: '127.0.0.1', internal: true}],
    eth0: [{address: '203.0.113.7'}, {address: 'fe80::1'}],
  });

  expect(addresses).toEqual([]);
});

it.each([
  ['docker0', '172.17.0.1'],
  ['utun3', '10.8.0.2'],
  ['vEthernet (WSL)', '172.22.16.1'],
  ['Ethernet', '169.254.3.4'],
])('prefers Wi-Fi to %s at %s', (interfaceName, address) => {
  const addresses = listNetworkAddresses({
    [interfaceName]: [{address}],
    'Wi-Fi': [{address: '192.168.1.24'}],
  });

  expect(addresses).toEqual(['192.168.1.24', address]);
});
