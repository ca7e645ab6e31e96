import {encodeQR} from 'qr';
import {useMemo, type ReactElement} from 'react';
import {formatLocalAddress, LOOPBACK_IP_ADDRESS} from '@/formats/localAddress';
import {
  formatPairingPayload,
  type PairingPayload,
} from '@/formats/pairingPayload';

export function PairingDetails({
  pairing,
}: {
  pairing: PairingPayload;
}): ReactElement {
  const {address, pairingCode} = pairing;
  const payloadText = formatPairingPayload(pairing);
  const qrCodeUrl = useMemo(
    () => encodeQR(payloadText, 'data-url', {border: 3, scale: 12}),
    [payloadText],
  );

  return (
    <>
      <h2>Pair your phone</h2>
      <p className="caption">
        {address.ipAddress === LOOPBACK_IP_ADDRESS
          ? 'Phones can’t reach this address. Join their Wi-Fi, then start Tunefelt Desktop again.'
          : 'In Tunefelt, open Web and tap the computer icon.'}
      </p>
      <img
        alt="Pairing QR code"
        className="qr-code"
        draggable={false}
        src={qrCodeUrl}
      />
      <dl>
        <dt className="caption">Address</dt>
        <dd>{formatLocalAddress(address)}</dd>
        <dt className="caption">Pairing code</dt>
        <dd className="pairing-code">{`${pairingCode.slice(0, 3)} ${pairingCode.slice(3)}`}</dd>
      </dl>
    </>
  );
}
