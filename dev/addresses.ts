/** A `demo-` project makes every Firebase library refuse to reach a real service. */
export const PROJECT_ID = "demo-banquette";

export const LOOPBACK = "127.0.0.1";
export const LOOPBACK_NAME = "localhost";

export const PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  smtp: 2525,
  inbox: 8025,
} as const;
