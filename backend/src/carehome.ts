#!/usr/bin/env node
import { program } from 'commander';
import { description, version } from '../../package.json';
import { backup } from './command/BackupCommand';
import { makeBackupKey } from './command/BackupKeyCommand';
import { demoSettings, prepareDemo } from './command/DemoCommand';
import { doctor } from './command/DoctorCommand';
import { explainFailure } from './command/Failure';
import { runOperatorTask } from './command/OperatorChannel';
import type { OperatorTask } from './command/OperatorTasks';
import { restore } from './command/RestoreCommand';
import { loadSettings } from './config/Settings';

// Loading the HTTP, image and PDF libraries would double the time of every other command.
const loadServer = () => import('./command/ServeCommand');

const run = async (task: OperatorTask, input: unknown) =>
    console.log(await runOperatorTask(loadSettings(process.env), task, input));

program
    .name('carehome')
    .description(`${description}.\nSettings come from the environment; see docs/technical/settings.md.`)
    .version(version);

program
    .command('serve')
    .description('serve the API and the web app')
    .action(async () => (await loadServer()).serve(loadSettings(process.env)));

program
    .command('demo')
    .description('serve a fictional home, kept apart from your own data')
    .action(async () => (await loadServer()).serve(demoSettings(process.env), prepareDemo));

program
    .command('add-facility')
    .description('create a home and invite its first admin; the last line is the invite code')
    .requiredOption('--name <name>', 'the home’s name')
    .requiredOption('--time-zone <zone>', 'such as Europe/London')
    .requiredOption('--admin-email <address>', 'the first admin’s address')
    .action(({ name, timeZone, adminEmail }) =>
        run('addFacility', { name, time_zone: timeZone, admin_email: adminEmail }),
    );

program
    .command('invite-admin')
    .description('invite a new admin to a home whose admins are locked out; the last line is the invite code')
    .requiredOption('--email <address>', 'an address that no member has yet')
    .option('--facility <name or id>', 'needed when there are several homes')
    .action((options) => run('inviteAdmin', options));

program
    .command('backup-key')
    .description('make the key that backups are encrypted to; the last line is its secret half, which is not kept')
    .option('--replace', 'make a new key although there is one')
    .action((options) => makeBackupKey(loadSettings(process.env), options));

program
    .command('backup')
    .description(
        'check the database, and write it with the media and keys to a new encrypted file; the server may be running',
    )
    .argument('<file>')
    .option('--accept-loss', 'succeed although rows or files are missing, and do not fail for those again')
    .action((file: string, options) => backup(loadSettings(process.env), file, options));

program
    .command('restore')
    .description('fill a new data folder, and an empty database if DATABASE_URL is set, from a backup')
    .argument('<file>')
    .option('--key <key file>', 'holds the secret half from backup-key')
    .option('--moving', 'for a planned move: leave the home open and everyone signed in')
    .action((file: string, options) => restore(loadSettings(process.env), file, options));

program
    .command('doctor')
    .description(
        'check the certificate, mail, disk, clock, database, relay settings and backups; status 1 if any fails',
    )
    .option('--mail-to <address>', 'who gets the test message, in place of the first admin')
    .action((options) => doctor(loadSettings(process.env), options));

// Whatever this process creates is a health record or a key.
process.umask(0o077);

try {
    await program.parseAsync();
} catch (error) {
    console.error(explainFailure(error) ?? error);
    process.exit(1);
}
