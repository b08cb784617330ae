import { randomUUID } from "node:crypto";
import { readInbox } from "@banquette/dev/inbox";
import { GuestPhone } from "./devices/GuestPhone";
import { expect, newClub, test } from "./fixtures";

test("a wrong password shows inline, and an emailed code resets it", async ({ device }) => {
  const club = await newClub();
  const { email } = await (await club.guest()).createLogin();
  const password = randomUUID();
  const phone = await device(GuestPhone);
  // Auth refuses with a 400, which the browser logs.
  phone.losesRequests = true;
  await phone.launchAt(club.venue);
  await phone.openTab("Profile");
  await phone.tap("Sign in");

  await phone.enterPassword({ email, password });
  await expect(phone.text("Those details don’t match an account.")).toBeVisible();
  await phone.tap("Forgot password?");
  await expect(phone.field("Email")).toHaveValue(email);
  await expect(phone.field("New password")).toBeEmpty();
  await phone.field("New password").fill("short");
  await phone.tap("Send the code");
  await expect(phone.page.getByRole("alert")).toHaveText("Use at least 8 characters.");
  await phone.field("New password").fill(password);
  await phone.tap("Send the code");
  await phone.enterCodeSentTo(email);

  await phone.tap("Sign out");
  await phone.sheet().getByRole("button", { name: "Sign out" }).click();
  await phone.tap("Sign in");
  await phone.enterPassword({ email, password });
  await expect(phone.text("Zoé Exemplé").first()).toBeVisible();
});

test("a code for a new address opens an account, then asks for a name and a phone", async ({
  device,
}) => {
  const club = await newClub();
  const email = `${randomUUID()}@guests.example`;
  const phone = await device(GuestPhone, { locale: "en-FR" });
  await phone.page.goto(`/event/${club.event.id}/tables`);
  await phone.table("V1").click();
  await phone.tap("Confirm booking");

  await phone.tap("Email me a code");
  await phone.field("Email").fill(email);
  await phone.tap("Send the code");
  await phone.enterCodeSentTo(email);
  await phone.field("Full name").fill("Noé Fictif");
  await phone.field("Phone").fill("06 39");
  await phone.tap("Continue");
  await expect(phone.page.getByRole("alert")).toContainText("Enter a phone number");
  await phone.inspect("contact-details");
  await phone.field("Phone").fill("06 39 98 00 03");
  await phone.tap("Continue");

  await expect(phone.heading("Booking confirmed")).toBeVisible();
  expect(await club.all("bookings")).toMatchObject([
    { tableLabel: "V1", guestPhone: "+33 6 39 98 00 03" },
  ]);
});

test("a new code can be sent, even after going back while the first was on its way", async ({
  device,
}) => {
  const email = `${randomUUID()}@guests.example`;
  const phone = await device(GuestPhone);
  await phone.page.goto("/sign-in");
  await phone.tap("Email me a code");
  await phone.field("Email").fill(email);
  await phone.page.route("**/signIn", async (route, request) => {
    if (request.postData()?.includes("requestCode") && (await phone.field("Email").isVisible()))
      await phone.tap("Back");
    await route.fallback();
  });
  await phone.tap("Send the code");

  await phone.tap("Send a new code");
  await expect(phone.text("A new code is on its way.")).toBeVisible();
  expect((await readInbox()).filter(({ to }) => to.includes(email))).toHaveLength(2);
});

const WAYS_BACK = {
  "the app's Back": (phone) => phone.tap("Back"),
  "the browser's Back": (phone) => phone.page.evaluate(() => history.back()),
};

for (const [way, goBack] of Object.entries(WAYS_BACK)) {
  test(`${way} undoes one step of signing up, and keeps what was typed`, async ({ device }) => {
    const email = `${randomUUID()}@guests.example`;
    const phone = await device(GuestPhone);
    await phone.launchAt((await newClub()).venue);
    await phone.openTab("Profile");
    await phone.tap("Sign in");
    await phone.tap("Create an account");
    await phone.tap("Send the code");
    await expect(phone.field("Full name")).toBeFocused();
    await phone.fill({ "Full name": "Noé Fictif", Phone: "+33 6 39 98 00 03", Email: email });
    await phone.tap("Send the code");
    await expect(phone.heading("Check your email")).toBeVisible();

    await goBack(phone);
    await expect(phone.field("Full name")).toHaveValue("Noé Fictif");
    await goBack(phone);
    await expect(phone.heading("Welcome")).toBeVisible();
    await expect(phone.field("Email")).toHaveValue(email);
    await goBack(phone);
    await expect(phone.page).toHaveURL("/profile");
  });
}
