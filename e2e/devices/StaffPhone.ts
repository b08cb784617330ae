import { expect } from "@playwright/test";
import { Device } from "./Device";

interface Login {
  login: string;
  password: string;
}

export class StaffPhone extends Device {
  syncState = () => this.button(/^Sync: /);

  async signIn({ login, password }: Login) {
    await this.field("Identifier").fill(login);
    await this.field("Password").fill(password);
    await this.tap("Sign in");
  }

  async startShift(nickname: string) {
    await this.field("Nickname").fill(nickname);
    await this.tap("Start shift");
    await expect(this.heading(new RegExp(` · ${nickname}$`))).toBeVisible();
  }

  /** From a fresh install to the first screen of the account's role. */
  async clockIn(staff: { createLogin(): Promise<Login> }, nickname = "Lou") {
    const login = await staff.createLogin();
    await this.page.goto("/staff-sign-in");
    await this.signIn(login);
    await this.startShift(nickname);
    return login;
  }
}
