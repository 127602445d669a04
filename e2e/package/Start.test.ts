import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { useScratch } from '../../backend/test/support/TestBackups';
import { ROOT } from '../../backend/test/support/TestServer';
import { freePort, waitFor } from '../../backend/test/support/waiting';

const scratch = useScratch();

// A terminal signals the whole process group; a service manager may signal npm alone.
test.each([
    ['Ctrl-C', (pid) => process.kill(-pid, 'SIGINT')],
    ['SIGTERM', (pid) => process.kill(pid, 'SIGTERM')],
])('npm start builds nothing twice, and stops the server cleanly on %s', async (_, signal) => {
    const env = { ...process.env, PORT: String(await freePort()), DATA_DIR: scratch('data') };
    const npm = spawn('npm', ['start'], { cwd: ROOT, env, detached: true });
    const closed = once(npm, 'close');
    onTestFinished(() => void (npm.stdout.closed || process.kill(-npm.pid, 'SIGKILL')));
    let output = '';
    for (const stream of [npm.stdout, npm.stderr]) stream.on('data', (text) => (output += text));
    await waitFor(() => output.includes('is ready at'), 'the server to start', 150_000);
    expect(existsSync(join(env.DATA_DIR, 'operator.sock'))).toBe(true);

    signal(npm.pid);
    expect(await closed).toEqual([0, null]);
    expect(output).not.toMatch(/Installing|Building|npm error/);
    expect(existsSync(join(env.DATA_DIR, 'operator.sock'))).toBe(false);
});
