import { execa } from "execa";

/** Exports an Expo project into its `dist` folder. */
export const expoExport = (project: string, flags: string[]) =>
  execa("expo", ["export", ...flags], {
    cwd: project,
    preferLocal: true,
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
