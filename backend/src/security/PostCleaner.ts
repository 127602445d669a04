import { toPostLink } from '@carehome/contract/postLinks';
import sanitizeHtml, { type IOptions } from 'sanitize-html';
import { Refusal } from './Refusal';

const EXCERPT_LENGTH = 200;

// Blocks that the editor cannot make still keep their text on a line of its own.
const OTHER_BLOCKS = ['div', 'blockquote', 'pre', 'tr', 'dt', 'dd', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'];

const ALLOWED: IOptions = {
    allowedTags: ['p', 'br', 'b', 'strong', 'i', 'em', 'ul', 'ol', 'li', 'a'],
    allowedAttributes: { a: ['href'] },
    allowedSchemes: ['https', 'http', 'mailto', 'tel'],
    allowProtocolRelative: false,
    nonTextTags: ['script', 'style', 'textarea', 'option', 'title', 'noscript', 'template', 'iframe', 'xmp'],
    transformTags: {
        ...Object.fromEntries(OTHER_BLOCKS.map((tag) => [tag, 'p'])),
        a(tagName, attributes): sanitizeHtml.Tag {
            const href = toPostLink(attributes.href ?? '');
            return { tagName, attribs: href ? { href } : {} };
        },
    },
    exclusiveFilter: ({ tag, attribs }) => tag === 'a' && !attribs.href && 'excludeTag',
};

// The cleaner writes no other entity, and no < or > that is not part of a tag.
const ENTITIES: Record<string, string> = { '&lt;': '<', '&gt;': '>', '&amp;': '&' };

const textOf = (cleanHtml: string) =>
    cleanHtml
        .replace(/[\s\u200b]+/g, ' ')
        .replace(/<\/?(p|br|li)\b[^>]*>/g, '\n')
        .replace(/<[^>]*>/g, '')
        .replace(/&\w+;/g, (entity) => ENTITIES[entity] ?? entity)
        .split('\n')
        .map((line) => line.trim())
        .filter(Boolean)
        .join('\n');

/** Keeps paragraphs, bold, italic, lists and links, and refuses a body that has no words left. */
export function cleanPostBody(untrustedHtml: string): { html: string; excerpt: string } {
    const html = sanitizeHtml(untrustedHtml, ALLOWED).trim();
    const characters = Array.from(textOf(html));
    if (characters.length === 0) throw Refusal.ofFields({ body_html: 'Write some text. Pictures are left out.' });

    const start = characters.slice(0, EXCERPT_LENGTH).join('');
    return { html, excerpt: characters.length > EXCERPT_LENGTH ? `${start.trimEnd()}…` : start };
}
