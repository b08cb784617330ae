import { copyFile, mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { readDeploySettings } from "../../scripts/deploySettings";

test("a deploy names each setting that is missing, or still the example's", async () => {
  const root = await mkdtemp(path.join(tmpdir(), "banquette-settings-"));
  onTestFinished(() => rm(root, { recursive: true }));
  expect(readDeploySettings(root).problems).toHaveLength(4);

  for (const folder of ["apps/mobile", "functions"]) {
    await mkdir(path.join(root, folder), { recursive: true });
    await copyFile(`${folder}/.env.example`, path.join(root, folder, ".env"));
  }
  await writeFile(
    path.join(root, "apps/mobile/.env"),
    "\uFEFFEXPO_PUBLIC_FIREBASE_PROJECT_ID=our-club\r\nEXPO_PUBLIC_FIREBASE_API_KEY=key\r\n",
  );
  expect(readDeploySettings(root).problems).toEqual([
    "In functions/.env, set MAIL_FROM to the address that mail comes from.",
  ]);

  await writeFile(
    path.join(root, "functions/.env"),
    "MAIL_FROM=door@example.com\nWARM_INSTANCES=1",
  );
  expect(readDeploySettings(root)).toEqual({ projectId: "our-club", problems: [] });
});
