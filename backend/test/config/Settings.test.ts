import { randomBytes } from 'node:crypto';
import { mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { prepareDataFolder, readOrCreatePrivateFile } from '../../src/config/DataFolder';
import { loadSecret } from '../../src/config/Secret';
import { isStrongSecret } from '../../src/config/SecretStrength';
import { loadSettings } from '../../src/config/Settings';
import { StartError } from '../../src/config/StartError';
import { scratchFile, scratchFolder } from '../support/TestCertificates';

const strong = randomBytes(32).toString('hex');
const modeOf = (path) => statSync(path).mode & 0o777;

describe('settings', () => {
    test('default to this computer only, and treat an empty variable as unset', () => {
        expect(loadSettings({ PORT: '', SMTP_URL: ' ', TLS_CERT_FILE: '' })).toEqual({
            host: '127.0.0.1',
            port: 8443,
            publicUrl: 'https://localhost:8443',
            isLocalhost: true,
            dataDir: resolve('data'),
            mediaDir: resolve('data/media'),
            mailFrom: 'Care Home <no-reply@localhost>',
            mailPerMinute: 10,
            trustedProxies: [],
        });
    });

    test('are read as people type them', () => {
        const settings = loadSettings({
            PUBLIC_URL: ' HTTPS://Pflege-Süd.Test:443/ ',
            TRUSTED_PROXIES: '10.0.0.1, 10.1.0.0/16 ::1',
            TURN_URLS: 'turn:relay.test:3478, turns:relay.test:5349?transport=tcp',
            TURN_SECRET: strong,
        });
        expect(settings).toMatchObject({
            publicUrl: 'https://xn--pflege-sd-x9a.test',
            isLocalhost: false,
            trustedProxies: ['10.0.0.1', '10.1.0.0/16', '::1'],
            turn: { urls: ['turn:relay.test:3478', 'turns:relay.test:5349?transport=tcp'], secret: strong },
        });
    });

    test.each([
        [{ PUBLIC_URL: 'http://care.test' }, /^PUBLIC_URL .*https:/],
        [{ PUBLIC_URL: 'http://localhost:8443' }, /^PUBLIC_URL .*https:/],
        [{ PUBLIC_URL: 'care.test' }, /^PUBLIC_URL .*https:/],
        [{ PUBLIC_URL: 'https://care.test/home' }, /^PUBLIC_URL must have no path/],
        [{ PORT: 'eighty' }, /^PORT must be a whole number/],
        [{ PORT: '70000' }, /^PORT must be a whole number/],
        [{ HOST: 'https://care.test' }, /^HOST /],
        [{ DATABASE_URL: 'mysql://me:hunter2@db.test/care' }, /^DATABASE_URL /],
        [{ MAIL_PER_MINUTE: '1' }, /^MAIL_PER_MINUTE must be a whole number from 2/],
        [{ SMTP_URL: 'me:hunter2@mail.test' }, /^SMTP_URL must look like/],
        [{ SMTP_URL: 'smtp://me:hunter2%@mail.test' }, /percent-encoded/],
        [{ SMTP_URL: 'smtp://me:hunter2%e9@mail.test' }, /percent-encoded/],
        [{ SMTP_URL: 'smtp://me:hunter2@mail.test?ignoreTLS=true' }, /^SMTP_URL takes no parameters/],
        [{ MAIL_FROM: 'a@care.test\nBcc: b@care.test' }, /^MAIL_FROM /],
        [{ TLS_CERT_FILE: 'cert.pem' }, /both TLS_CERT_FILE and TLS_KEY_FILE/],
        [{ TRUSTED_PROXIES: 'true' }, /^TRUSTED_PROXIES must list addresses/],
        [{ TRUSTED_PROXIES: '0.0.0.0/0' }, /must not cover every address/],
        [{ TURN_URLS: 'turn:relay.test' }, /both TURN_URLS and TURN_SECRET/],
        [{ TURN_URLS: 'turn:relay.test', TURN_SECRET: 'hunter2' }, /^TURN_SECRET is too weak/],
        [{ SERVER_SECRET: 'hunter2'.repeat(9) }, /^SERVER_SECRET is too weak/],
        [{ SERVER_SECRET: '0123456789abcdef'.repeat(4) }, /^SERVER_SECRET is too weak/],
        [{ SERVER_SECRET: 'please-change-me-before-going-live-1234' }, /^SERVER_SECRET is too weak/],
    ])('%j stops the start with one line that quotes no password', (env, message) => {
        expect(() => loadSettings(env)).toThrow(StartError);
        expect(() => loadSettings(env)).toThrow(message);
        expect(() => loadSettings(env)).not.toThrow(/\n|hunter2/);
    });

    test('no value gives an error other than a start error', () => {
        const name = fc.constantFrom('HOST', 'PORT', 'PUBLIC_URL', 'SMTP_URL', 'TRUSTED_PROXIES', 'MAIL_FROM');
        const start = fc.constantFrom('', 'https://', 'smtp://');
        const property = fc.property(name, start, fc.string(), (key, prefix, value) => {
            try {
                return loadSettings({ [key]: prefix + value }).publicUrl.startsWith('https://');
            } catch (error) {
                return error instanceof StartError;
            }
        });
        fc.assert(property, { seed: 5, numRuns: 1000 });
    });
});

describe('the data folder', () => {
    test('is closed to other users, also when it was there before', async () => {
        const dataDir = join(scratchFolder(), 'data');
        mkdirSync(dataDir, { mode: 0o755 });
        await prepareDataFolder(loadSettings({ DATA_DIR: dataDir }));
        expect([modeOf(dataDir), modeOf(join(dataDir, 'media'))]).toEqual([0o700, 0o700]);
    });

    test('keeps the file of whichever server finished it first', async () => {
        const file = join(scratchFolder(), 'key');
        const overtaken = async () => `${await readOrCreatePrivateFile(file, () => 'first')}, then another`;
        expect(await readOrCreatePrivateFile(file, overtaken)).toBe('first');
    });

    test('names its setting when it cannot be made', async () => {
        await expect(prepareDataFolder(loadSettings({ DATA_DIR: scratchFile('') }))).rejects.toThrow(/^DATA_DIR must/);
    });
});

describe('the secret', () => {
    test('is made once, however many servers start together', async () => {
        const settings = loadSettings({ DATA_DIR: scratchFolder() });
        const secrets = await Promise.all(Array.from({ length: 8 }, () => loadSecret(settings)));
        expect(new Set([...secrets, await loadSecret(settings)].map(String)).size).toBe(1);
        expect(readdirSync(join(settings.dataDir, 'keys'))).toEqual(['secret']);
        expect(modeOf(join(settings.dataDir, 'keys/secret'))).toBe(0o600);
    });

    test('comes from the setting when there is one', async () => {
        const settings = loadSettings({ DATA_DIR: scratchFolder(), SERVER_SECRET: strong });
        expect(String(await loadSecret(settings))).toBe(strong);
    });

    test('is refused when its file was emptied', async () => {
        const settings = loadSettings({ DATA_DIR: scratchFolder() });
        await loadSecret(settings);
        writeFileSync(join(settings.dataDir, 'keys/secret'), '');
        await expect(loadSecret(settings)).rejects.toThrow(/too weak/);
    });

    test('counts as strong with 32 hexadecimal digits', () => {
        expect(isStrongSecret('3f9a11c07be2d4486a05e7f3b92c6d10')).toBe(true);
    });
});
