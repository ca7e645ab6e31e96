import {useState, type ReactElement} from 'react';
import {useStore} from 'zustand';
import {useCameraAccess} from '@/hooks/desktop/useCameraAccess';
import {useDesktopClient} from '@/hooks/desktop/useDesktopClient';
import {usePairingForm} from '@/hooks/desktop/usePairingForm';
import {useKeepAwake} from '@/hooks/useKeepAwake';
import {useSetting} from '@/hooks/useSetting';
import {usePlatform} from '@/platform/PlatformContext';
import {
  getMistypedCode,
  isSessionActive,
} from '@/services/desktop/desktopSession';
import {ClosedView} from './ClosedView';
import {ConnectedView} from './ConnectedView';
import {ConnectingView} from './ConnectingView';
import {FailedView} from './FailedView';
import {LostView} from './LostView';
import {NoWifiView} from './NoWifiView';
import {PairingView} from './PairingView';

/** Shows the view for the session's state, and holds what must outlive each view. */
export function SessionFlow(): ReactElement {
  const client = useDesktopClient();
  const session = useStore(client.session);
  const camera = useCameraAccess();
  const form = usePairingForm(session, target => client.connect(target));
  const {isOnLocalNetwork} = useStore(usePlatform().networkState);
  const [isWifiNoticeDismissed, setIsWifiNoticeDismissed] = useState(false);
  const [defaultMix] = useSetting('defaultMix');
  const [mix, setMix] = useState(defaultMix);
  const [keepAwake] = useSetting('keepAwake');
  // Nobody touches the phone during a pause or a reconnect, and a locked phone leaves the session.
  useKeepAwake(keepAwake && isSessionActive(session));

  const pairingView =
    isOnLocalNetwork || isWifiNoticeDismissed ? (
      <PairingView
        camera={camera}
        form={form}
        onPayload={payload => client.connect(payload)}
      />
    ) : (
      <NoWifiView onDismiss={() => setIsWifiNoticeDismissed(true)} />
    );

  switch (session.state) {
    case 'idle':
      return pairingView;
    case 'connecting':
      return <ConnectingView client={client} session={session} />;
    case 'connected':
      return (
        <ConnectedView
          client={client}
          session={session}
          mix={mix}
          onMixCommit={setMix}
        />
      );
    case 'lost':
      return <LostView client={client} session={session} />;
    case 'closed':
      return <ClosedView client={client} session={session} />;
    case 'failed':
      return getMistypedCode(session) ? (
        pairingView
      ) : (
        <FailedView client={client} session={session} />
      );
  }
}
