import { handlers } from "@banquette/functions/commands/index";
import { describe, expect, test } from "vitest";
import { meterFirestore } from "../support/meter";
import { SAMPLES } from "../support/samples";
import { setScene } from "../support/scene";
import { dependencies, newClub } from "../support/server";

const metered = meterFirestore(dependencies.db);

/** These name no document, so another venue's manager acts on their own venue with them. */
const ON_THE_SENDERS_VENUE = [
  "editVenue",
  "setVenueLive",
  "uploadPicture",
  "createEvent",
  "addTable",
  "addArea",
  "saveMenuItems",
  "createStaff",
];

const SENDERS = {
  owner: (scene) => scene.owner,
  otherGuest: ({ club }) => club.guest(),
  ...Object.fromEntries(
    ["door", "waiter", "bar", "manager"].map((role) => [role, ({ club }) => club.staff(role)]),
  ),
  deactivated: ({ club }) => club.staff("manager", { active: false }),
};

const BAD_VALUES = [{ $gt: "" }, ["a/b"], -1e12, "x".repeat(1_000_000)];

test("the matrix names every command", () => {
  expect(Object.keys(SAMPLES).sort()).toEqual(handlers.map(({ type }) => type).sort());
});

describe.each(Object.entries(SAMPLES))("%s", (type, sample) => {
  test("is accepted from its senders, and from nobody else", async () => {
    const club = await newClub();
    const outcomes = {};
    for (const [who, find] of Object.entries(SENDERS)) {
      const scene = await setScene(club);
      const sender = await find(scene);
      outcomes[who] =
        (await sender.send(type, await sample.fields(scene, sender.id))).reason ?? "ok";
    }
    expect(outcomes).toEqual(
      Object.fromEntries(
        Object.keys(SENDERS).map((who) => [who, sample.by.includes(who) ? "ok" : "not_allowed"]),
      ),
    );
    await expect(club.runCommand(null, { type })).rejects.toMatchObject({
      code: "unauthenticated",
    });
  });

  test("from another venue's manager touches nothing of this one", async () => {
    const [club, elsewhere] = await Promise.all([newClub(), newClub()]);
    const outsider = await elsewhere.staff("manager");
    const fields = {
      ...(await sample.fields(await setScene(club), outsider.id)),
      venueId: club.venue.id,
      happened: true,
    };

    const { result, written } = await metered(() => outsider.send(type, fields));
    expect(result.ok).toBe(ON_THE_SENDERS_VENUE.includes(type));
    expect(JSON.stringify(written)).not.toContain(club.venue.id);
  });

  test("with any field malformed is invalid_input, and writes nothing", async () => {
    const scene = await setScene(await newClub());
    const sender = await SENDERS[sample.by[0]](scene);
    const valid = handlers
      .find((handler) => handler.type === type)
      .fields.parse(await sample.fields(scene, sender.id));
    // `before` is only compared, and a picture's own checks name what is wrong with it.
    const checked = ["id", "madeAt", "happened", ...Object.keys(valid)].filter(
      (name) => name !== "before" && name !== "base64",
    );

    const { result, written } = await metered(() =>
      Promise.all(
        checked.flatMap((name) =>
          BAD_VALUES.map((bad) => sender.send(type, { ...valid, [name]: bad })),
        ),
      ),
    );
    expect(new Set(result.map(({ reason }) => reason))).toEqual(new Set(["invalid_input"]));
    expect(written).toEqual([]);
  });
});

test.each([null, 7, "scanEntry", [[]], {}, { type: "constructor" }])(
  "%o is not a command",
  async (payload) => {
    const club = await newClub();
    expect(await club.runCommand((await club.guest()).caller, payload)).toEqual({
      ok: false,
      reason: "invalid_input",
    });
  },
);
