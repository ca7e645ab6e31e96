import {useState} from 'react';
import {parseLocalAddress} from '@/formats/localAddress';
import {PAIRING_CODE_LENGTH, pairingCodeSchema} from '@/formats/pairingPayload';
import {
  getMistypedCode,
  type DesktopSession,
  type PairingTarget,
} from '@/services/desktop/desktopSession';

const ADDRESS_ERROR =
  'Type the address exactly as your computer shows it, like 192.168.1.24.';
const CODE_ERROR = "That code isn't right. Check the code on your computer.";

export interface PairingForm {
  /** The user chose typing over scanning. */
  isPreferred: boolean;
  addressText: string;
  addressError?: string;
  pairingCode: string;
  codeError?: string;
  hasText: boolean;
  isComplete: boolean;
  setIsPreferred(isPreferred: boolean): void;
  setAddressText(text: string): void;
  setCodeText(text: string): void;
  submitForm(): void;
}

/** Call it above the form's view, so that typed text survives a failed connection. */
export function usePairingForm(
  session: DesktopSession,
  onSubmit: (target: PairingTarget) => void,
): PairingForm {
  const [isPreferred, setIsPreferred] = useState(false);
  const [addressText, setAddressText] = useState('');
  const [invalidAddressText, setInvalidAddressText] = useState<string>();
  const [pairingCode, setPairingCode] = useState('');
  const isComplete =
    addressText !== '' && pairingCodeSchema.safeParse(pairingCode).success;

  // A restarted host has the same address and a new code.
  if (session.state === 'connected' && pairingCode !== '') {
    setPairingCode('');
    setIsPreferred(false);
  }

  function submitForm(): void {
    const address = parseLocalAddress(addressText);
    if (!address) {
      setInvalidAddressText(addressText);
    } else if (isComplete) {
      onSubmit({address, pairingCode, hostName: null});
    }
  }

  return {
    isPreferred,
    addressText,
    addressError:
      addressText === invalidAddressText ? ADDRESS_ERROR : undefined,
    pairingCode,
    codeError:
      pairingCode === getMistypedCode(session) ? CODE_ERROR : undefined,
    hasText: addressText !== '' || pairingCode !== '',
    isComplete,
    setIsPreferred,
    setAddressText,
    setCodeText: text =>
      setPairingCode(text.replace(/\D/g, '').slice(0, PAIRING_CODE_LENGTH)),
    submitForm,
  };
}
