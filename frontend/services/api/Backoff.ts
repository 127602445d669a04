/** Doubles from a second up to `longest`, less a random part, so that a ward's phones do not all return at once. */
export const backoff = (failures: number, longest: number): number =>
    Math.min(1000 * 2 ** failures, longest) * (0.5 + Math.random() / 2);
