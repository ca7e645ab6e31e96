// Builds the page script and the demo page into string constants, because Hermes keeps no function source.
import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {bundleScript, PROJECT_DIRECTORY} from './bundleScript';

const assets = [
  {
    outputPath: 'src/platform/pageScript.generated.ts',
    constantName: 'PAGE_SCRIPT',
    text: bundleScript('webview/script/main.ts'),
  },
];

const {values: options} = parseArgs({options: {check: {type: 'boolean'}}});

for (const {outputPath, constantName, text} of assets) {
  const absolutePath = path.join(PROJECT_DIRECTORY, outputPath);
  const source =
    '// Generated from webview/ by `npm run build:web-assets`. Do not edit.\n' +
    `export const ${constantName}: string = ${JSON.stringify(text)};\n`;
  if (!options.check) {
    writeFileSync(absolutePath, source);
    console.log(`${outputPath}: ${Math.round(source.length / 1000)} kB`);
  } else if (
    !existsSync(absolutePath) ||
    readFileSync(absolutePath, 'utf8') !== source
  ) {
    console.error(`${outputPath} is stale: run npm run build:web-assets`);
    process.exitCode = 1;
  }
}
