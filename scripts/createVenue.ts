import { parseArgs } from "node:util";
import { personName } from "@banquette/domain/account/contact";
import { staffIdentifier } from "@banquette/domain/model/staffLogin";
import { suggestIdentifier } from "@banquette/domain/setup/team/credentials";
import { venueDetails } from "@banquette/domain/setup/venue/details";
import { openVenue, resetManager } from "@banquette/functions/commands/venue/operator";
import { initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import { z } from "zod";

const USAGE = `Create a venue and its first manager:
  npm run venue:create -- --project ID --name NAME --city CITY --timezone ZONE --manager NAME

Give a locked-out manager a new password:
  npm run venue:create -- --project ID --reset IDENTIFIER

  --project   The Firebase project's id. Defaults to GOOGLE_CLOUD_PROJECT.
  --timezone  An IANA name, such as Europe/Paris.
  --login     The manager's identifier: 3 to 40 letters, digits, dots or dashes.
              Defaults to one made from the venue's name and the manager's.

It signs in with application default credentials (gcloud auth application-default login),
or writes to the emulator that FIRESTORE_EMULATOR_HOST names.`;

const TEXT = { type: "string" } as const;
const OPTIONS = {
  project: { ...TEXT, default: process.env.GOOGLE_CLOUD_PROJECT },
  name: TEXT,
  city: TEXT,
  timezone: TEXT,
  manager: TEXT,
  login: TEXT,
  reset: TEXT,
  help: { type: "boolean", short: "h" },
} as const;

const project = z.string().regex(/^[a-z][a-z0-9-]{4,29}$/);
const resetOptions = z.strictObject({ project, reset: staffIdentifier });
const createOptions = venueDetails()
  .pick({ name: true, city: true, timezone: true })
  .extend({ project, manager: personName, login: staffIdentifier.optional() });

const connect = (projectId: string) => getFirestore(initializeApp({ projectId }));

const handover = (login: string, password: string) => `

  Identifier: ${login}
  Password:   ${password}

The password is shown only now. The manager enters both under Staff sign-in.`;

async function create({ project, manager, login, ...venue }: z.output<typeof createOptions>) {
  login ??= suggestIdentifier(venue.name, manager);
  const password = await openVenue(connect(project), venue, { displayName: manager, login });
  return `Created ${venue.name} in ${project}. Guests see it once it goes live.${handover(login, password)}`;
}

async function reset({ project, reset: login }: z.output<typeof resetOptions>) {
  const password = await resetManager(connect(project), login);
  return `Signed ${login} out everywhere, and set a new password.${handover(login, password)}`;
}

function explain(error: unknown) {
  if (!(error instanceof z.ZodError)) return error instanceof Error ? error.message : error;
  const problems = error.issues.map((issue) =>
    issue.code === "unrecognized_keys"
      ? `--reset does not go with --${issue.keys.join(", --")}.`
      : `--${issue.path.join()} is missing or not valid.`,
  );
  return `${problems.join("\n")}\n\n${USAGE}`;
}

try {
  const { values } = parseArgs({ options: OPTIONS });
  if (values.help) console.log(USAGE);
  else if ("reset" in values) console.log(await reset(resetOptions.parse(values)));
  else console.log(await create(createOptions.parse(values)));
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
