import {useEffect} from 'react';
import type {PageMessage} from '../../controlMessages';
import {subscribeToPlayback} from '../media/subscribeToPlayback';

interface PhoneSyncOptions {
  socket: WebSocket | null;
  title: string | null;
  /** Null while the media is being analysed. */
  analysisBytes: Uint8Array<ArrayBuffer> | null;
  video: HTMLVideoElement | null;
}

function sendMessage(socket: WebSocket, message: PageMessage): void {
  socket.send(JSON.stringify(message));
}

/** Keeps the host, and through it every phone, informed of the open media and its playback. */
export function usePhoneSync({
  socket,
  title,
  analysisBytes,
  video,
}: PhoneSyncOptions): void {
  useEffect(() => {
    if (!socket) {
      return;
    }
    sendMessage(
      socket,
      title ? {type: 'openMedia', title} : {type: 'closeMedia'},
    );
    if (analysisBytes) {
      socket.send(analysisBytes);
    }
  }, [socket, title, analysisBytes]);

  useEffect(() => {
    if (socket && video) {
      return subscribeToPlayback(video, playback =>
        sendMessage(socket, {
          type: 'playback',
          playback,
          unixTimeMs: Date.now(),
        }),
      );
    }
  }, [socket, video]);
}
