import { emptyDatabase } from './TestServer';

// Otherwise each of the first test files would make one of its own.
export default async () => void (await emptyDatabase());
