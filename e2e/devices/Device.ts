import { AxeBuilder } from "@axe-core/playwright";
import { LOOPBACK, LOOPBACK_NAME, PORTS } from "@banquette/dev/addresses";
import { local } from "@banquette/dev/stack/paths";
import { expect, type Page, type Route } from "@playwright/test";

type Name = string | RegExp;

export const isElsewhere = ({ hostname }: URL) => ![LOOPBACK, LOOPBACK_NAME].includes(hostname);
const isBackend = (url: URL) => !isElsewhere(url) && url.port !== String(PORTS.app);

/** One phone, tablet or laptop, driven by what its user can see and hear. */
export class Device {
  losesRequests = false;
  private unanswered: Route[] = [];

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
  amount = (label: string) => this.page.getByRole("group", { name: new RegExp(`^${label}, `) });
  sheet = () => this.page.getByRole("dialog");

  /** An open sheet comes last in the page, and covers whatever shares its buttons' names. */
  tap = (name: Name) => this.button(name).last().click();
  openTab = (name: Name) => this.page.getByRole("tab", { name, exact: true }).click();
  choose = (name: Name) => this.page.getByRole("radio", { name, exact: true }).click();

  async fill(fields: Record<string, string>) {
    for (const [label, value] of Object.entries(fields)) await this.field(label).fill(value);
  }

  /** One tap on each item, then on to the review. */
  async pickFromMenu(...items: string[]) {
    for (const name of items) {
      await this.field("Search the menu").fill(name);
      await this.tap(`${name}: one more`);
    }
    await this.tap(/^Review order/);
  }

  storage = () => this.page.evaluate(() => JSON.stringify(localStorage));

  async untilStored(...texts: string[]) {
    await this.page.waitForFunction(
      (all) => all.every((text) => JSON.stringify(localStorage).includes(text)),
      texts,
      { polling: 250 },
    );
  }

  /** The server carries the command out, and its answer never arrives. */
  async loseNextReplyTo(type: string) {
    this.losesRequests = true;
    let lost = false;
    await this.page.route("**/command", async (route, request) => {
      if (lost || !request.postData()?.includes(`"type":"${type}"`)) return route.fallback();
      lost = true;
      await route.fetch();
      await route.abort();
    });
  }

  async setAirplaneMode(on: boolean) {
    this.losesRequests = true;
    await this.page.context().setOffline(on);
  }

  /** Wi-Fi is up and the app's own files load, but nothing sent to the server is answered. */
  async silenceServer() {
    this.losesRequests = true;
    await this.page.context().route(isBackend, (route) => void this.unanswered.push(route));
  }

  async restoreServer() {
    const hanging = this.unanswered.splice(0).map((route) => route.abort());
    await Promise.allSettled([...hanging, this.page.context().unroute(isBackend)]);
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
