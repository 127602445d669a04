import { build } from 'esbuild';
import { rm } from 'node:fs/promises';
import manifest from '../package.json';

await rm('dist/server', { recursive: true, force: true });
await build({
    entryPoints: ['backend/src/carehome.ts', 'backend/src/**/*Worker.ts'],
    entryNames: '[name]',
    outdir: 'dist/server',
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    sourcemap: true,
    external: Object.keys(manifest.dependencies),
    logLevel: 'error',
});
