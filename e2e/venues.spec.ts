import { DAY, HOUR } from "@banquette/domain/time";
import { GuestPhone } from "./devices/GuestPhone";
import { expect, newClub, test } from "./fixtures";

const tagFill = (phone) => phone.text("On now").locator("..");

test("acceptance 1: the first launch picks a venue, and Events wears its logo and colours", async ({
  device,
}) => {
  const club = await newClub({ venue: { accentColor: "#22CCAA", logoUrl: "demo/halle-logo" } });
  const phone = await device(GuestPhone);

  await phone.page.goto("/");
  await expect(phone.heading("Where to tonight?")).toBeVisible();
  await phone.inspect("venue-picker");
  await phone.pickVenue(club.venue);

  await expect(phone.text("Nuit Blanche")).toBeVisible();
  await expect(tagFill(phone)).toHaveCSS("background-color", "rgb(34, 204, 170)");
  const logo = phone.button(`${club.venue.name}: change venue`).locator("img");
  await expect(logo).toHaveAttribute("src", /halle-logo/);
  await expect(logo).not.toHaveJSProperty("naturalWidth", 0);
  await phone.inspect("events");

  await phone.page.reload();
  await expect(phone.text("Nuit Blanche")).toBeVisible();
});

test("acceptance 12: switching venue in Profile changes the theme and events, and keeps bookings", async ({
  device,
}) => {
  const first = await newClub();
  const second = await newClub({ venue: { accentColor: "#FFDD00" }, event: { title: "Solstice" } });
  const { guest } = await first.book();
  const phone = await device(GuestPhone);
  await phone.signInAt(first.venue, guest);
  await phone.inspect("profile");
  await phone.openTab("Bookings");
  await phone.openTab("Past");
  await expect(phone.heading("No past bookings")).toBeVisible();

  await phone.openTab("Profile");
  await phone.tap(/^Switch venue/);
  await phone.pickVenue(second.venue);

  await expect(phone.text("Solstice")).toBeVisible();
  await expect(phone.button(/On now.*Nuit Blanche/)).toBeHidden();
  await expect(tagFill(phone)).toHaveCSS("background-color", "rgb(255, 221, 0)");
  await phone.openTab("Bookings");
  await expect(phone.button(/Nuit Blanche/)).toContainText(first.venue.name);
  await phone.inspect("my-bookings");
});

test("an ended event leaves the list and cannot be booked", async ({ device }) => {
  const club = await newClub({ event: { startsAt: Date.now() - 7 * HOUR } });
  await club.addEvent({ title: "Secret", status: "draft", startsAt: Date.now() + DAY });
  const phone = await device(GuestPhone);

  await phone.launchAt(club.venue);
  await expect(phone.heading("No upcoming events")).toBeVisible();
  await phone.inspect("events-empty");

  await phone.page.goto(`/event/${club.event.id}`);
  await expect(phone.text("This event has ended.")).toBeVisible();
  await expect(phone.button("Book a table")).toBeHidden();
});

test("a link opens an event in its venue and its time zone, and the address opens maps", async ({
  device,
}) => {
  const nextYear = new Date().getFullYear() + 1;
  const club = await newClub({ event: { startsAt: Date.parse(`${nextYear}-06-12T21:30:00Z`) } });
  const phone = await device(GuestPhone, { timezoneId: "America/New_York", locale: "en-US" });
  const opened = [];
  await phone.page.exposeFunction("open", (url) => opened.push(url));

  await phone.page.goto(`/event/${club.event.id}`);
  await expect(phone.text(/23:30\u00A0–\u2060\u00A005:30/)).toBeVisible();
  await expect(phone.text("3 tables left")).toBeVisible();
  await expect(phone.page).toHaveTitle("Nuit Blanche · Banquette");
  await phone.inspect("event-detail");

  await phone.tap(/rue de l’Exemple/);
  await expect
    .poll(() => opened.map((url) => new URL(url).searchParams.get("query")))
    .toEqual([club.venue.address]);

  await phone.tap("Back");
  await expect(phone.button(`${club.venue.name}: change venue`)).toBeVisible();
});

test("a picture that fails to load shows the venue's initials", async ({ device }) => {
  const club = await newClub({
    venue: { name: `Quai Zéro ${Date.now()}`, logoUrl: "data:image/png;base64,AAAA" },
  });
  const phone = await device(GuestPhone);
  await phone.launchAt(club.venue);
  await expect(phone.button(/change venue$/)).toContainText("QZ");
});

test("a mistyped link says so and leads back", async ({ device }) => {
  const phone = await device(GuestPhone);
  for (const path of ["/event/no-such-event", "/event/a%2Fb", "/nowhere"]) {
    await phone.page.goto(path);
    await expect(phone.heading("Nothing here")).toBeVisible();
  }
  await phone.inspect("not-found");
  await phone.tap("Back to the start");
  await expect(phone.heading("Where to tonight?")).toBeVisible();
});

test("the menu opens on a tab that has items, and says when neither has any", async ({
  device,
}) => {
  const club = await newClub();
  const archive = (item) => club.put("menuItems", { ...item, archived: true });
  await archive(club.menu.champagne);
  const phone = await device(GuestPhone);
  await phone.launchAt(club.venue);
  await phone.openTab("Menu");
  await expect(phone.text("Lager")).toBeVisible();

  await Promise.all([club.menu.lager, club.menu.rose].map(archive));
  await expect(phone.heading("No menu yet")).toBeVisible();
});

test("a search that shortens the list while its rows are being measured breaks nothing", async ({
  device,
}) => {
  const street = `Rue ${Date.now()}`;
  await Promise.all(
    ["Est", "Sud"].map((side) => newClub({ venue: { name: `${street} ${side}` } })),
  );
  const phone = await device(GuestPhone);
  await phone.page.goto("/");
  await phone.field("Search by venue or city").fill(street);
  const rows = phone.page.getByRole("button", { name: street });
  await expect(rows).toHaveCount(2);

  // Types after a row has changed size, and before the list hears of it.
  await rows.last().evaluate((row) => {
    const { clientWidth } = row;
    const observer = new ResizeObserver(() => {
      if (row.clientWidth === clientWidth) return;
      observer.disconnect();
      document.execCommand("insertText", false, " Sud");
    });
    observer.observe(row);
  });
  await phone.page.setViewportSize({ width: 360, height: 640 });

  await expect(rows).toHaveCount(1);
  await rows.click();
  await expect(phone.button(`${street} Sud: change venue`)).toBeVisible();
});
