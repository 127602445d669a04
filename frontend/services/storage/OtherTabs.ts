interface OtherTabs {
    announce(changedKey: string): void;
    subscribe(listener: (changedKey: string) => void): () => void;
}

/** A phone runs one copy of the app. */
export const otherTabs: OtherTabs = {
    announce: () => undefined,
    subscribe: () => () => undefined,
};
