import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '@/theme/ThemeContext';

const PLAY_PATH = 'M19.5 17.5v13l11-6.5z';
const PAUSE_PATH = 'M19 18h2.6v12H19zM26.4 18H29v12h-2.6z';

interface PlayDiscProps {
  size: number;
  glyph?: 'play' | 'pause';
}

/** The artwork of a play button. The caller wraps it in a pressable with a label. */
export function PlayDisc({size, glyph = 'play'}: PlayDiscProps): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={colors.accent} />
      <Path
        d={glyph === 'play' ? PLAY_PATH : PAUSE_PATH}
        fill={colors.onAccent}
        stroke={colors.onAccent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
