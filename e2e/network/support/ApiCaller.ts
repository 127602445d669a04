import { statSync } from 'node:fs';
import { join } from 'node:path';
import type { CareServer } from './CareServer';
import type { Host } from './Namespaces';

/** Calls the API from `host`, and notes each token and signed link that passes. */
export class ApiCaller {
    private token?: string;

    constructor(
        private readonly host: Host,
        private readonly server: CareServer,
        private readonly credentials = new Set<string>(),
    ) {}

    async request(url: string, options: object = {}) {
        const signature = new URL(url).searchParams.get('token');
        if (signature) this.credentials.add(signature);
        const script = [join(import.meta.dirname, 'request.mjs'), JSON.stringify({ url, ...options })];
        const printed = await this.host.run(process.execPath, script, { NODE_EXTRA_CA_CERTS: this.server.caFile });
        const { status, base64 } = JSON.parse(printed);
        const body = Buffer.from(base64, 'base64');
        if (status >= 300) throw new Error(`${url} answered ${status}: ${body}`);
        return body;
    }

    async call(method: string, path: string, body?: object) {
        const headers = { 'content-type': 'application/json', authorization: `Bearer ${this.token}` };
        const answer = await this.request(`${this.server.url}/api${path}`, {
            method,
            headers,
            body: JSON.stringify(body),
        });
        return JSON.parse(String(answer));
    }

    /** Creates a home with the operator's command, and becomes its admin. */
    async openHome(name: string, email: string, mailedCode: (email: string) => Promise<string>) {
        const printed = await this.server.run(
            'add-facility',
            '--name',
            name,
            '--time-zone',
            'UTC',
            '--admin-email',
            email,
        );
        const invite_code = printed.trim().split('\n').at(-1)!;
        this.credentials.add(invite_code);
        await this.call('POST', '/auth/request-code', { email });
        const first = await this.call('POST', '/auth/verify', { email, invite_code, code: await mailedCode(email) });
        const second = await this.call('POST', '/auth/refresh', { refresh_token: first.refresh_token });
        for (const token of [...Object.values(first), ...Object.values(second)]) this.credentials.add(String(token));
        this.token = second.access_token;
        await this.call('POST', '/me/consent', {});
        return this;
    }

    /** Answers with the media key. */
    async upload(file: string, upload: { purpose: string; content_type: string; resident_id: string }) {
        const { upload_url, media_key } = await this.call('POST', '/media/uploads', {
            ...upload,
            size: statSync(file).size,
        });
        await this.request(upload_url, { method: 'PUT', file, headers: { 'content-type': upload.content_type } });
        await this.call('POST', `/media/${media_key}/confirm`, {});
        return media_key;
    }
}
