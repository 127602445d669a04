import { join } from 'node:path';

// The server runs as one bundle in dist/server.
const root = join(import.meta.dirname, '..', '..');

export const MIGRATIONS_DIR = join(root, 'backend', 'migrations');
export const RULES_DIR = join(root, 'backend', 'rules');
export const WEB_APP_DIR = join(root, 'dist', 'web');
