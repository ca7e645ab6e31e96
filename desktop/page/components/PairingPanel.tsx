import type {ReactElement} from 'react';
import type {ControlConnection} from '../hooks/useControlConnection';
import {Button} from './Button';
import {FeatherIcon} from './FeatherIcon';
import {PairingDetails} from './PairingDetails';
import {PhoneList} from './PhoneList';

function renderContent(connection: ControlConnection): ReactElement | null {
  switch (connection.state) {
    case 'connecting':
      return null;
    case 'connected':
      return (
        <>
          <PairingDetails pairing={connection.status.pairing} />
          <PhoneList phones={connection.status.phones} />
        </>
      );
    case 'stopped':
      return (
        <>
          <FeatherIcon name="power" />
          <h2>Tunefelt Desktop has stopped</h2>
          <p className="secondary">
            Phones can’t feel this page. Run “npm run desktop” again, then scan
            the new code.
          </p>
        </>
      );
    case 'replaced':
      return (
        <>
          <FeatherIcon name="copy" />
          <h2>Open in another tab</h2>
          <p className="secondary">Phones follow one tab at a time.</p>
          <Button label="Use this tab" onClick={connection.reconnect} />
        </>
      );
  }
}

export function PairingPanel({
  connection,
}: {
  connection: ControlConnection;
}): ReactElement {
  return (
    <aside aria-label="Pairing" aria-live="polite" className="pairing-panel">
      {renderContent(connection)}
    </aside>
  );
}
