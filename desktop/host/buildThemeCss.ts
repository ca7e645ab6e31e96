import {brandGradient, darkPalette, lightPalette} from '@/theme/palettes';
import {radii, sizes, spacing} from '@/theme/tokens';
import {fontFamilies, textVariants} from '@/theme/typography';

function declareVariables(
  prefix: string,
  values: Record<string, string | number>,
): string {
  return Object.entries(values)
    .map(([name, value]) => {
      const unit = typeof value === 'number' ? 'px' : '';
      return `--${prefix}-${name}: ${value}${unit};`;
    })
    .join('\n');
}

/** The app's design tokens and fonts as CSS. */
export function buildThemeCss(): string {
  const fontFaces = [...Object.values(fontFamilies), 'Feather'].map(
    name => `@font-face {font-family: ${name}; src: url(/fonts/${name}.ttf)}`,
  );
  const textStyles = Object.entries(textVariants).map(
    ([name, {fontSize, lineHeight, fontFamily}]) => [
      name,
      `${fontSize / 16}rem/${lineHeight / 16}rem ${fontFamily}, sans-serif`,
    ],
  );
  return `
    ${fontFaces.join('\n')}
    :root {
      ${declareVariables('space', spacing)}
      ${declareVariables('radius', radii)}
      ${declareVariables('size', sizes)}
      ${declareVariables('font', fontFamilies)}
      ${declareVariables('text', Object.fromEntries(textStyles))}
      --brand-gradient: linear-gradient(145deg, ${brandGradient.join()});
    }
    :root, .dark-theme {color-scheme: dark; ${declareVariables('color', darkPalette)}}
    @media (prefers-color-scheme: light) {
      :root {color-scheme: light; ${declareVariables('color', lightPalette)}}
    }`;
}
