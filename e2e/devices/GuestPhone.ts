import { readInbox } from "@banquette/dev/inbox";
import { expect } from "@playwright/test";
import { Device } from "./Device";

export class GuestPhone extends Device {
  qr = () => this.page.getByRole("img", { name: "Entry QR code" });
  table = (label: string) => this.button(new RegExp(`^Table ${label},`));

  async pickVenue({ name }: { name: string }) {
    await this.field("Search by venue or city").fill(name);
    await this.page.getByRole("button", { name }).click();
    await expect(this.heading("Events")).toBeVisible();
  }

  async launchAt(venue: { name: string }) {
    await this.page.goto("/");
    await this.pickVenue(venue);
  }

  async enterPassword({ email, password }: { email: string; password: string }) {
    await this.field("Email").fill(email);
    await this.field("Password").fill(password);
    await this.tap("Sign in");
  }

  async enterCodeSentTo(email: string) {
    await expect(this.heading("Check your email")).toBeVisible();
    const mail = (await readInbox()).find(({ to }) => to.includes(email));
    await this.field("6-digit code").fill(/\d{6}/.exec(mail?.text ?? "")?.[0] ?? "");
    await this.tap("Continue");
  }

  /** Ends on Profile. */
  async signInAt(
    venue: { name: string },
    guest: { createLogin(): Promise<{ email: string; password: string }> },
  ) {
    const login = await guest.createLogin();
    await this.launchAt(venue);
    await this.openTab("Profile");
    await this.tap("Sign in");
    await this.enterPassword(login);
    await expect(this.button("Sign out")).toBeVisible();
    return login;
  }

  async openPass(title = "Nuit Blanche") {
    await this.openTab("Bookings");
    await this.page.getByRole("button", { name: title }).click();
    await expect(this.heading("Your pass")).toBeVisible();
  }
}
