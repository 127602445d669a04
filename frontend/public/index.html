<!doctype html>
<html lang="en">
    <head>
        <meta charset="utf-8" />
        <meta
            name="viewport"
            content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
        />
        <meta name="robots" content="noindex" />
        <title>Care Home</title>
        <link rel="manifest" href="/manifest.json" />
        <link rel="apple-touch-icon" href="/icon.png" />
        <style>
            html,
            body,
            #root {
                height: 100%;
            }
            body {
                margin: 0;
                overflow: hidden;
                background: #f8f9fb;
            }
            #root {
                display: flex;
            }
            /* Half inside the control, so that a clipped edge or a photo cannot hide it; 3:1 on both themes. */
            #root :focus-visible,
            [aria-modal] :focus-visible {
                outline: 4px solid #3b82f6;
                outline-offset: -2px;
            }
            #root :is(input, textarea, [contenteditable]):focus-visible,
            [aria-modal] :is(input, textarea):focus-visible {
                outline-width: 2px;
            }
            /* The post editor has no padding of its own, so the ring would touch its letters. */
            #root [contenteditable]:focus-visible {
                outline-offset: 6px;
            }
            @media (prefers-color-scheme: dark) {
                body {
                    background: #0d111b;
                    color: #ffffff;
                }
            }
        </style>
    </head>
    <body>
        <noscript>Care Home needs JavaScript. Turn it on for this site and reload the page.</noscript>
        <div id="root"></div>
    </body>
</html>
