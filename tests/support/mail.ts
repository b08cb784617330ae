import { readInbox } from "@banquette/dev/inbox";

/** What the SMTP sink has received for an address, newest first. */
export const mailTo = async (email: string) =>
  (await readInbox()).filter(({ to }) => to.includes(email));

export const subjectsTo = async (email: string) =>
  (await mailTo(email)).map(({ subject }) => subject);
