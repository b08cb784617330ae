import { expect, type Locator } from "@playwright/test";
import type { Club } from "../../tests/support/club";
import { StaffPhone } from "./StaffPhone";

export const LAPTOP = { viewport: { width: 1280, height: 800 } };

/** A manager's phone or laptop, in the floor plan and menu editors. */
export class EditorDevice extends StaffPhone {
  piece = (label: string) => this.button(new RegExp(`^(Table|Area) ${label},`));
  item = (name: string) => this.button(new RegExp(`^Edit ${name},`));

  async open(club: Club, editor: "floor" | "menu") {
    const login = await (await club.staff("manager")).createLogin();
    await this.page.goto("/staff-sign-in");
    await this.signIn(login);
    await expect(this.page).not.toHaveURL(/sign-in/);
    await this.page.goto(`/manage/${editor}`);
    await expect(this.button(/^Add (table|item)$/)).toBeVisible();
  }

  async save() {
    await this.tap("Save");
    await expect(this.button("Save")).toBeHidden();
    await expect(this.sheet()).toHaveCount(0);
  }

  /** Taps a sheet's remove button, then the one that confirms it. */
  async remove(what: string) {
    await this.tap(`Remove ${what}`);
    await expect(this.heading(/^Remove .*\?$/)).toBeVisible();
    await this.tap(`Remove ${what}`);
  }

  async boxOf(piece: Locator) {
    const box = await piece.boundingBox();
    if (!box) throw new Error("The piece is not on the screen.");
    return { x: box.x + box.width / 2, y: box.y + box.height / 2, width: box.width };
  }

  /** Leaves the mouse button down. */
  async carry(piece: Locator, right: number, down: number) {
    const { x, y } = await this.boxOf(piece);
    await this.page.mouse.move(x, y);
    await this.page.mouse.down();
    await this.page.mouse.move(x + right, y + down, { steps: 10 });
  }

  async drag(piece: Locator, right: number, down: number) {
    await this.carry(piece, right, down);
    await this.page.mouse.up();
  }

  async chooseFile(content: string | Buffer) {
    const chooser = this.page.waitForEvent("filechooser");
    await this.tap("Choose a CSV file");
    const file = { name: "carte.csv", mimeType: "text/csv", buffer: Buffer.from(content) };
    await (await chooser).setFiles(file);
  }
}
