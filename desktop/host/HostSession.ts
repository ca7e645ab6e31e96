import {
  MAX_PHONE_COUNT,
  type HostMedia,
  type HostMessage,
  type OperatingSystem,
  type PhoneMessage,
  type Playback,
} from '@/formats/desktopMessages';
import {createEmitter} from '@/utils/createEmitter';

export interface PairedPhone {
  operatingSystem: OperatingSystem;
  sendMessage(message: HostMessage): void;
}

/** Relays the page's media and playback to the paired phones. It knows nothing of sockets. */
export class HostSession {
  readonly phoneChanges = createEmitter();
  private readonly phones = new Set<PairedPhone>();
  private media: HostMedia | null = null;
  private analysisFile: Buffer | null = null;
  private lastPlayback: HostMessage<'playback'> | null = null;
  private nextMediaId = 1;

  listPhones(): OperatingSystem[] {
    return [...this.phones].map(phone => phone.operatingSystem);
  }

  isFull(): boolean {
    return this.phones.size >= MAX_PHONE_COUNT;
  }

  addPhone(phone: PairedPhone): void {
    this.phones.add(phone);
    phone.sendMessage({type: 'media', media: this.media});
    if (this.lastPlayback) {
      phone.sendMessage(this.lastPlayback);
    }
    this.phoneChanges.emit();
  }

  removePhone(phone: PairedPhone): void {
    this.phones.delete(phone);
    this.phoneChanges.emit();
  }

  answerPhone(phone: PairedPhone, message: PhoneMessage): void {
    if (message.type === 'heartbeat') {
      phone.sendMessage({...message, hostTimeMs: performance.now()});
    } else if (message.type === 'readAnalysis') {
      this.sendAnalysisRange(phone, message);
    }
  }

  openMedia(title: string): void {
    this.analysisFile = null;
    this.publishMedia({id: this.nextMediaId++, title, analysisSizeBytes: null});
  }

  setAnalysisFile(analysisFile: Buffer): void {
    if (this.media) {
      this.analysisFile = analysisFile;
      this.publishMedia({
        ...this.media,
        analysisSizeBytes: analysisFile.length,
      });
    }
  }

  closeMedia(): void {
    this.analysisFile = null;
    this.publishMedia(null);
  }

  /** `ageMs` is the time since the page read the position. */
  publishPlayback(playback: Playback, ageMs: number): void {
    this.lastPlayback = {
      ...playback,
      type: 'playback',
      hostTimeMs: performance.now() - ageMs,
    };
    this.broadcastMessage(this.lastPlayback);
  }

  private publishMedia(media: HostMedia | null): void {
    this.media = media;
    this.lastPlayback = null;
    this.broadcastMessage({type: 'media', media});
  }

  private sendAnalysisRange(
    phone: PairedPhone,
    {requestId, mediaId, position, length}: PhoneMessage<'readAnalysis'>,
  ): void {
    // A request for other media was sent before the `media` message that cancels it arrived.
    if (this.analysisFile && mediaId === this.media?.id) {
      phone.sendMessage({
        type: 'analysisBytes',
        requestId,
        base64: this.analysisFile.toString(
          'base64',
          position,
          position + length,
        ),
      });
    }
  }

  private broadcastMessage(message: HostMessage): void {
    this.phones.forEach(phone => phone.sendMessage(message));
  }
}
