import { randomUUID } from "node:crypto";
import { hashSecret } from "@banquette/functions/signIn/secrets";
import { describe, expect, it, vi } from "vitest";
import { dependencies, newClub } from "../support/server";

vi.mock("@banquette/functions/signIn/secrets", { spy: true });

describe.each(["createStaff", "resetStaffPassword"])("%s", (type) => {
  async function prepared() {
    const club = await newClub();
    const waiter = await club.staff("waiter");
    await waiter.createLogin();
    hashSecret.mockClear();
    const id = randomUUID();
    const member = { displayName: "Lou", roles: ["bar"], login: `club.${id.slice(0, 8)}` };
    return { club, waiter, fields: { ...member, id, userId: waiter.id, password: randomUUID() } };
  }

  it("hashes nothing for a waiter or a deactivated manager", async () => {
    const { club, waiter, fields } = await prepared();
    for (const sender of [waiter, await club.staff("manager", { active: false })]) {
      expect(await sender.send(type, fields)).toEqual({ ok: false, reason: "not_allowed" });
    }
    expect(hashSecret).not.toHaveBeenCalled();
  });

  it("hashes once, through a lost race and a repeat", async () => {
    const { club, fields } = await prepared();
    const manager = await club.staff("manager");
    const losing = dependencies.db.batch();
    losing.commit = () => Promise.reject(Object.assign(new Error("Aborted"), { code: 10 }));
    vi.spyOn(dependencies.db, "batch").mockReturnValueOnce(losing);

    expect(await manager.send(type, fields)).toEqual({ ok: true });
    expect(await manager.send(type, fields)).toEqual({ ok: true });
    expect(hashSecret).toHaveBeenCalledOnce();
  });
});
