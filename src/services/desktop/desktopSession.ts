import {formatLocalAddress, type LocalAddress} from '@/formats/localAddress';
import type {ConnectionFailure} from './HostConnection';

export const MAX_RECONNECT_COUNT = 3;

export interface PairingTarget {
  address: LocalAddress;
  pairingCode: string;
  /** Null for a typed address, until its host accepts the code. */
  hostName: string | null;
}

export type SessionFailure = ConnectionFailure | 'localNetworkDenied';

type AnyDesktopSession =
  | {state: 'idle'}
  | {state: 'connecting'; target: PairingTarget}
  | {state: 'connected'; target: PairingTarget}
  /** `reconnectNumber` counts from 1, and is null once every reconnect has failed. */
  | {state: 'lost'; target: PairingTarget; reconnectNumber: number | null}
  | {state: 'closed'; target: PairingTarget}
  | {state: 'failed'; target: PairingTarget; failure: SessionFailure};

/** The session, optionally narrowed to one `State`. */
export type DesktopSession<State = AnyDesktopSession['state']> = Extract<
  AnyDesktopSession,
  {state: State}
>;

export function getTargetName({hostName, address}: PairingTarget): string {
  return hostName ?? formatLocalAddress(address);
}

/** Whether the phone has a connection or is trying to open one. */
export function isSessionActive(session: DesktopSession): boolean {
  return session.state === 'lost'
    ? session.reconnectNumber !== null
    : session.state === 'connecting' || session.state === 'connected';
}

/** Returns the typed code that the host refused, which the form shows beside its field. */
export function getMistypedCode(session: DesktopSession): string | null {
  return session.state === 'failed' &&
    session.failure === 'wrongCode' &&
    session.target.hostName === null
    ? session.target.pairingCode
    : null;
}
