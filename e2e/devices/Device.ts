import { AxeBuilder } from "@axe-core/playwright";
import { LOOPBACK, PORTS } from "@banquette/dev/addresses";
import { local } from "@banquette/dev/stack/paths";
import { expect, type Page } from "@playwright/test";

type Name = string | RegExp;

const isBackend = (url: URL) => url.hostname === LOOPBACK && url.port !== String(PORTS.app);

/** One phone, tablet or laptop, driven by what its user can see and hear. */
export class Device {
  losesRequests = false;

  constructor(readonly page: Page) {}

  /** Runs before the app first opens. */
  async prepare() {}

  button = (name: Name) => this.page.getByRole("button", { name, exact: true });
  heading = (name: Name) => this.page.getByRole("heading", { name, exact: true });
  field = (label: Name) =>
    this.page
      .getByLabel(label, { exact: true })
      .and(this.page.locator("input, textarea"))
      .filter({ visible: true })
      .last();
  text = (text: Name) => this.page.getByText(text).filter({ visible: true });
  sheet = () => this.page.getByRole("dialog");

  /** An open sheet comes last in the page, and covers whatever shares its buttons' names. */
  tap = (name: Name) => this.button(name).last().click();
  openTab = (name: Name) => this.page.getByRole("tab", { name, exact: true }).click();
  choose = (name: Name) => this.page.getByRole("radio", { name, exact: true }).click();

  async setAirplaneMode(on: boolean) {
    this.losesRequests = true;
    await this.page.context().setOffline(on);
  }

  /** Wi-Fi is up and the app's own files load, but nothing sent to the server is answered. */
  async silenceServer() {
    this.losesRequests = true;
    await this.page.context().route(isBackend, () => undefined);
  }

  async restoreServer() {
    await this.page.context().unroute(isBackend);
  }

  /** Checks the screen for serious accessibility faults, and saves a picture of it. */
  async inspect(name: string) {
    await this.page.waitForTimeout(500);
    await this.page.screenshot({ path: local("screens", `${name}.png`) });
    const { violations } = await new AxeBuilder({ page: this.page }).setLegacyMode().analyze();
    const serious = violations.filter(
      ({ impact }) => impact === "serious" || impact === "critical",
    );
    expect
      .soft(
        serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html} ${nodes[0]?.failureSummary}`),
        name,
      )
      .toEqual([]);
  }
}
