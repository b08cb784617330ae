import { once } from "node:events";
import { createServer } from "node:net";
import { inspect } from "node:util";
import { MAIL_SETTINGS } from "@banquette/dev/stack/emulated";
import { noticeFor } from "@banquette/domain/notices/noticeFor";
import { DOORS_OPEN } from "@banquette/domain/test/builders";
import { DAY, HOUR } from "@banquette/domain/time";
import { createSmtpMailer } from "@banquette/functions/mail/mailer";
import { confirmBooking } from "@banquette/functions/notices/confirmBooking";
import { mailNotice } from "@banquette/functions/notices/mailNotice";
import { mailOverdue } from "@banquette/functions/notices/mailOverdue";
import { range } from "es-toolkit";
import { expect, onTestFinished, test } from "vitest";
import { mailTo, subjectsTo } from "../support/mail";
import { newClub } from "../support/server";

const BOOKED_AT = DOORS_OPEN - 7 * DAY;

async function aWeekAhead(options = {}) {
  const club = await newClub({ ...options, event: { startsAt: DOORS_OPEN, ...options.event } });
  club.setTime(BOOKED_AT);
  return club;
}

async function confirmed(club, fields = {}, guestFields = {}) {
  const { guest, booking } = await club.book(fields, guestFields);
  const { email } = await guest.createLogin();
  await confirmBooking(club.dependencies, booking);
  return { booking, email };
}

/** The club's server, with its mail going to an SMTP server that turns everyone away. */
async function duringOutage(club, answer = "421 Try again later") {
  const server = createServer((socket) => socket.end(`${answer}\r\n`));
  await once(server.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => void server.close());
  const url = `smtp://127.0.0.1:${server.address().port}`;
  return { ...club.dependencies, mail: createSmtpMailer(() => ({ ...MAIL_SETTINGS, url })) };
}

test("a booking gets one confirmation, in the venue's time, though every trigger fires twice", async () => {
  const club = await aWeekAhead();
  const { booking, email } = await confirmed(club, { tableId: club.tables.V1.id });
  await confirmBooking(club.dependencies, booking);
  const notices = await club.all("notices");
  await Promise.all(
    [...notices, ...notices].map((notice) => mailNotice(club.dependencies, notice)),
  );
  club.setTime(BOOKED_AT + DAY);
  await mailOverdue(club.dependencies);

  const mails = await mailTo(email);
  expect(mails).toMatchObject([{ subject: "Your table is booked: Nuit Blanche" }]);
  expect(mails[0].text).toMatch(/Table V1 .*12 June 2027 at 23:30.*Minimum spend: €500\.00/s);
});

test.each([
  ["cancelled_by_venue", "en", "Your booking was cancelled: Nuit Blanche"],
  ["no_show", "en", "Your table was released: Nuit Blanche"],
  ["event_cancelled", "fr", "Soirée annulée : Nuit Blanche"],
])("%s is mailed in the guest's language (%s)", async (kind, language, subject) => {
  const club = await aWeekAhead();
  const { guest, booking } = await club.book({}, { language });
  const { email } = await guest.createLogin();
  await club.put("bookings", { ...booking, status: "cancelled" });
  const [{ doc }] = noticeFor(kind, booking, club.event, BOOKED_AT);

  await mailNotice(club.dependencies, await club.put("notices", doc));

  expect(await mailTo(email)).toMatchObject([
    { subject, text: expect.stringContaining(club.venue.phone) },
  ]);
});

test.each([
  "Gala\r\nBcc: spy@guests.example\r\n\r\n<h1>Free</h1>",
  "=?utf-8?q?Free=0D=0Adrinks?=",
  "Soirée 🎉 {{table}} $& ${venue}",
])("typed text stays text in the subject and the body: %j", async (title) => {
  const request = '<a href="x">cake</a>\n.\nRCPT TO:<spy@guests.example>';
  const displayName = 'Zoé" <spy@guests.example>, "';
  const club = await aWeekAhead({ event: { title }, venue: { name: "<b>Club</b> & Co" } });
  const { email } = await confirmed(club, { request }, { displayName });

  await mailOverdue(club.dependencies);

  const [mail] = await mailTo(email);
  expect(mail).toMatchObject({ to: [email], html: null });
  expect(mail.subject).toBe(`Your table is booked: ${title.replace(/\s+/g, " ")}`);
  expect(mail.headers).not.toContain("bcc");
  for (const typed of [title.replaceAll("\r", ""), request, displayName, club.venue.name]) {
    expect(mail.text).toContain(typed);
  }
});

test("an outage of two days delays each guest's mail, and loses none", async () => {
  const club = await aWeekAhead();
  const guests = await Promise.all(
    range(12).map(async () => confirmed(club, { tableId: (await club.addTable({})).id })),
  );
  const received = () => Promise.all(guests.map(({ email }) => subjectsTo(email)));
  const broken = await duringOutage(club);
  await (await club.staff("manager")).does("cancelEvent", { eventId: club.event.id });

  for (const notice of await club.all("notices")) await mailNotice(broken, notice);
  club.setTime(BOOKED_AT + 2 * DAY);
  await mailOverdue(broken);
  expect((await received()).flat()).toEqual([]);

  club.setTime(BOOKED_AT + 2 * DAY + 12 * HOUR);
  await Promise.all([mailOverdue(club.dependencies), mailOverdue(club.dependencies)]);
  // The confirmations were waiting too, and are no longer true.
  expect(await received()).toEqual(Array(12).fill(["Event cancelled: Nuit Blanche"]));
});

test("a guest with no address holds up no mail", async () => {
  const club = await aWeekAhead();
  await confirmBooking(club.dependencies, (await club.book()).booking);
  await mailOverdue(club.dependencies);
  expect(await club.all("notices")).toMatchObject([{ mailDueAt: null }]);
});

test("a failure to send gives its cause without the guest's address", async () => {
  const { mail } = await duringOutage(await aWeekAhead(), "550 <Zoe@guests.example> is unknown");
  const sending = mail.send({ to: "zoe@guests.example", subject: "Hello", text: "Hello" });
  const logged = await sending.catch((error) => inspect(error));
  expect(logged).toContain("550 [address] is unknown");
  expect(logged).not.toMatch(/zoe/i);
});
