import { execFile, execFileSync, spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { waitFor } from '../../../backend/test/support/waiting';

/** A range that is reserved for documentation. */
const SUBNET = '198.51.100';

const ip = (command: string) => execFileSync('ip', command.split(' '));

/** A program that runs on a host until it is stopped. */
export class Program {
    output = '';
    readonly exited: Promise<number | null>;

    constructor(readonly child: ChildProcess) {
        for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (this.output += chunk));
        this.exited = once(child, 'close').then(([code]) => code);
    }

    async waitFor(pattern: RegExp) {
        await waitFor(() => pattern.test(this.output) || this.child.exitCode !== null, String(pattern), 90_000);
        if (!pattern.test(this.output)) throw new Error(`The program ended before ${pattern}:\n${this.output}`);
        return this;
    }

    async stop(signal: NodeJS.Signals = 'SIGINT') {
        this.child.kill(signal);
        const timer = setTimeout(() => this.child.kill('SIGKILL'), 10_000);
        await this.exited;
        clearTimeout(timer);
    }
}

/** One network namespace. Its programs see the test's own hosts file and name server, never the machine's. */
export class Host {
    readonly programs: Program[] = [];

    constructor(
        readonly namespace: string,
        readonly name: string,
        readonly address: string,
        private readonly folder: string,
    ) {}

    /** An executable that runs `command` here, for tools that take a path. The process id stays the same. */
    executable(...command: string[]) {
        const file = join(this.folder, `run-${randomBytes(4).toString('hex')}`);
        const mounts = ['hosts', 'resolv.conf'].map((name) => `mount --bind "${this.folder}/${name}" /etc/${name}`);
        const inside = `${mounts.join(' && ')} && exec "$@"`;
        const words = command.map((word) => `"${word}"`).join(' ');
        writeFileSync(file, `#!/bin/sh\nexec ip netns exec ${this.namespace} sh -c '${inside}' sh ${words} "$@"\n`);
        chmodSync(file, 0o700);
        return file;
    }

    start(command: string, args: string[], options: SpawnOptions = {}) {
        const program = new Program(spawn(this.executable(command), args, { ...options, env: envWith(options.env) }));
        this.programs.push(program);
        return program;
    }

    /** Answers with the standard output, and fails if the command does. */
    async run(command: string, args: string[], env: NodeJS.ProcessEnv = {}) {
        const options = { env: envWith(env), maxBuffer: 1 << 28 };
        return (await promisify(execFile)(this.executable(command), args, options)).stdout;
    }
}

/** Leaves out the machine's proxies, certificates and settings. */
export const envWith = (env: NodeJS.ProcessEnv = {}) => ({ PATH: process.env.PATH, LANG: 'C.UTF-8', ...env });

/**
 * Hosts on one switch, each known as `<name>.test`. The switch is also their gateway and name server but leads
 * nowhere, so a packet for the outside shows up in a capture and goes no further.
 */
export class Network {
    readonly folder = mkdtempSync(join(tmpdir(), 'carehome-network-'));
    readonly gateway: Host;
    readonly hosts: Host[] = [];
    private readonly id = `care-${randomBytes(4).toString('hex')}`;

    constructor() {
        if (process.getuid?.() !== 0) throw new Error('The network tests make namespaces, which needs root on Linux.');
        chmodSync(this.folder, 0o711);
        this.gateway = this.addNamespace('gateway');
        ip(`-n ${this.gateway.namespace} link add switch type bridge mcast_snooping 0`);
        this.raise(this.gateway, 'switch');
        writeFileSync(join(this.folder, 'resolv.conf'), `nameserver ${this.gateway.address}\n`);
    }

    addHost(name: string) {
        const host = this.addNamespace(name);
        const port = `port${this.hosts.length}`;
        ip(`-n ${this.gateway.namespace} link add ${port} type veth peer name eth0 netns ${host.namespace}`);
        ip(`-n ${this.gateway.namespace} link set ${port} addrgenmode none master switch`);
        ip(`-n ${this.gateway.namespace} link set ${port} up`);
        this.raise(host, 'eth0');
        ip(`-n ${host.namespace} route add default via ${this.gateway.address}`);
        return host;
    }

    async close() {
        await Promise.all(this.hosts.flatMap((host) => host.programs).map((program) => program.stop()));
        for (const host of this.hosts) ip(`netns delete ${host.namespace}`);
        rmSync(this.folder, { recursive: true, force: true, maxRetries: 5 });
    }

    private addNamespace(name: string) {
        const host = new Host(`${this.id}-${name}`, `${name}.test`, `${SUBNET}.${this.hosts.length + 1}`, this.folder);
        ip(`netns add ${host.namespace}`);
        this.hosts.push(host);
        ip(`-n ${host.namespace} link set lo up`);
        const lines = ['127.0.0.1 localhost', ...this.hosts.map((known) => `${known.address} ${known.name}`)];
        writeFileSync(join(this.folder, 'hosts'), `${lines.join('\n')}\n`);
        return host;
    }

    /** Without an IPv6 address, the kernel sends nothing of its own but ARP. */
    private raise(host: Host, link: string) {
        ip(`-n ${host.namespace} link set ${link} addrgenmode none`);
        ip(`-n ${host.namespace} address add ${host.address}/24 dev ${link}`);
        ip(`-n ${host.namespace} link set ${link} up`);
    }
}
