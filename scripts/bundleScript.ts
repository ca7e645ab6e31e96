import {build} from 'esbuild';

/** Bundles a TypeScript entry point into one browser script. */
export async function bundleScript(entryPath: string): Promise<string> {
  const {outputFiles} = await build({
    entryPoints: [entryPath],
    bundle: true,
    minify: true,
    write: false,
    target: 'es2022',
    loader: {'.wasm': 'binary'},
  });
  return outputFiles[0].text;
}
