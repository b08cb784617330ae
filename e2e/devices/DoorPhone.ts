import { StaffPhone } from "./StaffPhone";

declare const window: Window & { inView?: HTMLImageElement };

/** The scanner, with a canvas where its camera would be. The app's own decoder reads it. */
export class DoorPhone extends StaffPhone {
  verdict = () => this.page.getByRole("alert", { name: "Last scan" });
  counter = () => this.page.getByRole("status", { name: /entered of/ });

  override async prepare() {
    await this.page.context().grantPermissions(["camera"]);
    await this.page.addInitScript(() => {
      navigator.mediaDevices.getUserMedia = () => {
        const canvas = Object.assign(document.createElement("canvas"), { width: 480, height: 640 });
        const pen = canvas.getContext("2d");
        setInterval(() => {
          if (pen) pen.fillStyle = "#26222b";
          pen?.fillRect(0, 0, canvas.width, canvas.height);
          if (window.inView) pen?.drawImage(window.inView, 120, 180, 240, 240);
        }, 100);
        return Promise.resolve(canvas.captureStream());
      };
    });
  }

  async holdUp(screenshot: Buffer) {
    await this.page.evaluate(async (base64) => {
      const image = Object.assign(new Image(), { src: `data:image/png;base64,${base64}` });
      await image.decode();
      window.inView = image;
    }, screenshot.toString("base64"));
  }

  /** For long enough that showing the same pass again is a new scan. */
  async takeAway() {
    await this.page.evaluate(() => delete window.inView);
    await this.page.waitForTimeout(2_000);
  }

  async typeCode(code: string) {
    await this.tap("Type a code");
    await this.field("Entry code").fill(code);
    await this.tap("Check code");
  }
}
