import {darkPalette} from '@/theme/palettes';
import {fontFamilies} from '@/theme/typography';

// React's production build, so that the preview responds as a release does.
export const BUNDLE_PATH = '/dev/index.bundle?platform=web&dev=false';

const FONT_NAMES = [...Object.values(fontFamilies), 'Feather'];

export const PREVIEW_HTML = `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover">
    <title>Tunefelt</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="/preview.css">
    ${FONT_NAMES.map(name => `<link rel="preload" as="font" crossorigin href="/fonts/${name}.ttf">`).join('')}
    <style>
      ${FONT_NAMES.map(name => `@font-face {font-family: '${name}'; src: url('/fonts/${name}.ttf')}`).join('')}
      :root {${Object.entries(darkPalette)
        .map(([name, color]) => `--${name}: ${color};`)
        .join('')}}
    </style>
  </head>
  <body>
    <div id="app"></div>
    <aside id="panel" aria-label="Simulated phone"></aside>
    <script src="${BUNDLE_PATH}"></script>
  </body>
</html>`;
