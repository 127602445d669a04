import * as z from 'zod';
import { isOutOfRoom } from '../config/DiskRoom';
import { StartError } from '../config/StartError';
import { refusalOf } from '../security/DatabaseRefusals';

/** One line for a failure that the operator can put right; nothing for a fault in the program. */
export function explainFailure(error: unknown): string | undefined {
    if (error instanceof StartError) return error.message;
    if (error instanceof z.ZodError) {
        return error.issues.map(({ path, message }) => `--${path.join().replaceAll('_', '-')}: ${message}`).join(' ');
    }
    if (!(error instanceof Error)) return undefined;
    if (isOutOfRoom(error)) return `The disk is full (${error.message}). Free some space and try again.`;
    // The system's and the database's own words say more to an operator than the API's would.
    const refusal = refusalOf(error);
    if (refusal?.code === error.message) return refusal.message;
    return refusal || 'syscall' in error || 'severity' in error ? error.message : undefined;
}
