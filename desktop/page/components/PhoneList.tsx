import type {ReactElement} from 'react';
import {MAX_PHONE_COUNT, type OperatingSystem} from '@/formats/desktopMessages';

const PHONE_NAMES = {ios: 'iPhone', android: 'Android'};

export function PhoneList({phones}: {phones: OperatingSystem[]}): ReactElement {
  return (
    <>
      <ul aria-label="Phones" className="phone-list">
        {phones.length === 0 && <li>Waiting for a phone</li>}
        {[...new Set(phones)].map(operatingSystem => {
          const phoneCount = phones.filter(
            phone => phone === operatingSystem,
          ).length;
          return (
            <li key={operatingSystem} className="connected">
              {PHONE_NAMES[operatingSystem]}
              {phoneCount > 1 && ` × ${phoneCount}`}
            </li>
          );
        })}
      </ul>
      <p className="caption">
        {phones.length === 0
          ? `Up to ${MAX_PHONE_COUNT} phones can join`
          : `${phones.length} of ${MAX_PHONE_COUNT} phones connected`}
      </p>
    </>
  );
}
