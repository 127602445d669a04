import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { copyFile, mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

// Expo exports only into its own project folder.
const EXPORTED = 'frontend/dist';
const SERVED = 'dist/web';
const WORKER = join(EXPORTED, 'sw.js');

async function exportedFiles() {
    const found = await readdir(EXPORTED, { recursive: true, withFileTypes: true });
    return found
        .filter((entry) => entry.isFile())
        .map((entry) => join(entry.parentPath, entry.name))
        .sort();
}

/** Any change to the app changes the worker's script, which is how a browser notices a release. */
async function describeRelease(files: string[]) {
    const hash = createHash('sha256');
    for (const file of files) hash.update(file).update(await readFile(file));
    const release = {
        id: hash.digest('hex').slice(0, 16),
        files: files
            .map((file) => `/${relative(EXPORTED, file).replaceAll(sep, '/')}`)
            .filter((path) => !['/sw.js', '/index.html'].includes(path)),
    };
    await writeFile(WORKER, `const RELEASE = ${JSON.stringify(release)};\n${await readFile(WORKER, 'utf8')}`);
}

async function compress(file: string) {
    const content = await readFile(file);
    await writeFile(`${file}.gz`, await promisify(gzip)(content, { level: 9 }));
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    await writeFile(`${file}.br`, await promisify(brotliCompress)(content, { params }));
}

execSync('npx expo export --platform web --output-dir dist', {
    cwd: 'frontend',
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
await rm(join(EXPORTED, 'metadata.json'), { force: true });
await copyFile('frontend/assets/icon.png', join(EXPORTED, 'icon.png'));

const files = await exportedFiles();
await describeRelease(files);
await Promise.all(files.filter((file) => /\.(js|css)$/.test(file) && file !== WORKER).map(compress));

await rm(SERVED, { recursive: true, force: true });
await mkdir('dist', { recursive: true });
await rename(EXPORTED, SERVED);
