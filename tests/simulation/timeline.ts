import { setImmediate as settle } from "node:timers/promises";

/** Virtual time. Steps run one at a time, so a seed always gives the same night. */
export class Timeline {
  steps = [];
  now;
  /** Runs after every step. */
  afterStep = () => undefined;

  constructor(startsAt) {
    this.now = startsAt;
  }

  after(delay, run) {
    const step = { at: this.now + delay, run };
    this.steps.splice(this.steps.findLastIndex(({ at }) => at <= step.at) + 1, 0, step);
    return () => {
      this.steps = this.steps.filter((other) => other !== step);
    };
  }

  async runUntil(isDone) {
    await settle();
    while (!isDone()) {
      const step = this.steps.shift();
      this.now = step.at;
      await step.run();
      await settle();
      this.afterStep();
    }
  }

  async pass(milliseconds) {
    await this.finish(new Promise((resolve) => this.after(milliseconds, resolve)));
  }

  /** Runs time until the promise settles. */
  async finish(promise) {
    let settled = false;
    promise.then(
      () => (settled = true),
      () => (settled = true),
    );
    await this.runUntil(() => settled);
    return promise;
  }
}
