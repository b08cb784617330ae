type HoldBack = (pathname: string, ask: (leave: () => void) => void) => (() => void) | undefined;

/** A phone's back button and swipe go through the navigator, which can hold them itself. */
export const holdBrowserBack: HoldBack = () => undefined;
