/** A phone app has no page to mark with its language. */
export const setPageLanguage: (language: string) => void = () => {};
