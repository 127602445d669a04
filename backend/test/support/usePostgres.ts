import { inject } from 'vitest';

// From here on, each server that a test starts gets a PostgreSQL database instead of the embedded one.
process.env.TEST_POSTGRES_URL = inject('postgresUrl');
