// Writes the list behind Settings > Licences. Run it after a dependency changes.
import {buildGraph, loadConfig} from 'metro';
import {readdirSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {dependencies} from '../../package.json';

const OUTPUT_PATH = 'src/components/settings/licences.generated.json';

interface Licence {
  name: string;
  licenceId: string;
  text: string;
}

/** Joins hard-wrapped lines, so that paragraphs fit a phone's width. */
function unwrapParagraphs(text: string): string {
  return text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .join('\n\n');
}

async function listBundledPackages(platform: string): Promise<string[]> {
  const config = await loadConfig();
  const graph = await buildGraph(
    {...config, reporter: {update: () => {}}},
    {entries: [path.resolve('index.js')], platform},
  );
  return [...graph.dependencies.keys()].flatMap(
    modulePath => modulePath.match(/^.*node_modules\/(?:@[^/]+\/)?[^/]+/) ?? [],
  );
}

function readPackageLicence(directory: string): Licence[] {
  const manifest = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  if (manifest.private) {
    return [];
  }
  const fileName = readdirSync(directory).find(name =>
    /^licen[cs]e/i.test(name),
  );
  const text = fileName
    ? readFileSync(path.join(directory, fileName), 'utf8')
    : `${manifest.name} is published under the ${manifest.license} licence.`;
  return [{name: manifest.name, licenceId: manifest.license, text}];
}

function readNonPackageLicences(): Licence[] {
  const pffftHeader = readFileSync(
    'node_modules/@echogarden/pffft-wasm/src/pffft.h',
    'utf8',
  );
  return [
    {
      name: 'Atkinson Hyperlegible Next',
      licenceId: 'OFL-1.1',
      text: readFileSync('assets/fonts/LICENSE_FONT', 'utf8'),
    },
    {
      name: 'PFFFT',
      licenceId: 'FFTPACK',
      text: pffftHeader.slice('/*'.length, pffftHeader.indexOf('*/')),
    },
  ];
}

async function buildLicences(): Promise<void> {
  const packageDirectories = new Set([
    ...Object.keys(dependencies).map(name =>
      path.resolve('node_modules', name),
    ),
    ...(await listBundledPackages('ios')),
    ...(await listBundledPackages('android')),
  ]);
  const packageLicences = [...packageDirectories]
    .sort()
    .flatMap(readPackageLicence);
  const licencesByName = new Map(
    [...readNonPackageLicences(), ...packageLicences].map(licence => [
      licence.name,
      {...licence, text: unwrapParagraphs(licence.text)},
    ]),
  );
  writeFileSync(
    OUTPUT_PATH,
    `${JSON.stringify([...licencesByName.values()], null, 2)}\n`,
  );
}

buildLicences();
