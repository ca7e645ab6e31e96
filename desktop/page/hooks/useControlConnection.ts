import {useEffect, useState} from 'react';
import {parseSocketMessage} from '@/formats/desktopMessages';
import {
  CONTROL_SOCKET_PATH,
  hostStatusSchema,
  REPLACED_CLOSE_CODE,
  type HostStatus,
} from '../../controlMessages';

const RECONNECT_DELAY_MS = 2000;

export type ControlConnection =
  | {state: 'connecting' | 'stopped'}
  | {state: 'replaced'; reconnect(): void}
  | {state: 'connected'; socket: WebSocket; status: HostStatus};

/** Opens the control socket, and reopens it when a stopped host starts again. */
export function useControlConnection(): ControlConnection {
  const [connection, setConnection] = useState<ControlConnection>({
    state: 'connecting',
  });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    const socket = new WebSocket(`ws://${location.host}${CONTROL_SOCKET_PATH}`);
    const reconnect = (): void => setAttemptCount(attemptCount + 1);
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

    socket.onmessage = ({data}) => {
      const status = parseSocketMessage(hostStatusSchema, data);
      if (status) {
        setConnection({state: 'connected', socket, status});
      } else {
        // The host was restarted in another version, which serves another page.
        location.reload();
      }
    };
    socket.onclose = ({code}) => {
      if (code === REPLACED_CLOSE_CODE) {
        setConnection({state: 'replaced', reconnect});
      } else {
        setConnection({state: 'stopped'});
        reconnectTimer = setTimeout(reconnect, RECONNECT_DELAY_MS);
      }
    };
    return () => {
      clearTimeout(reconnectTimer);
      socket.onclose = null;
      socket.close();
    };
  }, [attemptCount]);

  return connection;
}
