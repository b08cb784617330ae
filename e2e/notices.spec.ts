import { DAY, HOUR } from "@banquette/domain/time";
import { subjectsTo } from "../tests/support/mail";
import { GuestPhone } from "./devices/GuestPhone";
import { expect, newClub, test } from "./fixtures";

test("a guest hears of their booking, a new start and a cancellation, in the app and by email", async ({
  device,
}) => {
  const title = "<b>Gala</b> {{table}} $t(common.back)";
  const club = await newClub({ event: { title, startsAt: Date.now() + DAY } });
  const guest = await club.guest();
  const phone = await device(GuestPhone);
  const { email } = await phone.signInAt(club.venue, guest);
  await phone.tap("Notices");
  await expect(phone.heading("Nothing to report")).toBeVisible();
  await phone.inspect("notices-empty");
  await phone.tap("Browse events");
  await expect(phone.heading("Events")).toBeVisible();
  await phone.tap("Notices");

  const eventId = club.event.id;
  await guest.does("bookTable", { eventId, tableId: club.tables.T1.id, partySize: 2 });
  await expect(phone.button(/Table booked/)).toContainText("you booked table T1");
  await expect.poll(() => subjectsTo(email)).toHaveLength(1);
  await phone.tap("Back");

  // Only the document changes here, so whatever follows is the work of the triggers.
  const moved = await club.put("events", { ...club.event, startsAt: club.event.startsAt + HOUR });
  await expect(phone.button("Notices, 1 unread")).toBeVisible();
  await expect.poll(() => subjectsTo(email)).toHaveLength(2);
  await club.put("events", { ...moved, status: "cancelled" });
  await expect(phone.button("Notices, 2 unread")).toBeVisible();
  await phone.inspect("notices-bell");

  await phone.tap("Notices, 2 unread");
  await expect(phone.button(/Event cancelled/)).toContainText(title);
  await expect(phone.button(/Event cancelled/)).toContainText("table T1 is cancelled");
  await phone.inspect("notices");
  await phone.tap(/Event cancelled/);
  await expect(phone.text("its code no longer works")).toBeVisible();
  await phone.page.goto("/");
  await phone.tap("Notices, 1 unread");
  await phone.tap("Mark all as read");
  await expect(phone.button("Mark all as read")).toBeHidden();

  await expect
    .poll(() => subjectsTo(email))
    .toEqual(
      ["Event cancelled", "New start time", "Your table is booked"].map(
        (news) => `${news}: ${title}`,
      ),
    );
});
