import { once } from "node:events";
import { createServer } from "node:http";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { PORTS } from "../addresses";
import type { ReceivedMail } from "../inbox";
import type { OnExit } from "./lifecycle";

/** A real SMTP server that delivers nothing, and lists what it received, newest first. */
export async function startMailSink(host: string, onExit: OnExit) {
  const inbox: ReceivedMail[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, done) {
      simpleParser(stream).then(({ subject = "", text = "", html, headers }) => {
        const to = envelope.rcptTo.map(({ address }) => address);
        inbox.unshift({
          number: inbox.length + 1,
          to,
          subject,
          text,
          html: html || null,
          headers: [...headers.keys()],
        });
        done();
      }, done);
    },
  });
  // A sender that is stopped mid-message resets its connection.
  smtp.on("error", (error) => console.warn(`Mail sink: ${error.message}`));

  const web = createServer(({ headers }, response) => {
    const isTheApp = headers.origin?.endsWith(`:${PORTS.app}`);
    if (headers.origin && isTheApp)
      response.setHeader("Access-Control-Allow-Origin", headers.origin);
    response.setHeader("Content-Type", "application/json; charset=utf-8");
    response.end(JSON.stringify(inbox, null, 2));
  });

  const servers = [smtp.listen(PORTS.smtp, host), web.listen(PORTS.inbox, host)];
  onExit(() => servers.forEach((server) => server.close()));
  await Promise.all(servers.map((server) => once(server, "listening")));
}
