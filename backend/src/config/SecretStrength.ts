export const WEAK_SECRET = 'is too weak: use 32 or more random characters, such as `openssl rand -hex 32` prints';

const REPETITION = /(.+?)\1+/gs;
const PLACEHOLDER = /change.?(me|this)|example|password|secret/i;

export const isStrongSecret = (secret: string) =>
    secret.length >= 32 &&
    new Set(secret).size >= 8 &&
    secret.replace(REPETITION, '$1').length >= 20 &&
    !PLACEHOLDER.test(secret);
