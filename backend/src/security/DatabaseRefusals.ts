import { isErrorCode, refusals, type ErrorCode } from '@carehome/contract/refusals';
import { isOutOfRoom } from '../config/DiskRoom';
import { Refusal } from './Refusal';

const RAISED_BY_US = 'CH001';

// Refusals that a form shows beside one field.
const FIELDS: Partial<Record<ErrorCode, string>> = {
    reason_required: 'reason',
    same_resident: 'resident_id',
    one_resident_needed: 'links',
    address_taken: 'email',
    address_invited: 'email',
    access_has_ended: 'access_ends_at',
    name_taken: 'display_name',
    name_reserved: 'display_name',
    time_impossible: 'occurred_at',
    not_a_reader: 'as_member',
    call_in_past: 'starts_at',
    call_too_far_ahead: 'starts_at',
    call_invitee_unknown: 'invitee_ids',
};

function named(code: ErrorCode): Refusal {
    const field = FIELDS[code];
    const [, message] = refusals[code];
    return new Refusal(code, message, field ? { [field]: message } : undefined);
}

/** The refusal that an error stands for, by its SQLSTATE if it comes from the database; nothing if it is a fault. */
export function refusalOf(error: unknown): Refusal | undefined {
    if (error instanceof Refusal) return error;
    if (!(error instanceof Error)) return undefined;
    const { code = '', constraint } = error as { code?: string; constraint?: string };

    if (code === RAISED_BY_US && isErrorCode(error.message)) return named(error.message);
    if (constraint === 'member_addresses_email_key') return named('address_taken');
    // A row policy or a missing grant.
    if (code === '42501') return named('not_allowed');
    // A foreign key, such as one to another facility's row.
    if (code === '23503') return named('not_found');
    // A value that its column's type cannot hold.
    if (/^22...$/.test(code)) return named('bad_input');
    if (isOutOfRoom(error)) return named('storage_full');
    // A page that fails its checksum, or a broken index.
    if (/^XX00[12]$/.test(code)) return named('database_damaged');
    if (/^(08...|57P0.|53300|ECONNREFUSED|ECONNRESET)$/.test(code)) return named('unavailable');
    return undefined;
}
