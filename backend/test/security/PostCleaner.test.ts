import { toPostLink } from '@carehome/contract/postLinks';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cleanPostBody } from '../../src/security/PostCleaner';
import { hostileHtml } from '../support/TestPosts';

const cleaned = (html) => cleanPostBody(html).html.replace(/\s*\n\s*/g, '');

test('what the editor makes is kept', () => {
    const body =
        '<p><b>Bold</b> <i>slanted</i> <a href="https://example.org/a?b=1&amp;c=2">link</a></p><br /><ul><li>One</li></ul><ol><li>Two</li></ol>';
    expect(cleaned(`<html>${body}</html>`)).toBe(body);
});

test('scripts, handlers, styles and pictures go, and the words stay', () => {
    expect(cleaned(hostileHtml('https://localhost'))).toBe('<p>Plain words</p>Tempting link<p>Last words</p>');
});

test.each([' JaVaScRiPt:alert(1)', 'java&#9;script:alert(1)', 'data:text/html,x', '//example.org', '/api/me', '#top'])(
    'a link to %s becomes plain text',
    (href) => expect(cleaned(`<p><a href="${href}">Go</a> <b>on</b></p>`)).toBe('<p>Go <b>on</b></p>'),
);

test('pasted headings and quotes keep their own lines', () => {
    expect(cleaned('<h2 class="x">Rota</h2><blockquote>Week 2</blockquote>')).toBe('<p>Rota</p><p>Week 2</p>');
});

test('the excerpt is plain text, cut between characters', () => {
    expect(cleanPostBody('<p>Tea &amp; c<b>ake</b></p><ul><li>1 &lt; 2 "so" &amp;lt;</li></ul>').excerpt).toBe(
        'Tea & cake\n1 < 2 "so" &lt;',
    );
    expect(cleanPostBody('🎂'.repeat(300)).excerpt).toBe(`${'🎂'.repeat(200)}…`);
});

test.each(['<html><br></html>', '<p>&nbsp;</p>', '<img src="a.png">', '<script>1</script>'])('%s is refused', (html) =>
    expect(() => cleanPostBody(html)).toThrow('Write some text'),
);

test('any mix of markup comes out with allowed tags only', () => {
    const pieces = [
        ...[
            '<',
            '>',
            '"',
            '</',
            '<!--',
            '-->',
            '<![CDATA[',
            '&lt;',
            'word',
            ' onload=go() ',
            ' href="javascript:go()"',
        ],
        ...['a', 'p', 'svg', 'math', 'script', 'style', 'textarea', 'noscript', 'xmp', 'img', 'iframe'].flatMap(
            (tag) => [`<${tag}`, `<${tag}>`, `</${tag}>`],
        ),
        '<a href="https://example.org"',
    ];
    const allowed = /<\/?(p|b|i|strong|em|ul|ol|li|a)>|<br \/>|<a href="https:[^"<>]*">/g;
    fc.assert(
        fc.property(fc.array(fc.constantFrom(...pieces), { maxLength: 20 }), (parts) => {
            expect(cleanPostBody(`word${parts.join('')}`).html.replace(allowed, '')).not.toMatch(/[<>]/);
        }),
        { seed: 7, numRuns: 2000 },
    );
});

test.each([
    [' Https://example.org/A ', 'https://example.org/A'],
    ['www.example.org/rota?week=2', 'https://www.example.org/rota?week=2'],
    ['münchen.example', 'https://münchen.example'],
    ['office@example.org', 'mailto:office@example.org'],
    ['+44 (20) 7946-0000', 'tel:+442079460000'],
    ['the rota', undefined],
    ['https://', undefined],
    ['', undefined],
])('the typed address "%s" links to %s', (typed, link) => expect(toPostLink(typed)).toBe(link));
