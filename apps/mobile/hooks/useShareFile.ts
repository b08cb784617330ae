import { shareFile, type SharedFile } from "@/lib/device/shareFile";
import { useRequest, type Worded } from "./useRequest";

export const NOT_SHARED = { ok: false, reason: "not_shared" } as const;

type Made = SharedFile | Extract<Worded, { ok: false }>;

/** A request that makes a file and hands it to the user. */
export function useShareFile<Args extends unknown[]>(
  make: (...args: Args) => Made | Promise<Made>,
) {
  return useRequest(async (...args: Args): Promise<Worded> => {
    const made = await make(...args);
    if ("ok" in made) return made;
    return shareFile(made).then(
      () => ({ ok: true }),
      () => NOT_SHARED,
    );
  });
}
