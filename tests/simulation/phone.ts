import { randomUUID } from "node:crypto";
import { createConnection } from "@/lib/connection";
import { createLive } from "@/lib/live/live";
import { Shelf } from "@/lib/storage/shelf";
import { openAccount } from "@/store/account";
import { CONDITIONS, simulatedBackend } from "./network";

/** The app's own outbox, live data and storage, on a disk, a clock and a network handed in. */
export class SimulatedPhone {
  disk = new Map();
  diskFull = false;
  condition = CONDITIONS.good;
  clockError = 0;
  /** The running app. Null while it is closed. */
  run = null;

  constructor(world, staff) {
    this.world = world;
    this.staff = staff;
    this.caller = staff.caller;
  }

  get outbox() {
    return this.run.account.staff.outbox;
  }
  get entries() {
    return this.outbox.store.getState().entries;
  }
  get shift() {
    return this.run?.account?.staff.shifts.store.getState().night;
  }
  /** What its screens show. */
  get night() {
    return this.shift.store.getState();
  }

  async launch() {
    const { timeline, random } = this.world;
    const run = (this.run = {});
    const later = (delay, step) => timeline.after(delay, () => void (this.run === run && step()));
    // A write lands in one step and is confirmed in another, so a kill can fall between them.
    const onDisk = (work) =>
      new Promise((resolve, reject) =>
        later(random.integer(0, 3), () => {
          try {
            const result = work();
            later(random.integer(0, 3), () => resolve(result));
          } catch (error) {
            reject(error);
          }
        }),
      );
    const shelf = new Shelf({
      getItem: (key) => onDisk(() => this.disk.get(key) ?? null),
      getAllKeys: () => onDisk(() => [...this.disk.keys()]),
      removeItem: (key) => onDisk(() => this.disk.delete(key)),
      setItem: (key, value) =>
        onDisk(() => {
          if (this.diskFull) throw new Error("The disk is full.");
          this.disk.set(key, value);
        }),
    });
    run.backend = simulatedBackend({ ...this.world, phone: this, later });
    const services = {
      backend: run.backend,
      newId: randomUUID,
      clock: { now: () => timeline.now + this.clockError, after: later },
      connectivity: {
        onLinkChange: (listener) => (run.onLink = listener)(this.condition.linked),
        onForegroundChange: () => undefined,
      },
    };
    const connection = (run.connection = createConnection(services));
    const sharedLive = createLive({ ...services, connection, shelf: shelf.section("shared") });
    const identity = { userId: this.staff.id, email: null, staff: this.caller };
    run.account = await openAccount(identity, { ...services, shelf, connection, sharedLive });
  }

  /** Nothing of the app runs again: no timer, no callback, no clean-up. */
  kill() {
    this.run?.backend.drop();
    this.run = null;
  }

  setCondition(name) {
    this.condition = CONDITIONS[name];
    this.run?.onLink(this.condition.linked);
    this.run?.backend.reconnect();
  }

  async restart() {
    this.kill();
    await this.world.timeline.finish(this.launch());
    await this.world.timeline.pass(20);
  }

  /** Does something, and lets time run until the screen has its answer. */
  does(type, fields) {
    return this.world.timeline.finish(this.shift.act(type, fields));
  }
}
