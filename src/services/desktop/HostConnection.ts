import {toByteArray} from 'base64-js';
import {
  HEARTBEAT_INTERVAL_MS,
  hostMessageSchema,
  parseSocketMessage,
  SILENCE_TIMEOUT_MS,
  type HostMedia,
  type HostMessage,
  type PhoneMessage,
  type Playback,
  type RejectionReason,
} from '@/formats/desktopMessages';
import {ClockOffsetEstimator} from './ClockOffsetEstimator';

// The first heartbeats go back to back, so that the clock offset settles within about a second.
const INITIAL_ROUND_TRIP_COUNT = 16;

/** `noResponse` covers a refused, closed or silent socket. */
export type ConnectionFailure = RejectionReason | 'noResponse';

export interface PlaybackSample extends Playback {
  /** On the phone's `performance.now()` clock. */
  capturedAtMs: number;
}

export interface HostConnectionListener {
  onPaired(hostName: string): void;
  onMedia(media: HostMedia | null): void;
  onPlayback(sample: PlaybackSample): void;
  /** The connection is already closed. Not called after `close`. */
  onFailure(failure: ConnectionFailure): void;
}

/** The phone's side of one socket: pairing, heartbeats, clock offset and analysis reads. */
export class HostConnection {
  private readonly socket: WebSocket;
  private readonly listener: HostConnectionListener;
  private readonly offsetEstimator = new ClockOffsetEstimator();
  private readonly pendingReads = new Map<
    number,
    (bytes: Uint8Array) => void
  >();
  private nextRequestId = 1;
  private unreportedPlayback: HostMessage<'playback'> | null = null;
  private isClosed = false;
  private heartbeatTimer?: ReturnType<typeof setInterval>;
  private silenceTimer?: ReturnType<typeof setTimeout>;

  constructor(
    socket: WebSocket,
    pairMessage: PhoneMessage<'pair'>,
    listener: HostConnectionListener,
  ) {
    this.socket = socket;
    this.listener = listener;
    socket.onopen = () => this.sendMessage(pairMessage);
    socket.onmessage = event => this.receiveText(String(event.data));
    socket.onerror = () => this.reportFailure('noResponse');
    socket.onclose = () => this.reportFailure('noResponse');
    this.restartSilenceTimer();
  }

  /** Stays pending if the media changes or the connection ends first; the listener reports both. */
  readAnalysis(
    mediaId: number,
    position: number,
    length: number,
  ): Promise<Uint8Array> {
    const requestId = this.nextRequestId++;
    return new Promise(resolve => {
      this.pendingReads.set(requestId, resolve);
      this.sendMessage({
        type: 'readAnalysis',
        requestId,
        mediaId,
        position,
        length,
      });
    });
  }

  close(): void {
    this.isClosed = true;
    clearInterval(this.heartbeatTimer);
    clearTimeout(this.silenceTimer);
    this.socket.close();
  }

  private receiveText(text: string): void {
    const message = parseSocketMessage(hostMessageSchema, text);
    if (!message) {
      this.reportFailure('versionMismatch');
    } else if (!this.isClosed) {
      this.restartSilenceTimer();
      this.handleMessage(message);
    }
  }

  private handleMessage(message: HostMessage): void {
    switch (message.type) {
      case 'paired':
        this.startHeartbeats();
        return this.listener.onPaired(message.hostName);
      case 'rejected':
        return this.reportFailure(message.reason);
      case 'heartbeat':
        return this.recordRoundTrip(message);
      case 'media':
        this.pendingReads.clear();
        return this.listener.onMedia(message.media);
      case 'playback':
        this.unreportedPlayback = message;
        return this.reportPlayback();
      case 'analysisBytes':
        this.pendingReads.get(message.requestId)?.(toByteArray(message.base64));
        this.pendingReads.delete(message.requestId);
    }
  }

  /** Does nothing until the first round trip has given a clock offset. */
  private reportPlayback(): void {
    const offsetMs = this.offsetEstimator.getOffsetMs();
    if (this.unreportedPlayback && offsetMs !== null) {
      const {isPlaying, positionMs, rate, hostTimeMs} = this.unreportedPlayback;
      const capturedAtMs = hostTimeMs - offsetMs;
      this.unreportedPlayback = null;
      this.listener.onPlayback({isPlaying, positionMs, rate, capturedAtMs});
    }
  }

  private startHeartbeats(): void {
    this.sendHeartbeat();
    this.heartbeatTimer ??= setInterval(
      () => this.sendHeartbeat(),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  private sendHeartbeat(): void {
    this.sendMessage({type: 'heartbeat', phoneTimeMs: performance.now()});
  }

  private recordRoundTrip(reply: HostMessage<'heartbeat'>): void {
    this.offsetEstimator.addRoundTrip({
      sentAtMs: reply.phoneTimeMs,
      hostTimeMs: reply.hostTimeMs,
      receivedAtMs: performance.now(),
    });
    this.reportPlayback();
    if (this.offsetEstimator.getRoundTripCount() < INITIAL_ROUND_TRIP_COUNT) {
      this.sendHeartbeat();
    }
  }

  private restartSilenceTimer(): void {
    clearTimeout(this.silenceTimer);
    this.silenceTimer = setTimeout(
      () => this.reportFailure('noResponse'),
      SILENCE_TIMEOUT_MS,
    );
  }

  private sendMessage(message: PhoneMessage): void {
    if (!this.isClosed) {
      this.socket.send(JSON.stringify(message));
    }
  }

  private reportFailure(failure: ConnectionFailure): void {
    if (!this.isClosed) {
      this.close();
      this.listener.onFailure(failure);
    }
  }
}
