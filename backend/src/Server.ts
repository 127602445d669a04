import type { FastifyInstance } from 'fastify';
import { createHttpsApp } from './config/http/HttpsServer';
import { WEB_APP_DIR } from './config/Installation';
import type { Settings } from './config/Settings';
import { StartError } from './config/StartError';
import { openCertificates } from './config/tls/Certificates';
import { wireApi } from './controller/Api';
import { answerError } from './controller/ErrorHandler';
import { serveOpenApi } from './controller/OpenApiController';
import { createRoute } from './controller/Route';
import { serveWebApp } from './controller/WebAppController';
import type { Core } from './service/Core';
import { Connections } from './service/events/Connections';
import { EventService } from './service/events/EventService';
import { JobRunner } from './service/JobRunner';

export interface Server {
    /** The local CA's certificate, unless the operator gave their own. */
    caFile?: string;
    /** Finishes the requests and jobs in flight. */
    close(): Promise<void>;
}

async function listen(app: FastifyInstance, { host, port }: Settings): Promise<void> {
    await app.ready();
    try {
        await app.listen({ host, port });
    } catch (error) {
        const { code } = error as NodeJS.ErrnoException;
        if (code === 'EADDRINUSE') throw new StartError(`Port ${port} is in use. Stop what holds it, or set PORT.`);
        throw new StartError(`Cannot listen on ${host}:${port} (${code}). Check HOST and PORT.`);
    }
}

export async function startServer(core: Core): Promise<Server> {
    const certificates = await openCertificates(core.settings, core.log);
    const app = await createHttpsApp(core.settings, certificates, core.log);
    const connections = new Connections();
    const events = new EventService(core, connections);
    const jobs = new JobRunner(core);

    app.setErrorHandler(answerError);
    const route = createRoute(app, core);
    await serveOpenApi(app);
    await wireApi({ route, app, core, certificates, connections, events, jobs });
    await serveWebApp(app, WEB_APP_DIR);

    await events.start();
    await listen(app, core.settings);
    await jobs.start();
    await core.mail.start();

    return {
        caFile: certificates.caFile,
        async close() {
            await app.close();
            await jobs.stop();
            certificates.close();
        },
    };
}
