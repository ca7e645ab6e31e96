import type {ReactElement} from 'react';
import {brandMark} from '@/theme/brandMark';

export function Logo({size}: {size: number}): ReactElement {
  const {viewBoxSize, dotRadius, innerArcs, outerArcs} = brandMark;
  return (
    <svg
      aria-hidden
      width={size}
      height={size}
      viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}
      fill="none"
      strokeLinecap="round">
      <path
        d={outerArcs.path}
        strokeWidth={outerArcs.strokeWidth}
        stroke="var(--color-bass)"
      />
      <path
        d={innerArcs.path}
        strokeWidth={innerArcs.strokeWidth}
        stroke="var(--color-voice)"
      />
      <circle cx="50%" cy="50%" r={dotRadius} fill="var(--color-text)" />
    </svg>
  );
}
