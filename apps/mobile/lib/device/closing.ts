/** A phone's system closes apps without asking them. */
export const askBeforeClosing = (): (() => void) | undefined => undefined;
