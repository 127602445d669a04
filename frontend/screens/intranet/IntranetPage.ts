import type { Post } from '@carehome/contract/posts';
import type { Theme } from '../../contexts/ThemeContext';
import { CONTENT_WIDTH, space } from '../../styles/scales';

export interface FrameProps {
    title: string;
    /** A whole HTML document, from `postPage`. */
    page: string;
}

/** What react-native-web draws the rest of the app in. */
export const SYSTEM_FONTS = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

const POLICY = "default-src 'none'; style-src 'unsafe-inline'; base-uri 'none'; form-action 'none'";

const escapeText = (text: string) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

/** A post as a page that loads nothing, even if its HTML had escaped the server's cleaning. */
export function postPage(post: Post, byline: string, { colors, scheme, type }: Theme, fontScale: number): string {
    const font = ({ fontWeight, fontSize, lineHeight }: Theme['type']['body']) =>
        `font: ${fontWeight} ${fontSize * fontScale}px / ${lineHeight * fontScale}px ${SYSTEM_FONTS}`;

    return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${POLICY}">
<meta http-equiv="x-dns-prefetch-control" content="off">
<meta name="referrer" content="no-referrer">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeText(post.title)}</title>
<base target="_blank">
<style>
    html { color-scheme: ${scheme}; background: ${colors.page}; color: ${colors.text}; -webkit-text-size-adjust: 100% }
    body {
        ${font(type.body)}; overflow-wrap: anywhere; box-sizing: border-box;
        max-width: ${CONTENT_WIDTH}px; margin: auto; padding: ${space.sm}px ${space.gutter}px ${space.xl}px
    }
    h1 { ${font(type.title)}; margin: 0 }
    header p { ${font(type.caption)}; color: ${colors.soft}; margin: ${space.xs}px 0 ${space.lg}px }
    p, ul, ol { margin: 0 0 0.4em }
    h1, p, li { unicode-bidi: plaintext }
    ul, ol { padding-inline-start: 1.6em }
    a { color: ${colors.action} }
</style>
<header><h1>${escapeText(post.title)}</h1><p>${escapeText(byline)}</p></header>
<article>${post.body_html}</article>
</html>`;
}
