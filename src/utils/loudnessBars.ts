export interface BarLayout {
  width: number;
  height: number;
  barWidth: number;
  barCount: number;
}

/** Averages `levels`, on any scale, into `barCount` values of which the greatest is 1. */
export function resampleLevels(
  levels: ArrayLike<number>,
  barCount: number,
): number[] {
  const levelsPerBar = levels.length / barCount;
  const means = Array.from({length: barCount}, (_, barIndex) => {
    const startIndex = Math.floor(barIndex * levelsPerBar);
    const endIndex = Math.max(
      startIndex + 1,
      Math.floor((barIndex + 1) * levelsPerBar),
    );
    let sum = 0;
    for (let index = startIndex; index < endIndex; index++) {
      sum += levels[index] ?? 0;
    }
    return sum / (endIndex - startIndex);
  });
  const maximum = Math.max(...means);
  return maximum > 0 ? means.map(mean => mean / maximum) : means;
}

/** An SVG path of centred vertical lines, to be stroked `barWidth` wide with round caps. */
export function buildBarsPath(
  levels: ArrayLike<number>,
  {width, height, barWidth, barCount}: BarLayout,
): string {
  const barSpacing = (width - barWidth) / Math.max(1, barCount - 1);
  return resampleLevels(levels, barCount)
    .map((level, barIndex) => {
      // Some renderers draw no caps on a line of length 0.
      const length = Math.max(0.1, level * (height - barWidth));
      const x = barWidth / 2 + barIndex * barSpacing;
      const y = (height - length) / 2;
      return `M${x.toFixed(1)} ${y.toFixed(1)}v${length.toFixed(1)}`;
    })
    .join('');
}
