import type {DesktopClient} from '@/services/desktop/DesktopClient';
import type {DesktopSession} from '@/services/desktop/desktopSession';

export interface SessionViewProps<State extends DesktopSession['state']> {
  client: DesktopClient;
  session: DesktopSession<State>;
}
