import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import path from "node:path";
import { NO_CLOUD } from "@banquette/dev/stack/emulated";
import { local } from "@banquette/dev/stack/paths";
import { createBundler } from "@banquette/functions/bundle";
import { execa } from "execa";
import { expect, onTestFinished, test } from "vitest";

const DESCRIBE = `
  import { declaredParams } from "firebase-functions/params";
  import { walletPass } from "./index.js";
  console.log(JSON.stringify([declaredParams.map(({ name }) => name), walletPass.__endpoint]));`;

test("a deploy asks for the Wallet key, as a secret, only once there is a certificate", async () => {
  const cwd = local(`deploy-${randomUUID()}`);
  onTestFinished(() => rm(cwd, { recursive: true }));
  const bundler = await createBundler(cwd);
  await bundler.rebuild().finally(() => bundler.dispose());
  const certificates = path.join(cwd, "wallet/certificates.pem");
  const declarations = async () =>
    (await execa("node", ["--input-type=module"], { cwd, input: DESCRIBE, env: NO_CLOUD })).stdout;

  await rm(certificates, { force: true });
  expect(await declarations()).not.toContain("WALLET_KEY");

  await writeFile(certificates, "");
  const [, endpoint] = JSON.parse(await declarations());
  expect(endpoint.secretEnvironmentVariables).toEqual([{ key: "WALLET_KEY" }]);
});
