export const FUNCTIONS_REGION = "europe-west1";

/** Asks whether the server answers. It needs no account and reads nothing. */
export const PING = { type: "ping" } as const;

/** The details of an error that the server raised itself. A lost connection has the same code. */
export const SERVER_FAILURE = "server_failure";
