import type {LocalAddress} from '@/formats/localAddress';
import type {PairingPayload} from '@/formats/pairingPayload';
import {HostSession} from './HostSession';
import {PairingCodeVerifier} from './PairingCodeVerifier';
import {startPageServer} from './startPageServer';
import {startPairingServer} from './startPairingServer';

/** Port 0 selects any free port. */
export interface HostOptions {
  pairingAddress: LocalAddress;
  pagePort: number;
  hostName: string;
}

export interface DesktopHost {
  pageUrl: string;
  pairing: PairingPayload;
  stop(): Promise<void>;
}

export async function startDesktopHost(
  {pairingAddress, pagePort, hostName}: HostOptions,
  pageDirectory: string,
): Promise<DesktopHost> {
  const session = new HostSession();
  const codeVerifier = new PairingCodeVerifier();
  const pairingServer = await startPairingServer(pairingAddress, {
    hostName,
    session,
    codeVerifier,
  });
  const pairing = {
    address: pairingServer.address,
    pairingCode: codeVerifier.pairingCode,
    hostName,
  };
  try {
    const pageServer = await startPageServer({
      port: pagePort,
      pageDirectory,
      pairing,
      session,
    });
    const {ipAddress, port} = pageServer.address;
    return {
      pageUrl: `http://${ipAddress}:${port}/`,
      pairing,
      stop: async () => {
        await Promise.all([pairingServer.stop(), pageServer.stop()]);
      },
    };
  } catch (error) {
    await pairingServer.stop();
    throw error;
  }
}
