import { startShift } from "@banquette/domain/shift/startShift";
import type { z } from "zod";
import { useCommand } from "./useCommand";
import { useStartOver } from "./useGoBack";
import { useStaff } from "./useStaff";

export function useStartShift() {
  const { shifts } = useStaff();
  const startOver = useStartOver();
  const request = useCommand(startShift);

  async function start(fields: z.input<typeof startShift.fields>) {
    const result = await request.send(fields);
    if (!result?.ok) return;
    await shifts.switchTo(result.shift);
    startOver("/staff");
  }
  return { request, start };
}
