/** Something the operator must put right. The command prints the message as one line and exits with 1. */
export class StartError extends Error {
    override name = 'StartError';
}
