/** What a web page has to arrange for itself. A phone gets its releases from the app store. */
export const startBrowserPage = (): (() => void) => () => undefined;
