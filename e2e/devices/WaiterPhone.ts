import { expect } from "@playwright/test";
import { StaffPhone } from "./StaffPhone";

export class WaiterPhone extends StaffPhone {
  tile = (label: string) => this.button(new RegExp(`^${label} (?!is calling)`));

  async openTable(label: string) {
    await this.tile(label).click();
    await expect(this.heading(`Table ${label}`)).toBeVisible();
  }

  /** From the Table panel, and back to it. */
  async order(...items: string[]) {
    await this.tap("Add order");
    await this.pickFromMenu(...items);
    await this.tap("Send order");
    await expect(this.button("Add order")).toBeVisible();
  }

  /** From Checkout. */
  async pay(method: string, fields: Record<string, string> = {}) {
    await this.choose(method);
    await this.fill(fields);
    await this.tap(/^Confirm .+ (by card|in cash)$/);
    await expect(this.button(/^Confirm .+ (by card|in cash)$/)).toBeHidden();
  }

  async more(action: string) {
    await this.tap("More");
    await this.tap(action);
  }

  /** Confirms the open sheet, and waits for the server to accept it. */
  async submit(button: string | RegExp, fields: Record<string, string> = {}) {
    await this.fill(fields);
    await this.tap(button);
    await expect(this.sheet()).toHaveCount(0);
  }
}
