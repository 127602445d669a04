import pLimit from 'p-limit';
import type { Db } from '../../config/database/Database';
import type { Logger } from '../../config/Logger';
import {
    finishMail,
    isMailFailing,
    postponeMail,
    recordLoss,
    recordTry,
    resumeMail,
    takeMail,
    type MailChoice,
} from '../../repository/system/MailQueueRepository';
import { LONGEST_SEND_SECONDS, type MailCarrier, type MailFailure } from './Mail';
import type { MailSeal } from './MailSeal';

const TICK_MS = 2000;
/** After this, a mail whose server has died is another's to send. */
const TAKEN_SECONDS = LONGEST_SEND_SECONDS + 30;

const retryAfter = (failures: number, isCode: boolean) => Math.min(2 * 3 ** Math.min(failures, 5), isCode ? 15 : 300);

/** Moves mail from the database to its carrier. Codes have a lane of their own, so that no slow mail holds one up. */
export class MailDispatcher {
    isFailing = false;

    private readonly lanes = { codes: pLimit(1), others: pLimit(1) };
    private readonly underWay = new Set<Promise<void>>();
    private timer?: NodeJS.Timeout;
    /** A server leaves the rest for its next start. A command, which never starts, still tries its own mail. */
    private isStopping = false;

    constructor(
        private readonly system: Db,
        private readonly seal: MailSeal,
        private readonly carrier: MailCarrier,
        private readonly log: Logger,
    ) {}

    async start(): Promise<void> {
        // A restart is how a setting is mended, so nothing sits out the rest of its wait.
        for (const { id, sealed } of await resumeMail(this.system)) {
            if (!(await this.seal.open(sealed))) await finishMail(this.system, id, 'failed');
        }
        await this.takeStock();
        // The operator hears of a wrong setting at the start, not when a relative first fails to sign in.
        void this.track(async () => this.record(await this.carrier.check()));
        this.timer = setInterval(() => this.tick(), TICK_MS);
    }

    /** Never rejects: a mail that cannot go now stays queued. */
    tryNow(id: string, isCode: boolean): Promise<void> {
        return this.track(() => this.laneOf(isCode)(() => this.sendOne({ id })));
    }

    async close(): Promise<void> {
        this.isStopping = this.timer !== undefined;
        clearInterval(this.timer);
        await Promise.all(this.underWay);
    }

    private tick(): void {
        if (this.underWay.size === 0) void this.track(() => this.takeStock());
        for (const isCode of [true, false]) {
            const lane = this.laneOf(isCode);
            if (lane.activeCount > 0) continue;
            void this.track(async () => {
                while (await lane(() => this.sendOne({ isCode })));
            });
        }
    }

    /** Answers with whether there was one to try. */
    private async sendOne(choice: MailChoice): Promise<boolean> {
        const { system, carrier } = this;
        const taken = !this.isStopping && (await takeMail(system, choice, TAKEN_SECONDS, carrier.perMinute));
        if (!taken) return false;

        const mail = await this.seal.open(taken.sealed);
        if (!mail) return finishMail(system, taken.id, 'failed').then(() => true);
        const failure = await carrier.carry(mail, taken.id);
        if (failure?.isFinal) await recordLoss(system);
        if (failure && !failure.isFinal) await postponeMail(system, taken.id, retryAfter(taken.failures, !!mail.code));
        else await finishMail(system, taken.id, !failure && carrier.reachesPeople ? 'sent' : 'failed');
        await this.record(failure);
        return true;
    }

    private async record(failure: MailFailure | undefined): Promise<void> {
        if (failure) this.log.error(failure.message);
        await recordTry(this.system, failure !== undefined && !failure.isFinal);
        await this.takeStock();
    }

    private async takeStock(): Promise<void> {
        this.isFailing = await isMailFailing(this.system);
    }

    private laneOf(isCode: boolean) {
        return isCode ? this.lanes.codes : this.lanes.others;
    }

    private track(work: () => Promise<unknown>): Promise<void> {
        const run: Promise<void> = work()
            .catch((err) => this.log.error({ err }, 'Waiting mail could not be handled, and will be tried again'))
            .then(() => void this.underWay.delete(run));
        this.underWay.add(run);
        return run;
    }
}
