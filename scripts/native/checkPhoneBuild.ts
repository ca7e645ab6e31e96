// Inspects the output of check-phone.sh, whose directory is the only argument.
import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

interface AutolinkingConfig {
  dependencies: Record<
    string,
    {platforms: Record<string, object | null>} | undefined
  >;
}

interface IndexedSourceMap {
  sections: {map: {sources: string[]}}[];
}

const PLATFORMS = ['ios', 'android'];
const SHIPPED_SOURCE_PATTERN =
  /^(__prelude__|require-|index\.js|App\.tsx|(app|package)\.json|(assets|node_modules|src|libs\/haptic-engine\/src)\/)/;
const IOS_MODULE_PATH = 'libs/haptic-engine/ios/TFHapticEngineModule.mm';
const ANDROID_MODULE_PATH =
  'libs/haptic-engine/android/src/main/java/app/tunefelt/hapticengine/HapticEngineModule.kt';
const KOTLIN_TYPES: Record<string, string> = {
  boolean: 'Boolean',
  double: 'Double',
};

const outputDirectory = process.argv[2];

function readOutputFile(fileName: string): string {
  const filePath = readdirSync(outputDirectory, {
    recursive: true,
    encoding: 'utf8',
  }).find(candidate => path.basename(candidate) === fileName);
  if (!filePath) {
    throw new Error(`${fileName} is missing from ${outputDirectory}`);
  }
  return readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

/** Ignores white space, so that the file's line breaks do not matter. */
function findMissingTexts(filePath: string, expectedTexts: string[]): string[] {
  if (expectedTexts.length === 0) {
    throw new Error(`expectedTexts for ${filePath} is empty`);
  }
  const content = readFileSync(filePath, 'utf8').replace(/\s/g, '');
  return expectedTexts
    .filter(text => !content.includes(text.replace(/\s/g, '')))
    .map(text => `${filePath} lacks ${text}`);
}

function checkBundleSources(platform: string): string[] {
  const {sections}: IndexedSourceMap = JSON.parse(
    readOutputFile(`${platform}.js.map`),
  );
  return sections
    .flatMap(section => section.map.sources)
    .map(source => path.relative('.', source))
    .filter(source => !SHIPPED_SOURCE_PATTERN.test(source))
    .map(source => `The ${platform} bundle contains ${source}`);
}

function checkAutolinking(platform: string): string[] {
  const {dependencies}: AutolinkingConfig = JSON.parse(
    readOutputFile('config.json'),
  );
  return dependencies['haptic-engine']?.platforms[platform]
    ? []
    : [`haptic-engine is not autolinked on ${platform}`];
}

function checkIosMethods(): string[] {
  const [protocol] = /@protocol[^]*?@end/.exec(
    readOutputFile('HapticEngineSpec.h'),
  ) ?? [''];
  const definitions = [...protocol.matchAll(/^(- [^;]+);/gm)].map(
    ([, declaration]) => `${declaration} {`,
  );
  return findMissingTexts(IOS_MODULE_PATH, definitions);
}

function checkAndroidMethods(): string[] {
  const javaMethods = readOutputFile('NativeHapticEngineSpec.java')
    .replace(/\b(boolean|double)\b/g, type => KOTLIN_TYPES[type])
    .matchAll(/public abstract (\w+) (\w+)\((.*)\);/g);
  const definitions = [...javaMethods].map(
    ([, returnType, name, parameters]) => {
      const kotlinParameters = parameters.replace(/(\w+) (\w+)/g, '$2: $1');
      const returnSuffix = returnType === 'void' ? '' : `: ${returnType}`;
      return `override fun ${name}(${kotlinParameters})${returnSuffix}`;
    },
  );
  return findMissingTexts(ANDROID_MODULE_PATH, definitions);
}

function checkAppShells(): string[] {
  const {version} = JSON.parse(readFileSync('package.json', 'utf8'));
  const fontEntries = readdirSync('assets/fonts')
    .filter(fileName => fileName.endsWith('.ttf'))
    .map(fileName => `<string>fonts/${fileName}</string>`);
  return [
    ...findMissingTexts('ios/Tunefelt/Info.plist', fontEntries),
    ...findMissingTexts('ios/Tunefelt.xcodeproj/project.pbxproj', [
      `MARKETING_VERSION = ${version};`,
    ]),
    ...findMissingTexts('android/app/build.gradle', [
      `versionName "${version}"`,
    ]),
  ];
}

const errors = [
  ...PLATFORMS.flatMap(checkBundleSources),
  ...PLATFORMS.flatMap(checkAutolinking),
  ...checkIosMethods(),
  ...checkAndroidMethods(),
  ...checkAppShells(),
];
if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(
    'Bundles, autolinking, module methods and app shells are correct.',
  );
}
