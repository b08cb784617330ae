import { expect } from "@playwright/test";
import { LAPTOP } from "./EditorDevice";
import { StaffPhone } from "./StaffPhone";

const PHONE = { width: 390, height: 844 };

export class ManagerDevice extends StaffPhone {
  open = (row: string) => this.tap(new RegExp(`^${row}`));
  tick = (name: RegExp) => this.page.getByRole("checkbox", { name }).click();

  /** From a fresh install to the home of a venue that is live. */
  async startManaging(manager: Parameters<StaffPhone["clockIn"]>[0]) {
    await this.page.goto("/staff-sign-in");
    await this.signIn(await manager.createLogin());
    await this.tap("Manage the venue");
    await expect(this.heading("Open for booking")).toBeVisible();
  }

  /** Reads the identifier and password that are shown once, and closes their sheet. */
  async takeHandover() {
    await expect(this.heading(/^Give these to/)).toBeVisible();
    const shown = await this.sheet().innerText();
    const [, login = "", password = ""] = /IDENTIFIER\s+(\S+)\s+PASSWORD\s+(\S+)/.exec(shown) ?? [];
    await this.tap("Done");
    return { login, password };
  }

  async choosePhoto(buffer: Buffer) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap("Choose a photo");
    await (await chooser).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer });
  }

  /** Noise, which compresses worse than any real photo. */
  async takeNoisyPhoto() {
    const url = await this.page.evaluate(() => {
      const canvas = Object.assign(document.createElement("canvas"), { width: 1800, height: 1800 });
      const pixels = new ImageData(canvas.width, canvas.height);
      pixels.data.forEach((_, at, data) => (data[at] = at % 4 === 3 ? 255 : Math.random() * 255));
      canvas.getContext("2d")?.putImageData(pixels, 0, 0);
      return canvas.toDataURL("image/jpeg", 0.95);
    });
    return Buffer.from(url.slice(url.indexOf(",")), "base64");
  }

  async inspectBothSizes(name: string) {
    await this.page.setViewportSize(LAPTOP.viewport);
    await this.inspect(`${name}-laptop`);
    await this.page.setViewportSize(PHONE);
    await this.inspect(name);
  }
}
