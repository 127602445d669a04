import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { ROOT } from '../../backend/test/support/TestServer';

// A home that has run a migration never runs it again. Add a line for a new one, and leave the other lines alone.
test('every migration is as migrations.sha256 lists it', () => {
    const folder = join(ROOT, 'backend/migrations');
    const checksumOf = (name) =>
        createHash('sha256')
            .update(readFileSync(join(folder, name)))
            .digest('hex');
    const found = readdirSync(folder)
        .sort()
        .map((name) => `${checksumOf(name)}  ${name}\n`);
    expect(found.join('')).toBe(readFileSync(join(import.meta.dirname, 'migrations.sha256'), 'utf8'));
});
