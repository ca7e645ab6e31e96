// Builds the page script and the demo page into string constants, because Hermes keeps no function source.
// With --check it writes nothing, and fails when a committed file is stale.
import {readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {transform} from 'esbuild';
import {bundleScript} from '../bundleScript';

const {values: options} = parseArgs({options: {check: {type: 'boolean'}}});

function getSourcePath(relativePath: string): string {
  return path.join(__dirname, '../../webview', relativePath);
}

/** Inlines the style sheet, audio and script that index.html refers to. */
async function buildDemoPage(): Promise<string> {
  const styles = await transform(
    readFileSync(getSourcePath('demo/styles.css')),
    {loader: 'css', minify: true},
  );
  const audio = readFileSync(getSourcePath('demo/audio.m4a'), 'base64');
  const script = await bundleScript(getSourcePath('demo/main.ts'));
  // A replacement function keeps "$" in the inserted text literal.
  return readFileSync(getSourcePath('demo/index.html'), 'utf8')
    .replace(
      '<link rel="stylesheet" href="styles.css" />',
      () => `<style>${styles.code}</style>`,
    )
    .replace('audio.m4a', () => `data:audio/mp4;base64,${audio}`)
    .replace('<script src="main.ts">', () => `<script>${script}`);
}

function emitConstant(outputPath: string, name: string, text: string): void {
  const absolutePath = path.join(__dirname, '../..', outputPath);
  const source =
    '// Generated from webview/ by `npm run build:web-assets`. Do not edit.\n' +
    `export const ${name}: string = ${JSON.stringify(text)};\n`;
  if (!options.check) {
    writeFileSync(absolutePath, source);
    console.log(`${outputPath}: ${Math.round(source.length / 1000)} kB`);
  } else if (readFileSync(absolutePath, 'utf8') !== source) {
    console.error(`${outputPath} is stale: run npm run build:web-assets`);
    process.exitCode = 1;
  }
}

async function buildWebAssets(): Promise<void> {
  emitConstant(
    'src/platform/pageScript.generated.ts',
    'PAGE_SCRIPT',
    await bundleScript(getSourcePath('script/main.ts')),
  );
  emitConstant(
    'src/services/web/demoPage.generated.ts',
    'DEMO_PAGE_HTML',
    await buildDemoPage(),
  );
}

buildWebAssets();
