import type { FieldsOf, OutboxType } from "@/lib/outbox/commands";
import type { OutcomeOf } from "@/lib/outbox/workNight";
import { useRequest } from "./useRequest";
import { useWorkingNight } from "./useStaff";

/** Sends a staff action through the outbox. It always answers within the deadline. */
export function useAct<Type extends OutboxType>(type: Type) {
  const { act } = useWorkingNight();
  return useRequest(async (fields: FieldsOf<Type>) => {
    const { result, sync }: OutcomeOf<OutboxType> = await act(type, fields);
    return { ...result, pending: sync === "pending" };
  });
}
