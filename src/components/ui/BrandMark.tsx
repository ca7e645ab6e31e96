import type {ReactElement} from 'react';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {brandMark} from '@/theme/brandMark';
import {useTheme} from '@/theme/ThemeContext';

interface BrandMarkProps {
  size: number;
  /** Draws the logo in greys, for empty and unavailable states. */
  isMonochrome?: boolean;
}

export function BrandMark({size, isMonochrome}: BrandMarkProps): ReactElement {
  const {colors} = useTheme();
  const {viewBoxSize, dotRadius, innerArcs, outerArcs} = brandMark;
  return (
    <Svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      <G fill="none" strokeLinecap="round">
        <Path
          d={outerArcs.path}
          strokeWidth={outerArcs.strokeWidth}
          stroke={isMonochrome ? colors.tonalFill : colors.bass}
        />
        <Path
          d={innerArcs.path}
          strokeWidth={innerArcs.strokeWidth}
          stroke={isMonochrome ? colors.strongFill : colors.voice}
        />
      </G>
      <Circle
        cx={viewBoxSize / 2}
        cy={viewBoxSize / 2}
        r={dotRadius}
        fill={isMonochrome ? colors.secondaryText : colors.text}
      />
    </Svg>
  );
}
