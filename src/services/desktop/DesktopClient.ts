import {createStore} from 'zustand/vanilla';
import {openAnalysisFile} from '@/formats/analysisFile';
import {PROTOCOL_VERSION, type HostMedia} from '@/formats/desktopMessages';
import {formatSocketUrl} from '@/formats/localAddress';
import {HapticTimeline} from '@/haptics/HapticTimeline';
import type {PlatformServices} from '@/platform/PlatformServices';
import {
  MAX_RECONNECT_COUNT,
  type DesktopSession,
  type PairingTarget,
} from './desktopSession';
import {HostConnection, type ConnectionFailure} from './HostConnection';
import {RemotePlayback} from './RemotePlayback';

const RECONNECT_DELAY_MS = 2000;

interface ClientPlatform extends Pick<PlatformServices, 'operatingSystem'> {
  desktopPairing: Pick<
    PlatformServices['desktopPairing'],
    'openSocket' | 'requestLocalNetworkPermission'
  >;
}

/** The state machine of a desktop session. It holds at most one connection. */
export class DesktopClient {
  readonly session = createStore<DesktopSession>(() => ({state: 'idle'}));
  readonly playback = new RemotePlayback();
  private readonly platform: ClientPlatform;
  private connection: HostConnection | null = null;
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private hasPaired = false;
  private isSuspended = false;

  constructor(platform: ClientPlatform) {
    this.platform = platform;
  }

  async connect(target: PairingTarget): Promise<void> {
    const connectingSession: DesktopSession = {state: 'connecting', target};
    this.hasPaired = false;
    this.playback.resumeVibration();
    this.closeConnection(connectingSession);
    const isGranted = await this.platform.desktopPairing
      .requestLocalNetworkPermission()
      .catch(() => false);
    const isCancelled = this.session.getState() !== connectingSession;
    if (isCancelled) {
      return;
    }
    if (isGranted) {
      this.openConnection(target);
    } else {
      this.closeConnection({
        state: 'failed',
        target,
        failure: 'localNetworkDenied',
      });
    }
  }

  disconnect(): void {
    const session = this.session.getState();
    if (session.state !== 'idle') {
      this.closeConnection({state: 'closed', target: session.target});
    }
  }

  /** Disconnects and forgets the host. */
  reset(): void {
    this.closeConnection({state: 'idle'});
  }

  /** A backgrounded app cannot send heartbeats, so it closes its socket until `resume`. */
  suspend(): void {
    const session = this.session.getState();
    if (session.state !== 'idle' && (this.connection || this.reconnectTimer)) {
      // iOS's local-network prompt also suspends the app, before the first pairing.
      if (this.hasPaired) {
        this.playback.pauseVibration();
      }
      this.closeConnection({state: 'connecting', target: session.target});
      this.isSuspended = true;
    }
  }

  /** Also retries an unreachable host, because iOS fails a connection during its local-network prompt. */
  resume(): void {
    const session = this.session.getState();
    const isUnreachable =
      session.state === 'failed' && session.failure === 'noResponse';
    if (session.state !== 'idle' && (this.isSuspended || isUnreachable)) {
      this.closeConnection({state: 'connecting', target: session.target});
      this.openConnection(session.target);
    }
  }

  private openConnection(target: PairingTarget): void {
    const {desktopPairing, operatingSystem} = this.platform;
    const {address, pairingCode} = target;
    let namedTarget = target;
    const connection: HostConnection = new HostConnection(
      desktopPairing.openSocket(formatSocketUrl(address)),
      {type: 'pair', version: PROTOCOL_VERSION, pairingCode, operatingSystem},
      {
        onPaired: hostName => {
          this.hasPaired = true;
          namedTarget = {...target, hostName};
          this.session.setState(
            {state: 'connected', target: namedTarget},
            true,
          );
        },
        onMedia: media =>
          this.openMedia(connection, media).catch(() =>
            this.handleFailure(namedTarget, 'versionMismatch'),
          ),
        onPlayback: sample => this.playback.applySample(sample),
        onFailure: failure => this.handleFailure(namedTarget, failure),
      },
    );
    this.connection = connection;
  }

  /** Rejects when this version of the app cannot read the host's analysis file. */
  private async openMedia(
    connection: HostConnection,
    media: HostMedia | null,
  ): Promise<void> {
    this.playback.setMedia(media && {title: media.title, timeline: null});
    if (media?.analysisSizeBytes) {
      const analysisFile = await openAnalysisFile({
        sizeBytes: media.analysisSizeBytes,
        readBytes: (position, length) =>
          connection.readAnalysis(media.id, position, length),
      });
      this.playback.setTimeline(new HapticTimeline(analysisFile));
    }
  }

  private handleFailure(
    target: PairingTarget,
    failure: ConnectionFailure,
  ): void {
    if (failure === 'noResponse' && this.hasPaired) {
      this.scheduleReconnect(target);
    } else {
      this.closeConnection({state: 'failed', target, failure});
    }
  }

  private scheduleReconnect(target: PairingTarget): void {
    const session = this.session.getState();
    const failedCount =
      session.state === 'lost' ? (session.reconnectNumber ?? 0) : 0;
    if (failedCount === MAX_RECONNECT_COUNT) {
      this.closeConnection({state: 'lost', target, reconnectNumber: null});
      return;
    }
    this.closeConnection({
      state: 'lost',
      target,
      reconnectNumber: failedCount + 1,
    });
    this.reconnectTimer = setTimeout(
      () => this.openConnection(target),
      RECONNECT_DELAY_MS,
    );
  }

  private closeConnection(nextSession: DesktopSession): void {
    clearTimeout(this.reconnectTimer);
    this.reconnectTimer = undefined;
    this.connection?.close();
    this.connection = null;
    this.isSuspended = false;
    this.playback.setMedia(null);
    this.session.setState(nextSession, true);
  }
}
