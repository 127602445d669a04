import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished } from 'vitest';
import { ROOT } from './TestServer';

/** A copy of the server with other SQL. Each file below backend/ gets a text, or a `[from, to]` to replace in it. */
export function nextRelease(changes) {
    const folder = mkdtempSync(join(tmpdir(), 'carehome-next-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    for (const part of ['package.json', 'dist/server', 'backend/migrations', 'backend/rules'])
        cpSync(join(ROOT, part), join(folder, part), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'));
    for (const [name, change] of Object.entries(changes)) {
        const file = join(folder, 'backend', name);
        if (Array.isArray(change)) expect(readFileSync(file, 'utf8')).toMatch(change[0]);
        writeFileSync(file, Array.isArray(change) ? readFileSync(file, 'utf8').replaceAll(...change) : change);
    }
    return join(folder, 'dist/server/carehome.js');
}
