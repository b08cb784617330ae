/** Phones decode with the system's own scanner. */
export const prepareQrDecoder = () => Promise.resolve();
