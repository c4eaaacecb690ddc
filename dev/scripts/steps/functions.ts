import { build } from 'esbuild';

/** Bundles an entry with the workspace code it uses. Packages stay outside, for the host to install. */
export async function bundleFunctions(entry: string, folder: string): Promise<void> {
  await build({
    entryPoints: [entry],
    outfile: `${folder}/lib/index.js`,
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    packages: 'external',
    alias: { '@fairywren/common': './common/src' },
  });
}
