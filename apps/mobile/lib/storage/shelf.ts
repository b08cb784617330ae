import { z } from "zod";
import type { KeyValueStorage } from "../services";

/** Raised, with a migration in `read`, when a stored shape changes by more than a defaulted field. */
const FORMAT_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(FORMAT_VERSION), data: z.unknown() });

type Stored<Data> = { state: "found"; data: Data } | { state: "missing" | "damaged"; data?: never };

/** A named part of the device's storage, whose values have a schema and a version. */
export class Shelf {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix = "banquette/",
  ) {}

  section(name: string) {
    return new Shelf(this.storage, `${this.prefix}${name}/`);
  }

  async read<Data>(key: string, schema: z.ZodType<Data>): Promise<Stored<Data>> {
    try {
      const text = await this.readText(key);
      if (text === null) return { state: "missing" };
      return { state: "found", data: schema.parse(envelopeSchema.parse(JSON.parse(text)).data) };
    } catch {
      return { state: "damaged" };
    }
  }

  readText(key: string) {
    return this.storage.getItem(this.prefix + key);
  }

  /** Resolves to whether it was saved: a phone's storage can be full. */
  write(key: string, data: unknown) {
    const text = JSON.stringify({ version: FORMAT_VERSION, data });
    return succeeds(this.storage.setItem(this.prefix + key, text));
  }

  remove(key: string) {
    return succeeds(this.storage.removeItem(this.prefix + key));
  }

  async keys() {
    const all = await this.storage.getAllKeys();
    return all
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length));
  }

  async clear(matches: (key: string) => boolean = () => true) {
    const keys = await this.keys();
    await Promise.all(keys.filter(matches).map((key) => this.remove(key)));
  }
}

const succeeds = (work: Promise<void>) =>
  work.then(
    () => true,
    () => false,
  );
