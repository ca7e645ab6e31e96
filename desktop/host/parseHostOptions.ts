import {parseArgs} from 'node:util';
import {
  DEFAULT_PAIRING_PORT,
  MAX_PORT,
  parseLocalAddress,
} from '@/formats/localAddress';
import {hostNameSchema, MAX_HOST_NAME_LENGTH} from '@/formats/pairingPayload';
import type {HostOptions} from './startDesktopHost';
import {StartupError} from './StartupError';

const DEFAULT_PAGE_PORT = 7789;

export const USAGE = `Usage: npm run desktop -- [options]

  --address <ip>        This computer's address on the phone's network (default: detected)
  --port <number>       Port for phones (default: ${DEFAULT_PAIRING_PORT})
  --page-port <number>  Port for the page (default: ${DEFAULT_PAGE_PORT})
  --name <text>         Name that phones show (default: the computer's name)`;

interface DetectedDefaults {
  ipAddress: string;
  hostName: string;
}

type OptionValues = Record<'address' | 'port' | 'page-port' | 'name', string>;

function readOptionValues(
  args: string[],
  defaults: DetectedDefaults,
): OptionValues {
  try {
    return parseArgs({
      args,
      options: {
        address: {type: 'string', default: defaults.ipAddress},
        port: {type: 'string', default: String(DEFAULT_PAIRING_PORT)},
        'page-port': {type: 'string', default: String(DEFAULT_PAGE_PORT)},
        name: {type: 'string', default: defaults.hostName},
      },
    }).values;
  } catch (error) {
    throw new StartupError(`${(error as Error).message}\n\n${USAGE}`);
  }
}

function parsePort(optionName: string, text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > MAX_PORT) {
    throw new StartupError(
      `${optionName} must be a number from 0 to ${MAX_PORT}, not "${text}".`,
    );
  }
  return Number(text);
}

function parseIpAddress(text: string): string {
  if (parseLocalAddress(text)?.ipAddress !== text) {
    throw new StartupError(
      `--address must be a local IPv4 address such as 192.168.1.24, not "${text}".`,
    );
  }
  return text;
}

function parseHostName(text: string): string {
  const hostName = hostNameSchema.safeParse(text).data;
  if (!hostName) {
    throw new StartupError(
      `--name must be one line of 1 to ${MAX_HOST_NAME_LENGTH} characters, not "${text}".`,
    );
  }
  return hostName;
}

export function parseHostOptions(
  args: string[],
  defaults: DetectedDefaults,
): HostOptions {
  const values = readOptionValues(args, defaults);
  return {
    pairingAddress: {
      ipAddress: parseIpAddress(values.address),
      port: parsePort('--port', values.port),
    },
    pagePort: parsePort('--page-port', values['page-port']),
    hostName: parseHostName(values.name),
  };
}
