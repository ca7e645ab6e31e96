import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '@/theme/ThemeContext';

const GLYPHS = {
  melody: {
    color: 'voice',
    isFilled: false,
    path: 'M4 30c9 0 6-12 14-13s8 3 12 0 3-9 10-10',
  },
  taps: {color: 'text', isFilled: false, path: 'M8 7v22M22 13v10M36 7v22'},
  bass: {
    color: 'bass',
    isFilled: true,
    path: 'M4 30c3-8 3-21 7-21s5 16 9 16 5-13 9-13 6 11 11 18z',
  },
} as const;

/** A small version of the shape that the timeline graph draws for a layer. */
export function SensationGlyph({
  name,
}: {
  name: keyof typeof GLYPHS;
}): ReactElement {
  const {colors} = useTheme();
  const {color, isFilled, path} = GLYPHS[name];
  return (
    <Svg aria-hidden width={44} height={36} viewBox="0 0 44 36">
      <Path
        d={path}
        fill={isFilled ? colors[color] : 'none'}
        stroke={colors[color]}
        strokeWidth={isFilled ? 2 : 4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
