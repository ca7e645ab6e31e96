import {parseHostOptions} from '../../../desktop/host/parseHostOptions';

const DEFAULTS = {ipAddress: '192.168.1.24', hostName: 'laptop'};

it('uses the detected address and name by default', () => {
  expect(parseHostOptions([], DEFAULTS)).toEqual({
    pairingAddress: {ipAddress: '192.168.1.24', port: 7788},
    pagePort: 7789,
    hostName: 'laptop',
  });
});

it('reads every option', () => {
  const args = '--address 127.0.0.1 --port 9000 --page-port 0 --name Den';

  expect(parseHostOptions(args.split(' '), DEFAULTS)).toEqual({
    pairingAddress: {ipAddress: '127.0.0.1', port: 9000},
    pagePort: 0,
    hostName: 'Den',
  });
});

it.each([
  ['--address=0.0.0.0', '--address must be a local IPv4 address'],
  ['--address=10.0.0.1:9000', '--address must be a local IPv4 address'],
  ['--port=http', '--port must be a number'],
  ['--page-port=70000', '--page-port must be a number'],
  ['--name=', '--name must be one line'],
  ['--verbose', 'Usage: npm run desktop'],
])('explains the invalid argument %s', (argument, expectedMessage) => {
  expect(() => parseHostOptions([argument], DEFAULTS)).toThrow(expectedMessage);
});
