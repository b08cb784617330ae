import { existsSync } from "node:fs";
import { copyFile } from "node:fs/promises";
import path from "node:path";
import { execa } from "execa";
import { FUNCTIONS_FILE, readDeploySettings } from "./deploySettings";

function stopOn(problems: string[]) {
  if (problems.length === 0) return;
  console.error(
    ["Nothing was deployed.", ...problems, "docs/deploying.md has every step."].join("\n"),
  );
  process.exit(1);
}

process.chdir(path.join(import.meta.dirname, ".."));
const { projectId, problems } = readDeploySettings(".");
stopOn(problems);

const project = `--project=${projectId}`;
const secrets = [
  "SMTP_URL",
  ...(existsSync("functions/wallet/certificates.pem") ? ["WALLET_KEY"] : []),
];
for (const name of secrets) {
  // Lists the secret's versions, never its value.
  const lookup = await execa("firebase", ["functions:secrets:get", name, project], {
    reject: false,
    all: true,
  });
  const advice = `Run \`firebase login\`, then \`firebase functions:secrets:set ${name} ${project}\`.`;
  if (lookup.failed) stopOn([lookup.all || "The Firebase CLI is not on your PATH.", advice]);
}

const run = execa({ stdio: "inherit" });
await run`npm run build --workspace=functions`;
await copyFile(FUNCTIONS_FILE, "functions/dist/.env");
process.exitCode = (
  await run({ reject: false })`firebase deploy --only=firestore,functions ${project}`
).exitCode;
