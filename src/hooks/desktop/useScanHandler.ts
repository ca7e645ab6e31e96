import {useState} from 'react';
import {
  parsePairingPayload,
  type PairingPayload,
} from '@/formats/pairingPayload';
import {showErrorMessage} from '@/services/userMessages';

/** Returns a scanner callback that acts once per QR code, however many frames show it. */
export function useScanHandler(
  onPayload: (payload: PairingPayload) => void,
): (text: string) => void {
  const [handledTexts] = useState(() => new Set<string>());

  return text => {
    if (handledTexts.has(text)) {
      return;
    }
    handledTexts.add(text);
    const payload = parsePairingPayload(text);
    if (payload) {
      onPayload(payload);
    } else {
      showErrorMessage(
        "That isn't a Tunefelt code.",
        'Scan the code on the Tunefelt Desktop page.',
      );
    }
  };
}
