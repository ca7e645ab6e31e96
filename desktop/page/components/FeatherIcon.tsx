import glyphMap from '@react-native-vector-icons/feather/glyphmaps/Feather.json';
import type {ReactElement} from 'react';

export type FeatherIconName = keyof typeof glyphMap;

export function FeatherIcon({name}: {name: FeatherIconName}): ReactElement {
  return (
    <span aria-hidden className="icon">
      {String.fromCodePoint(glyphMap[name])}
    </span>
  );
}
