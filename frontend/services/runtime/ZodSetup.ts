import * as z from 'zod';

// Must run before the first schema is built: zod would try `eval`, which the page's security policy forbids.
z.config({ jitless: true });
