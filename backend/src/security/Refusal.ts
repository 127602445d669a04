import { refusals, type ErrorCode } from '@carehome/contract/refusals';

/** An answer other than success, by its name in the contract. */
export class Refusal extends Error {
    readonly status: number;

    constructor(
        readonly code: ErrorCode,
        message: string = refusals[code][1],
        readonly fields?: Record<string, string>,
    ) {
        super(message);
        this.status = refusals[code][0];
    }

    static ofFields(fields: Record<string, string>): Refusal {
        const message = Object.entries(fields)
            .map(([name, problem]) => `${name}: ${problem}`)
            .join(' ');
        return new Refusal('bad_input', message, fields);
    }
}
