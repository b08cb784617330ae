import { readdirSync } from "node:fs";
import { fromRoot } from "@banquette/dev/stack/paths";
import { partition } from "es-toolkit";
import { lineOf } from "../tests/support/club";
import { GuestPhone } from "./devices/GuestPhone";
import { StaffPhone } from "./devices/StaffPhone";
import { expect, newClub, test } from "./fixtures";

const SMALL_PHONE = { viewport: { width: 360, height: 640 } };
const YELLOW_ON_WHITE = { primaryColor: "#FFFFFF", accentColor: "#FFFF00" };

/** Read from the router's own folder, so that a new screen cannot be left out. */
const routes = readdirSync(fromRoot("apps/mobile/app"), { recursive: true })
  .filter((file) => file.endsWith(".tsx") && !/_layout|\+not-found/.test(file))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, "") || "/");
const [signInRoutes, innerRoutes] = partition(routes, (route) => route.endsWith("sign-in"));
const [staffRoutes, guestRoutes] = partition(innerRoutes, (route) =>
  /^\/(staff|manage)/.test(route),
);

async function busyClub() {
  const club = await newClub({ venue: YELLOW_ON_WHITE });
  const { guest, booking } = await club.seat();
  await guest.does("placeOrder", { bookingId: booking.id, lines: [lineOf(club.menu.rose)] });
  const addressOf = (route) =>
    route.replace("[id]", /(booking|table)\/\[id]/.test(route) ? booking.id : club.event.id);

  async function visit(phone, route) {
    await phone.page.goto(addressOf(route));
    await expect(phone.page, route).toHaveTitle(/^(?!Loading|Nothing here).+ · Banquette$/);
    await expect(phone.page.getByRole("progressbar", { name: "Loading" })).toHaveCount(0);
    expect(phone.page.url()).toContain(addressOf(route));
    await phone.inspect(`route${route.replaceAll("/", "-")}`);
  }
  return { club, guest, visit };
}

test("each guest screen opens from its address, titled and accessible", async ({ device }) => {
  const { club, guest, visit } = await busyClub();
  const phone = await device(GuestPhone, SMALL_PHONE);
  for (const route of signInRoutes) await visit(phone, route);
  await phone.signInAt(club.venue, guest);
  for (const route of guestRoutes) await visit(phone, route);
});

for (const part of ["staff", "manage"]) {
  test(`each /${part} screen opens from its address, titled and accessible`, async ({ device }) => {
    const { club, visit } = await busyClub();
    const phone = await device(StaffPhone, SMALL_PHONE);
    await phone.clockIn(await club.staff("manager"));
    for (const route of staffRoutes) if (route.startsWith(`/${part}`)) await visit(phone, route);
  });
}
