import {hostname, networkInterfaces} from 'node:os';
import {formatLocalAddress, LOOPBACK_IP_ADDRESS} from '@/formats/localAddress';
import {bundlePage} from './bundlePage';
import {listNetworkAddresses} from './listNetworkAddresses';
import {parseHostOptions, USAGE} from './parseHostOptions';
import {startDesktopHost, type DesktopHost} from './startDesktopHost';
import {StartupError} from './StartupError';

function printInstructions(
  {pageUrl, pairing}: DesktopHost,
  networkAddresses: string[],
): void {
  console.log(`Tunefelt Desktop is running. Open ${pageUrl} in your browser.`);
  if (networkAddresses.length === 0) {
    console.log(
      "This computer is on no local network, so phones cannot connect. Join the phone's Wi-Fi and start again.",
    );
  } else {
    console.log(`Phones connect to ${formatLocalAddress(pairing.address)}.`);
  }
  for (const ipAddress of networkAddresses) {
    if (ipAddress !== pairing.address.ipAddress) {
      console.log(
        `For a phone on another network: npm run desktop -- --address ${ipAddress}`,
      );
    }
  }
  console.log('Press Ctrl+C to stop.');
}

async function main(args: string[]): Promise<void> {
  if (args.includes('--help')) {
    return console.log(USAGE);
  }
  const networkAddresses = listNetworkAddresses(networkInterfaces());
  const options = parseHostOptions(args, {
    // Without a network the page can still play media and save haptic tracks.
    ipAddress: networkAddresses[0] ?? LOOPBACK_IP_ADDRESS,
    hostName: hostname().split('.')[0],
  });
  const host = await startDesktopHost(options, await bundlePage());
  printInstructions(host, networkAddresses);
}

// By default a signal ends the process without the `exit` event, which removes the built page.
for (const signal of ['SIGINT', 'SIGTERM']) {
  process.on(signal, () => process.exit());
}

main(process.argv.slice(2)).catch(error => {
  console.error(error instanceof StartupError ? error.message : error);
  process.exitCode = 1;
});
