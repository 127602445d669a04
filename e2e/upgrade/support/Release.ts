import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync } from 'node:fs';
import { homedir } from 'node:os';
import { join } from 'node:path';
import { ROOT } from '../../../backend/test/support/TestServer';

/** The release that wrote format 1 of the database, media folder, backup, JSON export and device storage. */
const COMMIT = '1e463da';

// Outside the checkout, where neither Metro nor Node would mix its packages with today's.
const CACHE = join(homedir(), '.cache/carehome-releases');
export const RELEASE = join(CACHE, COMMIT);

/** Installs and builds it from this repository's history, once for each machine. */
export function buildRelease() {
    if (!existsSync(RELEASE)) {
        mkdirSync(CACHE, { recursive: true });
        const draft = mkdtempSync(`${RELEASE}-`);
        execFileSync('git', ['archive', '--output', join(draft, 'source.tar'), COMMIT], { cwd: ROOT });
        execFileSync('tar', ['-xf', 'source.tar'], { cwd: draft });
        renameSync(draft, RELEASE);
    }
    // Vitest's own NODE_ENV would get a test build of the app.
    const env = { ...process.env, NODE_ENV: undefined };
    execFileSync(process.execPath, ['scripts/ready.mjs', 'server', 'web'], { cwd: RELEASE, env, stdio: 'inherit' });
}

/** The release's own test support, which goes on fitting it whatever becomes of today's. */
export async function loadRelease() {
    const server = [
        'TestServer',
        'TestHome',
        'TestClient',
        'TestJobs',
        'TestUploads',
        'TestPosts',
        'TestCalls',
        'MediaFiles',
    ];
    const files = [
        ...server.map((name) => `backend/test/support/${name}.ts`),
        ...['App', 'diary', 'editor', 'tabs'].map((name) => `e2e/support/${name}.ts`),
    ];
    return Object.assign({}, ...(await Promise.all(files.map((file) => import(join(RELEASE, file))))));
}
