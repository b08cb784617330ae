import { once } from "es-toolkit";
import { subjectLine } from "./subjectLine";

/** Plain text only, so nothing that a guest or a manager typed can become markup. */
export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** A guest is watching a spinner while their code is sent. */
const SMTP_TIMEOUT = 10_000;

/** Failures are logged, and the library's own error names the recipient in its text and fields. */
function failWithoutAddress({ message }: Error): never {
  throw new Error(message.replace(/\S+@\S+/g, "[address]"));
}

/** Settings are read, and the library loaded, at the first mail: a scan pays for neither. */
export function createSmtpMailer(settings: () => { url: string; from: string }): Mailer {
  const connect = once(async () => {
    const { createTransport } = await import("nodemailer");
    const { url, from } = settings();
    const server = new URL(url);
    const defaults = {
      requireTLS: true,
      connectionTimeout: SMTP_TIMEOUT,
      greetingTimeout: SMTP_TIMEOUT,
      socketTimeout: SMTP_TIMEOUT,
    };
    for (const [name, value] of Object.entries(defaults)) {
      if (!server.searchParams.has(name)) server.searchParams.set(name, String(value));
    }
    return createTransport(server.href, { from });
  });

  return {
    async send({ to, subject, text }) {
      const transport = await connect();
      const message = { to: { name: "", address: to }, subject: subjectLine(subject), text };
      await transport.sendMail(message).catch(failWithoutAddress);
    },
  };
}
