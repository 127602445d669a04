// Preloaded into a test's server, so that the test can run SQL on the embedded database that the server holds.
import { PGlite } from '@electric-sql/pglite';
import { isMainThread } from 'node:worker_threads';

if (isMainThread) {
    let database;
    const create = PGlite.create.bind(PGlite);
    PGlite.create = async (options) => (database = await create(options));

    process.on('message', async ({ id, statements }) => {
        try {
            const rows = await database.transaction(async (transaction) => {
                let last;
                for (const [text, values] of statements) last = await transaction.query(text, values);
                return last.rows;
            });
            process.send({ id, rows });
        } catch ({ message, code }) {
            process.send({ id, error: { message, code } });
        }
    });
    process.on('disconnect', () => process.exit(1));
    process.channel.unref();
}
