import type {NetworkInterfaceInfo} from 'node:os';
import {parseLocalAddress} from '@/formats/localAddress';

// Containers, virtual machines and VPNs have private addresses that a phone cannot reach.
const VIRTUAL_INTERFACE_PATTERN =
  /^(br-|bridge|docker|lxc|tap|tun|utun|vbox|veth|virbr|virtualbox|vmnet|vmware|wg|zt)/i;

function isUnlikelyReachable(
  interfaceName: string,
  ipAddress: string,
): boolean {
  const isSelfAssigned = ipAddress.startsWith('169.254.');
  return isSelfAssigned || VIRTUAL_INTERFACE_PATTERN.test(interfaceName);
}

/** The addresses in `interfaces` that a phone accepts, the most likely one first. */
export function listNetworkAddresses(
  interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>,
): string[] {
  return Object.entries(interfaces)
    .flatMap(([interfaceName, entries = []]) =>
      entries
        .filter(
          ({address, internal}) => !internal && parseLocalAddress(address),
        )
        .map(({address}) => ({
          address,
          rank: isUnlikelyReachable(interfaceName, address) ? 1 : 0,
        })),
    )
    .sort((first, second) => first.rank - second.rank)
    .map(({address}) => address);
}
