const WRITE_METHODS = {
  keyValueStorage: ['setItem', 'removeItem'],
  fileSystem: [
    'createDirectory',
    'writeText',
    'copyFile',
    'moveFile',
    'deleteEntry',
  ],
  hapticEngine: ['probeMedia', 'convertAiffToWav', 'analyse'],
};

/**
 * - `exitBefore`, `exitDuring`: the process ends at the step, so no write ever returns.
 * - `failOnce`: the step is partly done and rejects.
 * - `failFromNow`: as `failOnce`, and every later write rejects too.
 */
export const FAULT_KINDS = [
  'exitBefore',
  'exitDuring',
  'failOnce',
  'failFromNow',
];

/** Leaves what an unfinished call leaves. The other write methods are atomic. */
async function applyPartialEffect(fileSystem, methodName, args) {
  if (methodName === 'deleteEntry') {
    const [firstUri] = fileSystem.listFileUris(`${args[0]}/`);
    await fileSystem.deleteEntry(firstUri);
  }
  const outputUri = {
    writeText: args[0],
    copyFile: args[1],
    probeMedia: args[1],
    convertAiffToWav: args[1],
    analyse: args[2]?.outputUri,
  }[methodName];
  if (outputUri) {
    fileSystem.writeBytes(outputUri, []);
  }
}

/** Wraps `platform` so that its write number `stepIndex`, counted from 0, has the fault `kind`. */
export function injectFault(platform, {kind, stepIndex}) {
  let stepCount = 0;

  async function runStep(service, methodName, args) {
    const distanceFromFault = stepCount++ - stepIndex;
    if (
      distanceFromFault < 0 ||
      (distanceFromFault > 0 && kind === 'failOnce')
    ) {
      return service[methodName](...args);
    }
    if (distanceFromFault === 0 && kind !== 'exitBefore') {
      await applyPartialEffect(platform.fileSystem, methodName, args);
    }
    if (kind.startsWith('exit')) {
      return new Promise(() => {});
    }
    throw new Error(`EIO: injected failure of ${methodName}`);
  }

  const faultyPlatform = {...platform, hasFaulted: () => stepCount > stepIndex};
  for (const [serviceName, methodNames] of Object.entries(WRITE_METHODS)) {
    const service = platform[serviceName];
    faultyPlatform[serviceName] = {...service};
    for (const methodName of methodNames) {
      faultyPlatform[serviceName][methodName] = (...args) =>
        runStep(service, methodName, args);
    }
  }
  return faultyPlatform;
}
