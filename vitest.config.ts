import { defineConfig } from 'vitest/config';

const project = (name: string, include: string[], options = {}) => ({
    test: {
        name,
        include,
        testTimeout: 60_000,
        hookTimeout: 120_000,
        expect: { poll: { timeout: 15_000 } },
        ...options,
    },
});

const withPostgres = {
    globalSetup: 'backend/test/support/postgresSetup.ts',
    setupFiles: 'backend/test/support/usePostgres.ts',
    provide: { long: true },
};

// A real browser on a busy CI machine gets a second try, which the report marks as a retry.
const inBrowser = { testTimeout: 180_000, retry: process.env.CI ? 1 : 0 };

export default defineConfig({
    test: {
        projects: [
            project(
                'node',
                ['{backend,contract}/test/**/*.test.ts', 'e2e/outbox/**/*.test.ts', 'e2e/upgrade/Checksums.test.ts'],
                {
                    exclude: ['**/*.postgres.test.ts'],
                    globalSetup: 'backend/test/support/embeddedSetup.ts',
                    maxWorkers: '100%',
                },
            ),
            // The files that do more when `inject('long')` is set than they do under `npm test`.
            project(
                'long',
                [
                    '{backend,e2e/outbox}/**/{OutboxSimulation,Durability,DiaryRules,Backup,Restore,ServeCommand,WrongClock,MailQueue}.test.ts',
                ],
                {
                    provide: { long: true },
                },
            ),
            project(
                'postgres',
                [
                    'backend/test/{controller,repository}/**/*.test.ts',
                    'backend/test/command/{BackupProof,Doctor,Restore}.test.ts',
                    'backend/test/**/*.postgres.test.ts',
                ],
                withPostgres,
            ),
            project('browser', ['e2e/browser/**/*.test.ts'], inBrowser),
            project('two-servers', ['e2e/{browser,servers}/**/*.test.ts'], {
                ...withPostgres,
                ...inBrowser,
                env: { TEST_TWO_SERVERS: '1' },
            }),
            project('upgrade', ['e2e/upgrade/**/*.test.ts'], {
                globalSetup: ['backend/test/support/postgresSetup.ts', 'e2e/upgrade/support/releaseSetup.ts'],
                testTimeout: 300_000,
            }),
            project('drill', ['e2e/drill/**/*.test.ts'], {
                globalSetup: withPostgres.globalSetup,
                testTimeout: 300_000,
            }),
            project('package', ['e2e/package/**/*.test.ts'], { hookTimeout: 600_000, testTimeout: 180_000 }),
            project('network', ['e2e/network/**/*.test.ts'], { ...inBrowser, testTimeout: 300_000 }),
        ],
    },
});
