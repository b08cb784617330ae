import { emulatedDependencies } from "@banquette/dev/stack/emulated";
import { test as base, expect } from "@playwright/test";
import { openClub } from "../tests/support/club";
import { isElsewhere } from "./devices/Device";

export const dependencies = emulatedDependencies();

/** Firestore's web SDK asks for this image when its connection breaks, and has no setting for it. */
const FIRESTORE_NETWORK_CHECK = "https://www.google.com/images/cleardot.gif";

export const newClub = (options = {}) => openClub(dependencies, options);

export const test = base.extend({
  /** Opens a separate device. A console error, or a request that leaves the machine, fails the test. */
  device: async ({ browser }, use) => {
    const problems = [];
    const contexts = [];

    await use(async (Device, options = {}) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      // Against `npm run dev`, saving a file must not reload the page in the middle of a test.
      await context.routeWebSocket(/\/(hot|message)/, () => undefined);
      const device = new Device(await context.newPage());

      context.on("weberror", (error) => problems.push(error.error().stack));
      context.on("console", (message) => {
        // The browser itself logs each request that a test made fail.
        const isExpected =
          device.losesRequests && message.text().startsWith("Failed to load resource");
        if (message.type() === "error" && !isExpected)
          problems.push(`${message.text()} (${message.location().url})`);
      });
      await context.route(isElsewhere, (route, request) => {
        if (!request.url().startsWith(FIRESTORE_NETWORK_CHECK))
          problems.push(`Tried to leave the machine: ${request.url()}`);
        return route.abort();
      });
      await device.prepare();
      return device;
    });

    const found = [...problems];
    await Promise.all(contexts.map((context) => context.close()));
    expect(found).toEqual([]);
  },
});

export { expect };
