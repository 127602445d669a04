import { email } from './fields';

const FULL_LINK = /^(https?:\/\/[^\s/\\]|mailto:\S|tel:\S)/i;
const BARE_SITE = /^[\p{L}\d-]+(\.[\p{L}\d-]+)*\.\p{L}{2,}(:\d+)?([/?#]|$)/u;
const PHONE_NUMBER = /^\+?[\d\s().-]{3,}$/;

/** Whether a post may link to this address: a web page, an e-mail address or a phone number, with its scheme. */
export const isPostLink = (address: string): boolean => FULL_LINK.test(address);

/** The link that a typed address stands for, such as https://example.org for example.org; nothing if there is none. */
export function toPostLink(typed: string): string | undefined {
    const address = typed.trim();
    // Phones capitalise a first letter, and Android opens no scheme that has a capital.
    if (isPostLink(address)) return address.replace(/^\w+/, (scheme) => scheme.toLowerCase());
    if (BARE_SITE.test(address)) return `https://${address}`;
    if (email.safeParse(address).success) return `mailto:${address}`;
    if (PHONE_NUMBER.test(address) && /\d/.test(address)) return `tel:${address.replace(/[^\d+]/g, '')}`;
    return undefined;
}
