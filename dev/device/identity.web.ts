export const stackHost = location.hostname;

// A frame's name outlives navigation and reloads, which a query string does not.
window.name = new URLSearchParams(location.search).get("device") ?? window.name;

/** Each named frame or tab has its own storage and sign-in. */
export const deviceName = window.name || undefined;
