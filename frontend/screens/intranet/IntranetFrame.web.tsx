import type { FrameProps } from './IntranetPage';

/** The sandbox gives the page no scripts, forms or origin. A link opens as an ordinary tab. */
export function IntranetFrame({ title, page }: FrameProps) {
    return (
        <iframe
            // Changing the document of a frame that stays would add a step to the browser's history.
            key={page}
            title={title}
            srcDoc={page}
            sandbox="allow-popups allow-popups-to-escape-sandbox"
            style={{ flex: 1, minHeight: 0, width: '100%', border: 0 }}
        />
    );
}
