import { mailsTo } from './TestHome';
import { runJob } from './TestJobs';
import { waitFor } from './waiting';

export const notificationsOn = (socket) => socket.ofType('notification').map((message) => message.notification);

export const notifiedOf = (socket, item) =>
    waitFor(() => notificationsOn(socket).find(({ payload }) => payload.id === item.id), 'a notification');

export const mailsAbout = (server, member, item) =>
    mailsTo(server, member.email).filter((mail) => mail.includes(item.id));

export async function remind(server, call) {
    await runJob(server, 'remind-of-calls');
    await waitFor(
        async () => (await server.sql('select from call_reminders where call_id = $1', [call.id])).length,
        'the reminder',
    );
}

/** Brings the queued mails forward, and returns once two runs of the job have begun, so that the first has ended, and its mail is out. */
export async function sendMails(server) {
    await server.sql('update notification_mails set due_at = now()');
    for (let run = 0; run < 2; run++) {
        await runJob(server, 'mail-notifications');
        const begun = `select from job_runs where name = 'mail-notifications' and due_at > now()`;
        await waitFor(async () => (await server.sql(begun)).length, 'the mail job');
    }
    await waitFor(async () => (await server.sql('select from waiting_mails')).length === 0, 'the mail to go out');
}
