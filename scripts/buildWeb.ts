import { execSync } from 'node:child_process';
import { mkdir, rename, rm } from 'node:fs/promises';

// Expo exports only into its own project folder.
execSync('npx expo export --platform web --output-dir dist', {
    cwd: 'frontend',
    stdio: 'inherit',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
await rm('dist/web', { recursive: true, force: true });
await mkdir('dist', { recursive: true });
await rename('frontend/dist', 'dist/web');
